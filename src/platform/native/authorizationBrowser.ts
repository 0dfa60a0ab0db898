import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { AuthorizationBrowser } from '../online';

export const nativeAuthorizationBrowser: AuthorizationBrowser = {
  async createRequest(authorizationEndpoint, clientId) {
    const discovery = { authorizationEndpoint };
    const request = new AuthRequest({
      clientId,
      redirectUri: makeRedirectUri({ native: 'chopwax://auth/callback', path: 'auth/callback' }),
    });
    await request.makeAuthUrlAsync(discovery);
    const { state, codeVerifier, redirectUri } = request;
    if (!codeVerifier) throw new Error('AuthRequest has no codeVerifier after makeAuthUrlAsync');
    return {
      state,
      codeVerifier,
      redirectUri,
      async promptUser() {
        const result = await request.promptAsync(discovery, {
          // Android keeps the page in the app switcher while the user reads the code in a mail app.
          showInRecents: true,
          // The pages use no cookies, so iOS need not ask for consent to share them.
          preferEphemeralSession: true,
        });
        return result.type === 'success' ? result.params : null;
      },
    };
  },
};
