import { toCalendarEvent } from '@kennel/domain/meets/calendar-event';
import type { MeetView } from '@kennel/domain/meets/views';
import { mdiCalendarPlus } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useApi } from '@/lib/session-context.ts';
import { useSaveFileMutation } from '@/lib/use-save-file-mutation.ts';
import { Button } from '@/ui/button.tsx';

/** Opens the phone's event form, or saves a calendar file where there is none. */
export function CalendarButton({ meet }: { meet: MeetView }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { openCalendarForm } = useDevice();
  const saveFileMutation = useSaveFileMutation();
  const openFormMutation = useMutation({
    mutationFn: () => openCalendarForm(toCalendarEvent(meet)),
    onSuccess: (isOpened) => {
      if (isOpened) return;
      saveFileMutation.mutate({
        url: api.meets[':id'].calendar.$url({ param: { id: meet.id } }),
        fileName: `${t('meets.meet')} ${meet.date}.ics`,
        mimeType: 'text/calendar',
      });
    },
  });
  return (
    <Button
      variant="tonal"
      icon={mdiCalendarPlus}
      label={t('meets.addToCalendar')}
      loading={openFormMutation.isPending || saveFileMutation.isPending}
      onPress={openFormMutation.mutate}
    />
  );
}
