import { EFFECTS } from '@/src/audio/mixer/effects';
import type { MixerOutput } from '@/src/audio/mixer/offlineMixer';
import { EFFECT_NAMES, type EffectName } from '@/src/audio/mixer/trackStages';
import { LANE_NAMES, type LaneName } from '@/src/model/mixer';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import type { ExportVoice } from '../exportVoices';
import { ENVELOPE_FIELDS } from './clips';
import type { ExportRange } from './exportRange';
import { needsMixer, type Strip } from './voiceRoutes';

/** Raise this with every change, also of the audio library, that makes an unchanged song render other samples. */
const RENDER_VERSION = 3;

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
      // The texts are ASCII, so that a number holds seven characters.
      for (let index = 0, codes = 0; index < text.length; index++) {
        codes = (index % 7 === 0 ? 0 : 128 * codes) + text.charCodeAt(index);
        if (index % 7 === 6 || index === text.length - 1) addNumber(codes);
      }
    },
    getDigest: () => [high, low].map((word) => (word >>> 0).toString(16).padStart(8, '0')).join(''),
  };
}

/** Returns a hash of everything that `outputs` of the mixer depend on for `voices`, apart from the length of the file. */
export async function computeFingerprint(
  range: ExportRange,
  voices: readonly ExportVoice[],
  outputs: readonly MixerOutput[],
  signal: AbortSignal | undefined,
): Promise<string> {
  const { addNumber, addText, getDigest } = createHash();
  const { project, timeline, ...position } = range;
  // The bar lines decide the blocks, and with them the dither.
  addText(JSON.stringify([RENDER_VERSION, project.bpm, timeline.barTicks, timeline.sampleRate, position]));
  const indexesByPart = new Map<unknown, number>();
  const effectNames = EFFECT_NAMES.filter((effectName) => outputs.includes(effectName));
  const laneNames: LaneName[] = ['volume', 'filter', ...effectNames.map((effectName) => `${effectName}Send` as const)];
  const describeStrip = ({ controlKeys }: Strip) =>
    laneNames.map((name) => controlKeys[LANE_NAMES.indexOf(name)]).join();
  const describeEffect = (effectName: EffectName) => EFFECTS[effectName].getKey(project);

  /** Adds the description of a part that voices share once, and after that only its index. */
  function addSharedPart<Part>(part: Part, describePart: (part: Part) => string): void {
    const index = indexesByPart.get(part);
    addNumber(index ?? -1);
    if (index !== undefined) return;
    addText(describePart(part));
    indexesByPart.set(part, indexesByPart.size);
  }

  for (const { voice, sound, gain, route } of voices) {
    addSharedPart(sound.key, String);
    addNumber(voice.startFrame);
    addNumber(gain);
    if (route.directVolume === null || needsMixer(route, outputs)) {
      addSharedPart(route.strip, describeStrip);
      addNumber(route.inputVolume);
      addNumber(route.preRollFrames);
      for (const name of route.effectNames) if (effectNames.includes(name)) addSharedPart(name, describeEffect);
    } else addNumber(route.directVolume);
    for (const field of ENVELOPE_FIELDS) addNumber(voice[field]);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return getDigest();
}
