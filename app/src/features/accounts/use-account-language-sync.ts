import type { Language } from '@kennel/domain/language';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '@/lib/app-services.ts';
import { useIsOnline } from '@/lib/use-is-online.ts';
import { useUpdateMeMutation } from '@/lib/use-me.ts';

/** Keeps the language of pushes, mails and PDFs equal to that of the interface. */
export function useAccountLanguageSync(accountLanguage: Language | undefined): void {
  const language = useStore(useAppServices().languageStore, (state) => state.language);
  const isOnline = useIsOnline();
  // No toast: the user did not ask for this write, and the next start or reconnection repeats it.
  const { mutate } = useUpdateMeMutation({ showsOwnError: true });

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) mutate({ language });
  }, [isOnline, accountLanguage, language, mutate]);
}
