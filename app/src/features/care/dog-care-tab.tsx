import type { CareReminderView } from '@kennel/domain/care/views';
import type { DogView } from '@kennel/domain/dogs/views';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { CareLog } from './care-log.tsx';
import { useRemindersQuery } from './queries.ts';
import { ReminderRow } from './reminder-row.tsx';
import { ReminderSheet } from './reminder-sheet.tsx';

export function DogCareTab({ dog }: { dog: DogView }): ReactNode {
  const { t } = useTranslation();
  const [selectedEntry, setSelectedEntry] = useState<CareReminderView | null>(null);
  const packReminders = useRemindersQuery().data ?? [];
  const reminders = packReminders.filter(({ reminder }) => reminder.dogIds?.includes(dog.id));

  const header = reminders.length > 0 && (
    <>
      <SectionTitle title={t('care.views.upcoming')} />
      <RowGroup>
        {reminders.map((entry) => (
          <ReminderRow key={entry.id} entry={entry} dogId={dog.id} onPress={setSelectedEntry} />
        ))}
      </RowGroup>
      <SectionTitle title={t('care.log.title')} />
    </>
  );

  return (
    <>
      <CareLog dogId={dog.id} header={header} />
      <FloatingAction
        label={t('care.logCare')}
        onPress={() => router.navigate(`/care/new?dogId=${dog.id}`)}
      />
      {selectedEntry && (
        <ReminderSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}
