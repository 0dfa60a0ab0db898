import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createIdentityEdit } from '@/src/dsp/sampleEdit';
import { splitTune } from '@/src/edits/padParameters';
import { createEmptyPad, createSampleLayer, createSamplePad, getMatchingLayers } from '@/src/model/pad';
import { createStore } from '@/src/utils/store';
import { createTestCommands } from '@/test/support/editorCommands';
import { createTestSong } from '@/test/support/songs';

import { applyParameter } from '../parameters';

const createSample = (frames, fields = {}) => ({
  id: crypto.randomUUID(),
  name: 'Sound',
  frames,
  sampleRate: 48000,
  channels: 1,
  ...fields,
});
const sampleList = [1000, 1000, 300, 8].map((frames) => createSample(frames));
const library = { samples: createStore({ items: new Map(sampleList.map((sample) => [sample.id, sample])) }) };
const layer = { ...createSampleLayer(sampleList[0].id), offsetSamples: 250 };
const loopedPad = { ...createEmptyPad(0), layers: [layer], loopMode: 'forward', loopStart: 400, loopEnd: 900 };
const describeLoop = (pad) => [pad.loopMode, pad.loopStart, pad.loopEnd];

function createFixture(...pads) {
  const { commands, history } = createTestCommands(library, createTestSong({ pads }));
  const kitId = history.getState().project.kitId;
  const scope = { kitId, padIndexes: pads.map(({ index }) => index) };
  return {
    commands,
    history,
    kitId,
    scope,
    getPad: (index = 0) => history.getState().kits[0].pads[index],
    setParameter: (name, value) =>
      history.applyGestureEdit((song) => applyParameter(song, { ...scope, scope: 'pad', name }, value)),
  };
}

test('assigning an edit back keeps the offset and the loop on the same audio', () => {
  for (const [start, end, isReversed, expected] of [
    [0, 1000, false, [250, 400, 900]],
    [100, 950, false, [150, 300, 800]],
    [300, 700, false, [0, 100, 400]],
    [100, 950, true, [0, 50, 550]],
    [0, 200, false, [0, 0, 200]],
  ]) {
    const { commands, kitId, getPad } = createFixture({ ...loopedPad, sourceBpm: 93, tempoMode: 'repitch' });
    const edit = { ...createIdentityEdit(1000), range: { start, end }, isReversed };
    commands.assignEditedSample(kitId, 0, 0, createSample(end - start), edit, 93);
    const { layers, loopStart, loopEnd, loopMode, tempoMode } = getPad();
    assert.deepEqual(
      [layers[0].offsetSamples, loopStart, loopEnd, loopMode, tempoMode],
      [...expected, 'forward', 'repitch'],
    );
  }
});

test('assigning an edit to the first layer gives the pad its corrected tempo, and a one-shot ends the fit', () => {
  for (const [layerIndex, bpm, expected] of [
    [0, 186, [186, 'stretch']],
    [0, undefined, [undefined, 'off']],
    [1, 186, [93, 'stretch']],
  ]) {
    const pad = { ...loopedPad, layers: [layer, layer], sourceBpm: 93, tempoMode: 'stretch' };
    const { commands, kitId, getPad } = createFixture(pad);
    commands.assignEditedSample(kitId, 0, layerIndex, sampleList[1], createIdentityEdit(1000), bpm);
    assert.deepEqual([getPad().sourceBpm, getPad().tempoMode], expected);
  }
});

test('the corrected tempo of a sample reaches its pads unless that would change their speed', () => {
  const pads = [
    loopedPad,
    { ...loopedPad, tempoMode: 'repitch' },
    { ...loopedPad, layers: [createSampleLayer(sampleList[1].id), layer] },
  ].map((pad, index) => ({ ...pad, index, sourceBpm: 93 }));
  const { commands, getPad } = createFixture(...pads);
  commands.correctUnfittedPads(layer.sampleId, 186);
  assert.deepEqual(
    pads.map(({ index }) => getPad(index).sourceBpm),
    [186, 93, 93],
  );
});

test('a first sample of another length brings its own loop points and tempo', () => {
  const results = sampleList.slice(1).map(({ id }) => {
    const { commands, kitId, getPad } = createFixture({ ...loopedPad, sourceBpm: 93, tempoMode: 'stretch' });
    commands.replaceLayerSample(kitId, 0, 0, id);
    return [...describeLoop(getPad()), getPad().tempoMode];
  });
  assert.deepEqual(results, [
    ['forward', 400, 900, 'stretch'],
    ['forward', 0, 300, 'off'],
    ['off', 0, 8, 'off'],
  ]);
});

test('a new pad takes the loop points and the tempo of its sample, with both off', () => {
  const sample = createSample(1000, { name: 'Break 93bpm', loop: { startFrame: 200, endFrame: 700 } });
  const pad = createSamplePad(0, sample);
  assert.deepEqual([...describeLoop(pad), pad.sourceBpm, pad.tempoMode], ['off', 200, 700, 93, 'off']);
});

function removeVelocityLayer(ranges, layerIndex) {
  const pad = { ...loopedPad, layers: ranges.map(([velMin, velMax]) => ({ ...layer, velMin, velMax })) };
  const { commands, kitId, getPad } = createFixture(pad);
  commands.removeLayer(kitId, 0, layerIndex);
  return { before: pad, after: getPad() };
}

test('the neighbor of a removed split layer takes over its velocities', () => {
  const getRanges = (...parameters) =>
    removeVelocityLayer(...parameters).after.layers.map(({ velMin, velMax }) => `${velMin}-${velMax}`);
  assert.deepEqual(
    getRanges(
      [
        [1, 80],
        [81, 127],
      ],
      1,
    ),
    ['1-127'],
  );
  assert.deepEqual(
    getRanges(
      [
        [1, 40],
        [41, 80],
        [81, 127],
      ],
      0,
    ),
    ['1-80', '81-127'],
  );
  assert.deepEqual(
    getRanges(
      [
        [1, 127],
        [100, 127],
        [1, 50],
      ],
      2,
    ),
    ['1-127', '100-127'],
  );
});

test('removing one of several layers silences no velocity', () => {
  const velocity = fc.integer({ min: 1, max: 127 });
  const range = fc.tuple(velocity, velocity).map((ends) => ends.toSorted((first, second) => first - second));
  fc.assert(
    fc.property(fc.array(range, { minLength: 2, maxLength: 4 }), fc.nat(), velocity, (ranges, index, hitVelocity) => {
      const { before, after } = removeVelocityLayer(ranges, index % ranges.length);
      fc.pre(getMatchingLayers(before, hitVelocity).length > 0);
      assert.notEqual(getMatchingLayers(after, hitVelocity).length, 0);
    }),
    { seed: 1 },
  );
});

test('an emptied pad keeps no settings, and an empty pad passes none to its first sound', () => {
  const { commands, kitId, getPad } = createFixture({ ...loopedPad, tune: -12 }, { ...createEmptyPad(1), level: 0 });
  commands.removeLayer(kitId, 0, 0);
  commands.addLayer(kitId, 1, sampleList[0]);
  assert.deepEqual([getPad(0), getPad(1)], [createEmptyPad(0), createSamplePad(1, sampleList[0])]);
});

test('the fine tune survives both ends of the tune range', () => {
  for (const cents of [-50, -30, 49]) {
    const { setParameter, getPad } = createFixture(loopedPad);
    setParameter('cents', cents);
    for (const semitones of [-24, 24, 0]) {
      setParameter('semitones', semitones);
      assert.deepEqual(splitTune(getPad().tune), { semitones, cents });
    }
  }
});

test('a drag changes every pad of its scope as one undo step, and leaves their other settings', () => {
  const pads = [loopedPad, { ...loopedPad, index: 1, tune: 0.2, level: 0.5 }];
  const { setParameter, getPad, history } = createFixture(...pads);
  for (const semitones of [-1, -3]) setParameter('semitones', semitones);
  assert.deepEqual([getPad(0).tune, getPad(1).tune, getPad(1).level], [-3, -2.8, 0.5]);
  history.undoEdit();
  assert.deepEqual([getPad(0), getPad(1)], pads);
});

test('a loop under 16 frames throws, and neither it nor an equal value adds an undo step', () => {
  const { commands, history, scope, setParameter, getPad } = createFixture(loopedPad);
  assert.throws(() => setParameter('loopEnd', 415), /A loop must be at least 16 frames long/);
  commands.setLoopMode(scope, 'forward');
  assert.equal(history.availability.getState().canUndo, false);
  setParameter('loopEnd', 416);
  assert.equal(getPad().loopEnd, 416);
});

test('raising the release switches a one-shot to gate, and lowering it does not', () => {
  const { setParameter, getPad } = createFixture({ ...loopedPad, releaseMs: 100 });
  setParameter('releaseMs', 50);
  assert.equal(getPad().playMode, 'oneShot');
  setParameter('releaseMs', 200);
  assert.equal(getPad().playMode, 'gate');
});
