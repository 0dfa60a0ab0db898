import type { LoopTempo } from '@/src/dsp/tempo';
import { roundToMultiple } from '@/src/utils/math';
import { formatCount } from '@/src/utils/text';

export function formatBpm(bpm: number): string {
  return `${roundToMultiple(bpm, 0.1)} BPM`;
}

/** Formats `2 bars · 104.7 BPM`. */
export function formatTempo({ barCount, bpm }: LoopTempo): string {
  return `${formatCount(roundToMultiple(barCount, 0.01), 'bar')} · ${formatBpm(bpm)}`;
}
