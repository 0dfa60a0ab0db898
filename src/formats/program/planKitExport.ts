import type { Kit } from '@/src/model/kit';
import { createParameterReport, type KitExportReport } from '@/src/model/kitReport';
import { getPadLabel, isGated, type Layer, type Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import type { Song } from '@/src/model/song';
import { createNameDeduplicator, sanitizeFileName } from '@/src/utils/fileNames';

import { SHORT_NAME_LENGTH } from './findSampleFile';
import { FIRST_HARDWARE_NOTE, LAST_PAD_INDEX } from './padPlacement';
import { HARDWARE_NAME_LENGTH } from './records';
import { applyTempoFit } from './tempoFit';
import { listTrackIssues } from './trackIssues';
import { HARDWARE_SAMPLE_RATE } from './units';
import { writeMpc1000 } from './writeMpc1000';
import { writeMpc2000 } from './writeMpc2000';

export const HARDWARE_MODELS = ['mpc500', 'mpc1000', 'mpc2500', 'mpc2000xl'] as const;
export type HardwareModel = (typeof HARDWARE_MODELS)[number];
export type KitExportFormat = HardwareModel | 'wav';

export interface KitExportPlan {
  program: { fileName: string; bytes: Uint8Array } | null;
  /** Each file is its sample from `startFrame` on, stretched to `lengthRatio` times that length. */
  sounds: { fileName: string; sample: Sample; startFrame: number; lengthRatio: number }[];
  report: KitExportReport;
}

type SampleLookup = (layer: Layer) => Sample;

/** Keeps a trailing number, which is all that distinguishes the chops of a sample. */
function shortenName(name: string, maxLength: number): string {
  const [suffix = ''] = / ?\d{1,3}$/.exec(name) ?? [];
  return name.length > maxLength ? name.slice(0, maxLength - suffix.length).trimEnd() + suffix : name;
}

/** Returns a function that converts any text to a name that `model` accepts and that it has not returned before. */
function createHardwareNameGenerator(model: HardwareModel): (text: string, fallbackName: string) => string {
  // The MPC2000XL sees only the 8.3 alias of a file, which equals its name only in capitals and without spaces.
  const isShort = model === 'mpc2000xl';
  const maxLength = isShort ? SHORT_NAME_LENGTH : HARDWARE_NAME_LENGTH;
  const deduplicateName = createNameDeduplicator(
    (name, number) => `${name.slice(0, maxLength - `_${number}`.length)}_${number}`,
  );
  return (text, fallbackName) => {
    const asciiText = text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .replace(/[^\w!#$%&'()@{}-]+/g, ' ')
      .trim();
    const name = /[a-z\d]/i.test(asciiText) ? asciiText : fallbackName;
    return deduplicateName(
      sanitizeFileName(shortenName(isShort ? name.toUpperCase().replace(/ /g, '') : name, maxLength), maxLength),
    );
  };
}

function getLayerName(pad: Pad, layer: Layer, getSample: SampleLookup): string {
  return (pad.layers.length === 1 && pad.name) || getSample(layer).name;
}

function planProgramExport(kit: Kit, getSample: SampleLookup, model: HardwareModel, song: Song): KitExportPlan {
  // Pads can share a layer object, and each needs its own file name.
  const fits = kit.pads.map((pad) =>
    applyTempoFit({ ...pad, layers: pad.layers.map((layer) => ({ ...layer })) }, song.project.bpm),
  );
  const pads = fits.map(({ pad }) => pad);
  const createSampleName = createHardwareNameGenerator(model);
  const namesByKey: Record<string, string> = {};
  const namesByLayer = new Map<Layer, string>();
  const sounds: KitExportPlan['sounds'] = [];
  const renamedSamples: KitExportReport['renamedSamples'] = [];
  function addSound(pad: Pad, layer: Layer, lengthRatio: number): string {
    const sample = getSample(layer);
    const sampleName = getLayerName(pad, layer, getSample);
    const hardwareName = createSampleName(sampleName, getPadLabel(pad.index));
    const fileName = `${hardwareName}.WAV`;
    sounds.push({ fileName, sample, startFrame: Math.min(layer.offsetSamples, sample.frames - 1), lengthRatio });
    if (hardwareName.toUpperCase() !== sampleName.toUpperCase()) renamedSamples.push({ sampleName, fileName });
    return hardwareName;
  }
  for (const { pad, lengthRatio } of fits) {
    for (const layer of pad.layers) {
      const key = [layer.sampleId, layer.offsetSamples, lengthRatio].join(':');
      namesByLayer.set(layer, (namesByKey[key] ??= addSound(pad, layer, lengthRatio)));
    }
  }

  const programName = createHardwareNameGenerator(model)(kit.name, 'Kit');
  const getSampleName = (layer: Layer) => namesByLayer.get(layer) ?? '';
  const { bytes, issues } =
    model === 'mpc2000xl'
      ? writeMpc2000(pads, getSampleName, programName)
      : writeMpc1000(pads, getSampleName, model === 'mpc500');
  const sharedIssues = fits
    .filter(({ pad }) => pad.layers.length > 0)
    .map(({ pad, unsupported, adjusted }) => ({
      padIndex: pad.index,
      unsupported: [
        ...unsupported,
        pad.loopMode !== 'off' && 'Loops: the sound plays once, forward, while the pad is held',
        pad.muted && 'Pad mute: the pad will sound',
      ],
      adjusted: [
        ...adjusted,
        pad.index === LAST_PAD_INDEX &&
          `Plays on MIDI note ${FIRST_HARDWARE_NOTE}, because the hardware has no note 99`,
        pad.layers.some((layer) => layer.offsetSamples > 0) && 'The file was trimmed to the layer’s start point',
        pad.layers.some((layer) => getSample(layer).sampleRate !== HARDWARE_SAMPLE_RATE) && 'Converted to 44.1 kHz',
        pad.attackMs > 0 && 'Attack time may sound different',
        isGated(pad) && pad.releaseMs > 0 && 'Release became decay',
        pad.filter.type !== 'off' &&
          (model !== 'mpc2000xl' || pad.filter.type === 'lowpass') &&
          'Cutoff and resonance may sound different',
      ],
    }));
  return {
    program: { fileName: `${programName}.PGM`, bytes },
    sounds,
    report: {
      ...createParameterReport([...issues, ...sharedIssues, ...listTrackIssues(song, kit.id)]),
      renamedSamples,
    },
  };
}

/** One unchanged file per layer, named so that the files sort in pad order. */
function planWavExport({ pads }: Kit, getSample: SampleLookup): KitExportPlan {
  const usedPads = pads.filter((pad) => pad.layers.length > 0);
  const sounds = usedPads.flatMap((pad) =>
    pad.layers.map((layer, index) => {
      const prefix = getPadLabel(pad.index) + (pad.layers.length > 1 ? `-${index + 1}` : '');
      return {
        fileName: `${sanitizeFileName(`${prefix} ${getLayerName(pad, layer, getSample)}`)}.wav`,
        sample: getSample(layer),
        startFrame: 0,
        lengthRatio: 1,
      };
    }),
  );
  const issues = usedPads.map((pad) => ({
    padIndex: pad.index,
    adjusted: [],
    unsupported: [
      (pad.level !== 1 || pad.pan !== 0) && 'Level and pan',
      pad.tune !== 0 && 'Tune',
      pad.tempoMode !== 'off' && 'Fit to tempo',
      (pad.attackMs > 0 || pad.playMode === 'gate') && 'Envelope',
      pad.filter.type !== 'off' && 'Filter',
      pad.lfo.depth > 0 && 'LFO',
      pad.loopMode !== 'off' && 'Loop',
      pad.muteGroup !== 0 && 'Mute group',
      pad.layers.length > 1 && 'Layering: each layer is its own file',
      pad.layers.some((layer) => layer.offsetSamples > 0) && 'Start point',
    ],
  }));
  return { program: null, sounds, report: { ...createParameterReport(issues), renamedSamples: [] } };
}

/** `song` is the open project, which need not use `kit`. */
export function planKitExport(kit: Kit, getSample: SampleLookup, format: KitExportFormat, song: Song): KitExportPlan {
  return format === 'wav' ? planWavExport(kit, getSample) : planProgramExport(kit, getSample, format, song);
}
