import { unzipSync } from 'fflate';

import { measurePeak } from '@/src/dsp/peaks';
import { decodeStereo, transcodeAudio } from '@/test/support/decodeAudio';
import {
  createConstant,
  createSine,
  findOnsets,
  measureFrequency,
  measureMaxDifference,
  sumSignals,
} from '@/test/support/signals';

import {
  chooseFiles,
  clickButton,
  clickMenuItem,
  clickSwitch,
  collectDownloads,
  createProject,
  createWavFile,
  enterNumber,
  getButton,
  getPad,
  openDemo,
  selectOption,
  selectTab,
  waitForSounds,
} from './support/app';
import { expect, test } from './support/fixtures';
import { captureOutput, installOutputRecorder } from './support/liveOutput';

async function createProjectWithSounds(page, files) {
  await installOutputRecorder(page);
  await createProject(page);
  await chooseFiles(page, () => clickButton(page, 'Import sounds'), files);
  await waitForSounds(page);
}

const capturePeak = async (page, operation) => measurePeak((await captureOutput(page, 0.7, operation)).values);

test('four taps 500 ms apart set 120.0 BPM', { tag: '@acceptance' }, async ({ page }) => {
  await createProject(page);
  await enterNumber(page, 'BPM', 90);
  const { x, y } = await getButton(page, 'Tap tempo').boundingBox();
  const client = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await client.send('Input.dispatchMouseEvent', {
        type,
        x: x + 20,
        y: y + 20,
        button: 'left',
        clickCount: 1,
        timestamp: startSeconds + tapIndex / 2,
      });
    }
  }
  await expect(getButton(page, 'BPM: 120.0')).toBeVisible();
});

test('a newcomer hears the demo after two taps', async ({ page }) => {
  await installOutputRecorder(page);
  await openDemo(page);
  expect(await capturePeak(page, () => clickButton(page, 'Play'))).toBeGreaterThan(0.1);
});

test('pads respond to touch height, several fingers, the keyboard, banks and mute', async ({ page }) => {
  await createProjectWithSounds(page, [
    createWavFile('one.wav', [createConstant(0.8, 15_000)]),
    createWavFile('two.wav', [createConstant(0.4, 15_000)]),
  ]);
  const { x, y, width, height } = await getPad(page, 'A01').boundingBox();
  expect(await capturePeak(page, () => page.touchscreen.tap(x + 20, y + 1))).toBeCloseTo(0.4, 1);
  expect(await capturePeak(page, () => page.touchscreen.tap(x + 20, y + height * 0.75))).toBeCloseTo(0.1, 1);

  await clickSwitch(page, 'Full level');
  const client = await page.context().newCDPSession(page);
  const touchPoints = [0, 1].map((id) => ({ id, x: x + 20 + id * (width + 8), y: y + height - 5 }));
  expect(
    await capturePeak(page, () =>
      client
        .send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints })
        .then(() => client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })),
    ),
  ).toBeCloseTo(0.6, 2);
  expect(await capturePeak(page, () => page.keyboard.press('x'))).toBeCloseTo(0.2, 2);

  await clickSwitch(page, 'Mute pads');
  await getPad(page, 'A02').tap();
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, two, muted');
  expect(await capturePeak(page, () => page.keyboard.press('x'))).toBe(0);
  await clickButton(page, 'Undo');
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, two');
  await selectOption(page, 'D');
  await expect(getPad(page, 'D16')).toBeVisible();
});

test('an unreadable file is named with its cause and changes nothing', async ({ page }) => {
  await createProject(page);
  await getPad(page, 'A03').tap();
  await chooseFiles(page, () => clickMenuItem(page, 'Import sounds'), [
    { name: 'blank.wav', mimeType: 'audio/wav', buffer: Buffer.alloc(0) },
    { name: 'lyrics.wav', mimeType: 'audio/wav', buffer: Buffer.from('not a sound at all') },
  ]);
  await expect(page.getByRole('dialog')).toContainText(/“blank.wav” is empty\.\s+“lyrics.wav” isn’t a sound file/);
  await clickButton(page, 'OK');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a producer imports WAV and AIFF, records two tracks, and exports stems and an MP3', async ({ page }) => {
  const aiffBytes = transcodeAudio(createWavFile('', [createSine(2000, 4410, 44100, 0.3)]).buffer, 'aiff');
  await createProjectWithSounds(page, [
    createWavFile('1 Kick.wav', [createSine(200, 4410, 44100)]),
    { name: '2 Hat.AIF', mimeType: 'audio/aiff', buffer: aiffBytes },
  ]);
  await clickSwitch(page, 'Record');
  await expect(page.getByRole('button', { name: /^Position −/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Position \d/ })).toBeVisible();
  await page.keyboard.press('z');
  await page.getByRole('button', { name: 'Track 1' }).click();
  await clickMenuItem(page, 'Add track');
  await getPad(page, 'A02').tap();
  await clickButton(page, 'Stop');

  await selectTab(page, 'Export');
  await selectOption(page, 'Stems: WAV for a DAW');
  await clickButton(page, 'Export 2 stems and mix');
  const [zip] = await collectDownloads(page, () => clickButton(page, 'Share ZIP'));
  const entries = unzipSync(zip.bytes);
  const [kick, hat, mix] = ['01_1 Kick', '02_2 Hat', 'Mix'].map(
    (name) => decodeStereo(entries[`New beat_120bpm_${name}.wav`]).left,
  );
  const measureHitFrequency = (values) =>
    measureFrequency(values.subarray(findOnsets(values)[0]).subarray(0, 4000), 44100);
  expect(measureHitFrequency(kick)).toBeCloseTo(200, 0);
  expect(measureHitFrequency(hat)).toBeCloseTo(2000, 0);
  expect(measureMaxDifference(sumSignals([kick, hat]), mix)).toBeLessThanOrEqual(2 ** -22);

  await clickButton(page, 'Done');
  await selectOption(page, 'Song: MP3 to share');
  await selectOption(page, 'Off');
  await clickButton(page, 'Export mix as MP3');
  const [mp3] = await collectDownloads(page, () => clickButton(page, 'Share'));
  expect(measureMaxDifference(decodeStereo(mp3.bytes).left, mix)).toBeLessThan(0.03);
});
