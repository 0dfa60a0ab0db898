import * as z from 'zod';

import type { OnlineServices } from '@/src/platform/online';
import { readStoredValue } from '@/src/storage/readStoredValue';
import { UserError } from '@/src/utils/errors';
import { createSerialQueue } from '@/src/utils/tasks';

import type { ApiClient } from '../api/apiClient';
import { AUTHORIZATION_PATH, CLIENT_ID } from '../api/contract';
import type { Session } from './session';

const REQUEST_KEY = 'chopwax.authorizationRequest';
const requestSchema = z.object({ state: z.string(), codeVerifier: z.string(), redirectUri: z.string() });

export interface SignInFlow {
  /** Shows the server's sign-in page. Dismissing the page is not an error. */
  startSignIn(): Promise<void>;
  /** Exchanges the code of a redirect, which may arrive after the page was dismissed or the app was restarted. */
  completeSignIn(parameters: { code?: string; state?: string }): Promise<void>;
}

export function createSignInFlow(
  api: ApiClient,
  session: Session,
  { authorizationBrowser, secretStore }: Pick<OnlineServices, 'authorizationBrowser' | 'secretStore'>,
): SignInFlow {
  const enqueueExchange = createSerialQueue();

  const completeSignIn: SignInFlow['completeSignIn'] = ({ code, state }) =>
    enqueueExchange(async () => {
      // Android delivers one redirect both to the prompt and to the callback route.
      if (session.getState().user) return;
      const request = await readStoredValue(secretStore, REQUEST_KEY, requestSchema);
      if (!code || !request || request.state !== state)
        throw new UserError('invalid-redirect', 'This sign-in is out of date. Start again.');
      const tokens = await api.exchangeCode({
        code,
        codeVerifier: request.codeVerifier,
        redirectUri: request.redirectUri,
      });
      await secretStore.removeItem(REQUEST_KEY);
      await session.startSession(tokens);
    });

  return {
    completeSignIn,
    async startSignIn() {
      const request = await authorizationBrowser.createRequest(api.resolveUrl(AUTHORIZATION_PATH), CLIENT_ID);
      await secretStore.setItem(REQUEST_KEY, JSON.stringify(requestSchema.parse(request)));
      const parameters = await request.promptUser();
      if (parameters) await completeSignIn(parameters);
    },
  };
}
