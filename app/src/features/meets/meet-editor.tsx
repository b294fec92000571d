import { toDay, toLocalDate } from '@kennel/domain/calendar';
import { meetInputSchema } from '@kennel/domain/meets/schemas';
import type { MeetView } from '@kennel/domain/meets/views';
import { nextSaturday } from 'date-fns/nextSaturday';
import { nextSunday } from 'date-fns/nextSunday';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { useRecordId } from '@/lib/use-record-id.ts';
import { useToday } from '@/lib/use-today.ts';
import { DateField } from '@/ui/form/date-field.tsx';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import { TimeField } from '@/ui/form/time-field.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { MeetPlaceField } from './meet-place-field.tsx';
import { useRecentMeets, useSaveMeetMutation } from './queries.ts';

interface Props {
  teamId: string;
  teamName: string;
  meet?: MeetView;
}

export function MeetEditor({ teamId, teamName, meet }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();
  const meetId = useRecordId(meet?.id);
  const saveMutation = useSaveMeetMutation(meetId);
  const usualTime = useRecentMeets(teamId)[0]?.time ?? undefined;
  // The schema drops the fields of `meet` that are not inputs.
  const form = useSchemaForm(meetInputSchema, {
    teamId,
    ...meet,
    placeName: meet?.placeName ?? '',
    note: meet?.note ?? '',
  });
  const { control } = form;

  const saturday = toDay(nextSaturday(toLocalDate(today)));
  const sunday = toDay(nextSunday(toLocalDate(today)));
  const dateShortcuts = [
    { value: today, label: t('common.today') },
    { value: saturday, label: t('meets.editor.saturday', { day: formatDay(saturday, 'short') }) },
    { value: sunday, label: t('meets.editor.sunday', { day: formatDay(sunday, 'short') }) },
  ].sort((first, second) => first.value.localeCompare(second.value));

  return (
    <FormScreen
      title={t(meet ? 'meets.editor.editTitle' : 'meets.editor.newTitle')}
      subtitle={teamName}
      submitLabel={t('meets.editor.submit')}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onSaved={meet ? undefined : () => router.replace(`/meets/${meetId}`)}
    >
      <DateField
        control={control}
        name="date"
        label={t('meets.editor.date')}
        minDay={today}
        shortcuts={dateShortcuts}
      />
      <TimeField
        control={control}
        name="time"
        label={t('meets.editor.time')}
        shortcut={usualTime}
      />
      <MeetPlaceField form={form} teamId={teamId} />
      <TextField
        control={control}
        name="note"
        label={t('meets.editor.note')}
        placeholder={t('meets.editor.notePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
