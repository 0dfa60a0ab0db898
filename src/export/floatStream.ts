import type { Segment } from '@/src/dsp/segments';

export const MAX_BLOCK_FRAMES = 65536;
/** Small enough to stay in the CPU cache, and to mix hundreds of voices in one time slice. */
export const WINDOW_FRAMES = 2048;

/** Ordered segments that do not overlap, with even frames. The gaps, and any frames past the block, are silent. */
export type FloatWindow = readonly Segment[];

/** Up to `MAX_BLOCK_FRAMES` frames of a stream. Its audio is computed only if it is read. */
export interface FloatBlock {
  startFrame: number;
  endFrame: number;
  /** Equal for the blocks of a stream that are known to have equal audio. */
  contentId: number;
  /** The number of later blocks with the same `contentId`. */
  remainingRepeatCount: number;
  /** Returns one window per `WINDOW_FRAMES` frames. They are read-only and valid until the next block is read. */
  readWindows(): Promise<FloatWindow[]>;
}

/** The stereo audio that export stages pass to each other. Every pass gives the same samples; run one at a time. */
export interface FloatStream {
  frameCount: number;
  /** In order, covering every frame once. */
  blocks: readonly FloatBlock[];
}

export function createWindowBuffers(): Float32Array[] {
  return [new Float32Array(WINDOW_FRAMES), new Float32Array(WINDOW_FRAMES)];
}
