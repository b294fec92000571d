import { mdiClose, mdiFilePdfBox, mdiImageOutline, mdiRefresh, mdiVideoOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/device/device-context.ts';
import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import { useIsOnline } from '@/lib/use-is-online.ts';
import { IconButton } from '@/ui/icon-button.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import { ProgressBar } from '@/ui/progress-bar.tsx';
import { Text } from '@/ui/text.tsx';
import { radius, spacing, useAppTheme } from '@/ui/theme.ts';
import { useConfirm } from '@/ui/use-confirm.tsx';
import type { PendingUpload } from './uploads/pending-upload.ts';
import { useUploadPercent, useUploadQueue } from './uploads/use-upload-queue.ts';

const KIND_ICONS = { photo: mdiImageOutline, video: mdiVideoOutline, certificate: mdiFilePdfBox };

function UploadPreview({ upload: { id, kind } }: { upload: PendingUpload }): ReactNode {
  const { colors } = useAppTheme();
  const { getUploadFileUri } = useDevice();
  const { data: uri } = useQuery({
    queryKey: ['media', id, 'local'],
    queryFn: () => getUploadFileUri(id),
    enabled: kind === 'photo',
    meta: { isTransient: true },
    gcTime: 0,
  });
  return (
    <View style={[styles.preview, { backgroundColor: colors.surfaceVariant }]}>
      <Icon path={KIND_ICONS[kind]} size={28} color="onSurfaceVariant" />
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

/** An unsent file: its progress or its problem, with retry and removal. */
export function UploadRow({ upload }: { upload: PendingUpload }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const queue = useUploadQueue();
  const isOnline = useIsOnline();
  const percent = useUploadPercent(upload.id);
  const { kind, status, refusal } = upload;
  const isSending = percent !== null;
  const hasFailed = !isSending && (status === 'failed' || status === 'refused');
  const title = t(`media.kinds.${kind}`);

  function getStatusText(): string {
    if (isSending) return t('media.statuses.sending', { percent });
    if (refusal) return getFieldErrorMessage(refusal);
    if (status === 'failed') return t('media.statuses.failed');
    if (status === 'held' || status === 'submitted') return t('media.statuses.held');
    return t(isOnline ? 'media.statuses.queued' : 'media.statuses.offline');
  }

  async function removeUpload(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`media.removeQuestions.${kind}`),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) await queue.cancelUpload(upload);
  }

  return (
    <Row gap="xs" style={styles.row}>
      <UploadPreview upload={upload} />
      <Column fill style={styles.lines}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color={hasFailed ? 'error' : undefined}>
          {getStatusText()}
        </Text>
        {isSending && <ProgressBar percent={percent} label={title} />}
      </Column>
      {hasFailed && (
        <IconButton
          variant="tonal"
          icon={mdiRefresh}
          label={t('media.retry')}
          onPress={() => queue.retryUpload(upload.id)}
        />
      )}
      <IconButton icon={mdiClose} label={t(`media.remove.${kind}`)} onPress={removeUpload} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm, paddingRight: spacing.xs },
  lines: { paddingHorizontal: spacing.sm },
  preview: {
    width: 64,
    height: 64,
    borderRadius: radius.md,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
