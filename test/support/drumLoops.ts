import {
  synthesizeClap,
  synthesizeClick,
  synthesizeCymbal,
  synthesizeDrum,
  synthesizeSnare,
} from '@/scripts/synthesis/drums';
import { SAMPLE_RATE } from '@/scripts/synthesis/signal';
import { createMemorySource } from '@/src/dsp/pcm';
import { DEFAULT_SENSITIVITY, detectTransients, selectTransientCuts } from '@/src/dsp/transients';
import { createRandomGenerator } from '@/src/utils/math';

const STEP_COUNT = 32;
const MAX_LEAD_FRAMES = 0.003 * SAMPLE_RATE;

/**
 * Synthesizes two bars of swung, loosely timed drums over a noise floor, with a kit, tempo and pattern from `seed`.
 * Nothing is choked, so kicks, toms and open hats ring under later hits. `onsetFrames` leaves out the hit on frame 0.
 */
export function createDrumLoop(seed: number): { audio: Float32Array; onsetFrames: number[] } {
  const getRandom = createRandomGenerator(seed);
  const getBetween = (min: number, max: number) => min + (max - min) * getRandom();
  const [kick] = synthesizeDrum({
    frequencyHz: getBetween(42, 65),
    decaySeconds: getBetween(0.07, 0.22),
    clickLevel: getBetween(0.1, 0.5),
    drive: getBetween(1, 2.5),
  });
  const [tom] = synthesizeDrum({ frequencyHz: getBetween(90, 180), sweepRatio: 1.6, decaySeconds: 0.14, drive: 1 });
  const [snare] = synthesizeSnare({
    frequencyHz: getBetween(160, 240),
    decaySeconds: getBetween(0.05, 0.11),
    brightnessHz: getBetween(5000, 11000),
  });
  const [backbeat] = getRandom() < 0.25 ? synthesizeClap({ centerHz: getBetween(1000, 1700) }) : [snare];
  const [rim] = synthesizeClick({ frequencyHz: getBetween(400, 900) });
  const [closedHat] = synthesizeCymbal({ decaySeconds: getBetween(0.015, 0.04), pitchRatio: getBetween(0.8, 1.3) });
  const [openHat] = synthesizeCymbal({ decaySeconds: getBetween(0.09, 0.2), cutoffHz: getBetween(5000, 7500) });

  const stepFrames = (15 * SAMPLE_RATE) / getBetween(80, 150);
  const swing = getBetween(0, 0.25);
  const noiseLevel = getBetween(0.0002, 0.003);
  const audio = new Float32Array(Math.round(STEP_COUNT * stepFrames)).map(() => noiseLevel * getBetween(-1, 1));
  const onsetFrames: number[] = [];
  for (let step = 0; step < STEP_COUNT; step++) {
    const hits: [Float32Array, number][] = [];
    if (step % 16 === 0 || getRandom() < 0.18) hits.push([kick, getBetween(0.55, 1)]);
    if (step % 8 === 4) hits.push([backbeat, getBetween(0.7, 1)]);
    else if (getRandom() < 0.12) hits.push([snare, getBetween(0.12, 0.35)]);
    else if (getRandom() < 0.08) hits.push([getRandom() < 0.5 ? tom : rim, getBetween(0.3, 0.7)]);
    if (getRandom() < (step % 2 === 0 ? 0.9 : 0.35))
      hits.push([getRandom() < 0.12 ? openHat : closedHat, getBetween(0.15, 0.5)]);

    const frame = step === 0 ? 0 : Math.round((step + (step % 2) * swing + getBetween(-0.04, 0.04)) * stepFrames);
    if (step > 0 && hits.length > 0) onsetFrames.push(frame);
    for (const [sound, gain] of hits) {
      sound
        .subarray(0, audio.length - frame)
        .forEach((value, offset) => (audio[frame + offset] += 0.45 * gain * value));
    }
  }
  return { audio, onsetFrames };
}

/** Slices the loop of each seed at the default sensitivity. A cut is false unless it is 0 to 3 ms before an onset. */
export async function scoreTransientDetection(firstSeed: number, loopCount: number) {
  const score = { hitCount: 0, foundCount: 0, cutCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + loopCount; seed++) {
    const { audio, onsetFrames } = createDrumLoop(seed);
    const transients = await detectTransients(createMemorySource([audio], SAMPLE_RATE));
    const { cuts } = selectTransientCuts(transients, DEFAULT_SENSITIVITY, Infinity);
    score.hitCount += onsetFrames.length;
    score.cutCount += cuts.length;
    score.foundCount += onsetFrames.filter((onset) =>
      cuts.some((cut) => cut <= onset && onset - cut <= MAX_LEAD_FRAMES),
    ).length;
  }
  return {
    hitCount: score.hitCount,
    foundRatio: score.foundCount / score.hitCount,
    falseRatio: 1 - score.foundCount / score.cutCount,
  };
}
