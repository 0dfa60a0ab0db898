import assert from 'node:assert/strict';
import { test } from 'node:test';

import { applyLimiterGains, computeLimiterGains, computePeakEnvelope } from '@/src/dsp/limiter';
import { measureLoudnessProfile } from '@/src/dsp/loudnessProfile';
import { createMemorySource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { refineTruePeaks } from '@/src/dsp/truePeak';
import { convertDecibelsToGain, convertGainToDecibels } from '@/src/utils/math';
import { measureWithFfmpeg } from '@/test/support/decodeAudio';
import { exportSong, renderFiles } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import {
  assertClose,
  assertSignalsClose,
  createConstant,
  createImpulse,
  createNoise,
  createSine,
  findPeakIndex,
  LSB_24,
  measureRms,
  measureSnrDecibels,
} from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { createExportRunner } from '../exportRunner';
import { LIMITER_CEILING } from './levelStage';

/** Decaying noise hits over a tone, with a hit on each side of the loop seam. */
const DRUM_LOOP = {
  project: { lengthBars: 1 },
  pads: [
    { audio: createNoise(12_000, 1, 0.8).map((value, frame) => value * Math.exp(-frame / 1500)) },
    { audio: createSine(200, 96_000, 48000, 0.1) },
  ],
  tracks: [{ notes: [0, 960, 2400, 3800] }, { notes: [0] }],
};

async function exportDescription(description, request) {
  const library = await createTestLibrary();
  return { library, ...(await exportSong(library, await buildSong(library, description), request)) };
}

async function limitSignal(values, threshold) {
  const source = createMemorySource([values, values], 48000);
  const profile = await measureLoudnessProfile(source);
  await refineTruePeaks(source, profile, { minPeak: threshold, isLoop: false });
  const gains = await computeLimiterGains(await computePeakEnvelope(profile, false), threshold);
  return (await applyLimiterGains(source, gains).readFrames(0, values.length))[0];
}

for (const request of [{ bitDepth: 16 }, { bitDepth: 32, sampleRate: 44100 }, { format: 'mp3', bitrate: 160 }]) {
  test(`the stored levels of a mix with ${JSON.stringify(request)} agree with ffmpeg`, async () => {
    const { library, job, files } = await exportDescription(DRUM_LOOP, { ...request, preventClipping: false });
    await createExportRunner(library).history.measureMixes(job.id);
    const [{ levels }] = library.exportJobs.getState().items.get(job.id).files;
    const expected = measureWithFfmpeg(files[0].bytes);
    assertClose(levels.loudness, expected.loudness, 0.1);
    assertClose(convertGainToDecibels(levels.truePeak), expected.truePeakDecibels, 0.2);
  });
}

test('an MP3 at a low bitrate makes up for the loudness that encoding takes', async () => {
  const [mix] = await renderFiles(DRUM_LOOP, { format: 'mp3', bitrate: 128, loudnessTarget: -14 });
  const { loudness, truePeakDecibels } = measureWithFfmpeg(mix.bytes);
  assertClose(loudness, -14, 0.2);
  assert.ok(truePeakDecibels <= -0.5);
});

test('a peak between samples is limited, although no sample exceeds the ceiling', async () => {
  const burst = Float32Array.from({ length: 200 }, (_, frame) => (frame % 4 < 2 ? 0.5 : -0.5));
  const pads = [{ audio: createSine(1000, 72_000, 48000, 0.14) }, { audio: burst }];
  const description = { project: { lengthBars: 1 }, pads, tracks: [{ notes: [0] }, { notes: [3360] }] };
  const { job, files } = await exportDescription(description, { loudnessTarget: -14 });
  assert.ok(0.5 * job.appliedGain < LIMITER_CEILING);
  assertClose(measureWithFfmpeg(files[0].bytes).truePeakDecibels, -1.1, 0.11);
});

test('6 dB of steady limiting keeps the harmonics of 50 Hz under −40 dB', async () => {
  const sine = createSine(50, 96_000, 48000, 1);
  const limited = (await limitSignal(sine, 0.5)).subarray(24_000, 72_000);
  const expected = sine.subarray(24_000, 72_000).map((value) => value / 2);
  assert.ok(measureSnrDecibels(limited, expected) > 40);
});

test('a limited impulse stays on its frame', async () => {
  const pads = [{ audio: createImpulse(0.9) }, { audio: createSine(1000, 96_000, 48000, 0.1) }];
  const description = { project: { lengthBars: 1 }, pads, tracks: [{ notes: [960] }, { notes: [0] }] };
  const { job, files } = await exportDescription(description, { loudnessTarget: -14 });
  assert.ok(job.master.minLimiterGain < 0.7);
  assert.deepEqual([findPeakIndex(files[0].left), files[0].left.length], [24_000, 96_000]);
});

test('a limited loop equals the middle pass of three that are limited as one file', async () => {
  const [{ left: dry }] = await renderFiles(DRUM_LOOP, { tailMode: 'wrap', bitDepth: 32 });
  const { job, files } = await exportDescription(DRUM_LOOP, { tailMode: 'wrap', loudnessTarget: -11 });
  assert.ok(job.master.minLimiterGain < 0.5);
  const threePasses = Float32Array.from({ length: 3 * dry.length }, (_, frame) => dry[frame % dry.length]);
  const limited = await limitSignal(threePasses, LIMITER_CEILING / job.appliedGain);
  const expected = limited.subarray(dry.length, 2 * dry.length).map((value) => value * job.appliedGain);
  assertSignalsClose(files[0].left, expected, 4 * LSB_24);
});

test('the limiter takes off at most 12 dB, and the job states the loudness that was reached', async () => {
  const description = { ...DRUM_LOOP, pads: [{ audio: createNoise(100) }], tracks: [{ notes: [0, 960, 1920] }] };
  const { job, files } = await exportDescription(description, { loudnessTarget: -9 });
  assertClose(job.master.minLimiterGain, convertDecibelsToGain(-12), 1e-6);
  assert.ok(job.master.loudness < -15);
  assertClose(measureWithFfmpeg(files[0].bytes).loudness, job.master.loudness, 0.3);
});

test('a very quiet mix and a clipping mix reach the same loudness', async () => {
  for (const amplitude of [1e-4, 3]) {
    const pads = [{ audio: createSine(440, 96_000, 48000, amplitude) }];
    const [mix] = await renderFiles({ ...DRUM_LOOP, pads, tracks: [{ notes: [0] }] }, { loudnessTarget: -14 });
    assertClose(measureWithFfmpeg(mix.bytes).loudness, -14, 0.1);
  }
});

test('a loudness target leaves silence silent and stems unlimited', async () => {
  const silentSong = { ...DRUM_LOOP, pads: [{ audio: createConstant(0, 100) }], tracks: [{ notes: [0] }] };
  assert.equal(measurePeak((await renderFiles(silentSong, { loudnessTarget: -14 }))[0].left), 0);
  const request = { mode: 'stems', includeMix: true };
  assert.deepEqual(
    (await renderFiles(DRUM_LOOP, { ...request, loudnessTarget: -9 })).map((file) => file.left),
    (await renderFiles(DRUM_LOOP, request)).map((file) => file.left),
  );
});

test('sections share one loudness gain, so a quiet one stays quieter', async () => {
  const sections = ['Intro', 'Hook'].map((name, index) => ({ id: name, name, fromBar: index + 1, toBar: index + 1 }));
  const [intro, hook] = await renderFiles(
    {
      project: { lengthBars: 2, sections },
      pads: [{ audio: createSine(1000, 96_000, 48000, 0.05) }],
      tracks: [{ notes: [{ tick: 0, velocity: 64 }, 3840] }],
    },
    { loudnessTarget: -14, splitBySection: true },
  );
  assertClose(measureRms(intro.left) / measureRms(hook.left), 64 / 127, 1e-4);
  assertClose(measureWithFfmpeg(hook.bytes).loudness, -14 - 10 * Math.log10((1 + (64 / 127) ** 2) / 2), 0.1);
});

test('32-bit float keeps samples above full scale, at unity gain', async () => {
  const pads = [{ audio: Float32Array.of(1.6, -2.5, 1e-9) }];
  const { job, files } = await exportDescription({ pads, tracks: [{ notes: [0] }] }, { bitDepth: 32 });
  assert.deepEqual([job.appliedGain, files[0].left.subarray(0, 3)], [1, pads[0].audio]);
});
