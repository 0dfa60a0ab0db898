import { getSampleSeconds, type Sample } from '@/src/model/sample';
import { formatSeconds } from '@/src/utils/text';

export const SOURCE_LABELS: Record<Sample['source'], string> = {
  recorded: 'Recorded',
  imported: 'Imported',
  purchased: 'Purchased',
  sliced: 'Sliced',
  factory: 'Starter kit',
  bounced: 'Bounced',
};

export function formatSampleSummary(sample: Sample): string {
  return `${formatSeconds(getSampleSeconds(sample))} · ${SOURCE_LABELS[sample.source]}`;
}
