import type { LiveEngine, LiveOutput } from '@/src/audio/liveEngine';
import type { Transport } from '@/src/audio/transport';
import { createScheduler, type Scheduler } from '@/src/audio/transportScheduler';
import { isGated } from '@/src/model/pad';
import type { Song } from '@/src/model/song';
import { createPlayCursor, getSpanFrame, type PlaySpan } from '@/src/sequencing/playCursor';
import { listRepeatSteps } from '@/src/sequencing/recordedNotes';
import { getNoteValueTicks } from '@/src/sequencing/ticks';
import { createTimeline } from '@/src/sequencing/timeline';
import type { Voice } from '@/src/sequencing/voices';
import type { ReadableStore } from '@/src/utils/store';

import { createHitVoice, type RepeatedHit } from './padHit';

/** Sounds the pads that are held in Repeat: on the song's grid while it plays, otherwise on a grid from the first touch. */
export interface PadRepeater {
  /**
   * Starts `firstVoice`, which stands for the nearest step, and repeats `hit` until the returned function is called.
   * Stop or a lost output calls `releasePad`, which must call that function.
   */
  startRepeats(output: LiveOutput, hit: RepeatedHit, firstVoice: Voice, releasePad: () => void): () => void;
  /** Applies a changed `rate` or `velocity` to the hits inside the lookahead. */
  rescheduleRepeats(): void;
}

const isSameHit = (first: Voice, second: Voice) =>
  first.startFrame === second.startFrame &&
  first.pad.index === second.pad.index &&
  first.pitch === second.pitch &&
  first.track.id === second.track.id;

export function createPadRepeater(
  engine: LiveEngine,
  transport: Transport,
  songStore: ReadableStore<Song>,
): PadRepeater {
  const touchesByHit = new Map<RepeatedHit, { output: LiveOutput; frame: number; releasePad(): void }>();
  /** Runs while pads are held and the song is stopped. */
  let freeClock: { scheduler: Scheduler; removeListener(): void } | null = null;

  function listRepeatVoices(span: PlaySpan): Voice[] {
    const voices: Voice[] = [];
    for (const [hit, touch] of touchesByHit) {
      for (const { tick, durationTicks, bypassSwing } of listRepeatSteps(span.project, hit.rate, span)) {
        const getFrame = (offsetTicks: number) => getSpanFrame(span, tick + offsetTicks, bypassSwing);
        const voice = createHitVoice(songStore.getState(), hit, touch.output, getFrame(0));
        if (!voice || getFrame(-durationTicks / 2) <= touch.frame) continue;
        if (isGated(voice.pad)) voice.releaseOffset = getFrame(durationTicks) - voice.startFrame;
        voices.push(voice);
      }
    }
    return voices;
  }

  function startFreeClock(output: LiveOutput, startFrame: number) {
    const { sampleRate } = output.context;
    const scheduler = createScheduler({
      output,
      cursor: createPlayCursor(songStore.getState().project, { sampleRate, startTick: 0, startFrame, countInBars: 0 }),
      songStore,
      getLoopRange: () => ({ startTick: 0, endTick: Infinity }),
      listVoices: (span) => (transport.getState().isPlaying ? [] : listRepeatVoices(span)),
      onVoiceOnset: transport.voiceOnsets.emit,
    });
    const processClock = () => (engine.getRunningOutput() === output ? scheduler.scheduleAhead() : stopAllRepeats());
    return { scheduler, removeListener: engine.addProcessListener(processClock) };
  }

  function rescheduleRepeats(): void {
    transport.rescheduleVoices();
    freeClock?.scheduler.reschedule();
    if (touchesByHit.size > 0 && !transport.getState().isPlaying) return;
    freeClock?.removeListener();
    freeClock = null;
  }

  function stopAllRepeats(): void {
    for (const { releasePad } of touchesByHit.values()) releasePad();
  }

  // A repeat takes the place of an equal note, such as the one that it recorded in the previous pass.
  transport.addVoiceTransform((voices, span) => {
    const repeats = listRepeatVoices(span);
    return [...voices.filter((voice) => !repeats.some((repeat) => isSameHit(voice, repeat))), ...repeats];
  });
  // Held pads move to the song's grid when it starts, and Stop silences them like every other sound.
  transport.subscribe(() => {
    if (touchesByHit.size === 0) return;
    if (transport.getState().isPlaying) rescheduleRepeats();
    else stopAllRepeats();
  });

  return {
    rescheduleRepeats,
    startRepeats(output, hit, firstVoice, releasePad) {
      const timeline = createTimeline(songStore.getState().project, output.context.sampleRate);
      if (isGated(firstVoice.pad)) firstVoice.releaseOffset = timeline.getFrame(getNoteValueTicks(hit.rate), true);
      output.voicePool.startVoice(firstVoice);
      touchesByHit.set(hit, { output, frame: firstVoice.startFrame, releasePad });
      if (!transport.getState().isPlaying) freeClock ??= startFreeClock(output, firstVoice.startFrame);
      rescheduleRepeats();
      return () => {
        touchesByHit.delete(hit);
        rescheduleRepeats();
      };
    },
  };
}
