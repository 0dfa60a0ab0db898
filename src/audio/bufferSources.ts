import { createMemorySource, sliceSource, type PcmSource } from '@/src/dsp/pcm';
import { resampleCycle } from '@/src/dsp/resample';
import { concatSources, reverseSource } from '@/src/dsp/sourceEdits';
import { stretchSource } from '@/src/dsp/stretch';
import type { SampleRepository } from '@/src/storage/sampleRepository';

import type { BufferSpec, LoopRegion } from './bufferSpec';

export type SourceOperation<Result> = (source: PcmSource) => Promise<Result>;

const END_CROSSFADE_SECONDS = 0.01;
/** A longer cycle is cut from the converted sample that is cached on disk, instead of being resampled on every load. */
const MAX_RESAMPLED_CYCLE_FRAMES = 65536;

/** Returns one period of the loop. `alternate` does not repeat its turning frames. */
function createCycleSource(loop: PcmSource, mode: LoopRegion['mode']): PcmSource {
  if (mode === 'forward') return loop;
  if (mode === 'reverse') return reverseSource(loop);
  return concatSources(loop, reverseSource(sliceSource(loop, 1, loop.frameCount - 1)));
}

function withCycleSource<Result>(
  samples: SampleRepository,
  { sample, sampleRate, frameCount, loopStartFrame }: BufferSpec,
  region: LoopRegion,
  operation: SourceOperation<Result>,
): Promise<Result> {
  const cycleFrames = frameCount - loopStartFrame;
  if (cycleFrames <= MAX_RESAMPLED_CYCLE_FRAMES) {
    return samples.withAudio(sample, sample.sampleRate, (source) => {
      const cycle = createCycleSource(sliceSource(source, region.startFrame, region.endFrame), region.mode);
      return operation(resampleCycle(cycle, cycleFrames));
    });
  }
  return samples.withAudio(sample, sampleRate, (source) => {
    const loopFrames = Math.min(
      source.frameCount,
      region.mode === 'alternate' ? Math.ceil(cycleFrames / 2) + 1 : cycleFrames,
    );
    const startFrame = Math.min(
      Math.round((region.startFrame * sampleRate) / sample.sampleRate),
      source.frameCount - loopFrames,
    );
    const cycle = createCycleSource(sliceSource(source, startFrame, startFrame + loopFrames), region.mode);
    // Rounding can leave `cycle` a frame or two shorter than `cycleFrames`.
    return operation(sliceSource(concatSources(cycle, cycle), 0, cycleFrames));
  });
}

/** Opens the frames of `spec`, which must not be stretched, for the duration of `operation`. */
export function withUnstretchedSource<Result>(
  samples: SampleRepository,
  spec: BufferSpec,
  operation: SourceOperation<Result>,
): Promise<Result> {
  const { sample, sampleRate, loopRegion, loopStartFrame } = spec;
  return samples.withAudio(sample, sampleRate, (source) => {
    if (!loopRegion) return operation(source);
    const introStartFrame = Math.floor((loopRegion.introStartFrame * sampleRate) / sample.sampleRate);
    const intro = sliceSource(source, introStartFrame, introStartFrame + loopStartFrame);
    return withCycleSource(samples, spec, loopRegion, (cycle) => operation(concatSources(intro, cycle)));
  });
}

/** The result starts and ends with the frames of `source`, so loop seams and end fades stay as smooth as they were. */
async function stretchPart(source: PcmSource, frameCount: number, signal?: AbortSignal): Promise<PcmSource> {
  if (frameCount === 0) return sliceSource(source, 0, 0);
  const stretched = await stretchSource(source, frameCount, { signal });
  const fadeFrames = Math.floor(
    Math.min(END_CROSSFADE_SECONDS * source.sampleRate, source.frameCount / 4, frameCount / 4),
  );
  const endingFrames = 2 * fadeFrames;
  if (endingFrames === 0) return stretched;
  const originalEnding = await source.readFrames(source.frameCount - endingFrames, endingFrames);
  const ending = (await stretched.readFrames(frameCount - endingFrames, endingFrames)).map((channel, channelIndex) =>
    channel.map(
      (value, frame) => value + (originalEnding[channelIndex][frame] - value) * Math.min(1, frame / fadeFrames),
    ),
  );
  return concatSources(
    sliceSource(stretched, 0, frameCount - endingFrames),
    createMemorySource(ending, source.sampleRate),
  );
}

/** Stretches the frames of `unstretched` to those of `spec`, and opens them for the duration of `operation`. */
export function withStretchedSource<Result>(
  samples: SampleRepository,
  spec: BufferSpec,
  unstretched: BufferSpec,
  operation: SourceOperation<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return withUnstretchedSource(samples, unstretched, async (source) => {
    const intro = sliceSource(source, 0, unstretched.loopStartFrame);
    const body = sliceSource(source, unstretched.loopStartFrame, unstretched.frameCount);
    return operation(
      concatSources(
        { ...(await stretchPart(intro, spec.loopStartFrame, signal)), bitDepth: 32 },
        await stretchPart(body, spec.frameCount - spec.loopStartFrame, signal),
      ),
    );
  });
}
