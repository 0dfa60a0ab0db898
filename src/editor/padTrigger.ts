import { getCurrentFrame } from '@/src/audio/contextTime';
import type { LiveEngine, LiveOutput } from '@/src/audio/liveEngine';
import type { Transport } from '@/src/audio/transport';
import { createNote, insertNote, removeNotesInRange } from '@/src/edits/notes';
import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { Track } from '@/src/model/project';
import { getKit, getTrackNotes, type Song } from '@/src/model/song';
import { getRecordedDuration, getRecordedTiming } from '@/src/sequencing/recordedNotes';
import { getNoteValueTicks } from '@/src/sequencing/ticks';
import { createTimeline } from '@/src/sequencing/timeline';
import { createVoice } from '@/src/sequencing/voices';
import type { Settings } from '@/src/settings/settingsStore';
import type { ReadableStore } from '@/src/utils/store';

import type { EditHistory } from './editHistory';

const INITIAL_DURATION_TICKS = getNoteValueTicks('1/16');

type ReleasePad = () => void;

/** Sounds a pad of the kit of `track` now, and records it if the transport is recording. Returns its note-off. */
export type PadTrigger = (track: Track, padIndex: number, velocity: number) => ReleasePad;

interface PadTriggerOptions {
  history: EditHistory<Song>;
  engine: LiveEngine;
  transport: Transport;
  settings: ReadableStore<Settings>;
  onError(error: unknown): void;
}

export function createPadTrigger({ history, engine, transport, settings, onError }: PadTriggerOptions): PadTrigger {
  const heldNoteReleases = new Set<ReleasePad>();
  let endTake: (() => void) | null = null;

  transport.subscribe(() => {
    if (transport.getState().recordMode !== 'off') {
      endTake ??= history.beginTransaction();
    } else if (endTake) {
      for (const releaseNote of heldNoteReleases) releaseNote();
      endTake();
      endTake = null;
    }
  });

  function recordHit({ context }: LiveOutput, trackId: string, padIndex: number, velocity: number): ReleasePad | null {
    const { recordMode } = transport.getState();
    if (recordMode === 'off') return null;
    const { project } = history.getState();
    const loopRange = transport.getLoopRange();
    const { latencyOffsetMs } = settings.getState();
    const playheadTick = transport.getPlayheadTick(latencyOffsetMs);
    const startTick = transport.isCountingIn(latencyOffsetMs) ? transport.getStartTick() : loopRange.startTick;
    const timing = getRecordedTiming(project, { ...loopRange, startTick }, playheadTick);
    if (!timing) return null;

    const note = createNote({ ...timing, trackId, padIndex, velocity, durationTicks: INITIAL_DURATION_TICKS });
    const erasedRange = { startTick: note.tick, endTick: recordMode === 'replace' ? loopRange.endTick : note.tick };
    history.applyEdit((current) => insertNote(removeNotesInRange(current, trackId, erasedRange), note));
    if (recordMode === 'replace') transport.setRecordMode('overdub');
    const suppressedTicks = Math.min(TICKS_PER_QUARTER, (loopRange.endTick - loopRange.startTick) / 2);
    transport.suppressNote(note.id, (suppressedTicks / TICKS_PER_QUARTER) * (60000 / project.bpm));

    const hitFrame = getCurrentFrame(context);
    const releaseNote = () => {
      if (!heldNoteReleases.delete(releaseNote)) return;
      const heldTicks = createTimeline(project, context.sampleRate).getTick(getCurrentFrame(context) - hitFrame);
      const heldNote = { ...note, durationTicks: getRecordedDuration(project, playheadTick, heldTicks) };
      history.applyEdit((current) =>
        getTrackNotes(current, trackId).includes(note) ? insertNote(current, heldNote) : current,
      );
    };
    heldNoteReleases.add(releaseNote);
    return releaseNote;
  }

  function startHit(output: LiveOutput, track: Track, padIndex: number, velocity: number): ReleasePad {
    const pad = getKit(history.getState(), track.kitId).pads[padIndex];
    const voice = createVoice(track, pad, velocity, getCurrentFrame(output.context), output.context.sampleRate);
    if (!pad.muted) output.voicePool.startVoice(voice);
    const isRecordable = !pad.muted && (pad.layers.length > 0 || pad.muteGroup !== 0);
    const releaseNote = isRecordable ? recordHit(output, track.id, padIndex, velocity) : null;
    return () => {
      output.voicePool.releaseVoice(voice);
      releaseNote?.();
    };
  }

  return (track, padIndex, velocity) => {
    const output = engine.getRunningOutput();
    if (output) return startHit(output, track, padIndex, velocity);
    const pendingHit = engine
      .resumeOutput()
      .then((resumedOutput) => startHit(resumedOutput, track, padIndex, velocity), onError);
    return () => void pendingHit.then((releasePad) => releasePad?.());
  };
}
