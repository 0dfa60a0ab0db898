import type { BarRange, Project } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import { createPlayCursor, type PlayCursor } from '@/src/sequencing/playCursor';
import { getTickRange, type TickRange } from '@/src/sequencing/ticks';
import { convertMsToFrames, type Voice } from '@/src/sequencing/voices';
import type { Settings } from '@/src/settings/settingsStore';
import {
  createEmitter,
  createStore,
  patchState,
  waitForState,
  type Emitter,
  type ReadableStore,
} from '@/src/utils/store';

import { getCurrentFrame } from './contextTime';
import type { LiveEngine, LiveOutput } from './liveEngine';
import { hasCutoffSteps } from './padGraph';

const LOOKAHEAD_MS = 200;
/** Leaves time for the five batches that 64 fully processed voices on the first tick need. */
const START_DELAY_FRAMES = 5120;
/** The phone's engine drops control events beyond about 1,024 between two render quanta. */
const MAX_EVENTS_PER_BATCH = 800;
/** After a stall of the JS thread, notes that are later than this are skipped instead of sounding all at once. */
const MAX_LATENESS_MS = 100;

/** `replace` erases the rest of the pass at the first hit and then becomes `overdub`. */
export type RecordMode = 'off' | 'replace' | 'overdub';

export interface TransportState {
  isPlaying: boolean;
  recordMode: RecordMode;
  /** The section that loops; null loops the whole song. */
  loopSectionId: string | null;
  /** Where playback starts, if it lies in the loop range. */
  cueTick: number;
}

export interface Transport extends ReadableStore<TransportState> {
  /** Emits each sequenced voice when it becomes audible. */
  voiceOnsets: Emitter<Voice>;
  /** Starts playback, after a count-in if recording. While playing, it only changes the record mode. */
  startPlayback(recordMode?: RecordMode): Promise<void>;
  /** Stops playback and all voices. When already stopped, it also returns the cue to the loop start. */
  stopPlayback(): void;
  setRecordMode(recordMode: RecordMode): void;
  setLoopSection(sectionId: string | null): void;
  seekToTick(tick: number): void;
  getLoopRange(): TickRange;
  /** Returns the playhead tick `delayMs` ago. During the count-in it is before the start position. */
  getPlayheadTick(delayMs?: number): number;
  isCountingIn(delayMs?: number): boolean;
  /** Returns the playhead tick, which waits at the start position during the count-in. */
  getDisplayedTick(): number;
  getStartTick(): number;
  /** Keeps a note that was just played by touch from sounding again when quantizing moved it ahead of the playhead. */
  suppressNote(noteId: string, durationMs: number): void;
}

interface Playback {
  output: LiveOutput;
  cursor: PlayCursor;
  /** Voices whose nodes have not been created yet. */
  pendingVoices: Voice[];
  /** Voices that are created but not yet audible. */
  upcomingVoices: Voice[];
  lastBatchFrame: number;
  suppressedUntilFrames: Map<string | null, number>;
  removeListener(): void;
}

/** Returns an upper bound of the control events that creating the nodes of `voice` sends to the audio thread. */
function estimateEventCount({ pad }: Voice): number {
  const lfoEventCount = pad.lfo.depth === 0 ? 0 : hasCutoffSteps(pad.lfo) ? 28 : 18;
  return 6 + pad.layers.length * (16 + (pad.filter.type === 'off' ? 0 : 22) + lfoEventCount);
}

function getFrameFromNow({ context }: LiveOutput, offsetMs: number): number {
  return getCurrentFrame(context) + convertMsToFrames(offsetMs, context.sampleRate);
}

function findPlayableSection({ sections, lengthBars }: Project, sectionId: string | null) {
  return sections.find(({ id, fromBar }) => id === sectionId && fromBar <= lengthBars);
}

export function getLoopBars(project: Project, loopSectionId: string | null): BarRange {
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

  function scheduleAhead(): void {
    if (!playback) return;
    if (engine.getRunningOutput() !== playback.output) return stopPlayback();
    const { context, voicePool, metronome } = playback.output;
    const currentFrame = getCurrentFrame(context);
    const lookaheadEndFrame = getFrameFromNow(playback.output, LOOKAHEAD_MS);
    const earliestFrame = getFrameFromNow(playback.output, -MAX_LATENESS_MS);
    const { voices, clicks } = playback.cursor.advanceCursor(songStore.getState(), getLoopRange(), lookaheadEndFrame);

    const isMetronomeOn = settings.getState().isMetronomeEnabled && store.getState().recordMode !== 'off';
    for (const click of clicks) {
      if ((isMetronomeOn || click.isCountIn) && click.frame >= earliestFrame) metronome(click.frame, click.isDownbeat);
    }

    const { suppressedUntilFrames, upcomingVoices } = playback;
    playback.upcomingVoices = upcomingVoices.filter((voice) => voice.startFrame > currentFrame);
    upcomingVoices.filter((voice) => voice.startFrame <= currentFrame).forEach(voiceOnsets.emit);
    playback.pendingVoices = playback.pendingVoices
      .concat(voices)
      .filter((voice) => voice.startFrame >= Math.max(earliestFrame, suppressedUntilFrames.get(voice.noteId) ?? 0));
    if (currentFrame === playback.lastBatchFrame) return;
    playback.lastBatchFrame = currentFrame;
    for (let eventCount = 0; eventCount < MAX_EVENTS_PER_BATCH;) {
      const voice = playback.pendingVoices.shift();
      if (!voice) break;
      voice.startFrame = Math.max(voice.startFrame, currentFrame);
      voicePool.startVoice(voice);
      playback.upcomingVoices.push(voice);
      eventCount += estimateEventCount(voice);
    }
  }

  function startScheduling(output: LiveOutput, countInBars: number): void {
    const { sampleRate } = output.context;
    const startFrame = getCurrentFrame(output.context) + START_DELAY_FRAMES;
    const cursor = createPlayCursor(songStore.getState(), {
      sampleRate,
      startTick: getStartTick(),
      startFrame,
      countInBars,
    });
    playback = {
      output,
      cursor,
      pendingVoices: [],
      upcomingVoices: [],
      lastBatchFrame: -1,
      suppressedUntilFrames: new Map(),
      removeListener: engine.addProcessListener(scheduleAhead),
    };
    scheduleAhead();
  }

  function stopScheduling(): void {
    playback?.removeListener();
    playback = null;
    engine.getRunningOutput()?.voicePool.stopVoices();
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

  songStore.subscribe(() => {
    const { loopSectionId } = store.getState();
    if (loopSectionId !== null && !findPlayableSection(songStore.getState().project, loopSectionId)) {
      patchState(store, { loopSectionId: null });
    }
  });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    voiceOnsets,
    getLoopRange,
    getStartTick,
    getPlayheadTick,
    isCountingIn,
    getDisplayedTick: () => (isCountingIn() ? getStartTick() : getPlayheadTick()),
    stopPlayback,
    seekToTick,
    setRecordMode: (recordMode) => patchState(store, { recordMode }),

    async startPlayback(recordMode = 'off') {
      const wasPlaying = store.getState().isPlaying;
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
    },

    suppressNote(noteId, durationMs) {
      playback?.suppressedUntilFrames.set(noteId, getFrameFromNow(playback.output, durationMs));
    },
  };
}
