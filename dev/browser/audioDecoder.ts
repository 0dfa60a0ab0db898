import type { AudioDecoder } from '@/src/platform/audioDecoder';

import { getFile } from './opfsHandles';

export const browserAudioDecoder: AudioDecoder = {
  // Web Audio resamples to the rate of the decoding context.
  decodeFile: async ({ path, sampleRate }) =>
    new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(await (await getFile(path)).arrayBuffer()),
};
