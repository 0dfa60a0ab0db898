import { mixSegments } from '@/src/dsp/mixSegments';
import { measurePeak } from '@/src/dsp/peaks';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import {
  createWindowBuffers,
  WINDOW_FRAMES,
  type FloatBlock,
  type FloatStream,
  type FloatWindow,
} from '../floatStream';
import type { Block } from './blocks';
import { loadSegments } from './clips';
import { findPeak } from './findPeak';

/** The audio of one file, before its gain. */
export interface OutputAudio extends FloatStream {
  /** Returns the larger of `knownPeak` and the sample peak. `isReadAgain` keeps what it mixes for the next pass. */
  findPeak(knownPeak: number, isReadAgain: boolean): Promise<number>;
}

/** The number of windows that the mixes of a job may still keep for a later pass or a repeated block. */
export interface RetentionBudget {
  windowCount: number;
}

function measureWindowPeak(window: FloatWindow, startIndex: number, frameCount: number): number {
  const endIndex = startIndex + frameCount;
  return window
    ? Math.max(measurePeak(window[0], startIndex, endIndex), measurePeak(window[1], startIndex, endIndex))
    : 0;
}

/** Returns the stream that sums the clips of `groups`, with one block per group. */
export async function createClipMix(
  groups: readonly Block[][],
  budget: RetentionBudget,
  signal: AbortSignal | undefined,
): Promise<OutputAudio> {
  const blocks = groups.flat();
  const retainedWindows = new Map<number, FloatWindow>();
  const scratchWindows: (Float32Array[] | undefined)[] = [];

  async function openBlock(block: Block, isReadAgain: boolean) {
    const { clips, startFrame, endFrame, isRepeated } = block.original ?? block;
    const segments = await loadSegments(clips, startFrame, endFrame);

    function mixWindow(index: number, scratchIndex = 0): FloatWindow {
      const frame = startFrame + index * WINDOW_FRAMES;
      const retainedWindow = retainedWindows.get(frame);
      if (retainedWindow) return retainedWindow;
      const window = (scratchWindows[scratchIndex] ??= createWindowBuffers());
      if (!mixSegments(segments, frame, Math.min(endFrame, frame + WINDOW_FRAMES), window)) return null;
      if ((isReadAgain || isRepeated) && budget.windowCount > 0) {
        budget.windowCount--;
        retainedWindows.set(frame, window);
        scratchWindows[scratchIndex] = undefined;
      }
      return window;
    }

    /** Returns the peak of a range within one window. The whole window is mixed only if it is kept for encoding. */
    function measureRange(startOffset: number, endOffset: number): number {
      const frameCount = endOffset - startOffset;
      if (isReadAgain && budget.windowCount > 0) {
        const window = mixWindow(Math.floor(startOffset / WINDOW_FRAMES));
        return measureWindowPeak(window, startOffset % WINDOW_FRAMES, frameCount);
      }
      const window = (scratchWindows[0] ??= createWindowBuffers());
      const rangeEnd = Math.min(endFrame, startFrame + endOffset);
      return mixSegments(segments, startFrame + startOffset, rangeEnd, window)
        ? measureWindowPeak(window, 0, frameCount)
        : 0;
    }

    return { mixWindow, measureRange };
  }

  async function readWindows(group: readonly Block[]): Promise<FloatWindow[]> {
    const windows: FloatWindow[] = [];
    for (const block of group) {
      const { mixWindow } = await openBlock(block, false);
      for (let index = 0; index * WINDOW_FRAMES < block.endFrame - block.startFrame; index++) {
        windows.push(mixWindow(index, windows.length));
        if (isYieldDue()) await yieldIfDue(signal);
      }
    }
    return windows;
  }

  const streamBlocks: FloatBlock[] = [];
  const nextBlocksByKey = new Map<string, FloatBlock>();

  function addStreamBlock(group: readonly Block[]): void {
    const key = group.map((block) => (block.original ?? block).startFrame).join();
    const nextBlock = nextBlocksByKey.get(key);
    const streamBlock = {
      startFrame: group[0].startFrame,
      endFrame: group[group.length - 1].endFrame,
      contentId: nextBlock ? nextBlock.contentId : streamBlocks.length,
      remainingRepeatCount: nextBlock ? nextBlock.remainingRepeatCount + 1 : 0,
      readWindows: () => readWindows(group),
    };
    nextBlocksByKey.set(key, streamBlock);
    streamBlocks.push(streamBlock);
  }

  for (const group of [...groups].reverse()) {
    addStreamBlock(group);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return {
    frameCount: blocks[blocks.length - 1].endFrame,
    blocks: streamBlocks.reverse(),
    findPeak: (knownPeak, isReadAgain) =>
      findPeak(blocks, knownPeak, async (block) => (await openBlock(block, isReadAgain)).measureRange, signal),
  };
}
