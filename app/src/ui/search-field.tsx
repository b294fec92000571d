import { mdiClose, mdiMagnify } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from './icon-button.tsx';
import { Icon } from './icon.tsx';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from './theme.ts';

interface Props {
  /** The placeholder and the accessible name. */
  label: string;
  onChangeText: (text: string) => void;
  defaultValue?: string;
  autoFocus?: boolean;
  /** `words` where the text can become the name of a new record. */
  autoCapitalize?: 'none' | 'words';
}

/** Holds its own text: a value passed through a sheet's portal lags a render and moves the caret. */
export function SearchField({
  label,
  onChangeText,
  defaultValue = '',
  autoFocus,
  autoCapitalize = 'none',
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [text, setText] = useState(defaultValue);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={text}
        onChangeText={changeText}
        autoFocus={autoFocus}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          text !== '' && styles.clearableInput,
          {
            color: colors.onSurface,
            backgroundColor: colors.surfaceVariant,
            outlineColor: colors.primary,
          },
        ]}
      />
      <View style={styles.icon}>
        <Icon path={mdiMagnify} size={22} />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconButton icon={mdiClose} label={t('common.clear')} onPress={() => changeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    borderRadius: radius.xl,
    paddingLeft: 44,
    paddingRight: spacing.sm,
    fontSize: 16,
  },
  clearableInput: { paddingRight: TOUCH_TARGET },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
