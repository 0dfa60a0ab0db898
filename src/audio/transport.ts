import type { BarRange, Project } from '@/src/model/project';
import { areTracksEqualExceptMix, type Song } from '@/src/model/song';
import { createPlayCursor, listBeats, type PlayCursor, type PlaySpan } from '@/src/sequencing/playCursor';
import { getTickRange, type TickRange } from '@/src/sequencing/ticks';
import { scheduleVoices, type Voice } from '@/src/sequencing/voices';
import type { Settings } from '@/src/settings/settingsStore';
import {
  createEmitter,
  createStore,
  patchState,
  waitForState,
  type Emitter,
  type ReadableStore,
} from '@/src/utils/store';

import { COMMAND_LEAD_FRAMES, getCurrentFrame } from './contextTime';
import type { LiveEngine, LiveOutput } from './liveEngine';
import { createScheduler, getFrameFromNow, LOOKAHEAD_MS, MAX_LATENESS_MS, type Scheduler } from './transportScheduler';

/** Leaves time for the five batches that 64 fully processed voices on the first tick need. */
const START_DELAY_FRAMES = 5120;

/** A take runs while the mode is not `off`. */
export type RecordMode = 'off' | 'replace' | 'overdub';

/** Returns the voices that play in `span` instead of `voices`. Frames are context frames. */
export type VoiceTransform = (voices: Voice[], span: PlaySpan) => Voice[];

export interface TransportState {
  isPlaying: boolean;
  recordMode: RecordMode;
  /** The section that loops; null loops the whole song. */
  loopSectionId: string | null;
  /** Where playback starts, if it lies in the loop range. */
  cueTick: number;
}

export interface Transport extends ReadableStore<TransportState> {
  /** Emits each scheduled voice when it becomes audible. */
  voiceOnsets: Emitter<Voice>;
  /** Emits each span when it is scheduled, one lookahead before it plays. */
  scheduledSpans: Emitter<PlaySpan>;
  /** Emits the context frame from which the emitted spans are void, as after a stop, a seek or a new loop range. */
  scheduleResets: Emitter<number>;
  /** During a take, emits the ticks that the playhead has passed, without the count-in and the latency offset. */
  passedTicks: Emitter<TickRange>;
  /** Emits the pending `passedTicks` now. Call it before changing what they are recorded with. */
  flushPassedTicks(): void;
  addVoiceTransform(transform: VoiceTransform): void;
  /** Brings the voices inside the lookahead up to date with the transforms. Song edits do this by themselves. */
  rescheduleVoices(): void;
  /** Schedules further ahead for a short time. Call it before work that may block the JS thread, such as a render. */
  extendLookahead(): void;
  /** Starts playback, after a count-in if recording. While playing, it only changes the record mode. */
  startPlayback(recordMode?: RecordMode): Promise<void>;
  /** Stops playback and all voices. When already stopped, it also returns the cue to the loop start. */
  stopPlayback(): void;
  /** Ends the take, if any, and keeps playing. */
  stopRecording(): void;
  setLoopSection(sectionId: string | null): void;
  seekToTick(tick: number): void;
  /** False while `startPlayback` still waits for the sounds or the output. */
  isScheduling(): boolean;
  getLoopRange(): TickRange;
  /** Returns the playhead tick `delayMs` ago. During the count-in it is before the start position. */
  getPlayheadTick(delayMs?: number): number;
  isCountingIn(delayMs?: number): boolean;
  /** Returns the playhead tick, which waits at the start position during the count-in. */
  getDisplayedTick(): number;
  getStartTick(): number;
}

interface Playback {
  output: LiveOutput;
  cursor: PlayCursor;
  scheduler: Scheduler;
  /** The frame up to which `flushPassedTicks` has run. */
  passedFrame: number;
  removeListener(): void;
}

function findPlayableSection({ sections, lengthBars }: Project, sectionId: string | null) {
  return sections.find(({ id, fromBar }) => id === sectionId && fromBar <= lengthBars);
}

function haveSameVoices(first: Song, second: Song): boolean {
  const sharedParts = ['project', 'kits', 'notesByTrackId'] as const;
  return (
    sharedParts.every((part) => first[part] === second[part]) && areTracksEqualExceptMix(first.tracks, second.tracks)
  );
}

function getLoopBars(project: Project, loopSectionId: string | null): BarRange {
  const section = findPlayableSection(project, loopSectionId);
  return { fromBar: section?.fromBar ?? 1, toBar: Math.min(section?.toBar ?? Infinity, project.lengthBars) };
}

export function createTransport(
  engine: LiveEngine,
  songStore: ReadableStore<Song>,
  settings: ReadableStore<Settings>,
): Transport {
  const store = createStore<TransportState>({ isPlaying: false, recordMode: 'off', loopSectionId: null, cueTick: 0 });
  const voiceOnsets = createEmitter<Voice>();
  const scheduledSpans = createEmitter<PlaySpan>();
  const scheduleResets = createEmitter<number>();
  const passedTicks = createEmitter<TickRange>();
  const voiceTransforms: VoiceTransform[] = [];
  let playback: Playback | null = null;

  function getLoopRange(): TickRange {
    const { project } = songStore.getState();
    return getTickRange(getLoopBars(project, store.getState().loopSectionId), project.timeSignature);
  }

  function getStartTick(): number {
    const { startTick, endTick } = getLoopRange();
    const { cueTick } = store.getState();
    return cueTick >= startTick && cueTick < endTick ? cueTick : startTick;
  }

  function listVoices(span: PlaySpan): Voice[] {
    const voices = span.isCountIn ? [] : scheduleVoices(songStore.getState(), span.timeline, span, span.pass);
    for (const voice of voices) voice.startFrame += span.originFrame;
    return voiceTransforms.reduce((transformed, transform) => transform(transformed, span), voices);
  }

  function scheduleClicks(span: PlaySpan): void {
    const isMetronomeOn = settings.getState().isMetronomeEnabled && store.getState().recordMode !== 'off';
    if (!playback || !(isMetronomeOn || span.isCountIn)) return;
    for (const { frame, isDownbeat } of listBeats(span)) {
      if (frame > getFrameFromNow(playback.output, -MAX_LATENESS_MS))
        playback.output.metronome.scheduleClick(frame, isDownbeat);
    }
  }

  /** Keeps an extended lookahead from delaying the first or the last click of a take. */
  function rescheduleClicks(): void {
    if (engine.getRunningOutput() !== playback?.output) return;
    const fromFrame = getFrameFromNow(playback.output, LOOKAHEAD_MS);
    playback.output.metronome.cancelClicks(fromFrame);
    playback.cursor.listSpans(fromFrame - 1).forEach(scheduleClicks);
  }

  /** A tick counts as passed once an edit can no longer change its sound, so a take stores what was heard. */
  function flushPassedTicks(): void {
    if (!playback) return;
    const { output, cursor, passedFrame } = playback;
    const frame = getFrameFromNow(output, -settings.getState().latencyOffsetMs) + COMMAND_LEAD_FRAMES;
    playback.passedFrame = Math.max(passedFrame, Math.min(frame, cursor.getEndFrame()));
    if (store.getState().recordMode === 'off') return;
    for (const { startTick, endTick, isCountIn } of cursor.listSpans(passedFrame, playback.passedFrame)) {
      if (!isCountIn) passedTicks.emit({ startTick, endTick });
    }
  }

  function processPlayback(): void {
    if (engine.getRunningOutput() !== playback?.output) return stopPlayback();
    playback.scheduler.scheduleAhead();
    flushPassedTicks();
  }

  const getRunningScheduler = () => (engine.getRunningOutput() === playback?.output ? playback.scheduler : null);
  const rescheduleVoices = () => getRunningScheduler()?.reschedule();

  function resetSchedule(output: LiveOutput, fromFrame: number): void {
    output.metronome.cancelClicks(fromFrame);
    scheduleResets.emit(fromFrame);
  }

  function startScheduling(output: LiveOutput, countInBars: number): void {
    const cursor = createPlayCursor(songStore.getState().project, {
      sampleRate: output.context.sampleRate,
      startTick: getStartTick(),
      startFrame: getCurrentFrame(output.context) + START_DELAY_FRAMES,
      countInBars,
    });
    const scheduler = createScheduler({
      output,
      cursor,
      songStore,
      getLoopRange,
      listVoices,
      onVoiceOnset: voiceOnsets.emit,
      onSpan: scheduledSpans.emit,
      onRewind: (frame) => resetSchedule(output, frame),
    });
    const removeListener = engine.addProcessListener(processPlayback);
    playback = { output, cursor, scheduler, passedFrame: 0, removeListener };
    scheduler.scheduleAhead();
  }

  function stopScheduling(): void {
    flushPassedTicks();
    const stoppedPlayback = playback;
    playback = null;
    engine.getRunningOutput()?.voicePool.stopVoices();
    if (!stoppedPlayback) return;
    stoppedPlayback.removeListener();
    resetSchedule(stoppedPlayback.output, getCurrentFrame(stoppedPlayback.output.context) + COMMAND_LEAD_FRAMES);
  }

  function stopPlayback(): void {
    const { isPlaying, cueTick } = store.getState();
    stopScheduling();
    patchState(store, { isPlaying: false, recordMode: 'off', cueTick: isPlaying ? cueTick : 0 });
  }

  function seekToTick(cueTick: number): void {
    patchState(store, { cueTick });
    const output = playback?.output;
    if (!output) return;
    stopScheduling();
    startScheduling(output, 0);
  }

  function getPlayheadTick(delayMs = 0): number {
    return playback ? playback.cursor.getTickAtFrame(getFrameFromNow(playback.output, -delayMs)) : getStartTick();
  }

  function isCountingIn(delayMs = 0): boolean {
    return playback?.cursor.isBeforeStart(getFrameFromNow(playback.output, -delayMs)) ?? false;
  }

  let scheduledSong = songStore.getState();
  songStore.subscribe(() => {
    const previousSong = scheduledSong;
    scheduledSong = songStore.getState();
    if (haveSameVoices(previousSong, scheduledSong)) return;
    const { loopSectionId } = store.getState();
    if (loopSectionId !== null && !findPlayableSection(songStore.getState().project, loopSectionId)) {
      patchState(store, { loopSectionId: null });
    }
    rescheduleVoices();
    if (scheduledSong.project !== previousSong.project) getRunningScheduler()?.rebuildExtension();
  });
  engine.loading.subscribe(() => engine.loading.getState().isLoading || getRunningScheduler()?.rebuildExtension());
  store.subscribe(rescheduleClicks);
  scheduledSpans.addListener(scheduleClicks);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    voiceOnsets,
    scheduledSpans,
    scheduleResets,
    passedTicks,
    flushPassedTicks,
    addVoiceTransform: (transform) => void voiceTransforms.push(transform),
    rescheduleVoices,
    extendLookahead: () => getRunningScheduler()?.extendLookahead(),
    isScheduling: () => playback !== null,
    getLoopRange,
    getStartTick,
    getPlayheadTick,
    isCountingIn,
    getDisplayedTick: () => (isCountingIn() ? getStartTick() : getPlayheadTick()),
    stopPlayback,
    seekToTick,

    stopRecording() {
      flushPassedTicks();
      patchState(store, { recordMode: 'off' });
    },

    async startPlayback(recordMode = 'off') {
      const wasPlaying = store.getState().isPlaying;
      flushPassedTicks();
      patchState(store, { isPlaying: true, recordMode });
      if (wasPlaying) return;
      try {
        // A note whose sound has not loaded would be silent.
        await waitForState(engine.loading, (state) => !state.isLoading);
        if (!store.getState().isPlaying) return;
        const output = await engine.resumeOutput();
        if (store.getState().isPlaying && !playback)
          startScheduling(output, recordMode === 'off' ? 0 : settings.getState().countInBars);
      } catch (error) {
        stopPlayback();
        throw error;
      }
    },

    setLoopSection(loopSectionId) {
      const playheadTick = getPlayheadTick();
      patchState(store, { loopSectionId });
      const { startTick, endTick } = getLoopRange();
      if (playheadTick < startTick || playheadTick >= endTick) seekToTick(0);
      else rescheduleVoices();
    },
  };
}
