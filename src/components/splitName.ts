/** A number of up to four digits, with its separator and up to three further characters: ` 12`, `_03b`, ` (2)`. */
const NUMBERED_ENDING = /[ _-]?\(?\d{1,4}[a-z)]{0,3}$/i;
/** The bars of a bounce. */
const RANGE_ENDING = /\d+–\d+$/;
/** A short last word. Other scripts are not split, because they may run from right to left. */
const WORD_ENDING = /[ _-][a-z#]{1,4}$/i;
const MIN_BEGINNING_LENGTH = 3;
/** A longer ending, such as `_93bpm`, would leave a pad no room for the beginning. */
const MAX_ENDING_LENGTH = 5;

/** Splits `name` into a beginning that may be shortened and an ending, possibly empty, that stays visible. */
export function splitNameEnding(name: string): [string, string] {
  const match = RANGE_ENDING.exec(name) ?? NUMBERED_ENDING.exec(name) ?? WORD_ENDING.exec(name);
  const canSplit = match && match.index >= MIN_BEGINNING_LENGTH && match[0].length <= MAX_ENDING_LENGTH;
  return canSplit ? [name.slice(0, match.index), match[0]] : [name, ''];
}

/** Splits `name` after the space, underscore or hyphen that is nearest to its middle. One word stays whole. */
export function splitNameLines(name: string): string[] {
  const getDistance = (index: number) => Math.abs(index - name.length / 2);
  const [breakIndex] = [...name.matchAll(/[^ _-][ _-]+(?=[^ _-])/g)]
    .map((match) => match.index + match[0].length)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return breakIndex === undefined ? [name] : [name.slice(0, breakIndex), name.slice(breakIndex)];
}
