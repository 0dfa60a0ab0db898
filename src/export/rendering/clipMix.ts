import { mixSegments } from '@/src/dsp/mixSegments';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { createWindowBuffers, WINDOW_FRAMES, type FloatStream, type FloatWindow } from '../floatStream';
import type { Block } from './blocks';
import { loadSegments } from './clips';
import { findPeak } from './findPeak';

/** The audio of one file, before its gain. */
export interface OutputAudio extends FloatStream {
  /** Returns the larger of `knownPeak` and the sample peak. `isReadAgain` keeps what it mixes for the next pass. */
  findPeak(knownPeak: number, isReadAgain: boolean): Promise<number>;
}

/** The number of windows that the mixes of a job may still keep between passes. */
export interface RetentionBudget {
  windowCount: number;
}

/** Returns the stream that sums the clips of `blocks`. */
export function createClipMix(
  blocks: readonly Block[],
  budget: RetentionBudget,
  signal: AbortSignal | undefined,
): OutputAudio {
  const retainedWindows = new Map<number, FloatWindow>();
  const scratchWindows: (Float32Array[] | undefined)[] = [];

  async function openBlock(block: Block, isReadAgain: boolean) {
    const segments = await loadSegments(block.clips, block.startFrame, block.endFrame);
    return (index: number): FloatWindow => {
      const key = (block.original ?? block).startFrame + index * WINDOW_FRAMES;
      const retainedWindow = retainedWindows.get(key);
      if (retainedWindow) return retainedWindow;
      const startFrame = block.startFrame + index * WINDOW_FRAMES;
      const window = (scratchWindows[index] ??= createWindowBuffers());
      if (!mixSegments(segments, startFrame, Math.min(block.endFrame, startFrame + WINDOW_FRAMES), window)) return null;
      if (isReadAgain && budget.windowCount > 0) {
        budget.windowCount--;
        retainedWindows.set(key, window);
        scratchWindows[index] = undefined;
      }
      return window;
    };
  }

  async function readWindows(block: Block, isReadAgain: boolean): Promise<FloatWindow[]> {
    const mixWindow = await openBlock(block, isReadAgain);
    const windows: FloatWindow[] = [];
    for (let frame = block.startFrame; frame < block.endFrame; frame += WINDOW_FRAMES) {
      windows.push(mixWindow(windows.length));
      if (isYieldDue()) await yieldIfDue(signal);
    }
    return windows;
  }

  return {
    frameCount: blocks[blocks.length - 1].endFrame,
    blocks: blocks.map((block) => ({
      startFrame: block.startFrame,
      endFrame: block.endFrame,
      contentId: (block.original ?? block).startFrame,
      remainingRepeatCount: (block.original ?? block).duplicateCount - block.repeatIndex,
      readWindows: (isReadAgain) => readWindows(block, isReadAgain),
    })),
    findPeak: (knownPeak, isReadAgain) => findPeak(blocks, knownPeak, (block) => openBlock(block, isReadAgain), signal),
  };
}
