import { createSine, measureFrequency, measureMaxDifference } from '@/test/support/signals';

import { clickButton, createProject, enterNumber, getButton, getPad, selectTab, waitForSounds } from './support/app';
import { captureSound, getSlider, getSliderValue } from './support/editors';
import { expect } from './support/fixtures';
import { installOutputRecorder } from './support/liveOutput';
import { createMicrophoneTest, readStoredSamples, waitForRecordedSeconds } from './support/microphone';

const BEAT_FREQUENCIES = [300, 400, 500, 600, 700, 800, 900, 1000];
const LOOP_SECONDS = 4;

/** Two bars at 120 BPM with one tone per beat. Only the click on the downbeat reaches a threshold of −30 dB. */
function createLoop() {
  const loop = new Float32Array(LOOP_SECONDS * 44100);
  BEAT_FREQUENCIES.forEach((frequencyHz, beat) => loop.set(createSine(frequencyHz, 17640, 44100, 0.02), beat * 22050));
  return loop.fill(0.5, 0, 4);
}

const test = createMicrophoneTest([createLoop()]);

test(
  'a recorded 2-bar loop in 8 equal slices fills pads A01 to A08',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    await context.grantPermissions(['microphone']);
    await installOutputRecorder(page);
    await createProject(page);
    await selectTab(page, 'Sampler');
    await getSlider(page, 'Threshold').click();
    await clickButton(page, 'Arm');
    await waitForRecordedSeconds(page, LOOP_SECONDS + 0.2);
    await clickButton(page, 'Stop');
    await expect(page.getByText('Sample Editor')).toBeVisible();

    const [{ sampleRate, audio }] = await readStoredSamples(page);
    const preRollFrames = sampleRate / 10;
    expect(audio[0].findIndex((value) => Math.abs(value) >= 10 ** (-30 / 20))).toBe(preRollFrames);
    await enterNumber(page, 'Selection start frame', preRollFrames);
    await enterNumber(page, 'Selection end frame', preRollFrames + LOOP_SECONDS * sampleRate);
    await clickButton(page, 'Save');
    await clickButton(page, 'Slice');
    expect(await getSliderValue(page, 'Slices')).toBe(8);
    await expect(getButton(page, 'Start pad: A01')).toBeVisible();
    await clickButton(page, 'Apply to pads');
    await waitForSounds(page);

    const slices = (await readStoredSamples(page)).filter(({ source }) => source === 'sliced');
    const [sliceFrames, overlapFrames] = [sampleRate / 2, Math.round(sampleRate / 1000)];
    expect(slices.map(({ frames }) => frames)).toEqual(Array(8).fill(sliceFrames + overlapFrames));
    for (const [index, slice] of slices.entries()) {
      const expected = audio[0].subarray(preRollFrames + index * sliceFrames).subarray(overlapFrames, sliceFrames);
      expect(measureMaxDifference(slice.audio[0].subarray(overlapFrames, sliceFrames), expected)).toBeLessThan(1e-6);
    }
    for (const [index, frequencyHz] of BEAT_FREQUENCIES.entries()) {
      const values = await captureSound(page, 0.6, () => getPad(page, `A0${index + 1}`).tap());
      expect(measureFrequency(values.subarray(2000, 12_000), sampleRate)).toBeCloseTo(frequencyHz, -1);
    }
    await expect(getPad(page, 'A09')).toHaveAccessibleName(/empty/);
  },
);
