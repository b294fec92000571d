import type { Language } from '@kennel/domain/language';
import { useTranslation } from 'react-i18next';

/** The language of the screens. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'fr' ? 'fr' : 'en';
}
