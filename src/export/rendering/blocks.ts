import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { MAX_BLOCK_FRAMES } from '../floatStream';
import { hasEqualContent, limitLoadFrames, type Clip } from './clips';
import type { ExportRange } from './exportRange';

/**
 * Half a block of a stream. If a bar is not a whole number of frames, equal bars differ where the previous bar still
 * sounds and in their last frame; shorter blocks share what lies between.
 */
const MIX_BLOCK_FRAMES = MAX_BLOCK_FRAMES / 2;

/** A range of an output with the clips that overlap it. */
export interface Block {
  startFrame: number;
  endFrame: number;
  clips: Clip[];
  /** The first block of the output with the same audio; null for that block itself. */
  original: Block | null;
  /** Whether this block is the `original` of a later one. */
  isRepeated: boolean;
}

/** Returns the start frame of each block, followed by `frameCount`. Blocks start on bar lines, so equal bars give equal blocks. */
function listBlockBoundaries(
  { timeline, ticks, originFrame }: ExportRange,
  frameCount: number,
  blockFrames: number,
): number[] {
  const boundaries: number[] = [];
  for (let tick = ticks.startTick, frame = 0; frame < frameCount; tick += timeline.barTicks) {
    const barEndFrame = Math.min(frameCount, timeline.getFrame(tick + timeline.barTicks) - originFrame);
    for (; frame < barEndFrame; frame = Math.min(barEndFrame, frame + blockFrames)) boundaries.push(frame);
  }
  return [...boundaries, frameCount];
}

function computeHash({ startFrame, endFrame, clips }: Block): number {
  let hash = endFrame - startFrame;
  for (const clip of clips) {
    const endOffset = Math.min(clip.endFrame, endFrame) - startFrame;
    hash = Math.imul(hash, 16777619) ^ (31 * (clip.startFrame - startFrame) + endOffset + clip.gain * 2 ** 20);
  }
  return hash;
}

function hasEqualAudio(first: Block, second: Block): boolean {
  const shift = second.startFrame - first.startFrame;
  return (
    first.endFrame + shift === second.endFrame &&
    first.clips.length === second.clips.length &&
    first.clips.every(
      (clip, index) =>
        clip.startFrame + shift === second.clips[index].startFrame &&
        hasEqualContent(clip, second.clips[index], first.endFrame - clip.startFrame),
    )
  );
}

/** Distributes `clips`, ordered by start frame, over the blocks between `boundaries` and links the duplicate blocks. */
export async function createBlocks(
  clips: readonly Clip[],
  boundaries: readonly number[],
  signal?: AbortSignal,
): Promise<Block[]> {
  const originalsByHash = new Map<number, Block[]>();
  const blocks: Block[] = [];
  let activeClips: Clip[] = [];
  let nextClipIndex = 0;

  function createBlock(startFrame: number, endFrame: number): Block {
    activeClips = activeClips.filter((clip) => clip.endFrame > startFrame);
    // Rounding can put the last note of a bar one frame after the first note of the next bar.
    while (nextClipIndex < clips.length && clips[nextClipIndex].startFrame <= endFrame)
      activeClips.push(clips[nextClipIndex++]);
    const blockClips = activeClips.filter((clip) => clip.startFrame < endFrame);
    const block: Block = { startFrame, endFrame, clips: blockClips, original: null, isRepeated: false };
    const hash = computeHash(block);
    const candidates = originalsByHash.get(hash) ?? [];
    block.original = candidates.find((candidate) => hasEqualAudio(candidate, block)) ?? null;
    if (block.original) block.original.isRepeated = true;
    else originalsByHash.set(hash, [...candidates, block]);
    return block;
  }

  for (let index = 1; index < boundaries.length; index++) {
    blocks.push(createBlock(boundaries[index - 1], boundaries[index]));
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return blocks;
}

/** Returns the blocks of a file of `frameCount` frames, joined within each bar into groups of `MAX_BLOCK_FRAMES`. */
export async function createBlockGroups(
  clips: readonly Clip[],
  range: ExportRange,
  frameCount: number,
  signal: AbortSignal | undefined,
  blockFrames = MIX_BLOCK_FRAMES,
): Promise<Block[][]> {
  const blocks = await createBlocks(clips, listBlockBoundaries(range, frameCount, blockFrames), signal);
  const loadFrames = blocks.reduce((frames, block) => limitLoadFrames(block.clips, frames), blockFrames);
  if (loadFrames < blockFrames) return createBlockGroups(clips, range, frameCount, signal, loadFrames);
  const groups: Block[][] = [[]];
  for (const block of blocks) {
    const isGroupFull = groups[groups.length - 1].push(block) * blockFrames === MAX_BLOCK_FRAMES;
    if (block.endFrame < frameCount && (isGroupFull || block.endFrame - block.startFrame < blockFrames))
      groups.push([]);
  }
  return groups;
}
