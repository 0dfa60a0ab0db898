import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestRenderer, exportSong } from '@/test/support/exportSong';
import { createLane } from '@/test/support/lanes';
import { createTestLibrary } from '@/test/support/library';
import { assertStereoClose, renderReference } from '@/test/support/referenceRender';
import { assertClose, createNoise, createSine, measureFrequency } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { scheduleRange } from '../exportVoices';
import { resolveExportOptions } from '../planExport';
import { withRenderedRanges } from '../renderRanges';

/** Bar 5 starts both a block and a chunk of the mixer. */
const REPEAT_TICK = 4 * 3840;
const NOTE = { tick: 512, padIndex: 0, durationTicks: 480 };
const pad = { audio: createSine(300, 40_000), playMode: 'gate', releaseMs: 125 };
const createStep = (before, after) => createLane([2 * 3840, before], [2 * 3840, after]);

function scheduleSong(library, song) {
  const samples = library.samples.getState().items;
  return scheduleRange(song, samples, resolveExportOptions(song, samples, {}));
}

/** Each case keeps the position, length and gain of the clip where it can, so that the two blocks have equal hashes. */
const DIFFERENCES = {
  sample: { note: { padIndex: 1 } },
  pitch: { note: { pitch: 1 } },
  velocity: { note: { velocity: 126 } },
  'note length': { note: { durationTicks: 481 } },
  attack: { note: { padIndex: 2 }, padCopy: { attackMs: 30 } },
  'release of the same total length': { note: { padIndex: 2, durationTicks: 240 }, padCopy: { releaseMs: 250 } },
  'track pan': { secondTrack: { pan: 0.2 } },
  'track filter': { track: { filter: -0.8 }, secondTrack: { filter: 0.5 } },
  'constant value of a lane': { track: { automation: { filter: createStep(-0.8, -0.7) } } },
  'volume step': { track: { automation: { volume: createStep(1, 0.9) } } },
  'position in a fade': { track: { automation: { volume: createLane([0, 1], [8 * 3840, 0]) } } },
};

for (const [name, { note, padCopy, track, secondTrack }] of Object.entries(DIFFERENCES)) {
  test(`two bars that differ only in ${name} each equal their own render`, async () => {
    const library = await createTestLibrary();
    const song = await buildSong(library, {
      project: { lengthBars: 9 },
      pads: [pad, { ...pad, audio: createNoise(40_000) }],
      tracks: [
        { ...track, notes: [NOTE, { ...NOTE, tick: 2 * REPEAT_TICK }] },
        { ...track, ...secondTrack, notes: [{ ...NOTE, ...note, tick: REPEAT_TICK + NOTE.tick }] },
      ],
    });
    const { pads } = song.kits[0];
    pads[2] = { ...pads[0], index: 2, ...padCopy };
    assertStereoClose((await exportSong(library, song)).files[0], await renderReference(library, song), 1e-4);
  });
}

test('bars whose notes differ only in a later release share the block before it', async () => {
  const library = await createTestLibrary();
  const notes = [3000, 3001].map((durationTicks, index) => ({ ...NOTE, tick: index * REPEAT_TICK, durationTicks }));
  const song = await buildSong(library, {
    project: { lengthBars: 5 },
    pads: [{ ...pad, audio: createSine(300, 90_000) }],
    tracks: [{ notes }],
  });
  await withRenderedRanges(createTestRenderer(library), [await scheduleSong(library, song)], {}, async ([range]) => {
    const contentIds = (await range.openOutput(null)).blocks.map((block) => block.contentId);
    assert.equal(contentIds[8], contentIds[0]);
    assert.notEqual(contentIds[9], contentIds[1]);
  });
  assertStereoClose((await exportSong(library, song)).files[0], await renderReference(library, song), 1e-4);
});

test('each pitch of a pad is rendered once', async () => {
  const library = await createTestLibrary();
  const pitches = [0, 12, -5, 12, 0, -5];
  const notes = pitches.map((pitch, index) => ({ ...NOTE, pitch, tick: index * 960, velocity: 60 + index }));
  const song = await buildSong(library, { pads: [pad], tracks: [{ notes }] });
  assert.equal((await scheduleSong(library, song)).requests.length, 3);
  const [{ left }] = (await exportSong(library, song)).files;
  pitches.forEach((pitch, index) => {
    assertClose(
      measureFrequency(left.subarray(index * 24000 + 100, index * 24000 + 12000)),
      300 * 2 ** (pitch / 12),
      0.01,
    );
  });
});

test('a fingerprint changes with exactly the settings that its output depends on', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    pads: [pad, pad],
    tracks: [
      { notes: [0], reverbSend: 0.5 },
      { notes: [960], delaySend: 0.5 },
    ],
  });
  const stemKeys = { first: song.tracks[0].id, second: song.tracks[1].id, reverb: 'reverb', delay: 'delay', mix: null };
  const computeFingerprints = async (variant) =>
    withRenderedRanges(createTestRenderer(library), [await scheduleSong(library, variant)], {}, ([range]) =>
      Promise.all(Object.values(stemKeys).map(range.computeFingerprint)),
    );
  const original = await computeFingerprints(song);
  for (const [trackChanges, projectChanges, expectedNames] of [
    [{ name: 'Other' }, { name: 'Other' }, []],
    [{ volume: 0.5 }, {}, ['first', 'reverb', 'mix']],
    [{ pan: 0.5 }, {}, ['first', 'reverb', 'mix']],
    [{ filter: 0.5 }, {}, ['first', 'reverb', 'mix']],
    [{ automation: { volume: createLane([0, 1], [100, 0.5]) } }, {}, ['first', 'reverb', 'mix']],
    [{ reverbSend: 0.4 }, {}, ['reverb', 'mix']],
    [{ delaySend: 0.4 }, {}, ['delay', 'mix']],
    [{}, { reverb: { decaySeconds: 1 } }, ['reverb', 'mix']],
    [{}, { delay: { timeTicks: 720, feedback: 0.5 } }, ['delay', 'mix']],
  ]) {
    const tracks = [{ ...song.tracks[0], ...trackChanges }, song.tracks[1]];
    const changed = await computeFingerprints({ ...song, tracks, project: { ...song.project, ...projectChanges } });
    assert.deepEqual(
      Object.keys(stemKeys).filter((_, index) => changed[index] !== original[index]),
      expectedNames,
    );
  }
});
