import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** The phone's ISO 639 language codes, most preferred first. */
export function getLanguageCodes(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}

export function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Tells the browser's screen reader and translator which language the page is in. */
export function setContentLanguage(language: string): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
