import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appendSection } from '@/src/edits/sectionEdits';
import { createKit } from '@/src/model/kit';
import { getControlValue } from '@/src/sequencing/automation';
import { getSongTicks } from '@/src/sequencing/ticks';

import { createDemoSong } from './demoSong';

test('a section added after the fade of the demo has the usual level on every track', async () => {
  const demo = createDemoSong(createKit('Kit', 'factory'));
  for (const track of (await appendSection(demo)).tracks)
    assert.equal(getControlValue(track, 'volume', getSongTicks(demo.project)), track.volume, track.name);
});
