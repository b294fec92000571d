/** A page has no access to the calendar. */
export function openCalendarForm(): Promise<boolean> {
  return Promise.resolve(false);
}
