import { createSecretKey } from 'node:crypto';
import type { TokenPair } from '@kennel/domain/accounts/views';
import { getUnixTime } from 'date-fns/getUnixTime';
import jwt from 'jsonwebtoken';
import { computeHmac, verifyHmac } from '../hmac.ts';
import type { Clock } from '../ports.ts';
import { ApiError } from './api-error.ts';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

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
  signTokens(claims: AccessClaims & RefreshClaims): TokenPair;
  verifyAccessToken(token: string): AccessClaims;
  verifyRefreshToken(token: string): RefreshClaims;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The token is missing, expired or revoked.');
}

export function createTokenSigner(secret: string, clock: Clock): TokenSigner {
  const jwtKey = createSecretKey(computeHmac(secret, ['access-token']), 'utf8');

  return {
    signTokens({ userId, sessionId, generation }) {
      const accessToken = jwt.sign({ sid: sessionId, iat: getUnixTime(clock.now()) }, jwtKey, {
        algorithm: 'HS256',
        subject: userId,
        expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
      });
      // Deterministic, so that a repeated refresh gets the same successor whichever reply arrives.
      const payload = `${sessionId}.${generation}`;
      return {
        accessToken,
        refreshToken: `${payload}.${computeHmac(secret, ['refresh-token', payload])}`,
      };
    },

    verifyAccessToken(token) {
      try {
        // Synchronous: WebCrypto would queue every request behind photo and password work.
        const { sub, sid } = jwt.verify(token, jwtKey, {
          algorithms: ['HS256'],
          clockTimestamp: getUnixTime(clock.now()),
        }) as { sub: string; sid: string };
        return { userId: sub, sessionId: sid };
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
