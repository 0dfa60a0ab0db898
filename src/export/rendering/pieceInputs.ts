import { CENTS_PER_OCTAVE, type BufferSpec } from '@/src/audio/bufferSpec';
import { RENDER_QUANTUM_FRAMES } from '@/src/audio/contextTime';
import type { LayerBufferCache } from '@/src/audio/layerBuffers';
import {
  getFilterTailFrames,
  getMaxFrameCount,
  getMaxPlaybackRate,
  getPlaybackRate,
  type LayerSound,
} from '@/src/audio/layerSound';
import type { PadGraphOptions } from '@/src/audio/padGraph';
import { createLfoTable, LFO_CYCLE_FRAMES } from '@/src/dsp/lfo';
import { copySource, sliceSource } from '@/src/dsp/pcm';
import { createView } from '@/src/dsp/views';
import { getBufferChannels, type AudioBackend } from '@/src/platform/audioBackend';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { hasLongBuffer, type RenderRequest } from './soundPieces';

/** More than an engine's interpolation reads on either side of a position. */
const INTERPOLATION_MARGIN_FRAMES = 1024;
/** Lets the filter that smooths a stepped LFO settle. */
const MIN_PRE_ROLL_FRAMES = 4096;

/** What the graph of one layer plays. */
type LayerInput = Required<Pick<PadGraphOptions, 'sound' | 'buffer' | 'position'>>;

/** A piece starts `preRollFrames` early, so that its filters have their state. */
export interface PieceInput {
  preRollFrames: number;
  /** Each with the number of frames for which it sounds from then on. */
  layers: (LayerInput & { remainingFrames: number })[];
}

/** Maps a position in the endless playback of a buffer to a frame of the buffer. */
function wrapPosition({ loopRegion, loopStartFrame, frameCount }: BufferSpec, position: number): number {
  if (!loopRegion || position < frameCount) return Math.min(position, frameCount);
  return loopStartFrame + ((position - loopStartFrame) % (frameCount - loopStartFrame));
}

/** Fills `targets` with the playback of `spec` from `startPosition`. They may outlast the buffer only if it loops. */
export function copyPlayback(
  buffers: LayerBufferCache,
  spec: BufferSpec,
  startPosition: number,
  targets: readonly Float32Array[],
  signal: AbortSignal | undefined,
): Promise<void> {
  const { length } = targets[0];
  const cycleFrames = spec.frameCount - spec.loopStartFrame;
  const loopOffset = Math.max(0, spec.loopStartFrame - startPosition);
  const readLength = Math.min(length, loopOffset + cycleFrames);
  return buffers.withSource(
    spec,
    async (source) => {
      for (let offset = 0; offset < readLength;) {
        const startFrame = wrapPosition(spec, startPosition + offset);
        const part = sliceSource(source, startFrame, Math.min(spec.frameCount, startFrame + readLength - offset));
        await copySource(
          part,
          targets.map((target) => createView(target, offset)),
          { signal },
        );
        offset += part.frameCount;
      }
      for (let offset = readLength; offset < length; offset += offset - loopOffset) {
        for (const target of targets) target.copyWithin(offset, loopOffset, offset);
      }
    },
    signal,
  );
}

function getLfoCycles({ lfo, buffer }: LayerSound, frame: number): number {
  return ((lfo?.rateHz ?? 0) * frame) / buffer.sampleRate;
}

export function createPieceLoader(audioBackend: AudioBackend, buffers: LayerBufferCache, signal?: AbortSignal) {
  /** For each sound with a pitch LFO, how far its rate has been integrated. */
  const integrals = new Map<LayerSound, { frame: number; position: number }>();

  /** Returns the position, without wrapping, that `sound` plays after `endFrame` frames: a whole number of quanta. */
  async function findPosition(sound: LayerSound, endFrame: number): Promise<number> {
    const { lfo, offsetFrame } = sound;
    const playbackRate = getPlaybackRate(sound);
    if (lfo?.target !== 'pitch' || endFrame === 0) return offsetFrame + endFrame * playbackRate;
    const table = createLfoTable(lfo.shape, lfo.seed);
    const integral = integrals.get(sound);
    let { frame, position } = integral && integral.frame <= endFrame ? integral : { frame: 0, position: offsetFrame };
    // Engines read `detune` at the start of each quantum.
    for (; frame < endFrame; frame += RENDER_QUANTUM_FRAMES) {
      const tablePosition = getLfoCycles(sound, frame) * LFO_CYCLE_FRAMES;
      const index = Math.floor(tablePosition);
      const value = table[index % table.length];
      const modulation = value + (table[(index + 1) % table.length] - value) * (tablePosition - index);
      position += RENDER_QUANTUM_FRAMES * playbackRate * 2 ** ((modulation * lfo.amplitude) / CENTS_PER_OCTAVE);
      if (isYieldDue()) await yieldIfDue(signal);
    }
    integrals.set(sound, { frame, position });
    return position;
  }

  async function loadLayer(sound: LayerSound, startFrame: number, frameCount: number): Promise<LayerInput> {
    const spec = sound.buffer;
    const position = await findPosition(sound, startFrame);
    const lfoCycles = getLfoCycles(sound, startFrame);
    if (!hasLongBuffer(sound)) {
      const buffer = await buffers.loadBuffer(spec, signal);
      return { sound, buffer, position: { bufferFrame: wrapPosition(spec, position), lfoCycles } };
    }

    const lastPosition = spec.loopRegion ? Infinity : spec.frameCount;
    const startPosition = Math.min(position, lastPosition);
    const endPosition = startPosition + frameCount * getMaxPlaybackRate(sound);
    const sliceStart = Math.max(0, Math.floor(startPosition) - INTERPOLATION_MARGIN_FRAMES);
    const sliceEnd = Math.min(lastPosition, Math.ceil(endPosition) + INTERPOLATION_MARGIN_FRAMES);
    const buffer = audioBackend.createBuffer(spec.sample.channels, sliceEnd - sliceStart, spec.sampleRate);
    await copyPlayback(buffers, spec, sliceStart, getBufferChannels(buffer), signal);
    return {
      sound: { ...sound, buffer: { ...spec, frameCount: buffer.length, loopRegion: null } },
      buffer,
      position: { bufferFrame: startPosition - sliceStart, lfoCycles },
    };
  }

  return async function loadPiece(request: RenderRequest): Promise<PieceInput> {
    const [firstLayer] = request.layers;
    const settlingFrames = firstLayer.filter ? MIN_PRE_ROLL_FRAMES + getFilterTailFrames(firstLayer) : 0;
    const preRollFrames = Math.min(
      request.startFrame,
      Math.ceil(settlingFrames / RENDER_QUANTUM_FRAMES) * RENDER_QUANTUM_FRAMES,
    );
    const startFrame = request.startFrame - preRollFrames;
    const layers: PieceInput['layers'] = [];
    for (const layer of request.layers) {
      const remainingFrames = getMaxFrameCount(layer) - startFrame;
      layers.push({ ...(await loadLayer(layer, startFrame, preRollFrames + request.frameCount)), remainingFrames });
    }
    return { preRollFrames, layers };
  };
}
