import { waitForMs } from '@/src/utils/tasks';

import { audio } from './fakes/audio';
import { waitUntil } from './support/application';
import { dispatchLayouts, renderEntry, tapView, waitForLabel, waitForText } from './support/screens';

/** Longer than two repeats at 1/16. */
const SILENCE_MS = 500;

const activateView = async (label) => (await waitForLabel(label)).props.onAccessibilityTap();

test('a screen reader plays a key, and holds it in Repeat until it is activated again', async () => {
  await renderEntry();
  await tapView(await waitForLabel('Open demo'));
  await waitForText(/· \d\.\d+ s$/);
  await dispatchLayouts();
  await activateView('Keys');
  const initialSourceCount = audio.audibleSourceCount;
  await activateView('Key +3, 3 semitones up');
  await waitUntil(() => expect(audio.audibleSourceCount).toBeGreaterThan(initialSourceCount));

  await activateView('Repeat');
  await waitForLabel('Triplets');
  await activateView('Key 0, original pitch');
  await waitUntil(() => expect(audio.audibleSourceCount).toBeGreaterThan(initialSourceCount + 10));
  await activateView('Key 0, original pitch');
  const sourceCount = audio.audibleSourceCount;
  await waitForMs(SILENCE_MS);
  expect(audio.audibleSourceCount).toBe(sourceCount);
});
