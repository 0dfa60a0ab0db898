import { createSine } from '@/test/support/signals';

import { clickButton, enterNumber, getButton, getPad } from './support/app';
import { expect, test } from './support/fixtures';
import { openStoredSong } from './support/storedSongs';

test('a project over the memory budget marks the pads that do not fit, and refuses to grow', async ({ page }) => {
  // 200 s, stretched to 20 times that length.
  const layers = [{ audio: createSine(50, 200_000, 1000), sampleRate: 1000 }];
  await openStoredSong(page, {
    pads: [{ audio: createSine(440, 4800) }, { layers, tempoMode: 'stretch', sourceBpm: 600, tune: 24 }],
  });
  await expect(page.getByText('1 pad doesn’t fit in memory.')).toBeVisible();
  await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Sound 1');
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, Sound 2, not loaded');

  await getPad(page, 'A02').click();
  await clickButton(page, 'Not loaded. Why?');
  await expect(page.getByText(/need 769 MB of memory, and the limit is 512 MB/)).toBeVisible();
  await clickButton(page, 'OK');

  await enterNumber(page, 'BPM', '60');
  await expect(page.getByText(/would need 1,537 MB of memory. They need 769 MB now/)).toBeVisible();
  await clickButton(page, 'OK');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});
