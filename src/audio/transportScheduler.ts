import type { Song } from '@/src/model/song';
import type { PlayCursor, PlaySpan } from '@/src/sequencing/playCursor';
import { MAX_SWING_DELAY_TICKS } from '@/src/sequencing/recordedNotes';
import type { TickRange } from '@/src/sequencing/ticks';
import { compareVoices, convertMsToFrames, type Voice } from '@/src/sequencing/voices';
import type { ReadableStore } from '@/src/utils/store';

import { COMMAND_LEAD_FRAMES, getCurrentFrame } from './contextTime';
import type { LiveOutput } from './liveEngine';

const LOOKAHEAD_MS = 200;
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
  /** The spans from `frame` on are void, and `onSpan` receives their replacements. */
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

  function advanceCursor(): PlaySpan[] {
    const spans = cursor.advanceCursor(songStore.getState().project, loopRange, getFrameFromNow(output, LOOKAHEAD_MS));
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

  return {
    scheduleAhead() {
      enqueueVoices(advanceCursor().flatMap(listVoices).map(createScheduledVoice));
      processQueue();
    },

    reschedule() {
      const fromFrame = getCurrentFrame(context) + COMMAND_LEAD_FRAMES;
      const previousRange = loopRange;
      loopRange = getLoopRange();
      if (loopRange.startTick !== previousRange.startTick || loopRange.endTick !== previousRange.endTick) {
        cursor.rewindCursor(fromFrame);
        options.onRewind?.(cursor.getEndFrame());
      }
      const dueVoices = advanceCursor()
        .flatMap(listVoices)
        .filter((voice) => voice.startFrame < fromFrame);
      enqueueVoices(dueVoices.map(createScheduledVoice));
      replaceVoices(fromFrame, cursor.listSpans(fromFrame, Infinity, MAX_SWING_DELAY_TICKS).flatMap(listVoices));
      processQueue();
    },
  };
}
