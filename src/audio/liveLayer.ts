import type { EngineBuffer, EngineContext, EngineNode } from '@/src/platform/audioBackend';
import { clamp } from '@/src/utils/math';

import { estimateRemainingPower } from './bufferPower';
import { convertBufferFrame, type BufferSpec } from './bufferSpec';
import { getMaxFrameCount, getMeanPlaybackRate, type LayerSound } from './layerSound';
import { createPadGraph, getTopologyKey, type PadGraph } from './padGraph';

export interface LoadedSound {
  sound: LayerSound;
  buffer: EngineBuffer;
}

/** One sounding layer whose parameters follow edits of its pad. Frames are context frames. */
export interface LiveLayer {
  /** The `eventCount` of the layer's first graph. */
  eventCount: number;
  /** The frame from which the layer is silent; `Infinity` for a loop. */
  getEndFrame(): number;
  /** Estimates the mean square of the audio that plays from `frame` on, before gain. */
  estimatePower(frame: number): number;
  /** Tests whether the layer has reached its next part at `frame`. The next `updateSound` then moves to that part. */
  isNextPartDue(frame: number): boolean;
  /**
   * Moves to `parts` and `gain` between two frames; without parts, it keeps its own. Ranges of successive calls must
   * not overlap.
   */
  updateSound(parts: readonly LoadedSound[], gain: number, startFrame: number, endFrame: number): void;
  /** Passes the layer's graph to `disposeGraph`. */
  stopLayer(frame: number): void;
}

interface LiveLayerOptions {
  /** In playing order. Each one overlaps the audio of the previous one. */
  parts: readonly LoadedSound[];
  gain: number;
  startFrame: number;
  destination: EngineNode;
  /** Stops `graph` at `frame` and disconnects it once that frame has rendered. */
  disposeGraph(graph: PadGraph, frame: number): void;
}

function wrapBufferFrame(frame: number, { loopRegion, loopStartFrame, frameCount }: BufferSpec): number {
  return loopRegion && frame >= frameCount
    ? loopStartFrame + ((frame - loopStartFrame) % (frameCount - loopStartFrame))
    : clamp(frame, 0, frameCount);
}

export function createLiveLayer(context: EngineContext, options: LiveLayerOptions): LiveLayer {
  const { destination, disposeGraph } = options;
  let { parts } = options;
  let { sound, buffer } = parts[0];
  let graph = createPadGraph(context, { ...options, sound, buffer });
  let positionFrame = options.startFrame;
  let position = { bufferFrame: sound.offsetFrame, lfoCycles: 0 };
  let soundEndFrame = positionFrame + getMaxFrameCount(sound);
  const getNextPart = () => parts.at(parts.findIndex((part) => part.sound === sound) + 1);
  const getEndFrame = () => (getNextPart() ? Infinity : soundEndFrame);

  /** Returns the frame of `spec` that has the audio that the current sound plays at the context's `frame`. */
  function getBufferFrame(frame: number, spec: BufferSpec): number {
    const playedFrames = Math.max(0, frame - positionFrame) * getMeanPlaybackRate(sound);
    return convertBufferFrame(wrapBufferFrame(position.bufferFrame + playedFrames, sound.buffer), sound.buffer, spec);
  }

  function advancePosition(frame: number, spec: BufferSpec): void {
    const elapsedFrames = Math.max(0, frame - positionFrame);
    position = {
      bufferFrame: wrapBufferFrame(getBufferFrame(frame, spec), spec),
      lfoCycles: position.lfoCycles + (elapsedFrames * (sound.lfo?.rateHz ?? 0)) / context.sampleRate,
    };
    positionFrame += elapsedFrames;
  }

  return {
    eventCount: graph.eventCount,
    getEndFrame,

    estimatePower(frame) {
      const { loopRegion, loopStartFrame } = sound.buffer;
      return estimateRemainingPower(
        buffer,
        Math.min(getBufferFrame(frame, sound.buffer), loopRegion ? loopStartFrame : Infinity),
      );
    },

    isNextPartDue(frame) {
      const nextPart = getNextPart();
      return nextPart !== undefined && getBufferFrame(frame, nextPart.sound.buffer) >= 0;
    },

    updateSound(nextParts, gain, startFrame, endFrame) {
      if (startFrame >= getEndFrame()) return;
      if (nextParts.length > 0) parts = nextParts;
      const next = parts.findLast((part) => getBufferFrame(startFrame, part.sound.buffer) >= 0) ?? parts[0];
      advancePosition(startFrame, next.sound.buffer);
      // Nodes cannot be added to a sounding graph without a click, so a new topology is crossfaded in.
      if (getTopologyKey(next.sound) !== getTopologyKey(sound)) {
        graph.rampParameters(sound, 0, startFrame, endFrame);
        disposeGraph(graph, Math.max(endFrame, positionFrame));
        graph = createPadGraph(context, { ...next, gain: 0, startFrame: positionFrame, destination, position });
      } else {
        // A rate that ramps reaches each frame half a ramp later than one that steps.
        const rateChange = getMeanPlaybackRate(next.sound) - getMeanPlaybackRate(sound);
        position.bufferFrame -= (rateChange * Math.max(0, endFrame - positionFrame)) / 2;
      }
      ({ sound, buffer } = next);
      graph.rampParameters(sound, gain, startFrame, endFrame);
      if (position.bufferFrame < sound.buffer.frameCount || soundEndFrame === Infinity) {
        const remainingEndFrame = positionFrame + getMaxFrameCount({ ...sound, offsetFrame: position.bufferFrame });
        // `position` only approximates a pitch LFO, so a finite bound is never lowered.
        soundEndFrame = Number.isFinite(soundEndFrame) ? Math.max(soundEndFrame, remainingEndFrame) : remainingEndFrame;
      }
    },

    stopLayer: (frame) => disposeGraph(graph, frame),
  };
}
