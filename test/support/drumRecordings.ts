import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findLeadingCut } from '@/src/dsp/leadingHit';
import { createMemorySource, type PcmSource } from '@/src/dsp/pcm';
import { stretchSource } from '@/src/dsp/stretch';
import { estimateTempo, getLoopBpm } from '@/src/dsp/tempo';
import { DEFAULT_SENSITIVITY, detectTransients, selectTransientCuts } from '@/src/dsp/transients';
import { createRandomGenerator } from '@/src/utils/math';

const SAMPLE_RATE = 44100;
/** The annotations lie on a 10 ms grid, and a hit on the first frame needs no cut. */
const ONSET_TOLERANCE_SECONDS = 0.05;
const STRETCH_TOLERANCE_SECONDS = 0.002;

export interface DrumRecording {
  path: string;
  onsetSeconds: number[];
  downbeatSeconds: number[];
}

/** Reads `manifest.json` of a directory of annotated mono drum recordings. */
export function listDrumRecordings(directory: string): DrumRecording[] {
  const manifest = JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')) as {
    recordings: DrumRecording[];
  };
  return manifest.recordings.map((recording) => ({ ...recording, path: join(directory, recording.path) }));
}

export function decodeRecording(path: string, speed = 1): Float32Array {
  const effects = ['gain', '-3', 'speed', String(speed), 'rate', String(SAMPLE_RATE)];
  return new Float32Array(
    new Uint8Array(execFileSync('sox', [path, '-t', 'f32', '-', ...effects], { maxBuffer: 2 ** 30 })).buffer,
  );
}

async function findCutSeconds(source: PcmSource, sensitivity = DEFAULT_SENSITIVITY): Promise<number[]> {
  return selectTransientCuts(await detectTransients(source), sensitivity, Infinity).cuts.map(
    (cut) => cut / SAMPLE_RATE,
  );
}

/** Counts the one-to-one matches between two ascending lists. */
function countMatches(expected: readonly number[], actual: readonly number[], tolerance: number): number {
  let matchCount = 0;
  for (let expectedIndex = 0, actualIndex = 0; expectedIndex < expected.length && actualIndex < actual.length;) {
    const difference = actual[actualIndex] - expected[expectedIndex];
    if (Math.abs(difference) <= tolerance) matchCount++;
    if (difference >= -tolerance) expectedIndex++;
    if (difference <= tolerance) actualIndex++;
  }
  return matchCount;
}

export async function scoreCuts({ path, onsetSeconds }: DrumRecording) {
  const expected = onsetSeconds.filter((seconds) => seconds > ONSET_TOLERANCE_SECONDS);
  const cuts = await findCutSeconds(createMemorySource([decodeRecording(path)], SAMPLE_RATE));
  return {
    hitCount: expected.length,
    cutCount: cuts.length,
    matchCount: countMatches(expected, cuts, ONSET_TOLERANCE_SECONDS),
  };
}

/** Cuts every loop of 1 to 4 bars from the recording, played at three random tempos from 80 to 150 BPM. */
export async function scoreTempo({ path, downbeatSeconds }: DrumRecording, seed: number) {
  const getRandom = createRandomGenerator(seed);
  const isDoubleTime = getLoopBpm(1, downbeatSeconds[1] - downbeatSeconds[0]) > 200;
  const downbeats = downbeatSeconds.filter((_, index) => !isDoubleTime || index % 2 === 0);
  const recordedBpm = getLoopBpm(downbeats.length - 1, downbeats[downbeats.length - 1] - downbeats[0]);
  const score = { loopCount: 0, correctCount: 0 };
  for (let third = 0; third < 3; third++) {
    const speed = (80 + (70 * (third + getRandom())) / 3) / recordedBpm;
    const audio = decodeRecording(path, speed);
    const frames = downbeats.map((seconds) => Math.round((seconds / speed) * SAMPLE_RATE));
    for (let barCount = 1; barCount <= 4; barCount++) {
      for (let bar = 0; bar + barCount < frames.length; bar++) {
        const tempo = await estimateTempo(
          createMemorySource([audio.subarray(frames[bar], frames[bar + barCount])], SAMPLE_RATE),
        );
        score.loopCount++;
        if (tempo?.barCount === barCount) score.correctCount++;
      }
    }
  }
  return score;
}

/** Tests whether `attack` occurs in `audio` within the tolerance of `expectedFrame`, with an error under −20 dB. */
export function hasAttackNear(audio: Float32Array, attack: Float32Array, expectedFrame: number): boolean {
  const maxError = 0.01 * attack.reduce((sum, value) => sum + value * value, 0);
  const toleranceFrames = Math.floor(STRETCH_TOLERANCE_SECONDS * SAMPLE_RATE);
  for (let start = expectedFrame - toleranceFrames; start <= expectedFrame + toleranceFrames; start++) {
    if (attack.reduce((sum, value, frame) => sum + (value - audio[start + frame]) ** 2, 0) <= maxError) return true;
  }
  return false;
}

/** A hit is on time if its first 10 ms are at its scaled position, and added if no sensitivity finds it in the source. */
export async function scoreStretch(audio: Float32Array, ratio: number) {
  const source = createMemorySource([audio], SAMPLE_RATE);
  const stretched = await stretchSource(source, Math.round(ratio * source.frameCount));
  const [output] = await stretched.readFrames(0, stretched.frameCount);
  const hitFrames = (await findCutSeconds(source)).map((seconds) => Math.round(seconds * SAMPLE_RATE));
  const leadingSeconds = ((await findLeadingCut(source)) ?? 0) / SAMPLE_RATE;
  const possibleSeconds = [leadingSeconds, ...(await findCutSeconds(source, Infinity))].map(
    (seconds) => seconds * ratio,
  );
  const outputSeconds = await findCutSeconds(createMemorySource([output], SAMPLE_RATE));
  return {
    hitCount: hitFrames.length,
    onTimeCount: hitFrames.filter((frame) =>
      hasAttackNear(output, audio.subarray(frame, frame + SAMPLE_RATE / 100), Math.round(frame * ratio)),
    ).length,
    addedCount: outputSeconds.length - countMatches(possibleSeconds, outputSeconds, ONSET_TOLERANCE_SECONDS / 2),
  };
}
