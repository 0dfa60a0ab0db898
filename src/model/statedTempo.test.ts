import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getStatedBpm, parseNameBpm } from './statedTempo';

test('a tempo is read from a name as sample packs write it', () => {
  for (const name of [
    '93bpm',
    'Break 93 BPM 45',
    'Break 45 bpm93',
    'loop_93_Bpm_Am',
    '808 BPM-93',
    'Keys(９３ＢＰＭ)',
    'Vol.2_093bpm',
    '01.93bpm',
  ])
    assert.equal(parseNameBpm(name), 93, name);
  for (const name of ['Break 93.5bpm', 'Break 93,5 BPM', 'bpm93.50']) assert.equal(parseNameBpm(name), 93.5, name);
  for (const name of ['Break 93', 'bpm', '1993 BPM', 'BPM 808', '12bpm'])
    assert.equal(parseNameBpm(name), undefined, name);
});

test('the stored tempo takes precedence over the name, and a one-shot has none', () => {
  assert.equal(getStatedBpm({ name: '120bpm', bpm: 93 }), 93);
  assert.equal(getStatedBpm({ name: '120bpm', bpm: 93, isOneShot: true }), undefined);
});
