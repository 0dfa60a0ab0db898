import { MAX_BPM, MIN_BPM } from './limits';
import type { Sample } from './sample';

const NUMBER = String.raw`0?([1-9]\d{1,2}(?:[.,]\d+)?)`;
/** A number that touches the unit takes precedence, then one before it: "Break 45 bpm93", "Break 93 BPM 45". */
const NAME_PATTERNS = ['', String.raw`[\s_=:-]+`].flatMap((gap) => [
  new RegExp(String.raw`(?:^|\D)${NUMBER}${gap}bpm`, 'g'),
  new RegExp(String.raw`bpm${gap}${NUMBER}(?!\d)`, 'g'),
]);

/** Returns the tempo in a name such as "Break 93bpm", "93.5 BPM keys" or "loop_bpm93". */
export function parseNameBpm(name: string): number | undefined {
  const text = name.normalize('NFKC').toLowerCase();
  return NAME_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])
    .map((match) => Number(match[1].replace(',', '.')))
    .find((bpm) => bpm >= MIN_BPM && bpm <= MAX_BPM);
}

/** Returns the tempo that the sample's file, its user or its name states. */
export function getStatedBpm({ bpm, isOneShot, name }: Sample): number | undefined {
  return isOneShot ? undefined : (bpm ?? parseNameBpm(name));
}
