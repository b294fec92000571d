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

export interface SessionManager {
  store: StoreApi<{ session: Session | null }>;
  /** For the routes that take no token. */
  publicApi: ApiClient;
  startSession: (tokens: TokenPair) => Promise<void>;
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
  const store = createStore<{ session: Session | null }>(() => ({ session: null }));
  const tokenStore = createTokenStore(database, device);
  const serverUrl = device.getServerUrl();
  const sendRequest = createRequestSender(device.fetch);
  const publicApi = createApiClient(serverUrl, sendRequest);

  function createSession(initialTokens: TokenPair): Session {
    const accountId = jwtDecode<{ sub: string }>(initialTokens.accessToken).sub;
    let tokens = initialTokens;
    let pendingRefresh: Promise<string> | null = null;
    let isEnded = false;

    async function end(): Promise<void> {
      if (isEnded) return;
      isEnded = true;
      await tokenStore.clear();
      store.setState({ session: null });
      await clearPersistedQueries(database, accountId);
      await device.clearPhotoCache();
      await device.clearImageCache();
    }

    async function rotateTokens(): Promise<string> {
      try {
        const json = { refreshToken: tokens.refreshToken };
        const nextTokens = await readJson(publicApi.auth.refresh.$post({ json }));
        // Stored before use: using a successor revokes the token that a restart would load.
        if (!isEnded) await tokenStore.write(nextTokens);
        tokens = nextTokens;
        return tokens.accessToken;
      } catch (error) {
        if (isTokenRefusal(error)) await end();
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

  const storedTokens = await tokenStore.read();
  if (storedTokens) store.setState({ session: createSession(storedTokens) });

  return {
    store,
    publicApi,
    async startSession(tokens) {
      await tokenStore.write(tokens);
      store.setState({ session: createSession(tokens) });
    },
  };
}
