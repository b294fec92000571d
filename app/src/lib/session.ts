import type { TokenPair } from '@kennel/domain/accounts/views';
import { jwtDecode } from 'jwt-decode';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '@/device/database.ts';
import type { Device } from '@/device/device.ts';
import { ApiError } from './api-error.ts';
import { createApiClient, readJson, type ApiClient } from './api.ts';
import { createRequestSender } from './http.ts';
import { clearPersistedQueries } from './query-persistence.ts';
import { createTokenStore } from './token-store.ts';

/** One sign-in. Its client never sends the tokens of a later sign-in. */
export interface Session {
  accountId: string;
  api: ApiClient;
  /** Returns a new access token, for a transfer that does not go through `api`. */
  refreshAccessToken(): Promise<string>;
  /** Removes the tokens and the caches from this device. Drafts stay. */
  end(): Promise<void>;
  /** Revokes the session on the server, which also stops its pushes, then calls `end`. */
  signOut(): Promise<void>;
}

interface SessionState {
  session: Session | null;
  /** Whether the server ended the last session, as it does after a password change. */
  wasRevoked: boolean;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** For the routes that take no token. */
  publicApi: ApiClient;
  startSession: (tokens: TokenPair) => Promise<void>;
  /** Reads the stored tokens again if start-up found none, as when the key store was locked. */
  restoreSession(): Promise<void>;
}

function isTokenRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

function withBearerToken(init: RequestInit, accessToken: string): RequestInit {
  const headers = new Headers(init.headers);
  headers.set('Authorization', `Bearer ${accessToken}`);
  return { ...init, headers };
}

export async function createSessionManager(
  database: LocalDatabase,
  device: Device,
): Promise<SessionManager> {
  const store = createStore<SessionState>(() => ({ session: null, wasRevoked: false }));
  const tokenStore = createTokenStore(database, device);
  const serverUrl = device.getServerUrl();
  const sendRequest = createRequestSender(device.fetch);
  const publicApi = createApiClient(serverUrl, sendRequest);
  let hasHadSession = false;

  function createSession(initialTokens: TokenPair): Session {
    hasHadSession = true;
    const accountId = jwtDecode<{ sub: string }>(initialTokens.accessToken).sub;
    let tokens = initialTokens;
    let pendingRefresh: Promise<string> | null = null;
    let isEnded = false;

    async function end(): Promise<void> {
      if (isEnded) return;
      isEnded = true;
      // The server has revoked the tokens, so a row that a full disk keeps is harmless.
      await tokenStore.clear().catch(() => undefined);
      store.setState({ session: null });
      await Promise.allSettled([
        clearPersistedQueries(database, accountId),
        device.clearPhotoCache(),
        device.deleteDownloads(),
      ]);
    }

    /** Returns the pair to use. Using a refresh token revokes its predecessor, so it must be on disk. */
    async function storeRotatedTokens(nextTokens: TokenPair): Promise<TokenPair> {
      try {
        if (!isEnded) await tokenStore.write(nextTokens);
        return nextTokens;
      } catch {
        return { ...tokens, accessToken: nextTokens.accessToken };
      }
    }

    async function rotateTokens(): Promise<string> {
      try {
        const json = { refreshToken: tokens.refreshToken };
        const nextTokens = await readJson(publicApi.auth.refresh.$post({ json }));
        tokens = await storeRotatedTokens(nextTokens);
        return tokens.accessToken;
      } catch (error) {
        if (isTokenRefusal(error) && !isEnded) {
          store.setState({ wasRevoked: true });
          await end();
        }
        throw error;
      }
    }

    function refreshAccessToken(): Promise<string> {
      pendingRefresh ??= rotateTokens().finally(() => {
        pendingRefresh = null;
      });
      return pendingRefresh;
    }

    const api = createApiClient(serverUrl, async (url, init) => {
      const sentToken = tokens.accessToken;
      try {
        return await sendRequest(url, withBearerToken(init, sentToken));
      } catch (error) {
        if (!isTokenRefusal(error)) throw error;
        if (sentToken === tokens.accessToken) await refreshAccessToken();
        return sendRequest(url, withBearerToken(init, tokens.accessToken));
      }
    });

    async function signOut(): Promise<void> {
      await publicApi.auth['sign-out'].$post({ json: { refreshToken: tokens.refreshToken } });
      await end();
    }

    return { accountId, api, refreshAccessToken, end, signOut };
  }

  async function restoreSession(): Promise<void> {
    if (hasHadSession) return;
    const storedTokens = await tokenStore.read();
    if (storedTokens && !hasHadSession) store.setState({ session: createSession(storedTokens) });
  }

  await restoreSession();
  return {
    store,
    publicApi,
    restoreSession,
    async startSession(tokens) {
      await tokenStore.write(tokens);
      store.setState({ session: createSession(tokens), wasRevoked: false });
    },
  };
}
