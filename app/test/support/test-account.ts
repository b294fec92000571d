import { randomUUID } from 'node:crypto';
import type { AccountView, TokenPair } from '@kennel/domain/accounts/views';

export const TEST_ACCOUNT: AccountView = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'hunter@example.org',
  emailConfirmed: true,
  handle: 'hunter',
  displayName: 'Hunter',
  language: 'en',
  timeZone: 'Europe/Paris',
  acceptsAllFollowers: false,
  allowsDogNaming: false,
  allowsSocialPush: true,
  rulesAccepted: true,
  createdAt: '2026-09-01T08:00:00.000Z',
};

/** The app reads only the subject of an access token, so this one has no signature. */
export function createTokens(accountId = TEST_ACCOUNT.id): TokenPair {
  const claims = JSON.stringify({ sub: accountId, jti: randomUUID() });
  return {
    accessToken: `header.${Buffer.from(claims).toString('base64url')}.`,
    refreshToken: randomUUID(),
  };
}
