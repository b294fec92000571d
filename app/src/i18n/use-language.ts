import type { Language } from '@kennel/domain/language';
import { useSyncExternalStore } from 'react';
import { i18n } from './i18n.ts';

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

function getLanguage(): Language {
  return i18n.language === 'fr' ? 'fr' : 'en';
}

/** The language of the screens. Every list row reads it, and `useTranslation` is slow to mount. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
