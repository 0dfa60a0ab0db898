/** On a phone, `crypto` is installed by src/platform/native/installCrypto.ts. */
export function createUuid(): string {
  return crypto.randomUUID();
}
