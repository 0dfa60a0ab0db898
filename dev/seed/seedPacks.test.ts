import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';

import { SEED_PACKS } from './seedPacks';

test('every seed pack fills a bank with distinct sounds that peak at −1 dBFS and end in silence', () => {
  const fingerprints = new Set();
  for (const { sounds, processSound = (channels) => channels } of SEED_PACKS) {
    for (const { pad, synthesizeSound } of sounds) {
      const channels = processSound(synthesizeSound());
      const peak = Math.max(...channels.map((channel) => measurePeak(channel)));
      assert.ok(Math.abs(peak - 0.89) < 1e-3, pad.name);
      assert.ok(
        channels.every((channel) => channel.every(Number.isFinite) && channel.at(-1) === 0),
        pad.name,
      );
      fingerprints.add(channels[0].subarray(500, 520).join());
    }
  }
  assert.equal(fingerprints.size, 16 * SEED_PACKS.length);
});
