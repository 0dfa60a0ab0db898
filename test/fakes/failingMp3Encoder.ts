/** An Mp3Encoder whose streams throw after `successfulCallCount` calls of `encodeFrames`. */
export function createFailingMp3Encoder(successfulCallCount) {
  const encoder = {
    openStreamCount: 0,
    async openStream() {
      let callCount = 0;
      encoder.openStreamCount++;
      return {
        async encodeFrames() {
          if (callCount++ >= successfulCallCount) throw new Error('MP3 encoding failed with status -1');
          return new Uint8Array(100);
        },
        flushFrames: async () => new Uint8Array(0),
        close: async () => void encoder.openStreamCount--,
      };
    },
  };
  return encoder;
}
