import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { importAudioFile } from '@/src/library/samples/importAudio';
import { withAudioFile } from '@/src/storage/audioFiles';
import { createTestLibrary } from '@/test/support/library';
import { assertClose, assertSignalsClose, measureRms } from '@/test/support/signals';

import { listCorpusEntries } from './corpus';

const REJECTION_CODES = {
  'unsupported compression type': 'unsupported-encoding',
  'no audio frames': 'no-audio-frames',
};
const readAllFrames = (source) => source.readFrames(0, source.frameCount);

for (const { path, absolutePath, expected } of listCorpusEntries('audio')) {
  test(`${path} gives the values of the manifest`, async () => {
    const library = await createTestLibrary();
    const file = { name: path, path: 'input' };
    library.fileSystem.files.set(file.path, new Uint8Array(readFileSync(absolutePath)));
    if (expected.result === 'reject')
      return assert.rejects(importAudioFile(library, file), { code: REJECTION_CODES[expected.reason] });

    const sample = await importAudioFile(library, file);
    assert.deepEqual(
      [sample.sampleRate, sample.channels, sample.frames],
      [expected.sampleRate, Math.min(2, expected.channels), expected.frames],
    );
    // More than two channels are stored as a downmix, so their values are checked before that step.
    const channels = await withAudioFile(
      library.fileSystem,
      expected.channels > 2 ? file : { name: path, path: sample.filePath },
      readAllFrames,
    );
    const tolerance = /adpcm|8$/.test(expected.codec) ? 0.01 : 0.0002;
    assertClose(Math.max(...channels.map((channel) => measurePeak(channel))), expected.peak, tolerance);
    assertSignalsClose(channels.map(measureRms), expected.channelRms, tolerance);
    for (const [frame, values] of Object.entries(expected.frameValues))
      assertSignalsClose(
        channels.map((channel) => channel[frame]),
        values,
        tolerance,
      );
  });
}
