import { sliceSource, type PcmSource } from './pcm';
import { measurePeak } from './peaks';
import { repeatSource } from './repeatSource';
import { concatSources, reverseSource } from './sourceEdits';
import { CUT_LEAD_MS, DEFAULT_SENSITIVITY, detectTransients, MIN_SPACING_MS, selectTransientCuts } from './transients';

/** Less than `CUT_LEAD_MS`, so that the background of a chop holds none of its attack. */
const BACKGROUND_MS = 0.5;
/** With a higher peak before it, a rise is part of the attack of a hit on frame 0. */
const MAX_BACKGROUND_PEAK_RATIO = 0.4;

/**
 * Returns the cut of a hit that `detectTransients` leaves out because it starts too soon after frame 0. The first
 * frames of `source`, repeated before it, serve as the background of that hit.
 */
export async function findLeadingCut(source: PcmSource): Promise<number | undefined> {
  const convertToFrames = (milliseconds: number) =>
    Math.min(source.frameCount, Math.ceil((milliseconds * source.sampleRate) / 1000));
  const head = sliceSource(source, 0, convertToFrames(2 * MIN_SPACING_MS));
  const background = sliceSource(source, 0, convertToFrames(BACKGROUND_MS));
  const padding = reverseSource(repeatSource(concatSources(background, reverseSource(background)), head.frameCount));
  const transients = await detectTransients(concatSources(padding, head));
  const channels = await head.readFrames(0, head.frameCount);
  const getPeak = (endFrame: number) => Math.max(...channels.map((channel) => measurePeak(channel, 0, endFrame)));
  return selectTransientCuts(transients, DEFAULT_SENSITIVITY, Infinity)
    .cuts.map((cut) => cut - padding.frameCount)
    .filter((cut) => cut > convertToFrames(CUT_LEAD_MS) && cut < convertToFrames(MIN_SPACING_MS))
    .find((cut) => getPeak(cut) < MAX_BACKGROUND_PEAK_RATIO * getPeak(head.frameCount));
}
