import { LANGUAGES, type Language } from '@kennel/domain/language';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '@/device/database.ts';
import type { Device } from '@/device/device.ts';
import { i18n } from '@/i18n/i18n.ts';
import { createLocalCollection } from './local-collection.ts';

const DEVICE_OWNER_ID = 'device';

export type LanguagePreference = Language | 'device';

export type LanguageStore = StoreApi<{
  preference: LanguagePreference;
  language: Language;
  setPreference: (preference: LanguagePreference) => Promise<void>;
}>;

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Switches the interface to the language that `preference` selects, and returns it. */
export function applyLanguagePreference(preference: LanguagePreference, device: Device): Language {
  const language =
    preference === 'device' ? (device.getLanguageCodes().find(isLanguage) ?? 'en') : preference;
  void i18n.changeLanguage(language);
  device.setContentLanguage(language);
  return language;
}

export async function createLanguageStore(
  database: LocalDatabase,
  device: Device,
): Promise<LanguageStore> {
  const preferences = createLocalCollection<LanguagePreference>(
    database,
    DEVICE_OWNER_ID,
    'preferences',
  );
  const storedPreference = (await preferences.get('language')) ?? 'device';
  return createStore((setState) => ({
    preference: storedPreference,
    language: applyLanguagePreference(storedPreference, device),
    setPreference: async (preference) => {
      await preferences.set('language', preference);
      setState({ preference, language: applyLanguagePreference(preference, device) });
    },
  }));
}
