import { jwtDecode } from 'jwt-decode';

import type { SecretStore } from '@/src/platform/online';
import { readStoredValue } from '@/src/storage/readStoredValue';
import { reportUnexpectedError } from '@/src/utils/errors';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { createSerialQueue } from '@/src/utils/tasks';

import type { ApiClient } from '../api/apiClient';
import { accessClaimsSchema, tokensSchema, type Tokens } from '../api/contract';
import { createRequestError, hasErrorCode } from '../api/requestErrors';

const TOKENS_KEY = 'chopwax.tokens';
const REFRESH_MARGIN_MS = 30_000;

const credentialsSchema = tokensSchema.transform((tokens) => ({
  ...tokens,
  claims: accessClaimsSchema.parse(jwtDecode(tokens.accessToken)),
}));
type Credentials = ReturnType<typeof credentialsSchema.parse>;

export interface SessionState {
  user: { id: string; email: string } | null;
  /** True from a rejection of the tokens until the next sign-in. */
  isExpired: boolean;
}

export interface Session extends ReadableStore<SessionState> {
  startSession(tokens: Tokens): Promise<void>;
  /** Runs `sendRequest` with a valid token. If the server rejects a refreshed token too, the session ends. */
  withAccessToken<Result>(sendRequest: (accessToken: string) => Promise<Result>): Promise<Result>;
  /** Deletes the tokens from the device, also offline, and then revokes them if the server can be reached. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** Reads the stored tokens. It makes no request. */
export async function openSession(api: ApiClient, secretStore: SecretStore): Promise<Session> {
  let credentials = await readStoredValue(secretStore, TOKENS_KEY, credentialsSchema);
  const refreshes = new WeakMap<Credentials, Promise<Credentials>>();
  const enqueueWrite = createSerialQueue();
  const getUser = () => credentials && { id: credentials.claims.sub, email: credentials.claims.email };
  const store = createStore<SessionState>({ user: getUser(), isExpired: false });

  async function saveTokens(tokens: Tokens): Promise<Credentials> {
    const newCredentials = credentialsSchema.parse(tokens);
    credentials = newCredentials;
    store.setState({ user: getUser(), isExpired: false });
    await enqueueWrite(() => secretStore.setItem(TOKENS_KEY, JSON.stringify(tokens)));
    return newCredentials;
  }

  function clearTokens(isExpired: boolean): Promise<void> {
    credentials = null;
    store.setState({ user: null, isExpired });
    return enqueueWrite(() => secretStore.removeItem(TOKENS_KEY));
  }

  async function requestRefresh(staleCredentials: Credentials): Promise<Credentials> {
    try {
      const tokens = await api.refreshTokens(staleCredentials.refreshToken);
      // The user may have signed out during the request.
      if (credentials !== staleCredentials) throw createRequestError('unauthorized');
      return await saveTokens(tokens);
    } catch (error) {
      refreshes.delete(staleCredentials);
      throw error;
    }
  }

  /** All requests that hold `staleCredentials` share one refresh. */
  function refreshOnce(staleCredentials: Credentials): Promise<Credentials> {
    const refresh = refreshes.get(staleCredentials) ?? requestRefresh(staleCredentials);
    refreshes.set(staleCredentials, refresh);
    return refresh;
  }

  const withAccessToken: Session['withAccessToken'] = async (sendRequest) => {
    const usedCredentials = credentials;
    if (!usedCredentials) throw createRequestError('unauthorized');
    const { accessToken, claims } = usedCredentials;
    const sendWithRefresh = async () => sendRequest((await refreshOnce(usedCredentials)).accessToken);
    try {
      if (claims.exp * 1000 - Date.now() < REFRESH_MARGIN_MS) return await sendWithRefresh();
      return await sendRequest(accessToken).catch((error) =>
        hasErrorCode(error, 'unauthorized') ? sendWithRefresh() : Promise.reject(error),
      );
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && credentials?.claims.sid === claims.sid) await clearTokens(true);
      throw error;
    }
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    withAccessToken,
    startSession: async (tokens) => void (await saveTokens(tokens)),

    async signOut() {
      const refreshToken = credentials?.refreshToken;
      await clearTokens(false);
      if (refreshToken) await api.revokeSession(refreshToken).catch(reportUnexpectedError);
    },

    async deleteAccount() {
      await withAccessToken(api.deleteAccount);
      await clearTokens(false);
    },
  };
}
