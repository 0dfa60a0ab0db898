import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { AppState, Platform } from 'react-native';

export const IS_IOS = Platform.OS === 'ios';

/** Carries the events of every fake native module. */
export const systemEvents = new EventEmitter().setMaxListeners(0);
export const system = { keychain: new Map(), preferences: new Map(), wakeLockTags: new Set(), browserPage: null };

export function addSystemListener(eventName, listener) {
  systemEvents.on(eventName, listener);
  return { remove: () => void systemEvents.off(eventName, listener) };
}

export function resetSystem() {
  [system.keychain, system.preferences, system.wakeLockTags].forEach((collection) => collection.clear());
  system.browserPage = null;
  AppState.currentState = 'active';
}

export function setAppState(state) {
  AppState.currentState = state;
  systemEvents.emit('change', state);
}

export const openLink = (url) => systemEvents.emit('url', { url });

/** iOS returns the redirect to the caller. Android opens a tab over the app, and delivers the redirect as a link. */
export const webBrowserModule = {
  openAuthSessionAsync: (url) =>
    new Promise((resolve) => {
      system.browserPage = {
        url,
        redirectTo: (redirectUrl) => resolve({ type: 'success', url: redirectUrl }),
        dismiss: () => resolve({ type: 'cancel' }),
      };
    }),
  async openBrowserAsync(url) {
    setAppState('background');
    system.browserPage = {
      url,
      redirectTo(redirectUrl) {
        openLink(redirectUrl);
        setAppState('active');
      },
      dismiss: () => setAppState('active'),
    };
    return { type: 'opened' };
  },
};

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => system.keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => void system.keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => void system.keychain.delete(key),
};

export const keepAwakeModule = {
  activate: async (tag) => void system.wakeLockTags.add(tag),
  deactivate: async (tag) => void system.wakeLockTags.delete(tag),
};

export const asyncStorage = {
  getItem: async (key) => system.preferences.get(key) ?? null,
  setItem: async (key, value) => void system.preferences.set(key, value),
};

export const expoCrypto = {
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
  randomUUID,
  getRandomValues: randomFillSync,
  digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
};
