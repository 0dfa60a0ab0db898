import { MAX_VELOCITY, MIN_FADE_MS } from '@/src/model/limits';
import { isGated, type Pad } from '@/src/model/pad';
import type { Track } from '@/src/model/project';
import { getAudibleTracks, getKit, type Song } from '@/src/model/song';

import type { LoopPass } from './barNotes';
import type { Envelope } from './envelope';
import { listSoundingNotes } from './soundingNotes';
import type { TickRange } from './ticks';
import type { Timeline } from './timeline';

/** One sounding note. Every layer of `pad` that matches `velocity` plays with the same gain and envelope. */
export interface Voice extends Envelope {
  /** Null for a pad played by touch. */
  noteId: string | null;
  track: Track;
  pad: Pad;
  velocity: number;
  /** Semitones, added to the tune of `pad`. */
  pitch: number;
  startFrame: number;
}

export function convertMsToFrames(milliseconds: number, sampleRate: number): number {
  return Math.round((milliseconds * sampleRate) / 1000);
}

export function getReleaseFrames(pad: Pad, sampleRate: number): number {
  return convertMsToFrames(Math.max(pad.releaseMs, MIN_FADE_MS), sampleRate);
}

/** Returns the gain of a voice before its track's fader. */
export function getVoiceGain({ velocity, pad }: Voice): number {
  return (velocity / MAX_VELOCITY) * pad.level;
}

/** Creates a voice that is neither released nor choked. */
export function createVoice(
  track: Track,
  pad: Pad,
  velocity: number,
  startFrame: number,
  sampleRate: number,
  pitch = 0,
): Voice {
  return {
    noteId: null,
    track,
    pad,
    velocity,
    pitch,
    startFrame,
    attackFrames: convertMsToFrames(pad.attackMs, sampleRate),
    releaseOffset: Infinity,
    releaseFrames: getReleaseFrames(pad, sampleRate),
    chokeOffset: Infinity,
    chokeFrames: convertMsToFrames(MIN_FADE_MS, sampleRate),
  };
}

/** Orders voices by choke priority: a later voice chokes an earlier one. Track order has no influence. */
export function compareVoices(first: Voice, second: Voice): number {
  return (
    first.startFrame - second.startFrame ||
    first.pad.index - second.pad.index ||
    first.pitch - second.pitch ||
    first.velocity - second.velocity ||
    first.track.volume - second.track.volume ||
    (first.releaseOffset === second.releaseOffset ? 0 : first.releaseOffset - second.releaseOffset)
  );
}

/**
 * Resolves mute, solo, swing and envelopes for the notes that `pass` starts in `range`, ordered by `compareVoices`.
 * Held notes are released at the end of `pass` at the latest. Chokes span calls; see chokes.ts.
 */
export function scheduleVoices(song: Song, timeline: Timeline, range: TickRange, pass: LoopPass): Voice[] {
  const passTicks = pass.endTick - pass.startTick;
  const voices: Voice[] = [];
  for (const track of getAudibleTracks(song.tracks)) {
    const { pads } = getKit(song, track.kitId);
    for (const note of listSoundingNotes(song, track, range, pass)) {
      const pad = pads[note.padIndex];
      const startFrame = timeline.getFrame(note.tick, note.bypassSwing);
      const voice = createVoice(track, pad, note.velocity, startFrame, timeline.sampleRate, note.pitch);
      voice.noteId = note.id;
      if (isGated(pad)) {
        const releaseTick = Math.min(note.tick + note.durationTicks, pass.endTick + (note.isWrapped ? passTicks : 0));
        voice.releaseOffset = Math.max(0, timeline.getFrame(releaseTick, note.bypassSwing) - startFrame);
      }
      voices.push(voice);
    }
  }
  return voices.sort(compareVoices);
}
