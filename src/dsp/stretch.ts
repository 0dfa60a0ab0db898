import { clamp } from '@/src/utils/math';
import { createSubtask, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { findLeadingCut } from './leadingHit';
import type { PcmSource } from './pcm';
import { createAlignmentSearch, type AlignmentSearch } from './stretchAlignment';
import { CUT_LEAD_MS, detectTransients, selectTransientCuts } from './transients';
import { createView } from './views';

/*
 * Each hit is copied once, unchanged, to its scaled position. The audio between two hits is stretched by waveform
 * similarity overlap-add (WSOLA), with grains that never reach into either attack.
 */

const HOP_SECONDS = 0.023;
/** How far a grain may move from its nominal position, in hops. The range covers one period of a bass note. */
const SEARCH_HOPS = 0.45;
/** The part of a hit that is never repeated. */
const ATTACK_SECONDS = 0.035;
/** The audio before a hit that is copied with it. The detector reports only one stroke of a flam, which may be the later. */
const HEAD_SECONDS = 0.02;
/** The crossfade at the start of that audio. */
const HIT_FADE_SECONDS = 0.006;
/** Above the Slicer's default: a missed hit would be doubled, while a false one costs only a crossfade. */
const HIT_SENSITIVITY = 70;

/** A copy of the source from `sourceFrame`. It fades in from `outputFrame` and plays until the next grain has faded in. */
interface Grain {
  outputFrame: number;
  sourceFrame: number;
  fadeFrames: number;
  /** Correlation with the previous grain, 0 to 1. */
  similarity: number;
  gain: number;
}

/** The grain of a hit, which starts `headFrames` into it. */
interface Anchor extends Grain {
  headFrames: number;
}

function createAnchor(outputCut: number, sourceCut: number, headFrames = 0, fadeFrames = 0): Anchor {
  const [outputFrame, sourceFrame] = [outputCut - headFrames, sourceCut - headFrames];
  return { outputFrame, sourceFrame, headFrames, fadeFrames, similarity: 1, gain: 1 };
}

/** Returns an anchor for the start and for each hit, followed by one that marks the end. */
async function listAnchors(source: PcmSource, frameCount: number, task: TaskOptions): Promise<Anchor[]> {
  const { cuts } = selectTransientCuts(await detectTransients(source, task), HIT_SENSITIVITY, Infinity);
  const leadingCut = await findLeadingCut(source);
  const leadFrames = (CUT_LEAD_MS * source.sampleRate) / 1000;
  const anchors = [createAnchor(0, 0)];
  for (const cut of leadingCut === undefined ? cuts : [leadingCut, ...cuts]) {
    const previous = anchors[anchors.length - 1];
    const outputCut = Math.round(((cut + leadFrames) * frameCount) / source.frameCount - leadFrames);
    const gapFrames = Math.min(outputCut - previous.outputFrame, cut - previous.sourceFrame) - previous.headFrames;
    const fadeFrames = Math.floor(Math.min(HIT_FADE_SECONDS * source.sampleRate, gapFrames / 2));
    const headFrames = Math.floor(clamp(gapFrames / 4, fadeFrames, HEAD_SECONDS * source.sampleRate));
    if (fadeFrames > 0) anchors.push(createAnchor(outputCut, cut, headFrames, fadeFrames));
  }
  return [...anchors, createAnchor(frameCount, source.frameCount)];
}

/** Generates the grains that fill the output between the attack of `anchor` and `nextAnchor`. */
function* generateGrains(anchor: Anchor, nextAnchor: Anchor, sampleRate: number, findAlignment: AlignmentSearch) {
  const sourceLength = nextAnchor.sourceFrame - anchor.sourceFrame;
  const outputLength = nextAnchor.outputFrame - anchor.outputFrame;
  const bodyFrames = Math.min(sourceLength, outputLength) - anchor.headFrames;
  const attackFrames = anchor.headFrames + Math.floor(Math.min(ATTACK_SECONDS * sampleRate, bodyFrames / 2));
  const hopFrames = Math.max(1, Math.floor(Math.min(HOP_SECONDS * sampleRate, (sourceLength - attackFrames) / 3)));
  const speed = (sourceLength - attackFrames) / (outputLength - attackFrames);
  const minFrame = anchor.sourceFrame + attackFrames;
  let previous: Grain = anchor;
  let previousMagnitude = 0;
  for (let offset = attackFrames; offset < outputLength; offset += hopFrames) {
    const outputFrame = anchor.outputFrame + offset;
    const continuationFrame = previous.sourceFrame + outputFrame - previous.outputFrame;
    const remainingFrames = outputLength - offset;
    if (remainingFrames < hopFrames) return;
    const maxFrame = Math.max(minFrame, nextAnchor.sourceFrame - Math.min(2 * hopFrames, remainingFrames));
    const nominalFrame = Math.round(minFrame + (offset - attackFrames + hopFrames) * speed - hopFrames);
    const searchEnd = clamp(nominalFrame + Math.round(SEARCH_HOPS * hopFrames), minFrame, maxFrame);
    const searchStart = Math.max(
      minFrame,
      Math.min(previous.sourceFrame, maxFrame - hopFrames),
      searchEnd - Math.round(2 * SEARCH_HOPS * hopFrames),
    );
    const { frame, similarity, magnitude, referenceMagnitude } = findAlignment(
      continuationFrame,
      searchStart,
      searchEnd,
      hopFrames,
    );
    // A step back into a decay must not raise the level, which would sound like a second hit.
    const maxMagnitude = previous.gain * Math.max(previousMagnitude, referenceMagnitude);
    const gain = magnitude > maxMagnitude && maxMagnitude > 0 ? maxMagnitude / magnitude : 1;
    previousMagnitude = magnitude;
    yield (previous = { outputFrame, sourceFrame: frame, fadeFrames: hopFrames, similarity, gain });
  }
}

/** Fades from the previous grain, which `output` holds, to `input`. `boost` keeps the power of unlike grains constant. */
function writeGrain(output: Float32Array, input: Float32Array, grain: Grain, skippedFrames: number): void {
  const { gain } = grain;
  const fadeEnd = clamp(grain.fadeFrames - skippedFrames, 0, input.length);
  const boost = 4 * (Math.sqrt(2 / (1 + grain.similarity)) - 1);
  const step = 1 / grain.fadeFrames;
  for (let frame = 0; frame < fadeEnd; frame++) {
    const position = (skippedFrames + frame) * step;
    const weight = position * position * (3 - 2 * position);
    output[frame] = (output[frame] * (1 - weight) + input[frame] * gain * weight) * (1 + boost * weight * (1 - weight));
  }
  if (gain === 1) output.set(createView(input, fadeEnd), fadeEnd);
  else for (let frame = fadeEnd, end = input.length; frame < end; frame++) output[frame] = input[frame] * gain;
}

async function renderGrains(source: PcmSource, grains: readonly Grain[], startFrame: number, frameCount: number) {
  const outputs = Array.from({ length: source.channelCount }, () => new Float32Array(frameCount));
  const copies = [];
  for (let index = 1; index < grains.length && grains[index - 1].outputFrame < startFrame + frameCount; index++) {
    const endFrame = grains[index].outputFrame + grains[index].fadeFrames;
    if (endFrame <= startFrame) continue;
    const grain = grains[index - 1];
    const skippedFrames = Math.max(0, startFrame - grain.outputFrame);
    const sourceEnd = grain.sourceFrame + Math.min(endFrame, startFrame + frameCount) - grain.outputFrame;
    copies.push({ grain, skippedFrames, sourceStart: grain.sourceFrame + skippedFrames, sourceEnd });
  }
  const readEnd = Math.min(source.frameCount, Math.max(0, ...copies.map((copy) => copy.sourceEnd)));
  const readStart = Math.min(readEnd, ...copies.map((copy) => copy.sourceStart));
  const channels = await source.readFrames(readStart, readEnd - readStart);
  for (const { grain, skippedFrames, sourceStart, sourceEnd } of copies) {
    channels.forEach((channel, channelIndex) => {
      const input = createView(channel, sourceStart - readStart, sourceEnd - readStart);
      const output = createView(outputs[channelIndex], grain.outputFrame + skippedFrames - startFrame);
      writeGrain(output, input, grain, skippedFrames);
    });
  }
  return outputs;
}

/** Analyzes `source` and returns it with a length of `frameCount` frames at the same pitch. The result reads `source`. */
export async function stretchSource(source: PcmSource, frameCount: number, task: TaskOptions = {}): Promise<PcmSource> {
  if (frameCount === source.frameCount) return source;
  const anchors = await listAnchors(source, frameCount, createSubtask(task, 0, 3));
  const findAlignment = await createAlignmentSearch(source, createSubtask(task, 1, 3));
  const grains: Grain[] = [anchors[0]];
  for (let index = 1; index < anchors.length; index++) {
    for (const grain of generateGrains(anchors[index - 1], anchors[index], source.sampleRate, findAlignment)) {
      grains.push(grain);
      await yieldIfDue(task.signal);
    }
    grains.push(anchors[index]);
    createSubtask(task, 2, 3).onProgress?.(anchors[index].outputFrame / frameCount);
  }
  const { sampleRate, channelCount } = source;
  return {
    sampleRate,
    channelCount,
    bitDepth: 32,
    frameCount,
    readFrames: (startFrame, count) => renderGrains(source, grains, startFrame, count),
  };
}
