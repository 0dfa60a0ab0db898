import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { encodePcm } from '@/src/dsp/encodePcm';
import { createWavHeader } from '@/src/formats/audio/wavChunks';
import { createTestDirectory, runCli } from '@/test/support/cli';
import { createNoise } from '@/test/support/signals';

const FORMAT = { sampleRate: 48000, channelCount: 1, bitDepth: 16 };
const BEAT_FRAMES = 28_800;

test('analyze prints the cuts and tempo of each file on a line of its own', (context) => {
  const directory = createTestDirectory(context);
  const paths = Object.entries({ Loop: 8, 'Loop 50bpm': 8, Hit: 1 }).map(([name, beatCount]) => {
    const audio = createNoise(beatCount * BEAT_FRAMES).map(
      (value, frame) => value * Math.exp(-(frame % BEAT_FRAMES) / 4000),
    );
    const path = `${directory}/${name}.wav`;
    writeFileSync(path, Buffer.concat([createWavHeader(FORMAT, audio.length), encodePcm([audio], FORMAT)]));
    return path;
  });
  const lines = runCli('analyze', ...paths)
    .stdout.trim()
    .split('\n')
    .map(JSON.parse);
  const cutBeats = [1, 2, 3, 4, 5, 6, 7];
  assert.deepEqual(
    lines.map(({ cutFrames, barCount, bpm }) => [
      cutFrames.map((frame) => Math.ceil(frame / BEAT_FRAMES)),
      barCount,
      bpm,
    ]),
    [
      [cutBeats, 2, 100],
      [cutBeats, 1, 50],
      [[], null, null],
    ],
  );
});
