import type { AudioHue, Colors } from '@/constants/colors';
import { getPadChop } from '@/src/model/chops';
import { PADS_PER_BANK } from '@/src/model/limits';
import { getBankIndex, getPadName, type Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';

/** The first match wins. */
const HUES_BY_NAME: [RegExp, AudioHue][] = [
  [/kick|bass ?drum|(\b|_)bd/i, 'red'],
  [/snare|clap|rim|snap|(\b|_)sd/i, 'orange'],
  [/(^|[^ctw])hats?(\b|_|\d)|hihat|shaker|tamb|(\b|_)hh/i, 'yellow'],
  [/crash|ride|cymbal|toms?(\b|_|\d)|perc|conga|bell/i, 'green'],
  [/808|bass|sub/i, 'pink'],
  [/vox|vocal|voice/i, 'purple'],
  [/chop|slice|keys|chord|stab/i, 'cyan'],
];
const HUES_BY_POSITION: AudioHue[] = ['cyan', 'purple', 'green', 'blue', 'orange', 'pink', 'yellow', 'red'];
const PADS_PER_ROW = Math.sqrt(PADS_PER_BANK);

const getInstrumentHue = (name: string) => HUES_BY_NAME.find(([pattern]) => pattern.test(name))?.[1];
const getPositionHue = (index: number) => HUES_BY_POSITION[index % HUES_BY_POSITION.length];

/** Returns the color of a track, stem or sample: by the instrument in `name`, or else by `colorIndex`. */
export function getAudioColor(colors: Colors, name: string, colorIndex = 0): string {
  return colors.audio[getInstrumentHue(name) ?? getPositionHue(colorIndex)];
}

export function getTrackColor(colors: Colors, track: { name: string; number: number }): string {
  return getAudioColor(colors, track.name, track.number - 1);
}

/** A hue that all of more than one row of names share, as through a pack's prefix, distinguishes none of them. */
function getInstrumentHues(names: readonly string[]): (AudioHue | undefined)[] {
  const hues = names.map(getInstrumentHue);
  return hues.length > PADS_PER_ROW && new Set(hues).size === 1 ? [] : hues;
}

/**
 * Returns the hue of each pad of a kit, and undefined for an empty pad. Chops have one hue per source, and instruments
 * the hue of their name. Any other sound differs from the pads beside, above and below it.
 */
export function getPadHues(pads: readonly Pad[], samples: SampleMap): (AudioHue | undefined)[] {
  const sourceIds = pads.map((pad) => getPadChop(pad, samples)?.sourceId);
  const distinctSourceIds = [...new Set(sourceIds)].filter(Boolean);
  const hues = sourceIds.map((id) => (id ? getPositionHue(distinctSourceIds.indexOf(id)) : undefined));
  const otherPads = pads.filter((pad) => pad.layers.length > 0 && !hues[pad.index]);

  for (const bankIndex of new Set(otherPads.map((pad) => getBankIndex(pad.index)))) {
    const bankPads = otherPads.filter((pad) => getBankIndex(pad.index) === bankIndex);
    getInstrumentHues(bankPads.map((pad) => getPadName(pad, samples))).forEach((hue, index) => {
      hues[bankPads[index].index] = hue;
    });
  }
  for (const { index } of otherPads) {
    const neighborHues = [-PADS_PER_ROW, -1, 1, PADS_PER_ROW].map((offset) => hues[index + offset]);
    let hueIndex = index;
    while (neighborHues.includes(getPositionHue(hueIndex))) hueIndex++;
    hues[index] ??= getPositionHue(hueIndex);
  }
  return hues;
}

/** `color` must have the form `#RRGGBB`. */
export function appendAlpha(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
