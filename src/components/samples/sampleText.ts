import { getSampleSeconds, type Sample } from '@/src/model/sample';
import { formatClockTime, formatSampleRate, formatSeconds } from '@/src/utils/text';

const SOURCE_LABELS: Record<Sample['source'], string> = {
  recorded: 'Recorded',
  imported: 'Imported',
  purchased: 'Purchased',
  sliced: 'Sliced',
  factory: 'Starter kit',
  bounced: 'Bounced',
};

/** An edit keeps the `source` of its parent. */
export function getSourceLabel({ source, parentId }: Sample): string {
  return parentId && source !== 'sliced' ? 'Edited' : SOURCE_LABELS[source];
}

export function formatSampleSummary(sample: Sample): string {
  return `${formatSeconds(getSampleSeconds(sample))} · ${getSourceLabel(sample)}`;
}

export function describeSampleFormat({ sampleRate, channels }: Sample): string {
  return `${formatSampleRate(sampleRate)} · ${channels === 1 ? 'Mono' : 'Stereo'}`;
}

/** Formats `m:ss` with `decimalCount` decimals, which must be at least 1. */
export function formatPreciseTime(seconds: number, decimalCount: number): string {
  const [wholeSeconds, decimals] = seconds.toFixed(decimalCount).split('.');
  return `${formatClockTime(Number(wholeSeconds))}.${decimals}`;
}
