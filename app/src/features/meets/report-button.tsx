import { isReportDue } from '@kennel/domain/meets/state';
import type { MeetView } from '@kennel/domain/meets/views';
import { mdiBookOpenPageVariantOutline, mdiNotebookEditOutline } from '@mdi/js';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { Button } from '@/ui/button.tsx';
import { useConvertMeetMutation } from './queries.ts';

function openReportEditor({ outingId }: MeetView): void {
  router.navigate(`/outings/${outingId}/edit`);
}

/** Converts the meet, finishes its draft report or opens the saved one, as the user may. */
export function ReportButton({ meet }: { meet: MeetView }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const convertMutation = useConvertMeetMutation(meet.id);

  function writeReport(): void {
    if (meet.hasDraftReport) openReportEditor(meet);
    else convertMutation.mutate(undefined, { onSuccess: openReportEditor });
  }

  if (isReportDue(meet, today)) {
    return (
      <Button
        variant="main"
        icon={mdiNotebookEditOutline}
        label={t(meet.hasDraftReport ? 'meets.report.finish' : 'meets.report.convert')}
        loading={convertMutation.isPending}
        onPress={writeReport}
      />
    );
  }
  if (meet.outingId === null) return null;
  return (
    <Button
      variant="main"
      icon={mdiBookOpenPageVariantOutline}
      label={t('meets.report.open')}
      onPress={() => router.navigate(`/outings/${meet.outingId}`)}
    />
  );
}
