import { createParameterReport, type ConversionIssues } from '@/src/model/kitReport';
import { MAX_MUTE_GROUP, MAX_TUNE_SEMITONES, MAX_VELOCITY, MIN_LOOP_FRAMES } from '@/src/model/limits';
import { createEmptyPad, createSamplePad, type Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { clamp, roundToMultiple } from '@/src/utils/math';

import type { SoundSettings } from './openSnd';
import { placePads } from './padPlacement';
import type { Program, ProgramLayer, ProgramPad } from './program';
import { describeClamping } from './units';

export interface ImportedSound {
  sample: Sample;
  settings: SoundSettings;
}

type ResolvedLayer = Omit<ProgramLayer, 'sampleName'> & ImportedSound;
type ConvertedPad = ConversionIssues & { pad: Pad };

/** A pad has one level and one tune for all layers: those of its loudest layer. */
function createPad(
  index: number,
  layers: readonly ResolvedLayer[],
  parameters: ProgramPad['parameters'],
): ConvertedPad {
  const levels = layers.map((layer) => layer.level * layer.settings.level);
  const tunes = layers.map((layer) => (layer.tuneCents + layer.settings.tuneCents) / 100);
  const loudestIndex = levels.indexOf(Math.max(...levels));
  const level = roundToMultiple(parameters.level * levels[loudestIndex], 0.0001);
  const tune = tunes[loudestIndex];
  const [
    {
      sample: firstSample,
      settings: { loopStartFrame },
    },
  ] = layers;
  const hasLoop = loopStartFrame !== null && firstSample.frames - loopStartFrame >= MIN_LOOP_FRAMES;
  return {
    pad: {
      ...createSamplePad(index, firstSample),
      ...parameters,
      ...(hasLoop && { loopMode: 'forward', loopStart: loopStartFrame, loopEnd: firstSample.frames }),
      level: Math.min(1, level),
      tune: clamp(tune, -MAX_TUNE_SEMITONES, MAX_TUNE_SEMITONES),
      layers: layers.map(({ sample, settings, velMin, velMax }) => ({
        sampleId: sample.id,
        velMin: clamp(velMin, 1, velMax),
        velMax,
        offsetSamples: settings.startFrame,
      })),
    },
    adjusted: [level > 1 && describeClamping('Level'), Math.abs(tune) > MAX_TUNE_SEMITONES && describeClamping('Tune')],
    unsupported: [
      new Set(levels).size > 1 && 'A different level per layer',
      new Set(tunes).size > 1 && 'A different tune per layer',
      loopStartFrame !== null && !hasLoop && `A loop shorter than ${MIN_LOOP_FRAMES} frames`,
      layers.some(({ settings }) => settings.loopStartFrame !== loopStartFrame) && 'A different loop per layer',
    ],
  };
}

function collectPads(convertedPads: readonly ConvertedPad[], unsupported: Program['unsupported'] = []) {
  const padIssues = convertedPads.map((converted) => ({ ...converted, padIndex: converted.pad.index }));
  return {
    pads: convertedPads.map(({ pad }) => pad),
    ...createParameterReport([...padIssues, { unsupported, adjusted: [] }]),
  };
}

/** Gives each group above `MAX_MUTE_GROUP` an unused number, or 0 if none is left. */
function renumberMuteGroups(pads: readonly (ProgramPad | null)[]): Map<number, number> {
  const usedGroups = new Set(pads.map((pad) => pad?.muteGroup ?? 0));
  const freeGroups = Array.from({ length: MAX_MUTE_GROUP }, (_, index) => index + 1).filter(
    (group) => !usedGroups.has(group),
  );
  return new Map([...usedGroups].map((group) => [group, group > MAX_MUTE_GROUP ? (freeGroups.pop() ?? 0) : group]));
}

/** Puts up to 64 `sounds` on consecutive pads from A01. */
export function createSoundPads(sounds: readonly ImportedSound[]) {
  const layer = { velMin: 1, velMax: MAX_VELOCITY, level: 1, tuneCents: 0 };
  return collectPads(sounds.map((sound, index) => createPad(index, [{ ...layer, ...sound }], { level: 1 })));
}

/** Creates the pads of `program`. A layer whose name is not in `soundsByName` is omitted, which may leave its pad empty. */
export function createProgramPads(
  program: Program,
  soundsByName: ReadonlyMap<string, ImportedSound>,
  keepsPadPositions: boolean,
) {
  const { placedPads, movedPads } = placePads(program.pads, keepsPadPositions);
  const muteGroups = renumberMuteGroups(placedPads);
  const convertedPads = placedPads.flatMap((programPad, index): ConvertedPad[] => {
    if (!programPad) return [];
    const muteGroup = muteGroups.get(programPad.muteGroup) ?? 0;
    const emptyPad: ConvertedPad = { pad: { ...createEmptyPad(index), muteGroup }, adjusted: [], unsupported: [] };
    if (programPad.layers.length === 0) return [emptyPad];
    const layers = programPad.layers.flatMap((layer) => {
      const sound = soundsByName.get(layer.sampleName);
      return sound ? [{ ...layer, ...sound }] : [];
    });
    const { pad, adjusted, unsupported } =
      layers.length > 0 ? createPad(index, layers, { ...programPad.parameters, muteGroup }) : emptyPad;
    if (muteGroup !== programPad.muteGroup) {
      if (muteGroup === 0) unsupported.push(`More than ${MAX_MUTE_GROUP} mute groups`);
      else adjusted.push(`Mute group ${programPad.muteGroup} became group ${muteGroup}`);
    }
    return [
      {
        pad,
        adjusted: [...programPad.adjusted, ...adjusted],
        unsupported: [...programPad.unsupported, ...unsupported],
      },
    ];
  });
  return { ...collectPads(convertedPads, program.unsupported), movedPads };
}
