import { forEachChunk, type PcmSource } from '@/src/dsp/pcm';
import { measureBucketPeaks, measurePeak } from '@/src/dsp/peaks';
import { createView } from '@/src/dsp/views';
import type { Sample } from '@/src/model/sample';
import type { FileSystem } from '@/src/platform/fileSystem';

import { catchMissingFile, readFileBytes, writeFileBytes } from './files';
import { getSamplePeaksPath } from './paths';

/** Frames per value of a sample's peaks file. */
export const PEAK_BUCKET_FRAMES = 128;

const getPeakCount = (frameCount: number) => Math.ceil(frameCount / PEAK_BUCKET_FRAMES);

export function createPeakArray(frameCount: number): Float32Array {
  return new Float32Array(getPeakCount(frameCount));
}

/** Adds the chunk at `startFrame` to `peaks`. Chunks must be added in order, and may end inside a bucket. */
export function addChunkPeaks(peaks: Float32Array, channels: readonly Float32Array[], startFrame: number): void {
  const nextBucket = getPeakCount(startFrame);
  const headFrameCount = nextBucket * PEAK_BUCKET_FRAMES - startFrame;
  if (headFrameCount > 0) {
    const headPeaks = channels.map((channel) => measurePeak(createView(channel, 0, headFrameCount)));
    peaks[nextBucket - 1] = Math.max(peaks[nextBucket - 1], ...headPeaks);
  }
  peaks.set(
    measureBucketPeaks(
      channels.map((channel) => createView(channel, headFrameCount)),
      PEAK_BUCKET_FRAMES,
    ),
    nextBucket,
  );
}

export async function measureSourcePeaks(source: PcmSource): Promise<Float32Array> {
  const peaks = createPeakArray(source.frameCount);
  await forEachChunk(source, {}, (channels, startFrame) => addChunkPeaks(peaks, channels, startFrame));
  return peaks;
}

export function getPeaksByteCount(sample: Sample): number {
  return getPeakCount(sample.frames) * Float32Array.BYTES_PER_ELEMENT;
}

export function writePeaksFile(fileSystem: FileSystem, sample: Sample, peaks: Float32Array): Promise<void> {
  return writeFileBytes(
    fileSystem,
    getSamplePeaksPath(sample.id),
    new Uint8Array(peaks.buffer, 0, getPeaksByteCount(sample)),
  );
}

/** Returns null if the file is absent or incomplete. */
export async function readPeaksFile(fileSystem: FileSystem, sample: Sample): Promise<Float32Array | null> {
  const path = getSamplePeaksPath(sample.id);
  const bytes = await catchMissingFile(fileSystem, path, readFileBytes(fileSystem, path));
  return bytes?.length === getPeaksByteCount(sample) ? new Float32Array(new Uint8Array(bytes).buffer) : null;
}
