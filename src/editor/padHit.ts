import { getCurrentFrame } from '@/src/audio/contextTime';
import type { LiveOutput } from '@/src/audio/liveEngine';
import type { NoteEvent } from '@/src/model/project';
import { getKit, type Song } from '@/src/model/song';
import type { RepeatRate } from '@/src/sequencing/recordedNotes';
import { createVoice, type Voice } from '@/src/sequencing/voices';

export type PadHit = Pick<NoteEvent, 'trackId' | 'padIndex' | 'pitch' | 'velocity'>;

/** A held pad that retriggers at `rate`. Its holder updates `rate` and `velocity` in place. */
export interface RepeatedHit extends PadHit {
  rate: RepeatRate;
}

/** Returns the voice of `hit`, or null if it can neither sound nor choke: such a hit is not recorded either. */
export function createHitVoice(
  song: Song,
  { trackId, padIndex, pitch, velocity }: PadHit,
  { context }: LiveOutput,
  startFrame = getCurrentFrame(context),
): Voice | null {
  const track = song.tracks.find(({ id }) => id === trackId);
  const pad = track && getKit(song, track.kitId).pads[padIndex];
  if (!track || !pad || pad.muted || (pad.layers.length === 0 && pad.muteGroup === 0)) return null;
  return createVoice(track, pad, velocity, startFrame, context.sampleRate, pitch);
}
