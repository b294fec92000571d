import { getCalendars, getLocales } from 'expo-localization';

/** The phone's ISO 639 language codes, most preferred first. */
export function getLanguageCodes(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}

export function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}
