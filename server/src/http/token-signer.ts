import { subtle } from 'node:crypto';
import type { TokenPair } from '@kennel/domain/accounts/views';
import { jwtVerify, SignJWT } from 'jose';
import { computeHmac, verifyHmac } from '../hmac.ts';
import type { Clock } from '../ports.ts';
import { ApiError } from './api-error.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

interface AccessClaims {
  userId: string;
  sessionId: string;
}

interface RefreshClaims {
  sessionId: string;
  /** Increases by one at each rotation. */
  generation: number;
}

/** Both `verify` methods throw a 401 for a token that this server did not sign. */
export interface TokenSigner {
  signTokens(claims: AccessClaims & RefreshClaims): Promise<TokenPair>;
  verifyAccessToken(token: string): Promise<AccessClaims>;
  verifyRefreshToken(token: string): RefreshClaims;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The token is missing, expired or revoked.');
}

export function createTokenSigner(secret: string, clock: Clock): TokenSigner {
  const jwtKey = subtle.importKey(
    'raw',
    Buffer.from(computeHmac(secret, ['access-token'])),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    async signTokens({ userId, sessionId, generation }) {
      const now = clock.now();
      const accessToken = await new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(await jwtKey);
      // Deterministic, so that a repeated refresh gets the same successor whichever reply arrives.
      const payload = `${sessionId}.${generation}`;
      return {
        accessToken,
        refreshToken: `${payload}.${computeHmac(secret, ['refresh-token', payload])}`,
      };
    },

    async verifyAccessToken(token) {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, await jwtKey, {
          algorithms: ['HS256'],
          currentDate: clock.now(),
        });
        return { userId: payload.sub, sessionId: payload.sid };
      } catch {
        throw createUnauthorizedError();
      }
    },

    verifyRefreshToken(token) {
      const [sessionId = '', generation = '', ...signature] = token.split('.');
      if (
        !verifyHmac(secret, ['refresh-token', `${sessionId}.${generation}`], signature.join('.'))
      ) {
        throw createUnauthorizedError();
      }
      return { sessionId, generation: Number(generation) };
    },
  };
}
