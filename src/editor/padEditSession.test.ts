import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLoopPoints, getReleaseChanges, replaceLayerSample, setLayers } from '@/src/edits/padEdits';
import { createSampleLayer, createSamplePad } from '@/src/model/pad';
import { createStore } from '@/src/utils/store';
import { createTestSong } from '@/test/support/songs';

import { createEditHistory } from './editHistory';
import { createPadEditSession } from './padEditSession';

const sampleList = [1000, 1000, 300, 8].map((frames) => ({ id: crypto.randomUUID(), frames }));
const samples = new Map(sampleList.map((sample) => [sample.id, sample]));
const loopedPad = { ...createSamplePad(0, sampleList[0]), loopMode: 'forward', loopStart: 400, loopEnd: 900 };
const describeLoop = (pad) => [pad.loopMode, pad.loopStart, pad.loopEnd];

function createFixture() {
  const song = createEditHistory(createTestSong({ pads: [loopedPad] }));
  const loading = createStore({ isLoading: false });
  const session = createPadEditSession(song, { loading }, song.getState().project.kitId, 0);
  return { song, loading, session, getPad: () => song.getState().kits[0].pads[0] };
}

test('a drag is one undo step, and its steps are deferred while a buffer loads', () => {
  const { song, loading, session, getPad } = createFixture();
  session.changePlayedFrames({ loopStart: 410 });
  loading.setState({ isLoading: true });
  session.changePlayedFrames({ loopStart: 420 });
  assert.deepEqual([getPad().loopStart, session.deferredChanges.getState()], [410, { loopStart: 420 }]);
  session.endChange();
  assert.deepEqual([getPad().loopStart, session.deferredChanges.getState()], [420, null]);
  song.undoEdit();
  assert.equal(getPad(), loopedPad);
});

test('a loop under 16 frames is refused, and neither it nor an equal value adds an undo step', () => {
  const { song, session, getPad } = createFixture();
  assert.throws(() => session.commitChange({ loopEnd: 415 }), /A loop must be at least 16 frames long/);
  session.commitChange({ loopMode: 'forward' });
  session.endChange();
  assert.equal(song.availability.getState().canUndo, false);
  session.commitChange({ loopEnd: 416 });
  assert.equal(getPad().loopEnd, 416);
});

test('loop points follow the length of the first layer', () => {
  assert.deepEqual(
    sampleList.slice(1).map(({ id }) => describeLoop(replaceLayerSample(loopedPad, 0, id, samples))),
    [
      ['forward', 400, 900],
      ['forward', 0, 300],
      ['off', 0, 8],
    ],
  );
  assert.deepEqual(
    describeLoop(setLayers(loopedPad, [...loopedPad.layers, createSampleLayer(sampleList[3].id)], samples)),
    ['forward', 400, 900],
  );
  assert.deepEqual(getLoopPoints({ loopStart: 0, loopEnd: 0 }, 500), { loopStart: 0, loopEnd: 500 });
});

test('raising the release switches a one-shot to gate, and lowering it does not', () => {
  const pad = { releaseMs: 100, playMode: 'oneShot' };
  assert.deepEqual(
    [200, 50].map((releaseMs) => getReleaseChanges(pad, releaseMs).playMode),
    ['gate', 'oneShot'],
  );
});
