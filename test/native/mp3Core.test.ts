import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { concatBytes } from '@/src/formats/bytes';
import { EXPORT_SAMPLE_RATES, MP3_BITRATES } from '@/src/model/exportJob';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { createImpulse, findPeakIndex } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const ENCODER_PATH = 'build/native-audio/encode_mp3';

const coreMp3Encoder = {
  async openStream({ sampleRate, bitrate }) {
    const blocks = [];
    return {
      async encodeFrames(pcmBytes) {
        blocks.push(pcmBytes.slice());
        return new Uint8Array(0);
      },
      flushFrames: async () => execFileSync(ENCODER_PATH, [sampleRate, bitrate], { input: concatBytes(...blocks) }),
      close: async () => undefined,
    };
  },
};

for (const sampleRate of EXPORT_SAMPLE_RATES) {
  for (const bitrate of MP3_BITRATES) {
    test(`the C core at ${sampleRate} Hz and ${bitrate} kbps decodes with no offset and the exact length`, async () => {
      const library = await createTestLibrary({ mp3Encoder: coreMp3Encoder });
      const song = await buildSong(library, {
        sampleRate,
        pads: [{ audio: createImpulse(0.8), pan: -1 }],
        tracks: [{ notes: [960] }],
      });
      const [file] = (await exportSong(library, song, { format: 'mp3', sampleRate, bitrate })).files;
      assert.equal(file.left.length, 8 * sampleRate);
      assert.equal(findPeakIndex(file.left), sampleRate / 2);
      assert.ok(Math.abs(file.right[sampleRate / 2]) < 0.05);
    });
  }
}

test('the C core rejects input that ends inside a frame', () => {
  assert.equal(spawnSync(ENCODER_PATH, ['44100', '128'], { input: new Uint8Array(12) }).status, 1);
});
