import { getVoiceGain } from '@/src/sequencing/voices';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import type { LayerVoice, RangeSchedule } from '../exportVoices';
import { ENVELOPE_FIELDS } from './clips';

/** Raise this with every change, also of the audio library, that makes an unchanged song render other samples. */
const RENDER_VERSION = 1;

/** Returns an incremental 64-bit hash of numbers. A cryptographic hash would take seconds per job on Hermes. */
function createHash() {
  const value = new Float64Array(1);
  const words = new Int32Array(value.buffer);
  let low = 1;
  let high = 2;

  function addNumber(number: number): void {
    value[0] = number;
    low ^= words[0];
    high ^= words[1];
    for (let round = 0; round < 2; round++) {
      low = Math.imul(low ^ (low >>> 16), 0x85ebca6b) ^ ((high << 13) | (high >>> 19));
      high = (Math.imul(high ^ (high >>> 15), 0xc2b2ae35) + low + 0x9e3779b9) | 0;
    }
  }

  return {
    addNumber,
    addText(text: string): void {
      addNumber(text.length);
      for (let index = 0; index < text.length; index++) addNumber(text.charCodeAt(index));
    },
    getDigest: () => [high, low].map((word) => (word >>> 0).toString(16).padStart(8, '0')).join(''),
  };
}

/** Returns a hash of everything that the audio of `voices` depends on, in a file of `frameCount` frames. */
export async function computeFingerprint(
  { song, options, rangeFrameCount }: RangeSchedule,
  voices: readonly LayerVoice[],
  frameCount: number,
  signal: AbortSignal | undefined,
): Promise<string> {
  const { addNumber, addText, getDigest } = createHash();
  const { bpm, timeSignature } = song.project;
  const { sampleRate, fromBar, tailMode } = options;
  // The bar lines decide the blocks, and with them the dither.
  addText(
    JSON.stringify([RENDER_VERSION, bpm, timeSignature, sampleRate, fromBar, tailMode, rangeFrameCount, frameCount]),
  );
  const indexesByKey = new Map<string, number>();

  function addKey(key: string): void {
    const index = indexesByKey.get(key);
    addNumber(index ?? -1);
    if (index !== undefined) return;
    addText(key);
    indexesByKey.set(key, indexesByKey.size);
  }

  for (const { voice, request } of voices) {
    addKey(request.key);
    addNumber(voice.startFrame);
    addNumber(getVoiceGain(voice));
    for (const field of ENVELOPE_FIELDS) addNumber(voice[field]);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return getDigest();
}
