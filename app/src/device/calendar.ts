import { toLocalDate } from '@kennel/domain/calendar';
import type { CalendarEvent } from '@kennel/domain/meets/calendar-event';
// The newer `addEventWithForm` is a method of a calendar, which takes a permission to obtain.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** Opens the system's event form, filled in. Resolves to false if the calendar is not accessible. */
export async function openCalendarForm({
  day,
  interval,
  ...texts
}: CalendarEvent): Promise<boolean> {
  const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return false;

  await createEventInCalendarAsync({
    ...texts,
    allDay: interval === null,
    startDate: interval?.start ?? toLocalDate(day),
    endDate: interval?.end ?? toLocalDate(day),
  });
  return true;
}
