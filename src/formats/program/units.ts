import { MAX_CUTOFF_HZ, MIN_CUTOFF_HZ } from '@/src/model/limits';
import { isGated, type Pad } from '@/src/model/pad';
import { clamp } from '@/src/utils/math';

/* Conversions between hardware values and this app's units. docs/kits.md says which curves are assumptions. */

export const HARDWARE_SAMPLE_RATE = 44100;
/** The hardware's LFO always follows the tempo. A rate in hertz is converted at this tempo. */
export const LFO_REFERENCE_BPM = 120;
const DEFAULT_DECAY = 5;

function defineScale(maxValue: number, decode: (value: number) => number, encode: (value: number) => number) {
  return {
    maxValue,
    decodeValue: (value: number) => decode(Math.min(value, maxValue)),
    encodeValue: (value: number) => clamp(Math.round(encode(value)), 0, maxValue),
  };
}

const CUTOFF_RATIO = MAX_CUTOFF_HZ / MIN_CUTOFF_HZ;
const RADIANS_PER_HZ = Math.PI / HARDWARE_SAMPLE_RATE;

export const percentScale = defineScale(
  100,
  (value) => value / 100,
  (fraction) => fraction * 100,
);
const panScale = defineScale(
  100,
  (value) => (value - 50) / 50,
  (pan) => 50 + pan * 50,
);
const envelopeScale = defineScale(
  100,
  (value) => Math.floor((value ** 2 + 1) / 2),
  (milliseconds) => Math.sqrt(2 * milliseconds),
);
export const mpc1000CutoffScale = defineScale(
  100,
  (value) => Math.round(MIN_CUTOFF_HZ * CUTOFF_RATIO ** (value / 100)),
  (hertz) => (100 * Math.log(hertz / MIN_CUTOFF_HZ)) / Math.log(CUTOFF_RATIO),
);
export const mpc2000CutoffScale = defineScale(
  100,
  (value) => Math.round(Math.asin(100 ** (value / 100 - 1) / 2) / RADIANS_PER_HZ),
  (hertz) => 100 + 50 * Math.log10(2 * Math.sin(hertz * RADIANS_PER_HZ)),
);
/** On both sides, full resonance multiplies Q by 16. */
export const mpc2000ResonanceScale = defineScale(
  15,
  (value) => Math.log2(16 / (16 - value)) / 4,
  (resonance) => 16 - 16 ** (1 - resonance),
);

/** The fields that both layouts have. */
type SharedFields = Record<
  | 'level'
  | 'pan'
  | 'attack'
  | 'decay'
  | 'decayMode'
  | 'cutoff'
  | 'resonance'
  | 'filterEnvelopeAmount'
  | 'output'
  | 'effectBus'
  | `velocityTo${'Level' | 'Attack' | 'Start' | 'Cutoff' | 'Tune'}`,
  number
>;

export function describeClamping(parameterName: string): string {
  return `${parameterName} was out of range and set to the nearest value`;
}

/** `release` is on the scale of `decay`. */
export function decodeSharedFields(
  fields: SharedFields,
  hasNoteOff: boolean,
  maxResonance: number,
  release = fields.decay,
) {
  const percentValues = {
    Level: fields.level,
    Pan: fields.pan,
    Attack: fields.attack,
    Decay: release,
    Cutoff: fields.cutoff,
  };
  return {
    parameters: {
      level: percentScale.decodeValue(fields.level),
      pan: panScale.decodeValue(fields.pan),
      attackMs: envelopeScale.decodeValue(fields.attack),
      releaseMs: hasNoteOff ? envelopeScale.decodeValue(release) : 0,
      playMode: hasNoteOff ? 'gate' : 'oneShot',
    } satisfies Partial<Pad>,
    adjusted: [
      ...Object.entries(percentValues).map(([name, value]) => value > 100 && describeClamping(name)),
      fields.resonance > maxResonance && describeClamping('Resonance'),
    ],
    unsupported: [
      fields.decayMode !== 0 && 'Decay from the start of the sound',
      fields.decayMode === 0 && !hasNoteOff && fields.decay > DEFAULT_DECAY && 'Decay at the end of the sound',
      fields.filterEnvelopeAmount !== 0 && 'Filter envelope',
      fields.velocityToLevel !== 100 && 'Reduced velocity sensitivity',
      fields.velocityToAttack !== 0 && 'Velocity to attack',
      fields.velocityToStart !== 0 && 'Velocity to sample start',
      fields.velocityToCutoff !== 0 && 'Velocity to cutoff',
      fields.velocityToTune !== 0 && 'Velocity to pitch',
      fields.output !== 0 && 'Individual output',
      fields.effectBus !== 0 && 'Effect send',
    ],
  };
}

export function encodeSharedFields(pad: Pad) {
  return {
    mixer: { level: percentScale.encodeValue(pad.level), pan: panScale.encodeValue(pad.pan) },
    envelope: {
      attack: envelopeScale.encodeValue(pad.attackMs),
      decay: isGated(pad) ? envelopeScale.encodeValue(pad.releaseMs) : 0,
    },
  };
}
