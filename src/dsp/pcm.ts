import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { createView } from './views';

/** 16 and 24 are signed integers; 32 is floating point. */
export type BitDepth = 16 | 24 | 32;

export interface PcmFormat {
  sampleRate: number;
  channelCount: number;
  /** The smallest depth that stores the audio without loss. */
  bitDepth: BitDepth;
  /** The speaker positions of the channels, as WAVE_FORMAT_EXTENSIBLE defines them, where the file states any. */
  channelMask?: number;
}

/** Random access to audio that need not fit in memory. */
export interface PcmSource extends PcmFormat {
  frameCount: number;
  /** Returns one array per channel, which the caller must not modify. The range must lie within `frameCount`. */
  readFrames(startFrame: number, frameCount: number): Promise<Float32Array[]>;
}

/** A multiple of every peak bucket size, and short enough to process in one time slice on Hermes. */
const CHUNK_FRAMES = 32768;

export function getBytesPerFrame({ channelCount, bitDepth }: Omit<PcmFormat, 'sampleRate'>): number {
  return (channelCount * bitDepth) / 8;
}

export function createMemorySource(
  channels: readonly Float32Array[],
  sampleRate: number,
  bitDepth: BitDepth = 32,
): PcmSource {
  return {
    sampleRate,
    bitDepth,
    channelCount: channels.length,
    frameCount: channels[0].length,
    readFrames: async (startFrame, frameCount) =>
      channels.map((channel) => createView(channel, startFrame, startFrame + frameCount)),
  };
}

/** Returns the frames of `source` from `startFrame` up to but excluding `endFrame`. */
export function sliceSource(source: PcmSource, startFrame: number, endFrame: number): PcmSource {
  return {
    ...source,
    frameCount: endFrame - startFrame,
    readFrames: (offset, frameCount) => source.readFrames(startFrame + offset, frameCount),
  };
}

/** Reads `source` in order, reporting progress and yielding to the event loop between chunks. */
export async function forEachChunk(
  source: PcmSource,
  task: TaskOptions,
  handleChunk: (channels: Float32Array[], startFrame: number) => void | Promise<void>,
): Promise<void> {
  for (let startFrame = 0; startFrame < source.frameCount; startFrame += CHUNK_FRAMES) {
    await yieldIfDue(task.signal);
    const frameCount = Math.min(CHUNK_FRAMES, source.frameCount - startFrame);
    await handleChunk(await source.readFrames(startFrame, frameCount), startFrame);
    task.onProgress?.((startFrame + frameCount) / source.frameCount);
  }
}

/** Copies all of `source` to the start of `targets`, one array per channel. */
export function copySource(source: PcmSource, targets: readonly Float32Array[], task: TaskOptions = {}): Promise<void> {
  return forEachChunk(source, task, (channels, startFrame) => {
    channels.forEach((channel, index) => targets[index].set(channel, startFrame));
  });
}
