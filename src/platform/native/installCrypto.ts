import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no Web Crypto.
Object.defineProperty(globalThis, 'crypto', { configurable: true, value: { getRandomValues, randomUUID } });
