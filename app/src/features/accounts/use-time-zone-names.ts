import { useTranslation } from 'react-i18next';

/** The names of the offered time zones, by IANA identifier. */
export function useTimeZoneNames(): Record<string, string> {
  return useTranslation().t('accounts.timeZones', { returnObjects: true });
}
