import { mdiArrowLeft } from '@mdi/js';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './action-sheet.tsx';
import { IconButton } from './icon-button.tsx';
import { Column, Row } from './layout.tsx';
import { OverflowMenu } from './overflow-menu.tsx';
import { Text } from './text.tsx';
import { readableColumn, spacing, useAppTheme } from './theme.ts';
import { useGoBack } from './use-go-back.ts';

// The header does not scroll, so a long title or large text must leave room for the body.
const LONG_TITLE_LENGTH = 28;
const MAX_FONT_SCALE = 1.3;

interface Props {
  title: string;
  subtitle?: string;
  avatar?: ReactNode;
  /** Shown as icon buttons. */
  actions?: Action[];
  /** Shown in a sheet behind the "More actions" button. */
  overflowActions?: Action[];
  /** `Badge` elements with `tone="hero"`. */
  badges?: ReactNode;
  /** A `TabStrip`. */
  tabs?: ReactNode;
}

/** The green header of a record's own screen: a dog, an outing, a hunter, a meet. */
export function HeroHeader(props: Props): ReactNode {
  const { title, subtitle, avatar, actions = [], overflowActions = [], badges, tabs } = props;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ backgroundColor: colors.hero, paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <View style={readableColumn}>
        <Row style={styles.bar}>
          <IconButton
            icon={mdiArrowLeft}
            label={t('common.back')}
            color="onHero"
            onPress={goBack}
          />
          <Column fill />
          {actions.map(({ icon, label, onPress }) => (
            <IconButton key={label} icon={icon} label={label} color="onHero" onPress={onPress} />
          ))}
          <OverflowMenu title={title} actions={overflowActions} color="onHero" />
        </Row>
        <Column gap="sm" style={[styles.identity, !tabs && styles.identityWithoutTabs]}>
          <Row gap="md">
            {avatar}
            <Column fill>
              <Text
                variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                color="onHero"
                role="heading"
                numberOfLines={3}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text color="onHeroVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
          </Row>
          {badges ? <Row wrap>{badges}</Row> : null}
        </Column>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  identity: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  identityWithoutTabs: { paddingBottom: spacing.lg },
});
