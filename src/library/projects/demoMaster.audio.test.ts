import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { measureWithFfmpeg } from '@/test/support/decodeAudio';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { assertClose } from '@/test/support/signals';

import { installStarterKit } from '../kits/starterKit';
import { createDemoSong } from './demoSong';

async function exportDemo(request) {
  const library = await createTestLibrary();
  const kit = await installStarterKit(library, (soundId) => readFile(`assets/starter-kit/${soundId}.wav`));
  return exportSong(library, createDemoSong(kit), { ...request, sampleRate: 44100 });
}

for (const loudnessTarget of [-14, -9]) {
  for (const [format, maxTruePeak] of Object.entries({ wav: -1, mp3: -0.5 })) {
    test(`the demo as ${format} reaches ${loudnessTarget} LUFS under ${maxTruePeak} dBTP, and loses at most 5 LU on a phone speaker`, async () => {
      const { files } = await exportDemo({ format, loudnessTarget });
      const { loudness, truePeakDecibels } = measureWithFfmpeg(files[0].bytes);
      assertClose(loudness, loudnessTarget, 0.3);
      assertClose(measureWithFfmpeg(files[0].bytes, 'highpass=f=300').loudness, loudness, 5);
      assert.ok(truePeakDecibels <= maxTruePeak, `true peak ${truePeakDecibels}`);
    });
  }
}

test('the demo stays under full scale without mastering', async () => {
  const { files } = await exportDemo({ bitDepth: 32 });
  assert.ok(measureWithFfmpeg(files[0].bytes).truePeakDecibels < 0);
});
