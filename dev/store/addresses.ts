/* The development services use ports derived from the preview's, so that several previews can run side by side. */

export const LOOPBACK_HOST = '127.0.0.1';
/** A localStorage entry with which a browser test points the preview at its own server. */
export const SERVER_URL_KEY = 'chopwax.dev.serverUrl';

export function getServicePorts(previewPort: number) {
  return { apiPort: previewPort + 1000, inboxPort: previewPort + 3000, smtpPort: previewPort + 4000 };
}

export function getRedirectUris(previewPort: number): string[] {
  return ['localhost', LOOPBACK_HOST].map((host) => `http://${host}:${previewPort}/auth/callback`);
}
