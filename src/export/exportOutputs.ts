import { RETURN_STEM_LABEL, type ExportedFile, type ExportOptions } from '@/src/model/exportJob';
import { getPadLabel, getPadName } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { getAudibleTracks, getTrackNotes, type Song } from '@/src/model/song';
import type { Voice } from '@/src/sequencing/voices';
import { createNameDeduplicator } from '@/src/utils/fileNames';

import { getOutputName } from './delivery/exportNames';
import type { PlannedRange } from './delivery/exportRanges';

const RETURN_NAMES = { reverb: 'Reverb', delay: 'Delay' };
const MIX = { stemKey: null, stemLabel: null, name: 'Full mix', colorIndex: 0 };

/** One file of a job. A stem is a filter over the voices of the whole mix, so chokes across tracks are kept. */
export interface ExportOutput extends Pick<ExportedFile, 'fileName' | 'stemLabel' | 'name' | 'colorIndex' | 'section'> {
  /** The `getStemKey` of the voices in this file or a `ReturnKey`; null for the mix. */
  stemKey: string | null;
  /** Index into `ExportPlan.ranges`. */
  rangeIndex: number;
}

export function getStemKey({ track, pad }: Voice, stemGrouping: ExportOptions['stemGrouping']): string {
  return stemGrouping === 'track' ? track.id : getPadStemKey(track.kitId, pad.index);
}

function getPadStemKey(kitId: string, padIndex: number): string {
  return `${kitId}:${padIndex}`;
}

function listTrackStems(song: Song) {
  return getAudibleTracks(song.tracks).map(({ id, number, name }) => ({
    stemKey: id,
    stemLabel: String(number).padStart(2, '0'),
    name,
    colorIndex: number - 1,
  }));
}

/** Lists the unmuted pads with a sample that have a note on an audible track. */
function listPadStems(song: Song, samples: SampleMap) {
  return song.kits.flatMap((kit) => {
    const usedPadIndexes = new Set<number>();
    for (const track of getAudibleTracks(song.tracks)) {
      if (track.kitId === kit.id) getTrackNotes(song, track.id).forEach((note) => usedPadIndexes.add(note.padIndex));
    }
    return kit.pads
      .filter((pad) => usedPadIndexes.has(pad.index) && !pad.muted && pad.layers.length > 0)
      .map((pad) => ({
        stemKey: getPadStemKey(kit.id, pad.index),
        stemLabel: getPadLabel(pad.index),
        name: getPadName(pad, samples),
        colorIndex: pad.index,
      }));
  });
}

export function listOutputs(
  song: Song,
  samples: SampleMap,
  options: ExportOptions,
  ranges: readonly PlannedRange[],
): ExportOutput[] {
  const { mode, stemGrouping, skipSilentStems, includeMix, format } = options;
  const dryStems = stemGrouping === 'track' ? listTrackStems(song) : listPadStems(song, samples);
  const deduplicateName = createNameDeduplicator();

  function listStems({ voices, returnKeys }: PlannedRange) {
    const soundingKeys = skipSilentStems && new Set(voices.map(({ voice }) => getStemKey(voice, stemGrouping)));
    return [
      ...dryStems.filter((stem) => !soundingKeys || soundingKeys.has(stem.stemKey)),
      ...returnKeys.map((key) => ({
        stemKey: key,
        stemLabel: RETURN_STEM_LABEL,
        name: RETURN_NAMES[key],
        colorIndex: 0,
      })),
    ];
  }

  return ranges.flatMap((range, rangeIndex) =>
    (mode === 'mix' ? [MIX] : [...listStems(range), ...(includeMix ? [MIX] : [])]).map((output) => ({
      ...output,
      rangeIndex,
      section: range.section,
      fileName: `${deduplicateName(getOutputName(song.project, range.label, output))}.${format}`,
    })),
  );
}
