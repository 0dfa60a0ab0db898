import { getCurrentFrame } from '@/src/audio/contextTime';
import type { LiveOutput } from '@/src/audio/liveEngine';
import type { RecordMode, Transport } from '@/src/audio/transport';
import { getFrameFromNow } from '@/src/audio/transportScheduler';
import { removeNotes } from '@/src/edits/noteEdits';
import { createNote, insertNote, insertNotes } from '@/src/edits/notes';
import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import {
  getPlayedTick,
  getRecordedDuration,
  getRecordedTiming,
  listPassedNotes,
  listRepeatSteps,
  type RepeatRate,
} from '@/src/sequencing/recordedNotes';
import { getNoteValueTicks, type TickRange } from '@/src/sequencing/ticks';
import { createTimeline } from '@/src/sequencing/timeline';
import type { Settings } from '@/src/settings/settingsStore';
import type { ReadableStore } from '@/src/utils/store';

import type { EditHistory } from './editHistory';
import type { PadHit, RepeatedHit } from './padHit';
import { getSelectedTrack, type Selection } from './selection';
import { listErasableNotes, type ErasedPad, type EraseScope } from './takeScope';

/**
 * The only writer of notes during a take. It adds hits, and removes a note only at the moment at which the playhead
 * passes it, if the note is in its `EraseScope`. Outside a take its functions change nothing. Each returns the function
 * to call when the pad is released.
 */
export interface TakeRecorder {
  recordHit(output: LiveOutput, hit: PadHit): () => void;
  /** Records the step that is nearest to the playhead, then each step that the playhead passes. */
  recordRepeats(output: LiveOutput, hit: RepeatedHit): () => void;
  erasePad(pad: ErasedPad): () => void;
}

interface TakeRecorderOptions {
  history: EditHistory<Song>;
  selection: ReadableStore<Selection>;
  transport: Transport;
  settings: ReadableStore<Settings>;
}

const countTicks = ({ startTick, endTick }: TickRange) => endTick - startTick;

export function createTakeRecorder({ history, selection, transport, settings }: TakeRecorderOptions): TakeRecorder {
  const scope: EraseScope = { replacePass: null, erasedPads: new Set() };
  const repeatedHits = new Set<RepeatedHit>();
  const heldNoteReleases = new Set<() => void>();
  /** A hit has sounded by touch, so its note stays silent if quantizing moved it ahead of the playhead. */
  const silentUntilFrames = new Map<string | null, number>();
  let recordMode: RecordMode = 'off';
  let isAwaitingFirstHit = false;
  let passedEndTick = -Infinity;
  let endTransaction: (() => void) | null = null;

  /** Returns an upper bound of the distance by which quantizing moves a hit within one pass. */
  const getMaxShiftTicks = () => Math.min(TICKS_PER_QUARTER, countTicks(transport.getLoopRange()) / 2);

  function resetReplacePass(isArmed: boolean): void {
    scope.replacePass = null;
    isAwaitingFirstHit = isArmed;
    transport.rescheduleVoices();
  }

  /** Applies `editTrack` once to each track that has some of `notes`. */
  function editTracks(editTrack: typeof insertNotes, notes: readonly NoteEvent[]): void {
    for (const trackId of new Set(notes.map((note) => note.trackId))) {
      const trackNotes = notes.filter((note) => note.trackId === trackId);
      history.applyEdit((song) => editTrack(song, trackId, trackNotes));
    }
  }

  function erasePassedNotes(passedTicks: TickRange): void {
    const song = history.getState();
    const notes = listPassedNotes(song.project, passedTicks, (range) =>
      listErasableNotes(song, scope, range, transport.getLoopRange()),
    );
    editTracks(removeNotes, notes);
    if (!scope.replacePass) return;
    scope.replacePass.passedTickCount += countTicks(passedTicks);
    if (scope.replacePass.passedTickCount > countTicks(transport.getLoopRange())) resetReplacePass(false);
  }

  function beginReplacePass(firstNote: NoteEvent): void {
    const song = history.getState();
    const { trackId } = firstNote;
    isAwaitingFirstHit = false;
    scope.replacePass = { trackId, previousNotes: getTrackNotes(song, trackId), passedTickCount: 0 };
    const lateTicks = { startTick: getPlayedTick(song.project, firstNote), endTick: passedEndTick };
    if (countTicks(lateTicks) > 0 && countTicks(lateTicks) <= getMaxShiftTicks()) erasePassedNotes(lateTicks);
  }

  function addNotes(notes: NoteEvent[]): void {
    if (isAwaitingFirstHit && notes.length > 0) beginReplacePass(notes[0]);
    editTracks(insertNotes, notes);
  }

  function recordPassedTicks(passedTicks: TickRange): void {
    const { project, tracks } = history.getState();
    passedEndTick = passedTicks.endTick;
    erasePassedNotes(passedTicks);
    const listRepeatedNotes = (hit: RepeatedHit) =>
      listPassedNotes(project, passedTicks, (range) => listRepeatSteps(project, hit.rate, range)).map((step) =>
        createNote({ ...hit, ...step }),
      );
    addNotes([...repeatedHits].filter((hit) => tracks.some(({ id }) => id === hit.trackId)).flatMap(listRepeatedNotes));
  }

  /** Adds the note of a hit that sounds now, and returns it with the playhead tick of the hit. */
  function addHitNote(output: LiveOutput, hit: PadHit, repeatRate?: RepeatRate) {
    if (recordMode === 'off' || !transport.isScheduling()) return null;
    transport.flushPassedTicks();
    const { project } = history.getState();
    const loopRange = transport.getLoopRange();
    const { latencyOffsetMs } = settings.getState();
    const playheadTick = transport.getPlayheadTick(latencyOffsetMs);
    const startTick = transport.isCountingIn(latencyOffsetMs) ? transport.getStartTick() : loopRange.startTick;
    const timing = getRecordedTiming(project, { ...loopRange, startTick }, playheadTick, repeatRate);
    if (!timing) return null;
    const note = createNote({ ...hit, ...timing, durationTicks: getNoteValueTicks(repeatRate ?? '1/16') });
    const shiftMs = (getMaxShiftTicks() / TICKS_PER_QUARTER) * (60000 / project.bpm);
    silentUntilFrames.set(note.id, getFrameFromNow(output, shiftMs));
    addNotes([note]);
    return { note, playheadTick };
  }

  /** Keeps `item` in `items` for exactly the ticks that the playhead passes until the returned function is called. */
  function holdItem<Item>(items: Set<Item>, item: Item): () => void {
    const applyChange = (changeItems: () => void) => {
      transport.flushPassedTicks();
      changeItems();
      transport.rescheduleVoices();
    };
    applyChange(() => items.add(item));
    return () => applyChange(() => items.delete(item));
  }

  function endTake(): void {
    for (const releaseNote of heldNoteReleases) releaseNote();
    scope.erasedPads.clear();
    passedEndTick = -Infinity;
    endTransaction?.();
    endTransaction = null;
  }

  transport.subscribe(() => {
    if (transport.getState().recordMode === recordMode) return;
    ({ recordMode } = transport.getState());
    if (recordMode === 'off') endTake();
    else endTransaction ??= history.beginTransaction();
    resetReplacePass(recordMode === 'replace');
  });
  transport.passedTicks.addListener(recordPassedTicks);
  transport.scheduleResets.addListener(() => silentUntilFrames.clear());
  transport.addVoiceTransform((voices, span) => {
    const erasableNotes = listErasableNotes(history.getState(), scope, span, span.pass);
    return voices.filter(
      ({ noteId, startFrame }) =>
        startFrame >= (silentUntilFrames.get(noteId) ?? 0) && !erasableNotes.some((note) => note.id === noteId),
    );
  });
  // Undo removes the first hit, so Record waits for a new one.
  history.availability.subscribe(() => {
    if (history.availability.getState().canRedo) resetReplacePass(recordMode === 'replace');
  });
  for (const store of [selection, history]) {
    store.subscribe(() => {
      const { id } = getSelectedTrack(history.getState(), selection.getState().trackId);
      if (scope.replacePass && scope.replacePass.trackId !== id) resetReplacePass(false);
    });
  }

  return {
    recordHit(output, hit) {
      const added = addHitNote(output, hit);
      if (!added) return () => {};
      const { note, playheadTick } = added;
      const { project } = history.getState();
      const hitFrame = getCurrentFrame(output.context);
      const releaseNote = () => {
        if (!heldNoteReleases.delete(releaseNote)) return;
        const heldFrames = getCurrentFrame(output.context) - hitFrame;
        const endTick = playheadTick + createTimeline(project, output.context.sampleRate).getTick(heldFrames);
        const durationTicks = getRecordedDuration(project, { startTick: playheadTick, endTick }, note.bypassSwing);
        history.applyEdit((song) =>
          getTrackNotes(song, note.trackId).includes(note) ? insertNote(song, { ...note, durationTicks }) : song,
        );
      };
      heldNoteReleases.add(releaseNote);
      return releaseNote;
    },

    recordRepeats(output, hit) {
      addHitNote(output, hit, hit.rate);
      return holdItem(repeatedHits, hit);
    },

    erasePad: (pad) => holdItem(scope.erasedPads, pad),
  };
}
