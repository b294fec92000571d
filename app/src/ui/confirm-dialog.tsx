import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './button.tsx';
import { Row } from './layout.tsx';
import { Overlay } from './overlay.tsx';
import { Text } from './text.tsx';
import { radius, spacing } from './theme.ts';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** The verb of the action, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Props extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog(props: Props): ReactNode {
  const { title, message, confirmLabel, cancelLabel, destructive, onAnswer } = props;
  const { t } = useTranslation();
  const cancel = (): void => onAnswer(false);
  return (
    <Overlay
      role="alertdialog"
      label={title}
      position="center"
      onClose={cancel}
      style={styles.dialog}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? <Text color="onSurfaceVariant">{message}</Text> : null}
      </ScrollView>
      <Row wrap>
        <Button label={cancelLabel ?? t('common.cancel')} onPress={cancel} style={styles.button} />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    alignSelf: 'center',
    marginBottom: spacing.xxl,
    padding: spacing.xl,
    gap: spacing.xl,
    borderRadius: radius.xl,
  },
  content: { gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
