import { getMatchingLayers, isGated, type Pad } from '@/src/model/pad';
import { getAudibleTracks, getKit, type Song } from '@/src/model/song';
import type { EngineContext, EngineGain, EngineNode } from '@/src/platform/audioBackend';
import { createChokeResolver } from '@/src/sequencing/chokes';
import { getBreakpoints, getEndOffset, getLevelAtOffset } from '@/src/sequencing/envelope';
import { convertMsToFrames, getReleaseFrames, getVoiceGain, type Voice } from '@/src/sequencing/voices';

import { COMMAND_LEAD_FRAMES, convertFrameToTime, getCurrentFrame } from './contextTime';
import { createLiveLayer, type LiveLayer, type LoadedSound } from './liveLayer';
import type { PadGraph } from './padGraph';

const MAX_POLYPHONY = 96;
const PARAMETER_RAMP_MS = 15;

/** The voices that sound on a live context. Frames are context frames. */
export interface VoicePool {
  /** Starts `voice` at its `startFrame` and applies chokes between it and the other voices. */
  startVoice(voice: Voice): void;
  /** Starts the release of `voice` now if its pad is gated. */
  releaseVoice(voice: Voice): void;
  /** Fades out every voice, and cancels those that have not started. */
  stopVoices(): void;
  /** Queues the pads, tracks and tempo of `song` for the sounding voices. */
  applySong(song: Song): void;
  /** Applies queued parameters and frees finished voices. */
  processVoices(): void;
}

interface PoolEntry {
  voice: Voice;
  envelope: EngineGain;
  layersByIndex: Map<number, LiveLayer>;
  isHeld: boolean;
}

type SoundLookup = (pad: Pad, layerIndex: number, pitch: number) => LoadedSound | null;

export function createVoicePool(
  context: EngineContext,
  destination: EngineNode,
  getLoadedSound: SoundLookup,
): VoicePool {
  const { sampleRate } = context;
  let entries: PoolEntry[] = [];
  let disposals: { frame: number; disconnectNodes(): void }[] = [];
  let queuedSong: Song | null = null;
  let rampEndFrame = 0;
  const getCommandFrame = () => getCurrentFrame(context) + COMMAND_LEAD_FRAMES;
  const findEntry = (voice: Voice) => entries.find((entry) => entry.voice === voice);
  const chokes = createChokeResolver((voice, frame) => {
    const entry = findEntry(voice);
    if (entry) fadeOutEntry(entry, 'chokeOffset', Math.max(frame, getCurrentFrame(context)));
    else voice.chokeOffset = frame - voice.startFrame;
  });

  function disposeGraph(graph: PadGraph, frame: number): void {
    graph.stopSources(frame);
    disposals.push({ frame, disconnectNodes: graph.disconnectNodes });
  }

  /** Schedules the envelope of `voice` from `offset` on. */
  function scheduleEnvelope({ voice, envelope }: PoolEntry, offset: number): void {
    const breakpoints = getBreakpoints(voice);
    const getTime = (frameOffset: number) => convertFrameToTime(voice.startFrame + frameOffset, sampleRate);
    envelope.gain.setValueAtTime(getLevelAtOffset(breakpoints, offset), getTime(offset));
    for (const breakpoint of breakpoints) {
      if (breakpoint.offset > offset)
        envelope.gain.linearRampToValueAtTime(breakpoint.level, getTime(breakpoint.offset));
    }
  }

  function fadeOutEntry(entry: PoolEntry, stage: 'releaseOffset' | 'chokeOffset', frame: number): void {
    const { voice, envelope } = entry;
    const offset = Math.max(0, frame - voice.startFrame);
    if (offset >= voice[stage]) return;
    voice[stage] = offset;
    envelope.gain.cancelAndHoldAtTime(convertFrameToTime(voice.startFrame + offset, sampleRate));
    scheduleEnvelope(entry, offset);
  }

  function removeEntry(entry: PoolEntry, frame: number): void {
    entries = entries.filter((candidate) => candidate !== entry);
    chokes.removeVoice(entry.voice);
    for (const layer of entry.layersByIndex.values()) layer.stopLayer(frame);
    disposals.push({ frame, disconnectNodes: () => entry.envelope.disconnect(destination) });
  }

  function silenceEntry(entry: PoolEntry, frame: number): void {
    if (entry.voice.startFrame < frame) return fadeOutEntry(entry, 'chokeOffset', frame);
    const time = convertFrameToTime(frame - 1, sampleRate);
    entry.envelope.gain.cancelAndHoldAtTime(time);
    entry.envelope.gain.setValueAtTime(0, time);
    removeEntry(entry, entry.voice.startFrame);
  }

  function startVoice(voice: Voice): void {
    const { pad, startFrame } = voice;
    const entry: PoolEntry = {
      voice,
      envelope: context.createGain(),
      layersByIndex: new Map(),
      isHeld: voice.noteId === null,
    };
    chokes.addVoice(voice);
    if (voice.attackFrames > 0) entry.envelope.gain.value = 0;
    scheduleEnvelope(entry, 0);
    entry.envelope.connect(destination);
    for (const layer of getMatchingLayers(pad, voice.velocity)) {
      const layerIndex = pad.layers.indexOf(layer);
      const loadedSound = getLoadedSound(pad, layerIndex, voice.pitch);
      if (!loadedSound) continue;
      const options = {
        ...loadedSound,
        gain: getVoiceGain(voice),
        startFrame,
        destination: entry.envelope,
        disposeGraph,
      };
      entry.layersByIndex.set(layerIndex, createLiveLayer(context, options));
    }
    entries.push(entry);
    const overlapping = entries.filter(
      (other) => other.voice.chokeOffset === Infinity && getEndFrame(other) > startFrame,
    );
    if (overlapping.length > MAX_POLYPHONY) fadeOutEntry(overlapping[0], 'chokeOffset', startFrame);
  }

  function getEndFrame({ voice, layersByIndex }: PoolEntry): number {
    let soundEndFrame = voice.startFrame;
    for (const layer of layersByIndex.values()) soundEndFrame = Math.max(soundEndFrame, layer.getEndFrame());
    return Math.min(soundEndFrame, voice.startFrame + getEndOffset(getBreakpoints(voice)));
  }

  function updateEntries(song: Song, startFrame: number, endFrame: number): void {
    const audibleTracks = getAudibleTracks(song.tracks);
    for (const entry of entries) {
      const { voice } = entry;
      // A pad played by touch sounds even if its track is muted.
      const track = (voice.noteId === null ? song.tracks : audibleTracks).find(({ id }) => id === voice.track.id);
      const pad = track && getKit(song, track.kitId).pads[voice.pad.index];
      if (!track || !pad || pad.muted || pad.layers.length < voice.pad.layers.length) {
        silenceEntry(entry, startFrame);
        continue;
      }
      chokes.removeVoice(voice);
      Object.assign(voice, { track, pad });
      chokes.addVoice(voice);
      if (voice.releaseOffset === Infinity) {
        voice.releaseFrames = getReleaseFrames(pad, sampleRate);
        // A one-shot whose pad became gated has had its note-off; a new loop would otherwise never end.
        if (isGated(pad) && !entry.isHeld) fadeOutEntry(entry, 'releaseOffset', startFrame);
      }
      for (const [layerIndex, layer] of entry.layersByIndex) {
        const loadedSound = getLoadedSound(pad, layerIndex, voice.pitch);
        if (loadedSound) layer.updateSound(loadedSound, getVoiceGain(voice), startFrame, endFrame);
      }
    }
  }

  /** Waits for the previous ramp to end, which also keeps each param under the phone's limit of 64 queued events. */
  function applyQueuedSong(): void {
    const startFrame = getCommandFrame();
    if (!queuedSong || startFrame < rampEndFrame) return;
    rampEndFrame = startFrame + convertMsToFrames(PARAMETER_RAMP_MS, sampleRate);
    updateEntries(queuedSong, startFrame, rampEndFrame);
    queuedSong = null;
  }

  return {
    startVoice,

    releaseVoice(voice) {
      const entry = findEntry(voice);
      if (!entry) return;
      entry.isHeld = false;
      if (isGated(voice.pad)) fadeOutEntry(entry, 'releaseOffset', getCommandFrame());
    },

    stopVoices() {
      const frame = getCommandFrame();
      for (const entry of entries) silenceEntry(entry, frame);
    },

    applySong(song) {
      queuedSong = entries.length > 0 ? song : null;
      applyQueuedSong();
    },

    processVoices() {
      applyQueuedSong();
      const currentFrame = getCurrentFrame(context);
      for (const entry of entries) {
        // A voice played by touch starts up to one audio callback after its `startFrame`.
        if (getEndFrame(entry) + 4 * COMMAND_LEAD_FRAMES <= currentFrame) removeEntry(entry, currentFrame);
      }
      disposals = disposals.filter((disposal) => {
        const isPending = disposal.frame + 4 * COMMAND_LEAD_FRAMES > currentFrame;
        if (!isPending) disposal.disconnectNodes();
        return isPending;
      });
    },
  };
}
