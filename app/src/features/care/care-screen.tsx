import { getUrgency } from '@kennel/domain/care/urgency';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus.ts';
import { useToday } from '@/lib/use-today.ts';
import { ChipGroup } from '@/ui/chip-group.tsx';
import { FloatingAction } from '@/ui/floating-action.tsx';
import { Screen } from '@/ui/screen.tsx';
import { TabHeader } from '@/ui/tab-header.tsx';
import { CareLog } from './care-log.tsx';
import { DogCareList } from './dog-care-list.tsx';
import { CARE_KEY, useRemindersQuery } from './queries.ts';
import { UpcomingList } from './upcoming-list.tsx';

const VIEWS = ['upcoming', 'byDog', 'kennel'] as const;
const COUNTED_URGENCIES = ['overdue', 'thisWeek'] as const;

export function CareScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const reminders = useRemindersQuery().data ?? [];
  // Held in the route, so that a notification's link to `/care` returns to the upcoming reminders.
  const params = useLocalSearchParams<{ view?: string }>();
  const view = VIEWS.find((name) => name === params.view) ?? 'upcoming';
  useRefetchOnFocus(CARE_KEY);

  const summary = COUNTED_URGENCIES.flatMap((urgency) => {
    const count = reminders.filter(
      ({ reminder }) => getUrgency(reminder.dueOn, today) === urgency,
    ).length;
    return count > 0 ? t(`care.summary.${urgency}`, { count }) : [];
  }).join(' · ');

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.care')} subtitle={summary}>
          <ChipGroup
            scroll
            label={t('care.viewLabel')}
            options={VIEWS.map((value) => ({ value, label: t(`care.views.${value}`) }))}
            value={view}
            onChange={(name) => router.setParams({ view: name })}
          />
        </TabHeader>
      }
    >
      {view === 'upcoming' && <UpcomingList />}
      {view === 'byDog' && <DogCareList />}
      {view === 'kennel' && <CareLog />}
      <FloatingAction
        label={t('care.logCare')}
        onPress={() => router.navigate(view === 'kennel' ? '/care/new?target=kennel' : '/care/new')}
      />
    </Screen>
  );
}
