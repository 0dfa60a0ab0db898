import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createNameDeduplicator, isContainedPath, sanitizeFileName } from './fileNames';
import { compareNaturally, matchesQuery, parseDecimal } from './text';

test('parseDecimal reads numbers as people type them and rejects the rest', () => {
  for (const text of ['93.7', '93,7', '٩٣٫٧', '۹۳.۷', ' 93.70 ', '+93.7', '93.7 BPM', '９３．７', '\u00a093,7bpm'])
    assert.equal(parseDecimal(text), 93.7, text);
  for (const text of ['', 'fast', '1.2.3', '1,200.5', '1e2', '0x10', '9 3'])
    assert.equal(parseDecimal(text), null, text);
});

test('sanitizeFileName gives a non-empty portable name within the byte limit', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80 }),
    fc.string(),
    fc.constantFrom('CON', 'nul.txt', '..', '\ud800'),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const name = sanitizeFileName(text, 40);
      assert.ok(name.length > 0 && name.isWellFormed() && Buffer.byteLength(name) <= 40);
      assert.doesNotMatch(name, /[\0-\x1f"*/:<>?\\|]|^\.|[. ]$|^(con|nul)(\.|$)/i);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('names are deduplicated without regard to case or Unicode composition', () => {
  assert.deepEqual(['Kick', 'kick', 'é', 'E\u0301'].map(createNameDeduplicator()), [
    'Kick',
    'kick 2',
    'é',
    'E\u0301 2',
  ]);
});

test('isContainedPath rejects absolute and ascending paths', () => {
  assert.deepEqual(['a/b..c.wav', '../a', 'a/../../b', 'a\\..\\b', '/a', 'C:a'].filter(isContainedPath), [
    'a/b..c.wav',
  ]);
});

test('matchesQuery finds every word in any order, ignoring case, accents and character width', () => {
  const names = ['Café Kick', 'Cafe\u0301 kick 2', 'ＣＡＦＥ KICK', 'cafe kick', 'Cafe snare', '太鼓'];
  const searchNames = (query) => names.filter((name) => matchesQuery(name, query));
  for (const query of ['kick cafe', ' CAFÉ\u00a0ki ']) assert.deepEqual(searchNames(query), names.slice(0, 4));
  assert.deepEqual(['', ' ', '鼓', 'kick snare'].map(searchNames), [names, names, ['太鼓'], []]);
});

test('compareNaturally orders numbers by value', () => {
  assert.deepEqual(['Kick 10', 'kick 2', 'Hat'].sort(compareNaturally), ['Hat', 'kick 2', 'Kick 10']);
});
