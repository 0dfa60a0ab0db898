import { isGated } from '@/src/model/pad';
import type { Track } from '@/src/model/project';
import { getAudibleTracks, getKit, type Song } from '@/src/model/song';
import type { EngineContext, EngineNode } from '@/src/platform/audioBackend';
import { createChokeResolver } from '@/src/sequencing/chokes';
import { convertMsToFrames, getReleaseFrames, type Voice } from '@/src/sequencing/voices';

import { COMMAND_LEAD_FRAMES, getCommandFrame, getCurrentFrame } from './contextTime';
import { createLiveVoice, type LiveVoice } from './liveVoice';
import type { LoadedSounds } from './loadedSounds';

export const MAX_POLYPHONY = 96;
const PARAMETER_RAMP_MS = 15;
/** A voice played by touch starts, and so ends, up to one audio callback late. */
const DISPOSAL_DELAY_FRAMES = 4 * COMMAND_LEAD_FRAMES;

/** The voices that sound on a live context. Frames are context frames. */
export interface VoicePool {
  /**
   * Starts `voice` at its `startFrame` and applies chokes between it and the other voices. Returns an upper bound of the
   * control events that this sent to the audio thread.
   */
  startVoice(voice: Voice): number;
  /** Starts the release of `voice` now if its pad is gated. */
  releaseVoice(voice: Voice): void;
  /** Drops `voice` and the chokes that it caused, if it starts at least `COMMAND_LEAD_FRAMES` from now. */
  cancelVoice(voice: Voice): void;
  /** Fades out every voice, and cancels those that have not started. */
  stopVoices(): void;
  /** Queues the pads, tracks and tempo of `song` for the sounding voices. */
  applySong(song: Song): void;
  /** Applies queued parameters and frees finished voices. */
  processVoices(): void;
  getVoiceCount(): number;
}

interface VoicePoolOptions extends Pick<LoadedSounds, 'getLayerSounds'> {
  /** Returns the node to which a new voice of the track connects. */
  getTrackInput(track: Track): EngineNode;
}

interface PoolEntry extends LiveVoice {
  voice: Voice;
  isHeld: boolean;
  /** The voice whose onset chokes or steals this one. */
  chokingVoice?: Voice;
}

export function createVoicePool(
  context: EngineContext,
  { getLayerSounds, getTrackInput }: VoicePoolOptions,
): VoicePool {
  const { sampleRate } = context;
  const entries = new Map<Voice, PoolEntry>();
  const chokes = createChokeResolver(chokeVoice);
  let disposals: { frame: number; disconnectNodes(): void }[] = [];
  let queuedSong: Song | null = null;
  let rampEndFrame = 0;
  const scheduleDisposal = (frame: number, disconnectNodes: () => void) => disposals.push({ frame, disconnectNodes });

  function chokeVoice(voice: Voice, chokingVoice: Voice): void {
    const entry = entries.get(voice);
    const frame = Math.max(chokingVoice.startFrame, getCurrentFrame(context));
    if (entry?.fadeOut('chokeOffset', frame)) entry.chokingVoice = chokingVoice;
  }

  function removeEntry(entry: PoolEntry, frame: number): void {
    entries.delete(entry.voice);
    chokes.removeVoice(entry.voice);
    entry.disposeNodes(frame);
  }

  function cancelEntry(entry: PoolEntry, frame: number): void {
    entry.cancelOnset(frame);
    removeEntry(entry, entry.voice.startFrame);
    for (const other of entries.values()) {
      if (other.chokingVoice !== entry.voice) continue;
      other.chokingVoice = undefined;
      other.cancelChoke();
      chokes.removeVoice(other.voice);
      chokes.addVoice(other.voice);
    }
  }

  function silenceEntry(entry: PoolEntry, frame: number): void {
    entry.chokingVoice = undefined;
    if (entry.voice.startFrame < frame) entry.fadeOut('chokeOffset', frame);
    else cancelEntry(entry, frame);
  }

  /** Steals the voice with the least sound left to play. Among equals it is the oldest. */
  function limitPolyphony(newVoice: Voice): void {
    const { startFrame } = newVoice;
    if (entries.size <= MAX_POLYPHONY) return;
    const candidates = [...entries.values()].filter(
      ({ voice, getEndFrame }) =>
        voice !== newVoice &&
        voice.startFrame <= startFrame &&
        Math.min(getEndFrame(), voice.startFrame + voice.chokeOffset) > startFrame,
    );
    if (candidates.length < MAX_POLYPHONY) return;
    const energies = candidates.map((entry) => entry.estimateEnergy(startFrame));
    chokeVoice(candidates[energies.indexOf(Math.min(...energies))].voice, newVoice);
  }

  function assignPads(song: Song, frame: number): void {
    const audibleTracks = getAudibleTracks(song.tracks);
    for (const [voice, entry] of entries) {
      // A pad played by touch sounds even if its track is muted.
      const track = (voice.noteId === null ? song.tracks : audibleTracks).find(({ id }) => id === voice.track.id);
      const pad = track && getKit(song, track.kitId).pads[voice.pad.index];
      if (!track || !pad || pad.muted || pad.layers.length < voice.pad.layers.length) {
        silenceEntry(entry, frame);
        continue;
      }
      chokes.removeVoice(voice);
      Object.assign(voice, { track, pad });
      chokes.addVoice(voice);
      if (voice.releaseOffset === Infinity) {
        voice.releaseFrames = getReleaseFrames(pad, sampleRate);
        // A one-shot whose pad became gated has had its note-off; a new loop would otherwise never end.
        if (isGated(pad) && !entry.isHeld) entry.fadeOut('releaseOffset', frame);
      }
    }
  }

  /** Waits for the previous ramp to end, which also keeps each param under the phone's limit of 64 queued events. */
  function updateEntries(): void {
    const startFrame = getCommandFrame(context);
    if (startFrame < rampEndFrame) return;
    if (queuedSong) assignPads(queuedSong, startFrame);
    for (const entry of entries.values()) {
      if (!queuedSong && !entry.isNextPartDue(startFrame)) continue;
      rampEndFrame = startFrame + convertMsToFrames(PARAMETER_RAMP_MS, sampleRate);
      entry.updateLayers(startFrame, rampEndFrame);
    }
    queuedSong = null;
  }

  return {
    getVoiceCount: () => entries.size,

    startVoice(voice) {
      const destination = getTrackInput(voice.track);
      const liveVoice = createLiveVoice(context, voice, { destination, getLayerSounds, scheduleDisposal });
      // Only a voice that starts at once has a finger to release it.
      const isHeld = voice.noteId === null && voice.startFrame <= getCurrentFrame(context);
      entries.set(voice, { ...liveVoice, voice, isHeld });
      chokes.addVoice(voice);
      limitPolyphony(voice);
      return liveVoice.eventCount;
    },

    releaseVoice(voice) {
      const entry = entries.get(voice);
      if (!entry) return;
      entry.isHeld = false;
      if (isGated(voice.pad)) entry.fadeOut('releaseOffset', getCommandFrame(context));
    },

    cancelVoice(voice) {
      const entry = entries.get(voice);
      const frame = getCommandFrame(context);
      if (entry && voice.startFrame >= frame) cancelEntry(entry, frame);
    },

    stopVoices() {
      const frame = getCommandFrame(context);
      for (const entry of entries.values()) silenceEntry(entry, frame);
    },

    applySong(song) {
      queuedSong = song;
      updateEntries();
    },

    processVoices() {
      updateEntries();
      const currentFrame = getCurrentFrame(context);
      for (const entry of entries.values()) {
        if (entry.getEndFrame() + DISPOSAL_DELAY_FRAMES <= currentFrame) removeEntry(entry, currentFrame);
      }
      disposals = disposals.filter((disposal) => {
        const isPending = disposal.frame + DISPOSAL_DELAY_FRAMES > currentFrame;
        if (!isPending) disposal.disconnectNodes();
        return isPending;
      });
    },
  };
}
