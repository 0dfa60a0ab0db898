import type { EncodingOptions } from '@/src/dsp/encodePcm';
import { PACKERS } from '@/src/dsp/packSamples';
import { getBytesPerFrame } from '@/src/dsp/pcm';
import { createRandomGenerator } from '@/src/utils/math';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { MAX_BLOCK_FRAMES, WINDOW_FRAMES, type FloatBlock, type FloatStream, type FloatWindow } from './floatStream';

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

interface EncodeOptions extends Required<EncodingOptions> {
  gain: number;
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
  const windowWordCount = (WINDOW_FRAMES * bytesPerFrame) / 4;
  const allocateWords = (count: number) => new Int32Array(Math.ceil(count / WINDOW_FRAMES) * windowWordCount);
  const alternatingWords = [allocateWords(MAX_BLOCK_FRAMES), allocateWords(MAX_BLOCK_FRAMES)];
  const reusableBlocks = new Map<number, EncodedBlock>();
  const levels: OutputLevels = {
    peak: 0,
    waveform: new Array<number>(Math.min(WAVEFORM_LENGTH, Math.ceil(frameCount / WINDOW_FRAMES / 1.5))).fill(0),
  };
  const windowCounts = levels.waveform.slice();
  let reusableByteCount = 0;

  /** Returns the peak of `window`. */
  function packWindow(window: FloatWindow, windowIndex: number, words: Int32Array): number {
    const windowWords = new Int32Array(words.buffer, windowIndex * WINDOW_FRAMES * bytesPerFrame, windowWordCount);
    windowWords.fill(0);
    let peak = 0;
    for (const segment of window) {
      const ditherSeed = bitDepth === 16 ? (getRandom() * 2 ** 31) | 1 : 0;
      peak = Math.max(peak, PACKERS[bitDepth](segment, 1, gain, windowWords, ditherSeed));
    }
    return peak;
  }

  async function encodeBlock(block: FloatBlock, words: Int32Array): Promise<EncodedBlock> {
    const windowPeaks: number[] = [];
    for (const window of await block.readWindows()) {
      windowPeaks.push(packWindow(window, windowPeaks.length, words));
      if (isYieldDue()) await yieldIfDue(signal);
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
