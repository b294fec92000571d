import { getUrgency } from '@kennel/domain/care/urgency';
import type { CareReminderView } from '@kennel/domain/care/views';
import { mdiCalendarCheckOutline } from '@mdi/js';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrowserReminderBanner, PushOffBanner } from '@/features/notifications/push-banners.tsx';
import { usePushPermission } from '@/features/notifications/use-push-permission.ts';
import { useToday } from '@/lib/use-today.ts';
import { CardRow } from '@/ui/card-row.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { List } from '@/ui/list.tsx';
import { QueryFallback } from '@/ui/query-view.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { spacing } from '@/ui/theme.ts';
import { useRemindersQuery } from './queries.ts';
import { ReminderRow } from './reminder-row.tsx';
import { ReminderSheet } from './reminder-sheet.tsx';

export function UpcomingList(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { permission } = usePushPermission();
  const remindersQuery = useRemindersQuery();
  const [selectedEntry, setSelectedEntry] = useState<CareReminderView | null>(null);
  const reminders = remindersQuery.data;
  if (!reminders) return <QueryFallback query={remindersQuery} />;

  const hasReminders = reminders.length > 0;
  // Until the first reminder is set, the permission has not been asked for.
  const isPushOff = permission === 'denied' || (permission === 'askable' && hasReminders);
  const urgencies = reminders.map(({ reminder }) => getUrgency(reminder.dueOn, today));

  function renderReminder(entry: CareReminderView, index: number): ReactElement {
    const urgency = getUrgency(entry.reminder.dueOn, today);
    const isFirst = urgency !== urgencies[index - 1];
    const isLast = urgency !== urgencies[index + 1];
    return (
      <View style={[styles.item, isLast && styles.sectionEnd]}>
        {isFirst && <SectionTitle title={t(`care.sections.${urgency}`)} />}
        <CardRow isFirst={isFirst} isLast={isLast}>
          <ReminderRow entry={entry} onPress={setSelectedEntry} />
        </CardRow>
      </View>
    );
  }

  return (
    <>
      <List
        variant="plain"
        items={reminders}
        getKey={({ id }) => id}
        renderItem={renderReminder}
        onRefresh={remindersQuery.refetch}
        header={isPushOff && <PushOffBanner />}
        footer={hasReminders && <BrowserReminderBanner />}
        empty={
          <EmptyState
            icon={mdiCalendarCheckOutline}
            title={t('care.empty.upcoming.title')}
            message={t('care.empty.upcoming.message')}
          />
        }
      />
      {selectedEntry && (
        <ReminderSheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  sectionEnd: { paddingBottom: spacing.md },
});
