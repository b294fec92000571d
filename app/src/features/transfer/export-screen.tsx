import { MEGABYTE } from '@kennel/domain/limits';
import { mdiCheck, mdiTrayArrowDown } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingUploads } from '@/features/media/uploads/use-upload-queue.ts';
import { useDrafts } from '@/features/outings/drafts/outbox-context.ts';
import { useIsOnline } from '@/lib/use-is-online.ts';
import { Banner } from '@/ui/banner.tsx';
import { Button } from '@/ui/button.tsx';
import { Header } from '@/ui/header.tsx';
import { Icon } from '@/ui/icon.tsx';
import { Column } from '@/ui/layout.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { PrivateNote } from '@/ui/private-note.tsx';
import { ProgressBar } from '@/ui/progress-bar.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { Screen } from '@/ui/screen.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { SwitchRow } from '@/ui/switch-row.tsx';
import { Text } from '@/ui/text.tsx';
import { useExportSummaryQuery } from './queries.ts';
import { useAccountExport } from './use-account-export.ts';

interface ProgressProps {
  percent: number | null;
  onCancel: () => void;
}

function ExportProgress({ percent, onCancel }: ProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="xs">
        <Text variant="strong">
          {t(`transfer.export.${percent === null ? 'preparing' : 'progress'}`, { percent })}
        </Text>
        <ProgressBar percent={percent ?? 0} label={t('transfer.export.title')} />
        <Text variant="caption">{t('transfer.export.keepOpen')}</Text>
      </Column>
      <Button label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unsentCount = useDrafts().length + usePendingUploads().length;
  const summary = useExportSummaryQuery().data;
  const [includesMedia, setIncludesMedia] = useState(true);
  const { status, percent, startExport, cancelExport } = useAccountExport();
  const isRunning = status === 'pending';

  const mediaHint =
    summary &&
    t('transfer.export.mediaHint', {
      count: summary.mediaCount,
      megabytes: Math.ceil(summary.mediaBytes / MEGABYTE),
    });

  const idleFooter = (
    <>
      {status === 'error' && (
        <Banner
          tone="danger"
          title={t('transfer.export.failedTitle')}
          message={t('transfer.export.failed')}
        />
      )}
      {status === 'success' && (
        <Banner tone="primary" icon={mdiCheck} message={t('transfer.export.done')} />
      )}
      <Button
        variant="main"
        icon={mdiTrayArrowDown}
        label={t('transfer.export.submit')}
        onPress={() => startExport({ media: includesMedia ? 'include' : 'omit' })}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('transfer.export.title')} />}
      footer={isRunning ? <ExportProgress percent={percent} onCancel={cancelExport} /> : idleFooter}
    >
      <ScrollBody>
        {!isOnline && <Banner message={t('errors.offline')} />}
        {unsentCount > 0 && <Banner message={t('transfer.export.unsent')} />}
        <SectionTitle title={t('transfer.export.introTitle')} />
        <Text color="onSurfaceVariant">{t('transfer.export.intro')}</Text>
        <RowGroup>
          {(['tables', 'records'] as const).map((part) => (
            <ListRow
              key={part}
              title={t(`transfer.export.${part}`)}
              subtitle={t(`transfer.export.${part}Hint`)}
              trailing={<Icon path={mdiCheck} color="primary" />}
            />
          ))}
          <SwitchRow
            label={t('transfer.export.media')}
            hint={mediaHint}
            value={includesMedia}
            onChange={setIncludesMedia}
            disabled={isRunning}
          />
        </RowGroup>
        <PrivateNote message={t('transfer.export.warning')} />
      </ScrollBody>
    </Screen>
  );
}
