import { getTrackNotes } from '@/src/model/song';
import { patchState } from '@/src/utils/store';

import { createTestLibrary } from './library';
import { recordLiveOutput, STEP_FRAMES } from './livePlayback';
import { createImpulse, findOnsets } from './signals';
import { buildSong } from './songs';

/** The context frame of tick 0 when playback starts at frame 0. */
export const START_FRAME = 5120;
/** At 48 kHz and the default tempo of `performSong`. */
export const FRAMES_PER_TICK = 16;
/** The time, in ticks, at which the first action runs. */
export const START = -START_FRAME / FRAMES_PER_TICK;
export const IMPULSE_PAD = { audio: createImpulse(0.5) };

export const startPlayback = (recordMode) => (editor) => editor.transport.startPlayback(recordMode);
export const stopPlayback = (editor) => editor.transport.stopPlayback();
export const setModes = (changes) => (editor) => patchState(editor.padPlayer.modes, changes);

/** Returns the actions of one finger. */
export function createFinger(press = {}) {
  let heldPad;
  return {
    press: (editor) => void (heldPad = editor.padPlayer.pressPad({ padIndex: 0, pitch: 0, velocity: 127, ...press })),
    slideTo: (velocity) => () => heldPad.setVelocity(velocity),
    release: () => heldPad.release(),
  };
}

export function tapPad(press) {
  const finger = createFinger(press);
  return [finger.press, finger.release];
}

/**
 * Plays a song, by default one bar at 187.5 BPM with `IMPULSE_PAD`, until `endTime`. Each of `events` is a time and its
 * actions. Times are ticks since tick 0 first played, and are rounded down to a multiple of 64.
 */
export async function performSong({ project, settings, ...description }, endTime, events) {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { bpm: 187.5, lengthBars: 1, ...project },
    pads: [IMPULSE_PAD],
    ...description,
  });
  const getFrame = (time) => Math.floor((START_FRAME + time * FRAMES_PER_TICK) / STEP_FRAMES) * STEP_FRAMES;
  const actions = {};
  for (const [time, ...eventActions] of events) {
    actions[getFrame(time)] = async (...parameters) => {
      for (const runAction of eventActions.flat()) await runAction(...parameters);
    };
  }
  const { left, editor } = await recordLiveOutput(library, song, { frameCount: getFrame(endTime), actions, settings });
  const listNotes = (trackIndex = 0) => getTrackNotes(editor.song.getState(), song.tracks[trackIndex].id);
  return {
    editor,
    left,
    listNotes,
    listTicks: (trackIndex) => listNotes(trackIndex).map((note) => note.tick),
    onsetTimes: findOnsets(left).map((frame) => (frame - START_FRAME) / FRAMES_PER_TICK),
    /** Valid for `IMPULSE_PAD`. */
    onsetVelocities: findOnsets(left).map((frame) => Math.round(left[frame] * 254)),
  };
}
