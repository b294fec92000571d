import type { Day } from '@kennel/domain/calendar';
import type { Language } from '@kennel/domain/language';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { RateLimiter } from './http/rate-limiter.ts';
import type { TokenSigner } from './http/token-signer.ts';
import type { Ports } from './ports.ts';

export interface Settings {
  /** Keys every token, code hash and signed URL. */
  secret: string;
  contactEmail: string;
  /** Reverse proxies in front of the server, each appending to `X-Forwarded-For`. */
  trustedProxyCount: number;
  /** Sign-ups, sign-ins and password resets allowed per IP address. */
  authRequestsPerHour: number;
  /** The media that one account may store. Defaults to 5 GB. */
  mediaQuotaBytes?: number;
  /** The exported browser app, served beside the API when set. */
  webDirectory?: string;
}

export interface Services extends Ports {
  db: Database;
  settings: Settings;
  logger: Logger;
  rateLimiter: RateLimiter;
  tokenSigner: TokenSigner;
}

/** The services, on behalf of a signed-in user. */
export interface Caller extends Services {
  viewerId: string;
  sessionId: string;
  language: Language;
  timeZone: string;
  /** In `timeZone`, at the start of the request. */
  today: Day;
}
