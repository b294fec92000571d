import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Icon } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { radius, spacing, tones, useAppTheme, type Tone } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

/** A longer message takes the whole width, and the action goes below it. */
const MAX_INLINE_MESSAGE_LENGTH = 90;

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: string;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ message, title, tone = 'info', icon, action }: Props): ReactNode {
  const { colors } = useAppTheme();
  const { background, foreground } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row wrap style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Row
        gap="md"
        style={[styles.content, message.length > MAX_INLINE_MESSAGE_LENGTH && styles.fullWidth]}
      >
        <Icon
          path={icon ?? (isError ? mdiAlertCircleOutline : mdiInformationOutline)}
          size={22}
          color={foreground}
        />
        <Column fill accessible role={isError ? 'alert' : 'status'} aria-live="polite">
          {title ? (
            <Text variant="strong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radius.md, justifyContent: 'flex-end' },
  // With `flexShrink`, a phone would ignore the basis and never wrap the action.
  content: { flexGrow: 1, flexBasis: 190 },
  fullWidth: { flexBasis: '100%' },
  action: { paddingHorizontal: spacing.md, maxWidth: '100%', borderWidth: 0 },
});
