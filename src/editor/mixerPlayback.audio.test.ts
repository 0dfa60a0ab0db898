import assert from 'node:assert/strict';
import { test } from 'node:test';

import { convertDecibelsToGain } from '@/src/utils/math';
import { exportSong } from '@/test/support/exportSong';
import { createLane } from '@/test/support/lanes';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput } from '@/test/support/livePlayback';
import { START_FRAME, startPlayback } from '@/test/support/performance';
import { assertStereoClose } from '@/test/support/referenceRender';
import { createNoise, createSine } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const BAR_FRAMES = 96_000;
const PADS = [
  { audio: [createNoise(30_000, 1), createNoise(30_000, 2)] },
  { audio: createSine(310, 40_000, 48000, 0.2) },
];
/** One tick is 25 frames, so no onset is a multiple of 128 frames. */
const NOTE_TICKS = [7, 1001, 2222, 3333];
const PROJECT = { lengthBars: 1, reverb: { decaySeconds: 0.6 }, delay: { timeTicks: 240, feedback: 0.5 } };
const ALL_LANES = {
  volume: createLane([0, 0.2], [1500, 1], [1500, 0.4], [3840, 0.9]),
  filter: createLane([0, -0.9], [2000, 0.7], [2000, 0], [3000, 0], [3840, -0.5]),
  reverbSend: createLane([500, 0], [1200, 0.9], [2500, 0.1]),
  delaySend: createLane([1100, 0], [1100, 0.8], [2300, 0.8], [2300, 0]),
};

/** Compares pass `passIndex` of playback, up to the ramps before its seam, with an export. */
async function assertPlaybackMatchesExport(settings, { passIndex = 0, toleranceDecibels = -80, ...request } = {}) {
  const library = await createTestLibrary();
  const tracks = [
    { notes: NOTE_TICKS, ...settings },
    { notes: [481, 2999], ...settings },
    { notes: [99], padIndex: 1, volume: 0.5 },
  ];
  const song = await buildSong(library, { project: PROJECT, pads: PADS, tracks });
  const startFrame = START_FRAME + passIndex * BAR_FRAMES;
  const live = await recordLiveOutput(library, song, {
    frameCount: startFrame + BAR_FRAMES,
    actions: { 0: startPlayback() },
  });
  const [mix] = (await exportSong(library, song, { preventClipping: false, ...request })).files;
  assert.ok(mix.peak > 0.1);
  const frameCount = request.tailMode === 'wrap' ? BAR_FRAMES : BAR_FRAMES - 2000;
  assertStereoClose(mix, live, convertDecibelsToGain(toleranceDecibels), startFrame, frameCount);
}

for (const [name, settings] of Object.entries({
  'volume and pan': { volume: 0.7, pan: -0.6 },
  'a low-pass': { filter: -0.5 },
  'a high-pass': { filter: 0.5, pan: 0.3 },
  'both sends': { volume: 0.8, pan: 0.4, reverbSend: 0.6, delaySend: 0.5 },
  ...Object.fromEntries(
    Object.entries(ALL_LANES).map(([name, lane]) => [`a ${name} lane`, { automation: { [name]: lane } }]),
  ),
  'every lane': { volume: 0.1, pan: -0.3, automation: ALL_LANES },
})) {
  // A swept biquad amplifies the rounding of its cutoff, which differs between one long ramp and many short ones.
  const toleranceDecibels = settings.automation?.filter ? -70 : -80;
  test(`export matches playback within ${toleranceDecibels} dBFS on both channels with ${name}`, () =>
    assertPlaybackMatchesExport(settings, { toleranceDecibels }));
}

test('a wrapped export matches the second pass of playback, its seam included', () =>
  assertPlaybackMatchesExport(
    { pan: 0.3, automation: ALL_LANES },
    { passIndex: 1, tailMode: 'wrap', toleranceDecibels: -70 },
  ));

// An export samples such a lane every 16 frames, which rounds its corners.
test('export matches playback within −60 dBFS with a lane of 100 points per bar', () => {
  const volume = Array.from({ length: 100 }, (_, index) => ({
    tick: index * 38.3,
    value: 0.5 + Math.sin(index / 2) / 2,
  }));
  return assertPlaybackMatchesExport({ automation: { volume } }, { toleranceDecibels: -60 });
});
