import { synthesizeCymbal, synthesizeDrum, synthesizeShaker, synthesizeSnare } from './drums';
import { createFilter, normalizeSound, SAMPLE_RATE } from './signal';

const STEP_COUNT = 32;
const VELOCITIES: Record<string, number | undefined> = { X: 1, x: 0.65, o: 0.28 };
const ROOM_FEEDBACK = 0.55;
/** The comb filters of each channel. */
const ROOM_DELAY_FRAMES = [
  [709, 1019, 1289, 1601],
  [811, 941, 1373, 1697],
];

function listParts() {
  return [
    {
      pattern: 'X.x.......X..x..X.x....x..X.....',
      level: 0.7,
      pan: 0,
      sound: synthesizeDrum({ frequencyHz: 74, decaySeconds: 0.045, clickLevel: 1.1 }),
    },
    {
      pattern: '....X..o.o..X..o.o..X..o.o..X.o.',
      level: 0.9,
      pan: 0.05,
      sound: synthesizeSnare({ frequencyHz: 228, decaySeconds: 0.06, noiseLevel: 1.7, brightnessHz: 6500 }),
    },
    {
      pattern: 'X.x.X.x.X.x.X.x.X.x.X.x.X.x.X...',
      level: 0.45,
      pan: -0.5,
      sound: synthesizeCymbal({ decaySeconds: 0.03, cutoffHz: 4800, pitchRatio: 1.2, noiseLevel: 3 }),
    },
    {
      pattern: '..............................X.',
      level: 0.4,
      pan: -0.5,
      sound: synthesizeCymbal({ decaySeconds: 0.065, cutoffHz: 4200, pitchRatio: 1.2, noiseLevel: 3 }),
    },
    { pattern: '..x...x...x...x...x...x...x...x.', level: 0.3, pan: 0.7, sound: synthesizeShaker({ centerHz: 5200 }) },
  ];
}

/** Adds the reflections of a small room to the loop `channel`. They wrap around its end. */
function addRoom(channel: Float32Array, delayFrames: readonly number[]): Float32Array {
  const [removeLows, removeHighs] = [createFilter('highpass'), createFilter('lowpass')];
  const delayLines = delayFrames.map((frameCount) => new Float32Array(frameCount));
  const output = new Float32Array(channel.length);
  for (let frame = 0; frame < 2 * channel.length; frame++) {
    const dry = channel[frame % channel.length];
    const input = removeHighs(removeLows(dry, 250), 4500);
    let wet = 0;
    for (const delayLine of delayLines) {
      const index = frame % delayLine.length;
      wet += delayLine[index];
      delayLine[index] = input + ROOM_FEEDBACK * delayLine[index];
    }
    output[frame % channel.length] = Math.tanh(1.5 * (dry + 0.12 * wet));
  }
  return output;
}

/** A seamless two-bar funk beat, as if recorded to tape in a small room. */
export function synthesizeBreak({ bpm, swing }: { bpm: number; swing: number }): Float32Array[] {
  const stepFrames = (15 / bpm) * SAMPLE_RATE;
  const parts = listParts();
  return normalizeSound(
    [-1, 1].map((side, channelIndex) => {
      const channel = new Float32Array(Math.round(STEP_COUNT * stepFrames));
      for (const { pattern, level, pan, sound } of parts) {
        for (let step = 0; step < STEP_COUNT; step++) {
          const gain = (VELOCITIES[pattern[step]] ?? 0) * level * Math.sqrt(1 + side * pan);
          const startFrame = Math.round((step + ((step % 2) * (swing - 50)) / 50) * stepFrames);
          sound[0].forEach((value, frame) => (channel[(startFrame + frame) % channel.length] += gain * value));
        }
      }
      return addRoom(channel, ROOM_DELAY_FRAMES[channelIndex]);
    }),
  );
}
