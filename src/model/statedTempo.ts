import { MAX_BPM, MIN_BPM } from './limits';
import type { Sample } from './sample';

/** A number before the unit takes precedence, because one after it is often an index: "Loop 93 BPM 01". */
const NAME_PATTERNS = [/(?:^|\D)(\d{2,3}(?:[.,]\d+)?)[\s_-]*bpm/g, /bpm[\s_=:-]*(\d{2,3}(?:[.,]\d+)?)(?!\d)/g];
/** Digits that touch the unit take precedence over both: "Break 45 bpm93". */
const ADJACENT_PATTERNS = [/(?:^|\D)(\d{2,3}(?:[.,]\d+)?)bpm/g, /bpm(\d{2,3}(?:[.,]\d+)?)(?!\d)/g];

/** Returns the tempo in a name such as "Break 93bpm", "93.5 BPM keys" or "loop_bpm93". */
export function parseNameBpm(name: string): number | undefined {
  const text = name.normalize('NFKC').toLowerCase();
  return [...ADJACENT_PATTERNS, ...NAME_PATTERNS]
    .flatMap((pattern) => [...text.matchAll(pattern)])
    .map((match) => Number(match[1].replace(',', '.')))
    .find((bpm) => bpm >= MIN_BPM && bpm <= MAX_BPM);
}

/** Returns the tempo that the sample's file, its user or its name states. */
export function getStatedBpm({ bpm, isOneShot, name }: Sample): number | undefined {
  return isOneShot ? undefined : (bpm ?? parseNameBpm(name));
}
