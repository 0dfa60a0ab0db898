import type { Song } from '@/src/model/song';
import type { PlayCursor, PlaySpan } from '@/src/sequencing/playCursor';
import { MAX_SWING_DELAY_TICKS } from '@/src/sequencing/recordedNotes';
import type { TickRange } from '@/src/sequencing/ticks';
import { compareVoices, convertMsToFrames, type Voice } from '@/src/sequencing/voices';
import type { ReadableStore } from '@/src/utils/store';

import { getCommandFrame, getCurrentFrame } from './contextTime';
import type { LiveOutput } from './liveEngine';

/** Short, because on the phone's audio thread a waiting voice costs over half as much as a sounding one. */
export const LOOKAHEAD_MS = 200;
/** Covers the first render of a screen on a slow phone. */
const EXTENDED_LOOKAHEAD_MS = 700;
const EXTENSION_DURATION_MS = 1500;
/** A longer interval between two runs shows that the JS thread is busy, and extends the lookahead. */
const MAX_RUN_INTERVAL_MS = 80;
/** Between two render quanta the phone's engine queues 1,024 graph operations and 8,192 control events, the mixer's too. */
const MAX_EVENTS_PER_BATCH = 800;
/** After a stall of the JS thread, events that are later than this are skipped instead of sounding all at once. */
export const MAX_LATENESS_MS = 100;

/** Starts the voices along a cursor ahead of time, and keeps those that have not sounded in line with later changes. */
export interface Scheduler {
  /** Advances the cursor to the end of the lookahead and starts its voices. */
  scheduleAhead(): void;
  /** As `scheduleAhead`, after the result of `listVoices` or `getLoopRange` may have changed. */
  reschedule(): void;
  /** As `scheduleAhead`, with `EXTENDED_LOOKAHEAD_MS` for the next `EXTENSION_DURATION_MS`. */
  extendLookahead(): void;
  /**
   * Rebuilds everything past `LOOKAHEAD_MS`, so that an extension does not delay a new tempo or a loaded sound. It also
   * ends the extension, so that a drag does not rebuild on every move.
   */
  rebuildExtension(): void;
}

interface SchedulerOptions {
  output: LiveOutput;
  cursor: PlayCursor;
  songStore: ReadableStore<Song>;
  getLoopRange(): TickRange;
  /** Returns the voices whose stored tick is in `span`, with `startFrame` as a context frame. */
  listVoices(span: PlaySpan): Voice[];
  onVoiceOnset(voice: Voice): void;
  onSpan?(span: PlaySpan): void;
  /** The spans from `frame` on are void. `onSpan` then receives all spans that have not played. */
  onRewind?(frame: number): void;
}

interface ScheduledVoice {
  voice: Voice;
  /** Taken before the voice pool updates `voice`. */
  key: string;
  isStarted: boolean;
}

/** The key covers every property that the voice pool cannot change once it has created the voice's nodes. */
function createScheduledVoice(voice: Voice): ScheduledVoice {
  const { noteId, track, pad, pitch, velocity, startFrame, attackFrames, releaseOffset } = voice;
  const note = [noteId, track.id, pitch, velocity, startFrame, attackFrames, releaseOffset];
  const sound = [track.kitId, pad.index, pad.muteGroup, pad.voiceMode, pad.layers];
  return { voice, key: JSON.stringify([note, sound]), isStarted: false };
}

export function getFrameFromNow({ context }: LiveOutput, offsetMs: number): number {
  return getCurrentFrame(context) + convertMsToFrames(offsetMs, context.sampleRate);
}

export function createScheduler(options: SchedulerOptions): Scheduler {
  const { output, cursor, songStore, getLoopRange, listVoices } = options;
  const { context, voicePool, mixer } = output;
  /** The voices that have not sounded yet, ordered by `compareVoices`. */
  let queue: ScheduledVoice[] = [];
  let loopRange = getLoopRange();
  let batch = { frame: -1, eventCount: 0 };
  let extensionEndFrame = 0;
  let runDeadlineFrame = Infinity;

  function advanceCursor(): PlaySpan[] {
    const lookaheadMs = getCurrentFrame(context) < extensionEndFrame ? EXTENDED_LOOKAHEAD_MS : LOOKAHEAD_MS;
    const spans = cursor.advanceCursor(songStore.getState().project, loopRange, getFrameFromNow(output, lookaheadMs));
    for (const span of spans) options.onSpan?.(span);
    return spans;
  }

  function enqueueVoices(entries: ScheduledVoice[]): void {
    if (entries.length > 0)
      queue = [...queue, ...entries].sort((first, second) => compareVoices(first.voice, second.voice));
  }

  function processQueue(): void {
    const currentFrame = getCurrentFrame(context);
    const earliestFrame = getFrameFromNow(output, -MAX_LATENESS_MS);
    const hasSounded = ({ voice, isStarted }: ScheduledVoice) => isStarted && voice.startFrame <= currentFrame;
    for (const { voice } of queue.filter(hasSounded)) options.onVoiceOnset(voice);
    queue = queue.filter((entry) => !hasSounded(entry) && entry.voice.startFrame >= earliestFrame);
    if (batch.frame !== currentFrame) batch = { frame: currentFrame, eventCount: 0 };
    for (const entry of queue) {
      if (batch.eventCount >= MAX_EVENTS_PER_BATCH) break;
      if (entry.isStarted) continue;
      entry.isStarted = true;
      entry.voice.startFrame = Math.max(entry.voice.startFrame, currentFrame);
      // The first voice of a track also builds its strip.
      const operationCount = mixer.getOperationCount();
      batch.eventCount += voicePool.startVoice(entry.voice) + mixer.getOperationCount() - operationCount;
    }
  }

  /** Makes `voices` the content of the queue from `fromFrame` on. A voice that has not changed keeps its nodes. */
  function replaceVoices(fromFrame: number, voices: Voice[]): void {
    const additions = voices.filter((voice) => voice.startFrame >= fromFrame).map(createScheduledVoice);
    queue = queue.filter(({ voice, key, isStarted }) => {
      if (voice.startFrame < fromFrame) return true;
      const index = additions.findIndex((addition) => addition.key === key);
      if (index >= 0) additions.splice(index, 1);
      else if (isStarted) voicePool.cancelVoice(voice);
      return index >= 0;
    });
    enqueueVoices(additions);
  }

  function scheduleAhead(isExtending = getCurrentFrame(context) > runDeadlineFrame): void {
    if (isExtending) extensionEndFrame = getFrameFromNow(output, EXTENSION_DURATION_MS);
    runDeadlineFrame = getFrameFromNow(output, MAX_RUN_INTERVAL_MS);
    enqueueVoices(advanceCursor().flatMap(listVoices).map(createScheduledVoice));
    processQueue();
  }

  function rewindCursor(frame: number): void {
    cursor.rewindCursor(frame);
    options.onRewind?.(cursor.getEndFrame());
  }

  function reschedule(): void {
    const fromFrame = getCommandFrame(context);
    const previousRange = loopRange;
    loopRange = getLoopRange();
    if (loopRange.startTick !== previousRange.startTick || loopRange.endTick !== previousRange.endTick)
      rewindCursor(fromFrame);
    const dueVoices = advanceCursor()
      .flatMap(listVoices)
      .filter((voice) => voice.startFrame < fromFrame);
    enqueueVoices(dueVoices.map(createScheduledVoice));
    replaceVoices(fromFrame, cursor.listSpans(fromFrame, Infinity, MAX_SWING_DELAY_TICKS).flatMap(listVoices));
    processQueue();
  }

  return {
    reschedule,
    scheduleAhead: () => scheduleAhead(),
    extendLookahead: () => scheduleAhead(true),

    rebuildExtension() {
      const fromFrame = getFrameFromNow(output, LOOKAHEAD_MS);
      // Without an extension, the cursor passes the lookahead by less than one tick.
      if (cursor.listSpans(fromFrame).every((span) => span.endTick - span.startTick <= 1)) return;
      rewindCursor(fromFrame);
      for (const span of cursor.listSpans(getCurrentFrame(context))) options.onSpan?.(span);
      replaceVoices(fromFrame, []);
      reschedule();
      extensionEndFrame = 0;
    },
  };
}
