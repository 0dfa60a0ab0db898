import type { EngineBuffer, EngineContext, EngineNode } from '@/src/platform/audioBackend';

import { getMaxFrameCount, getPlaybackRate, type LayerSound } from './layerSound';
import { createPadGraph, getTopologyKey, type PadGraph } from './padGraph';

export interface LoadedSound {
  sound: LayerSound;
  buffer: EngineBuffer;
}

/** One sounding layer whose parameters follow edits of its pad. */
export interface LiveLayer {
  /** The context frame from which the layer is silent; `Infinity` for a loop. */
  getEndFrame(): number;
  /** Moves to `loadedSound` and `gain` between two context frames. Ranges of successive calls must not overlap. */
  updateSound(loadedSound: LoadedSound, gain: number, startFrame: number, endFrame: number): void;
  /** Passes the layer's graph to `retireGraph`. */
  stopLayer(frame: number): void;
}

interface LiveLayerOptions extends LoadedSound {
  gain: number;
  startFrame: number;
  destination: EngineNode;
  /** Stops `graph` at `frame` and disconnects it once that frame has rendered. */
  disposeGraph(graph: PadGraph, frame: number): void;
}

export function createLiveLayer(context: EngineContext, options: LiveLayerOptions): LiveLayer {
  const { destination, disposeGraph } = options;
  let { sound } = options;
  let graph = createPadGraph(context, options);
  let positionFrame = options.startFrame;
  let position = { bufferFrame: sound.offsetFrame, lfoCycles: 0 };
  let soundEndFrame = positionFrame + getMaxFrameCount(sound);

  /** Advances `position` to `frame` under the current sound and maps it into the buffer of `nextSound`. */
  function advancePosition(frame: number, { buffer }: LayerSound): void {
    const elapsedFrames = Math.max(0, frame - positionFrame);
    const wrapFrame = (bufferFrame: number, { loopRegion, loopStartFrame, frameCount }: LayerSound['buffer']) =>
      loopRegion && bufferFrame >= frameCount
        ? loopStartFrame + ((bufferFrame - loopStartFrame) % (frameCount - loopStartFrame))
        : Math.min(bufferFrame, frameCount);
    position = {
      bufferFrame: wrapFrame(
        wrapFrame(position.bufferFrame + elapsedFrames * getPlaybackRate(sound), sound.buffer),
        buffer,
      ),
      lfoCycles: position.lfoCycles + (elapsedFrames * (sound.lfo?.rateHz ?? 0)) / context.sampleRate,
    };
    positionFrame += elapsedFrames;
  }

  return {
    getEndFrame: () => soundEndFrame,

    updateSound(next, gain, startFrame, endFrame) {
      if (startFrame >= soundEndFrame) return;
      advancePosition(startFrame, next.sound);
      // Nodes cannot be added to a sounding graph without a click, so a new topology is crossfaded in.
      if (getTopologyKey(next.sound) !== getTopologyKey(sound)) {
        graph.rampParameters(sound, 0, startFrame, endFrame);
        disposeGraph(graph, Math.max(endFrame, positionFrame));
        graph = createPadGraph(context, { ...next, gain: 0, startFrame: positionFrame, destination, position });
      }
      sound = next.sound;
      graph.rampParameters(sound, gain, startFrame, endFrame);
      if (position.bufferFrame < sound.buffer.frameCount || soundEndFrame === Infinity) {
        const remainingEndFrame = positionFrame + getMaxFrameCount({ ...sound, offsetFrame: position.bufferFrame });
        // `position` ignores a pitch LFO, so a finite bound is never lowered.
        soundEndFrame = Number.isFinite(soundEndFrame) ? Math.max(soundEndFrame, remainingEndFrame) : remainingEndFrame;
      }
    },

    stopLayer: (frame) => disposeGraph(graph, frame),
  };
}
