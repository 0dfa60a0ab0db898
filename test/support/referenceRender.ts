import { renderNoteGraphs } from '@/benchmarks/export/noteGraphs';
import { createLayerBufferCache } from '@/src/audio/layerBuffers';

import { assertSignalsClose } from './signals';

/** Renders the whole `song` at 48 kHz in one uninterrupted context, with one graph per note. */
export async function renderReference(library, song) {
  const [left, right] = await renderNoteGraphs(library, createLayerBufferCache(library), song, 48000, Infinity);
  return { left, right };
}

/** Compares both channels of `actual` with the frames of `expected` from `startFrame` on. */
export function assertStereoClose(actual, expected, tolerance, startFrame = 0, frameCount = actual.left.length) {
  for (const side of ['left', 'right']) {
    assertSignalsClose(
      actual[side].subarray(0, frameCount),
      expected[side].subarray(startFrame, startFrame + frameCount),
      tolerance,
    );
  }
}

/** Makes `library` list the length of every buffer and offline context that it creates from now on. */
export function recordAllocations(library) {
  const { audioBackend } = library;
  const allocations = { bufferLengths: [], contextLengths: [] };
  library.audioBackend = {
    ...audioBackend,
    createBuffer(channelCount, frameCount, sampleRate) {
      allocations.bufferLengths.push(frameCount);
      return audioBackend.createBuffer(channelCount, frameCount, sampleRate);
    },
    createOfflineContext(frameCount, sampleRate) {
      allocations.contextLengths.push(frameCount);
      return audioBackend.createOfflineContext(frameCount, sampleRate);
    },
  };
  return allocations;
}
