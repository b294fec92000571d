import type { Language } from '../language.ts';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface AccountView {
  id: string;
  email: string;
  emailConfirmed: boolean;
  /** Null until onboarding, like `displayName`. */
  handle: string | null;
  displayName: string | null;
  language: Language;
  timeZone: string;
  acceptsAllFollowers: boolean;
  /** Whether users outside a team see this user's dogs by name in a teammate's outing. */
  allowsDogNaming: boolean;
  allowsSocialPush: boolean;
  rulesAccepted: boolean;
  createdAt: string;
}

/** What any other user may learn of an account. */
export interface UserSummary {
  id: string;
  handle: string;
  displayName: string;
}

export interface OperatorView {
  contactEmail: string;
}
