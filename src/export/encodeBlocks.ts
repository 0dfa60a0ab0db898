import { alignFrameCount, packPcm, type PackOptions } from '@/src/dsp/encodePcm';
import { getBytesPerFrame } from '@/src/dsp/pcm';
import { createRandomGenerator } from '@/src/utils/math';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { MAX_BLOCK_FRAMES, WINDOW_FRAMES, type FloatBlock, type FloatStream } from './floatStream';

const WAVEFORM_LENGTH = 240;
const MAX_REUSE_BYTES = 32e6;

export interface PcmBlock {
  startFrame: number;
  /** Interleaved stereo PCM, valid until the promise of its write settles. */
  bytes: Uint8Array;
  isSilent: boolean;
}

export interface OutputLevels {
  peak: number;
  /** The mean of the window peaks in each of up to 240 equal parts. */
  waveform: number[];
}

interface EncodeOptions extends Required<PackOptions> {
  signal?: AbortSignal;
  /** `levels` is updated in place as encoding proceeds. */
  onProgress?: (fraction: number, levels: OutputLevels) => void;
}

interface EncodedBlock {
  words: Int32Array;
  windowPeaks: number[];
}

/**
 * Passes the PCM of each block of `stream` to `writeBlock` in order, reading the next block while one is being written.
 * A repeated block reuses the bytes of the first. Memory use does not depend on the number of blocks.
 */
export async function encodeBlocks(
  { blocks, frameCount }: FloatStream,
  writeBlock: (block: PcmBlock) => Promise<void>,
  options: EncodeOptions,
): Promise<OutputLevels> {
  const { bitDepth, gain, signal } = options;
  const bytesPerFrame = getBytesPerFrame({ channelCount: 2, bitDepth });
  const getRandom = createRandomGenerator(options.ditherSeed);
  const allocateWords = (count: number) => new Int32Array((alignFrameCount(count) * bytesPerFrame) / 4);
  const alternatingWords = [allocateWords(MAX_BLOCK_FRAMES), allocateWords(MAX_BLOCK_FRAMES)];
  const reusableBlocks = new Map<number, EncodedBlock>();
  const levels: OutputLevels = {
    peak: 0,
    waveform: new Array<number>(Math.min(WAVEFORM_LENGTH, Math.ceil(frameCount / WINDOW_FRAMES / 1.5))).fill(0),
  };
  const windowCounts = levels.waveform.slice();
  let reusableByteCount = 0;

  async function encodeBlock(block: FloatBlock, words: Int32Array): Promise<EncodedBlock> {
    const windowWordCount = (WINDOW_FRAMES * bytesPerFrame) / 4;
    const windowPeaks: number[] = [];
    for (const window of await block.readWindows()) {
      const index = windowPeaks.length;
      const windowWords = words.subarray(index * windowWordCount, (index + 1) * windowWordCount);
      if (window) {
        const count = Math.min(WINDOW_FRAMES, block.endFrame - block.startFrame - index * WINDOW_FRAMES);
        const ditherSeed = (getRandom() * 2 ** 31) | 1;
        windowPeaks.push(packPcm(window, alignFrameCount(count), windowWords, { bitDepth, gain, ditherSeed }));
        if (isYieldDue()) await yieldIfDue(signal);
      } else {
        windowWords.fill(0);
        windowPeaks.push(0);
      }
    }
    return { words, windowPeaks };
  }

  async function getEncodedBlock(block: FloatBlock, blockIndex: number): Promise<EncodedBlock> {
    const { contentId, remainingRepeatCount } = block;
    let encodedBlock = reusableBlocks.get(contentId);
    if (!encodedBlock) {
      if (remainingRepeatCount === 0 || reusableByteCount >= MAX_REUSE_BYTES)
        return encodeBlock(block, alternatingWords[blockIndex % 2]);
      encodedBlock = await encodeBlock(block, allocateWords(block.endFrame - block.startFrame));
      reusableBlocks.set(contentId, encodedBlock);
      reusableByteCount += encodedBlock.words.byteLength;
    } else if (remainingRepeatCount === 0) {
      reusableBlocks.delete(contentId);
      reusableByteCount -= encodedBlock.words.byteLength;
    }
    return encodedBlock;
  }

  let pendingWrite: Promise<unknown> = Promise.resolve();
  try {
    for (const [blockIndex, block] of blocks.entries()) {
      await yieldIfDue(signal);
      const { startFrame, endFrame } = block;
      const { words, windowPeaks } = await getEncodedBlock(block, blockIndex);
      windowPeaks.forEach((peak, windowIndex) => {
        const index = Math.floor(((startFrame + windowIndex * WINDOW_FRAMES) / frameCount) * levels.waveform.length);
        levels.waveform[index] += (peak - levels.waveform[index]) / ++windowCounts[index];
        if (peak > levels.peak) levels.peak = peak;
      });
      await pendingWrite;
      const bytes = new Uint8Array(words.buffer, 0, (endFrame - startFrame) * bytesPerFrame);
      pendingWrite = writeBlock({ startFrame, bytes, isSilent: windowPeaks.every((peak) => peak === 0) });
      // Marks a rejection as handled until the next `await pendingWrite` rethrows it.
      void Promise.allSettled([pendingWrite]);
      options.onProgress?.(endFrame / frameCount, levels);
    }
  } finally {
    await pendingWrite;
  }
  return levels;
}
