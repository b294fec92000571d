import { OUTING_TEXTS, type OutingText } from '@kennel/domain/outings/text';
import { useLanguage } from '@/i18n/use-language.ts';

export function useOutingText(): OutingText {
  return OUTING_TEXTS[useLanguage()];
}
