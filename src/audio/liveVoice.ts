import { getMatchingLayers } from '@/src/model/pad';
import type { EngineContext, EngineNode } from '@/src/platform/audioBackend';
import { getBreakpoints, getEndOffset, getLevelAtOffset } from '@/src/sequencing/envelope';
import { getVoiceGain, type Voice } from '@/src/sequencing/voices';
import { sumBy } from '@/src/utils/math';

import { convertFrameToTime } from './contextTime';
import { createLiveLayer } from './liveLayer';
import type { LoadedSounds } from './loadedSounds';
import type { PadGraph } from './padGraph';

/** Creating and connecting the envelope node, and its breakpoints. */
const ENVELOPE_EVENT_COUNT = 8;
/** Voices that sound for longer than this are compared by their level alone. */
const MAX_ENERGY_SECONDS = 5;

/** The nodes of one voice: its layers and the envelope that they share. Frames are context frames. */
export interface LiveVoice {
  /** An upper bound of the control events that starting the voice sent to the audio thread. */
  eventCount: number;
  /** The frame from which the voice is silent. */
  getEndFrame(): number;
  /** Estimates the energy of the voice from `frame` on. */
  estimateEnergy(frame: number): number;
  /** Starts the release or the choke at `frame`. Returns false if it already starts sooner. */
  fadeOut(stage: 'releaseOffset' | 'chokeOffset', frame: number): boolean;
  /** Removes a choke that has not started. */
  cancelChoke(): void;
  /** Silences a voice that starts at or after `frame`. */
  cancelOnset(frame: number): void;
  isNextPartDue(frame: number): boolean;
  /** Moves the layers to the current pad and track of the voice between two frames. */
  updateLayers(startFrame: number, endFrame: number): void;
  disposeNodes(frame: number): void;
}

interface LiveVoiceOptions extends Pick<LoadedSounds, 'getLayerSounds'> {
  destination: EngineNode;
  /** Calls `disconnectNodes` once `frame` has rendered. */
  scheduleDisposal(frame: number, disconnectNodes: () => void): void;
}

/** Starts `voice`, and keeps the envelope fields of `voice` up to date. */
export function createLiveVoice(context: EngineContext, voice: Voice, options: LiveVoiceOptions): LiveVoice {
  const { destination, getLayerSounds, scheduleDisposal } = options;
  const { startFrame } = voice;
  const convertToTime = (frame: number) => convertFrameToTime(frame, context.sampleRate);
  const envelope = context.createGain();

  function disposeGraph(graph: PadGraph, frame: number): void {
    graph.stopSources(frame);
    scheduleDisposal(frame, graph.disconnectNodes);
  }

  function scheduleEnvelope(startOffset: number): void {
    const breakpoints = getBreakpoints(voice);
    envelope.gain.setValueAtTime(getLevelAtOffset(breakpoints, startOffset), convertToTime(startFrame + startOffset));
    for (const { offset, level } of breakpoints) {
      if (offset > startOffset) envelope.gain.linearRampToValueAtTime(level, convertToTime(startFrame + offset));
    }
  }

  function rescheduleEnvelope(startOffset: number): void {
    envelope.gain.cancelAndHoldAtTime(convertToTime(startFrame + startOffset));
    scheduleEnvelope(startOffset);
  }

  if (voice.attackFrames > 0) envelope.gain.value = 0;
  scheduleEnvelope(0);
  envelope.connect(destination);
  const layers = getMatchingLayers(voice.pad, voice.velocity).flatMap((layer) => {
    const layerIndex = voice.pad.layers.indexOf(layer);
    const parts = getLayerSounds(voice.pad, layerIndex, voice.pitch);
    const layerOptions = { parts, gain: getVoiceGain(voice), startFrame, destination: envelope, disposeGraph };
    return parts.length > 0 ? { layerIndex, ...createLiveLayer(context, layerOptions) } : [];
  });

  function getEndFrame(): number {
    const soundEndFrame = layers.reduce((endFrame, layer) => Math.max(endFrame, layer.getEndFrame()), startFrame);
    return Math.min(soundEndFrame, startFrame + getEndOffset(getBreakpoints(voice)));
  }

  return {
    eventCount: ENVELOPE_EVENT_COUNT + sumBy(layers, (layer) => layer.eventCount),
    getEndFrame,

    estimateEnergy(frame) {
      const level = getLevelAtOffset(getBreakpoints({ ...voice, attackFrames: 0 }), frame - startFrame);
      const frameCount = Math.min(getEndFrame() - frame, MAX_ENERGY_SECONDS * context.sampleRate);
      return (
        (level * getVoiceGain(voice) * voice.track.volume) ** 2 *
        sumBy(layers, (layer) => layer.estimatePower(frame)) *
        frameCount
      );
    },

    fadeOut(stage, frame) {
      const offset = Math.max(0, frame - startFrame);
      if (offset >= voice[stage]) return false;
      voice[stage] = offset;
      rescheduleEnvelope(offset);
      return true;
    },

    cancelChoke() {
      const { chokeOffset } = voice;
      voice.chokeOffset = Infinity;
      rescheduleEnvelope(chokeOffset);
    },

    cancelOnset(frame) {
      envelope.gain.cancelAndHoldAtTime(convertToTime(frame - 1));
      envelope.gain.setValueAtTime(0, convertToTime(frame - 1));
    },

    isNextPartDue: (frame) => layers.some((layer) => layer.isNextPartDue(frame)),

    updateLayers(rampStartFrame, rampEndFrame) {
      for (const { layerIndex, updateSound } of layers) {
        updateSound(
          getLayerSounds(voice.pad, layerIndex, voice.pitch),
          getVoiceGain(voice),
          rampStartFrame,
          rampEndFrame,
        );
      }
    },

    disposeNodes(frame) {
      for (const layer of layers) layer.stopLayer(frame);
      scheduleDisposal(frame, () => envelope.disconnect(destination));
    },
  };
}
