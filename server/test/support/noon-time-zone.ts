/** For tests on the system clock: in this zone, reminders are due and the day is not about to change. */
export function findNoonTimeZone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}
