import type { Day } from '@kennel/domain/calendar';
import { addInterval, type Interval } from '@kennel/domain/care/intervals';
import type { CareReminderView } from '@kennel/domain/care/views';
import { mdiBellOffOutline, mdiPencilOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { DateChips } from '@/ui/form/date-chips.tsx';
import { Field } from '@/ui/form/field.tsx';
import { Column } from '@/ui/layout.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SettingsRow } from '@/ui/settings-row.tsx';
import { Text } from '@/ui/text.tsx';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { DueDay } from './due-day.tsx';
import { useMoveReminderMutation } from './queries.ts';
import { useCareText } from './use-care-text.ts';
import { useEntryNavigation } from './use-entry-navigation.ts';

const DELAYS: Interval[] = [
  { count: 1, unit: 'days' },
  { count: 1, unit: 'weeks' },
  { count: 1, unit: 'months' },
];

interface Props {
  entry: CareReminderView;
  onClose: () => void;
}

export function ReminderSheet({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { getTitle, listDogNames, describeTargets, describeInterval } = useCareText();
  const { editEntry } = useEntryNavigation(entry);
  const { showToast } = useDevice();
  const confirm = useConfirm();
  const today = useToday();
  const moveMutation = useMoveReminderMutation(entry.id);
  const { dueOn, dogIds } = entry.reminder;
  const targets = describeTargets(dogIds);
  const names = listDogNames(dogIds).join(', ');
  const startDay = dueOn > today ? dueOn : today;

  function moveReminder(day: Day | null, confirmation: string): void {
    moveMutation.mutate(day, {
      onSuccess: () => {
        showToast(confirmation);
        onClose();
      },
    });
  }

  async function dismissReminder(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('care.reminder.dismissTitle', { count: dogIds?.length ?? 1 }),
      message: t('care.reminder.dismissMessage'),
      confirmLabel: t('care.reminder.dismissConfirm'),
      destructive: true,
    });
    if (isConfirmed) moveReminder(null, t('care.reminder.dismissed'));
  }

  return (
    <BottomSheet visible title={getTitle(entry)} onClose={onClose}>
      <Column>
        <Text variant="strong">{targets}</Text>
        <DueDay dueOn={dueOn} />
      </Column>
      {entry.notes ? <Text>{entry.notes}</Text> : null}
      <Field label={t('care.reminder.postpone')}>
        <DateChips
          label={t('care.reminder.postpone')}
          value={moveMutation.isPending ? moveMutation.variables : null}
          minDay={today}
          shortcuts={DELAYS.map((delay) => ({
            value: addInterval(startDay, delay),
            label: describeInterval(delay),
          }))}
          onChange={(day) =>
            moveReminder(day, t('care.reminder.postponed', { day: formatDay(day) }))
          }
        />
      </Field>
      <RowGroup>
        <SettingsRow
          icon={mdiPencilOutline}
          title={t('care.reminder.editEntry', { day: formatDay(entry.doneOn) })}
          onPress={() => {
            onClose();
            editEntry();
          }}
        />
        <SettingsRow
          icon={mdiBellOffOutline}
          title={t('care.reminder.dismiss')}
          titleColor="error"
          trailing={null}
          onPress={dismissReminder}
        />
      </RowGroup>
      {dogIds && names !== targets && (
        <Field label={t('care.reminder.dogs')}>
          <Text variant="caption">{names}</Text>
        </Field>
      )}
    </BottomSheet>
  );
}
