import { createWebAudioDecoder } from '../portable/webAudioDecoder';
import { getFile } from './opfsHandles';

export const browserAudioDecoder = createWebAudioDecoder(getFile, (data, sampleRate) =>
  new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(data),
);
