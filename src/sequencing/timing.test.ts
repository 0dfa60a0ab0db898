import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { BEAT_UNITS } from '@/src/model/limits';
import { assertClose } from '@/test/support/signals';
import { createTestSong } from '@/test/support/songs';

import { getRecordedTiming } from './recordedNotes';
import { createSwingMapping } from './swing';
import { createTapTempoCounter } from './tapTempo';
import { getBarTicks, getNearestGridTick } from './ticks';

const createProject = (project) => createTestSong({ project }).project;
const countTaps = (timesMs) => timesMs.map(createTapTempoCounter()).at(-1);

test('tap tempo averages the last four taps, clamps, and resets after more than 2 s', () => {
  assert.equal(countTaps([0, 600, 1100, 1600, 2100]), 120);
  assert.equal(countTaps([0, 641]), 93.6);
  assert.equal(countTaps([0, 2000]), 30);
  assert.equal(countTaps([0, 2001]), null);
  assert.equal(countTaps([0, 100, 3000, 3500]), 120);
  assert.equal(countTaps([5, 5]), 300);
});

test('swing 75 on 1/16 stretches time linearly between grid lines', () => {
  const { applySwing } = createSwingMapping(createProject({ swing: 75 }));
  assert.deepEqual([120, 240, 360, 480].map(applySwing), [180, 360, 420, 480]);
});

test('swing is monotonic and invertible, and keeps every tick in its bar', () => {
  const projectArbitrary = fc.record({
    swing: fc.integer({ min: 50, max: 75 }),
    swingGrid: fc.constantFrom('1/4', '1/8', '1/16', '1/32'),
    timeSignature: fc.record({ num: fc.integer({ min: 1, max: 13 }), den: fc.constantFrom(...BEAT_UNITS) }),
  });
  fc.assert(
    fc.property(projectArbitrary, fc.nat(50_000), (project, tick) => {
      const { applySwing, removeSwing } = createSwingMapping(project);
      const barTicks = getBarTicks(project.timeSignature);
      assertClose(removeSwing(applySwing(tick)), tick, 1e-6);
      assert.ok(applySwing(tick + 1) > applySwing(tick));
      assert.equal(Math.floor(applySwing(tick) / barTicks), Math.floor(tick / barTicks));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('the grid restarts at the bar line of an odd meter', () => {
  assert.deepEqual(
    [3100, 3200, 4300].map((tick) => getNearestGridTick(tick, '1/4', { num: 7, den: 8 })),
    [2880, 3360, 4320],
  );
});

test('recording removes swing, wraps at the loop end and ignores the count-in', () => {
  const recordAt = (project, tick) => getRecordedTiming(createProject(project), { startTick: 0, endTick: 3840 }, tick);
  assert.deepEqual(recordAt({ swing: 75 }, 360), { tick: 240, origTick: 240, bypassSwing: false });
  assert.deepEqual(recordAt({ swing: 75, quantize: '1/8T' }, 330), { tick: 320, origTick: 330, bypassSwing: true });
  assert.equal(recordAt({}, 3800).tick, 0);
  assert.equal(recordAt({ quantize: 'off' }, -40).tick, 0);
  assert.equal(recordAt({}, -900), null);
});
