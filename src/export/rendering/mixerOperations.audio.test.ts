import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createOfflineMixer } from '@/src/audio/mixer/offlineMixer';
import { testAudioBackend } from '@/test/support/audioEngines';
import { createLane } from '@/test/support/lanes';
import { createTestSong } from '@/test/support/songs';

import { MAX_STRIPS_PER_CONTEXT } from './chunkGrid';

const PHONE_QUEUE_LENGTH = 1024;

test('a context of strips that use every stage fits the graph queue of the phone', async () => {
  const automation = { filter: createLane([0, -1], [960, 1]), volume: createLane([0, 0], [960, 1]) };
  const { project, tracks } = createTestSong({ tracks: [{ pan: 0.5, reverbSend: 1, delaySend: 1, automation }] });
  const context = testAudioBackend.createOfflineContext(128, 48000);
  const mixer = createOfflineMixer(testAudioBackend, context, {
    project,
    outputs: ['dry', 'reverb', 'delay'],
    range: { startTick: 0, endTick: 3840 },
    isLoop: false,
    startFrame: 0,
    frameCount: 128,
  });
  const sources = Array.from({ length: MAX_STRIPS_PER_CONTEXT }, () => context.createBufferSource());
  for (const source of sources) mixer.connectTrack(tracks[0], source);
  // `playStripInput` creates two nodes and connects them.
  const operationCount = mixer.getOperationCount() + 3 * sources.length;
  assert.ok(operationCount < PHONE_QUEUE_LENGTH, `${operationCount} operations`);
  await context.startRendering();
});
