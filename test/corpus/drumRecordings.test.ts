import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';

import {
  decodeRecording,
  listDrumRecordings,
  scoreCuts,
  scoreStretch,
  scoreTempo,
} from '@/test/support/drumRecordings';

/** The recordings that the thresholds were chosen on. Accuracy is measured on the others. */
const TUNING_PATTERN = /80sRock|BebopJazz|Britpop|FusionJazz|Reggae|Zeppelin/;
const recordings = listDrumRecordings(resolve(process.env.CORPUS_DIRECTORY, '../drum-recordings')).filter(
  ({ path }) => !TUNING_PATTERN.test(path),
);

async function sumScores(context, scoreRecording) {
  const totals = {};
  for (const [index, recording] of recordings.entries()) {
    for (const [name, count] of Object.entries(await scoreRecording(recording, index)))
      totals[name] = (totals[name] ?? 0) + count;
  }
  context.diagnostic(JSON.stringify(totals));
  return totals;
}

test('cuts on recorded drums have an F-measure of at least 0.96', async (context) => {
  const { hitCount, cutCount, matchCount } = await sumScores(context, scoreCuts);
  assert.ok((2 * matchCount) / (hitCount + cutCount) >= 0.96);
});

test('at least 90% of recorded loops get their tempo', async (context) => {
  const { loopCount, correctCount } = await sumScores(context, scoreTempo);
  assert.ok(correctCount / loopCount >= 0.9);
});

for (const ratio of [0.5, 0.8, 1.25, 2]) {
  test(`recorded drums stretched to ${ratio}× keep every hit on time and gain under 1% of onsets`, async (context) => {
    const { hitCount, onTimeCount, addedCount } = await sumScores(context, ({ path }) =>
      scoreStretch(decodeRecording(path), ratio),
    );
    assert.equal(onTimeCount, hitCount);
    assert.ok(addedCount / hitCount < 0.01);
  });
}
