// Hermes cannot list time zones. The phone's own is always offered too, wherever the user is.
const COMMON_TIME_ZONES = [
  'Europe/Paris',
  'Europe/Brussels',
  'Europe/Zurich',
  'Europe/Madrid',
  'Europe/Rome',
  'Europe/Lisbon',
  'Europe/London',
  'Europe/Dublin',
  'Europe/Helsinki',
  'America/Martinique',
  'America/Guadeloupe',
  'America/Cayenne',
  'America/Miquelon',
  'America/Toronto',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Indian/Reunion',
  'Indian/Mayotte',
  'Pacific/Noumea',
  'Pacific/Tahiti',
  'Australia/Sydney',
  'Pacific/Auckland',
];

export function listTimeZones(accountTimeZone: string, deviceTimeZone: string | null): string[] {
  return [...new Set([deviceTimeZone ?? accountTimeZone, accountTimeZone, ...COMMON_TIME_ZONES])];
}

/** `America/New_York` gives `New York`. */
export function getCityName(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}
