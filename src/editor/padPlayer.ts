import type { LiveEngine, LiveOutput } from '@/src/audio/liveEngine';
import type { Transport } from '@/src/audio/transport';
import { MAX_VELOCITY } from '@/src/model/limits';
import { getKit, type Song } from '@/src/model/song';
import type { Settings } from '@/src/settings/settingsStore';
import { createStore, patchState, type ReadableStore, type Store } from '@/src/utils/store';

import type { EditHistory } from './editHistory';
import { createHitVoice, type PadHit, type RepeatedHit } from './padHit';
import { INITIAL_PAD_MODES, type PadModes } from './padModes';
import { createPadRepeater } from './padRepeater';
import { getSelectedTrack, type Selection } from './selection';
import { createTakeRecorder } from './takeRecorder';

/** A smaller slide is ignored, because each change rebuilds the nodes of the hits inside the lookahead. */
const MIN_VELOCITY_CHANGE = 5;

type PadPress = Omit<PadHit, 'trackId'>;

export interface HeldPad {
  release(): void;
  /** Sets the velocity of the following hits of a repeating pad. */
  setVelocity?(velocity: number): void;
}

/** Plays the pads of the selected track's kit. */
export interface PadPlayer {
  modes: Store<PadModes>;
  /** Plays, repeats or erases a pad according to `modes`. A take records the result. */
  pressPad(press: PadPress): HeldPad;
  /** Only sounds a pad, whatever the modes and the transport are. Returns its note-off. */
  auditionPad(press: PadPress): () => void;
}

interface PadPlayerOptions {
  history: EditHistory<Song>;
  selection: ReadableStore<Selection>;
  engine: LiveEngine;
  transport: Transport;
  settings: ReadableStore<Settings>;
  onError(error: unknown): void;
}

const SILENT_PAD: HeldPad = { release() {} };

export function createPadPlayer(options: PadPlayerOptions): PadPlayer {
  const { history, selection, engine, transport, onError } = options;
  const modes = createStore(INITIAL_PAD_MODES);
  const recorder = createTakeRecorder(options);
  const repeater = createPadRepeater(engine, transport, history);
  const getTrack = () => getSelectedTrack(history.getState(), selection.getState().trackId);
  const isRecording = () => transport.getState().recordMode !== 'off';

  function playHit(output: LiveOutput, hit: PadHit, isRecorded: boolean): HeldPad {
    const voice = createHitVoice(history.getState(), hit, output);
    if (!voice) return SILENT_PAD;
    output.voicePool.startVoice(voice);
    const releaseNote = isRecorded ? recorder.recordHit(output, hit) : null;
    return {
      release() {
        output.voicePool.releaseVoice(voice);
        releaseNote?.();
      },
    };
  }

  function repeatHit(output: LiveOutput, hit: RepeatedHit): HeldPad {
    const voice = createHitVoice(history.getState(), hit, output);
    if (!voice) return SILENT_PAD;
    const stopSounding = repeater.startRepeats(output, hit, voice, release);
    const stopRecording = recorder.recordRepeats(output, hit);
    const unsubscribe = modes.subscribe(() => {
      const { padAction, repeatRate } = modes.getState();
      if (padAction !== 'repeat') release();
      else if (repeatRate !== hit.rate) updateHit({ rate: repeatRate });
    });

    function updateHit(changes: Partial<RepeatedHit>): void {
      transport.flushPassedTicks();
      Object.assign(hit, changes);
      repeater.rescheduleRepeats();
    }
    function release(): void {
      unsubscribe();
      stopSounding();
      stopRecording();
    }
    return {
      release,
      setVelocity(velocity) {
        const minChange = velocity === 1 || velocity === MAX_VELOCITY ? 1 : MIN_VELOCITY_CHANGE;
        if (Math.abs(velocity - hit.velocity) >= minChange) updateHit({ velocity });
      },
    };
  }

  function performHit(output: LiveOutput, hit: PadHit): HeldPad {
    const { padAction, repeatRate, isKeys } = modes.getState();
    if (padAction === 'repeat') return repeatHit(output, { ...hit, rate: repeatRate });
    if (padAction !== 'erase' || !isRecording()) return playHit(output, hit, true);
    return { release: recorder.erasePad({ ...hit, pitch: isKeys ? hit.pitch : null }) };
  }

  /** Runs `startHit` at once, or as soon as the output has resumed. */
  function holdPad(press: PadPress, startHit: (output: LiveOutput, hit: PadHit) => HeldPad): HeldPad {
    const hit = { ...press, trackId: getTrack().id };
    const output = engine.getRunningOutput();
    if (output) return startHit(output, hit);
    const pendingPad = engine.resumeOutput().then((resumedOutput) => startHit(resumedOutput, hit), onError);
    return {
      release: () => void pendingPad.then((pad) => pad?.release()),
      setVelocity: (velocity) => void pendingPad.then((pad) => pad?.setVelocity?.(velocity)),
    };
  }

  // Erase ends with its take, so that the next take does not start by removing notes.
  let wasRecording = false;
  transport.subscribe(() => {
    const hasTakeEnded = wasRecording && !isRecording();
    wasRecording = isRecording();
    if (hasTakeEnded && modes.getState().padAction === 'erase') patchState(modes, { padAction: 'play' });
  });
  for (const store of [selection, history]) {
    store.subscribe(() => {
      const { layers } = getKit(history.getState(), getTrack().kitId).pads[selection.getState().padIndex];
      if (modes.getState().isKeys && layers.length === 0) patchState(modes, { isKeys: false });
    });
  }

  return {
    modes,
    pressPad: (press) => holdPad(press, performHit),
    auditionPad: (press) => holdPad(press, (output, hit) => playHit(output, hit, false)).release,
  };
}
