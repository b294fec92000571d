import type { Language } from '@kennel/domain/language';
import type { CodePurpose } from '../../db/schema.ts';
import type { Mail } from '../../ports.ts';

export const CODE_LIFETIME_MINUTES = 15;

const SUBJECTS: Record<Language, Record<CodePurpose, string>> = {
  en: { confirm_email: 'Confirm your address', reset_password: 'Reset your password' },
  fr: {
    confirm_email: 'Confirmez votre adresse',
    reset_password: 'Réinitialisez votre mot de passe',
  },
};

const TEXTS: Record<Language, (code: string) => string> = {
  en: (code) =>
    `Your code: ${code}\n\nEnter it in the app within ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  fr: (code) =>
    `Votre code : ${code}\n\nSaisissez-le dans l’application sous ${CODE_LIFETIME_MINUTES} minutes. Si vous n’avez rien demandé, ignorez ce message.`,
};

export function composeCodeMail(
  to: string,
  language: Language,
  purpose: CodePurpose,
  code: string,
): Mail {
  return { to, subject: SUBJECTS[language][purpose], text: TEXTS[language](code) };
}
