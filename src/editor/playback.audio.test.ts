import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { updateProject, updateTrack } from '@/src/edits/songEdits';
import { isPhoneEngine } from '@/test/support/audioEngines';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES, waitUntilLoaded } from '@/test/support/livePlayback';
import { updatePad } from '@/test/support/padEdits';
import {
  assertClose,
  assertConstant,
  assertSignalsClose,
  createConstant,
  createImpulse,
  createSine,
  findOnsets,
  measureFrequency,
  measureMaxStep,
  measureRms,
} from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

/** The context frame of tick 0 when playback starts at frame 0. */
const START_FRAME = 5120;
const impulsePad = { audio: createImpulse(0.25) };
const startPlayback = ({ transport }) => transport.startPlayback();
const editPad =
  (changes) =>
  ({ history }) =>
    history.applyEdit((current) => updatePad(current, current.project.kitId, 0, changes));
const hitPad = (editor) => editor.triggerPad(0, 100)();

async function recordSong(description, options) {
  const library = await createTestLibrary();
  const song = await buildSong(library, description);
  return { library, song, ...(await recordLiveOutput(library, song, options)) };
}

const filter = { type: 'lowpass', cutoffHz: 800, resonance: 0.4 };
const EQUIVALENCE_CASES = [
  ...['forward', 'reverse', 'alternate'].map((loopMode) => ({ loopMode, loopStart: 1000, loopEnd: 4321 })),
  ...['lowpass', 'highpass', 'bandpass'].map((type) => ({ filter: { ...filter, type } })),
  ...['pitch', 'cutoff', 'level'].map((target) => ({ filter, lfo: { target, rateHz: 5, depth: 0.4 } })),
  { filter, lfo: { shape: 'square', target: 'cutoff', rateHz: 5, depth: 0.4 } },
  { playMode: 'gate', attackMs: 400, releaseMs: 300, pan: 0.5, tune: -3 },
  // node-web-audio-api misorders events after cancelAndHoldAtTime inside a ramp, so only the phone's engine chokes one.
  { voiceMode: 'mono', attackMs: isPhoneEngine ? 400 : 0 },
];

// Onsets are multiples of 128 frames, since detune and the phone's filter update once per render quantum.
for (const parameters of EQUIVALENCE_CASES) {
  test(`export matches playback within −80 dBFS for ${JSON.stringify(parameters)}`, async () => {
    const notes = [0, 512].map((tick) => ({ tick, durationTicks: 400, velocity: 100 }));
    const { library, song, right } = await recordSong(
      { pads: [{ audio: createSine(310, 30_000, 48000, 0.3), ...parameters }], tracks: [{ notes, volume: 0.8 }] },
      { frameCount: START_FRAME + 60_000, actions: { 0: startPlayback } },
    );
    const [mix] = (await exportSong(library, song, { preventClipping: false })).files;
    assert.ok(mix.peak > 0.02);
    assertSignalsClose(right.subarray(START_FRAME), mix.right.subarray(0, 60_000), 1e-4);
  });
}

test('playback loops the song without a gap', async () => {
  const { left } = await recordSong(
    { project: { lengthBars: 1, bpm: 240 }, pads: [impulsePad], tracks: [{ notes: [0, 3600] }] },
    { frameCount: 110_000, actions: { 0: startPlayback } },
  );
  assert.deepEqual(findOnsets(left.subarray(START_FRAME)), [0, 45_000, 48_000, 93_000, 96_000]);
});

test('changing BPM and swing during playback drops and doubles no note', async () => {
  const notes = Array.from({ length: 16 }, (_, step) => ({ tick: step * 240, velocity: 10 + step }));
  const actions = { 0: startPlayback };
  for (let step = 3; step < 90; step += 4) {
    const changes = { bpm: step % 8 === 3 ? 200 : 110, swing: step % 12 === 3 ? 75 : 50 };
    actions[step * STEP_FRAMES] = ({ history }) => history.applyEdit((current) => updateProject(current, changes));
  }
  const { left } = await recordSong(
    { pads: [{ audio: createImpulse(1) }], tracks: [{ notes }] },
    { frameCount: 110_000, actions },
  );
  assert.deepEqual(
    findOnsets(left).map((frame) => Math.round(left[frame] * 127)),
    notes.map((note) => note.velocity),
  );
});

test('a pad played by touch starts at once and is released at note-off', async () => {
  let releasePad;
  const { left } = await recordSong(
    { pads: [{ audio: createConstant(0.5, 100), loopMode: 'forward' }] },
    {
      frameCount: 20_000,
      actions: { 1024: (editor) => (releasePad = editor.triggerPad(0, 127)), 10_240: () => releasePad() },
    },
  );
  assert.deepEqual(findOnsets(left), [1024]);
  assertConstant(left.subarray(1024, 10_240), 0.5);
  assertConstant(left.subarray(11_000), 0, 0);
});

const LIVE_CHANGES = [
  [{ level: 0.25 }, ({ left }) => assertClose(measurePeak(left), 0.125, 1e-3)],
  [{ tune: 7 }, ({ left }) => assertClose(measureFrequency(left), 480 * 2 ** (7 / 12), 0.5)],
  [
    { pan: 1 },
    ({ left, right }) => assertSignalsClose([measurePeak(left), measurePeak(right)], [0, Math.SQRT1_2], 1e-3),
  ],
  [
    { filter: { type: 'highpass', cutoffHz: 4800, resonance: 0 } },
    ({ left }) => assertClose(measurePeak(left), 0.005, 1e-3),
  ],
  [
    { lfo: { shape: 'sine', rateHz: 10, target: 'level', depth: 1 } },
    ({ left }) => assertClose(measureRms(left), 0.2165, 0.01),
  ],
  [{ loopMode: 'reverse' }, ({ left }) => assertClose(measureFrequency(left), 480, 0.5)],
  [{ muted: true }, ({ left }) => assertConstant(left, 0, 0)],
];

for (const [changes, assertOutput] of LIVE_CHANGES) {
  test(`${JSON.stringify(changes)} reaches a sounding voice without a click`, async () => {
    const { left, right } = await recordSong(
      { pads: [{ audio: createSine(480, 4800), loopMode: 'forward' }] },
      {
        frameCount: 24_000,
        actions: { 0: (editor) => editor.triggerPad(0, 127), 8192: editPad(changes), 9216: waitUntilLoaded },
      },
    );
    assertClose(measurePeak(left, 0, 8192), 0.5, 1e-3);
    assertOutput({ left: left.subarray(14_400), right: right.subarray(14_400) });
    assert.ok(measureMaxStep(left) < 0.05, `largest step is ${measureMaxStep(left)}`);
  });
}

const filteredPad = { filter: { type: 'lowpass', cutoffHz: 20_000, resonance: 0 } };
const tremoloPad = { lfo: { shape: 'sine', rateHz: 10, target: 'level', depth: 0.02 } };
const LIVE_SWEEPS = [
  [
    'cutoff',
    filteredPad,
    (fraction) => ({ filter: { ...filteredPad.filter, cutoffHz: 20_000 * 0.024 ** fraction } }),
    0.25,
  ],
  [
    'resonance',
    { filter: { type: 'lowpass', cutoffHz: 480 } },
    (fraction) => ({ filter: { type: 'lowpass', cutoffHz: 480, resonance: fraction / 8 } }),
    0.3536,
  ],
  [
    'LFO rate and depth',
    tremoloPad,
    (fraction) => ({ lfo: { ...tremoloPad.lfo, rateHz: 10 + 10 * fraction, depth: fraction } }),
    0.2165,
  ],
  [
    'the loop end',
    { audio: createSine(480, 4800).map((value, frame) => (frame < 100 ? value / 2 : value)) },
    (fraction) => ({ loopEnd: 100 * Math.round(48 - 47 * fraction) }),
    0.1768,
  ],
];

for (const [name, initialFields, getChanges, expectedRms] of LIVE_SWEEPS) {
  test(`dragging ${name} changes a sounding voice without a click`, async () => {
    const actions = { 0: (editor) => editor.triggerPad(0, 127) };
    for (let step = 1; step <= 10; step++) {
      actions[step * STEP_FRAMES] = (editor) => {
        editPad(getChanges(step / 10))(editor);
        return waitUntilLoaded(editor);
      };
    }
    const { left } = await recordSong(
      { pads: [{ audio: createSine(480, 4800), loopMode: 'forward', ...initialFields }] },
      { frameCount: 24_000, actions },
    );
    assertClose(measureRms(left.subarray(14_400)), expectedRms, 0.005);
    assert.ok(measureMaxStep(left) < 0.05, `largest step is ${measureMaxStep(left)}`);
  });
}

for (const [changes, expectedLevel] of [
  [{ level: 0.5 }, 0.125],
  [{ pan: -1 }, 0.25 * Math.SQRT2],
]) {
  test(`${JSON.stringify(changes)} reaches a voice that waits to start, from its first frame`, async () => {
    const { left } = await recordSong(
      { pads: [{ audio: createConstant(0.25, 1000) }], tracks: [{ notes: [0] }] },
      { frameCount: 8 * STEP_FRAMES, actions: { 0: startPlayback, [STEP_FRAMES]: editPad(changes) } },
    );
    assert.deepEqual(findOnsets(left), [START_FRAME]);
    assertConstant(left.subarray(START_FRAME, START_FRAME + 1000), expectedLevel, 1e-6);
  });
}

test('a hit before its sound has loaded is silent, and the next hit sounds', async () => {
  const library = await createTestLibrary();
  const [{ pads }] = (await buildSong(library, { pads: [impulsePad] })).kits;
  const { left } = await recordLiveOutput(library, await buildSong(library, { pads: [impulsePad] }), {
    frameCount: 4 * STEP_FRAMES,
    actions: {
      async 0(editor) {
        editPad({ layers: pads[0].layers })(editor);
        hitPad(editor);
        await waitUntilLoaded(editor);
      },
      [2 * STEP_FRAMES]: hitPad,
    },
  });
  assert.deepEqual(findOnsets(left), [2 * STEP_FRAMES]);
});

test('a mono pad cuts off its previous hit, and a poly pad overlaps it', async () => {
  for (const [voiceMode, expectedLevel] of [
    ['mono', 0.2],
    ['poly', 0.4],
  ]) {
    const pressPad = (editor) => editor.triggerPad(0, 127);
    const { left } = await recordSong(
      { pads: [{ audio: createConstant(0.2, 9000), voiceMode }] },
      { frameCount: 8000, actions: { 0: pressPad, 2048: pressPad } },
    );
    assertConstant(left.subarray(3000), expectedLevel);
  }
});

test('an interruption stops the transport, its voices and its wake lock', async () => {
  const { left } = await recordSong(
    { pads: [{ audio: createConstant(0.1, 96_000) }], tracks: [{ notes: [0, 480, 960] }] },
    {
      frameCount: 40_000,
      actions: {
        0: startPlayback,
        10_240: ({ transport }, services) => {
          assert.equal(services.wakeLockCount, 1);
          services.emitInterruption();
          assert.deepEqual([transport.getState().isPlaying, services.wakeLockCount], [false, 0]);
        },
      },
    },
  );
  assertConstant(left.subarray(START_FRAME, 10_240), 0.1);
  assertConstant(left.subarray(11_000), 0, 0);
});

test('64 simultaneous tracks all sound, and an export during playback renders a snapshot', async () => {
  const library = await createTestLibrary();
  const pad = {
    audio: createConstant(0.01, 4000),
    pan: -1,
    filter: { type: 'lowpass' },
    lfo: { target: 'pitch', depth: 0.1 },
  };
  const song = await buildSong(library, {
    project: { lengthBars: 1 },
    pads: [pad],
    tracks: Array(64).fill({ padIndex: 0, notes: [0] }),
  });
  let exportResult;
  function exportAndMute(editor) {
    exportResult = exportSong(library, editor.song.getState(), { mode: 'stems' }, editor.layerRenderer);
    editor.history.applyEdit((current) => updateTrack(current, current.tracks[63].id, { muted: true }));
    return exportResult;
  }
  const { left } = await recordLiveOutput(library, song, {
    frameCount: 12_000,
    actions: { 0: startPlayback, 8192: exportAndMute },
  });
  assertClose(left[START_FRAME + 1000], 0.64 * Math.SQRT2, 1e-3);
  assert.equal((await exportResult).files.filter((file) => measurePeak(file.left) > 0.01).length, 64);
});
