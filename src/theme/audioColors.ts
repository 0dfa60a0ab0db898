import type { AudioHue, Colors } from '@/constants/colors';

/** The first match wins. */
const HUES_BY_NAME: [RegExp, AudioHue][] = [
  [/kick|bass ?drum|(\b|_)bd/i, 'red'],
  [/snare|clap|rim|snap|(\b|_)sd/i, 'orange'],
  [/hats?(\b|_|\d)|hihat|shaker|tamb|(\b|_)hh/i, 'yellow'],
  [/crash|ride|cymbal|toms?(\b|_|\d)|perc|conga|bell/i, 'green'],
  [/808|bass|sub/i, 'pink'],
  [/vox|vocal|voice/i, 'purple'],
  [/chop|slice|keys|chord|stab/i, 'cyan'],
];
const HUES_BY_POSITION: AudioHue[] = ['cyan', 'purple', 'green', 'blue', 'orange', 'pink', 'yellow', 'red'];

/** Returns the color of a track, stem or sample: by the instrument in `name`, or else by `colorIndex`. */
export function getAudioColor(colors: Colors, name: string, colorIndex = 0): string {
  const hue = HUES_BY_NAME.find(([pattern]) => pattern.test(name))?.[1];
  return colors.audio[hue ?? HUES_BY_POSITION[colorIndex % HUES_BY_POSITION.length]];
}

export function getTrackColor(colors: Colors, track: { name: string; number: number }): string {
  return getAudioColor(colors, track.name, track.number - 1);
}

/** Unrecognized pads share a color per two rows, so a run of slices reads as a group. */
export function getPadColor(colors: Colors, padName: string, padIndex: number): string {
  return getAudioColor(colors, padName, Math.floor(padIndex / 8));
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
