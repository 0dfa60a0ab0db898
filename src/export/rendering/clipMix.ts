import { flattenSegments } from '@/src/dsp/mixSegments';
import { measureSegmentPeak, sliceSegments } from '@/src/dsp/segments';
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

/** A window that passes a segment on is not kept: it is quick to mix again, and would hold all audio that was loaded for it. */
function isMixedInto(window: FloatWindow, buffers: Float32Array[] | undefined): boolean {
  return window.length > 0 && window.every((segment) => segment.left === buffers?.[0]);
}

/** Returns the stream that sums the clips of `groups`, with one block per group. */
export async function createClipMix(
  groups: readonly Block[][],
  budget: RetentionBudget,
  signal: AbortSignal | undefined,
): Promise<OutputAudio> {
  const blocks = groups.flat();
  const retainedWindows = new Map<number, FloatWindow>();
  const scratchBuffers: (Float32Array[] | undefined)[] = [];

  async function openBlock(block: Block, isReadAgain: boolean) {
    const { clips, startFrame, endFrame, isRepeated } = block.original ?? block;
    const segments = await loadSegments(clips, startFrame, endFrame);

    function mixRange(startOffset: number, endOffset: number, scratchIndex = 0): FloatWindow {
      const parts = sliceSegments(segments, startFrame + startOffset, Math.min(endFrame, startFrame + endOffset));
      return flattenSegments(parts, (scratchBuffers[scratchIndex] ??= createWindowBuffers()));
    }

    function mixWindow(offset: number, scratchIndex = 0): FloatWindow {
      const retainedWindow = retainedWindows.get(startFrame + offset);
      if (retainedWindow) return retainedWindow;
      const window = mixRange(offset, offset + WINDOW_FRAMES, scratchIndex);
      if ((isReadAgain || isRepeated) && budget.windowCount > 0 && isMixedInto(window, scratchBuffers[scratchIndex])) {
        budget.windowCount--;
        retainedWindows.set(startFrame + offset, window);
        scratchBuffers[scratchIndex] = undefined;
      }
      return window;
    }

    /** Returns the peak of a range within one window. The whole window is mixed only if it is kept for encoding. */
    function measureRange(startOffset: number, endOffset: number): number {
      const mixesWindow = isReadAgain && budget.windowCount > 0;
      const offset = mixesWindow ? startOffset - (startOffset % WINDOW_FRAMES) : startOffset;
      const window = mixesWindow ? mixWindow(offset) : mixRange(startOffset, endOffset);
      return measureSegmentPeak(window, startOffset - offset, endOffset - offset);
    }

    return { mixWindow, measureRange };
  }

  async function readWindows(group: readonly Block[]): Promise<FloatWindow[]> {
    const windows: FloatWindow[] = [];
    for (const block of group) {
      const { mixWindow } = await openBlock(block, false);
      for (let offset = 0; offset < block.endFrame - block.startFrame; offset += WINDOW_FRAMES) {
        windows.push(mixWindow(offset, windows.length));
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
