import type { ExportedFile, ExportOptions } from '@/src/model/exportJob';
import { getPadLabel, getPadName } from '@/src/model/pad';
import type { Project } from '@/src/model/project';
import type { SampleMap } from '@/src/model/sample';
import { getAudibleTracks, getTrackNotes, type Song } from '@/src/model/song';
import type { Voice } from '@/src/sequencing/voices';
import { createNameDeduplicator, sanitizeFileName } from '@/src/utils/fileNames';

import type { LayerVoice } from './exportVoices';

/** With the BPM, label, suffix and extension, a file name stays under the 255-byte limit of FAT, APFS and ext4. */
const MAX_NAME_PART_BYTES = 112;

type OutputIdentity = Pick<ExportedFile, 'stemLabel' | 'name' | 'colorIndex'>;

/** One file of a job. A stem is a filter over the voices of the whole mix, so chokes across tracks are kept. */
export interface ExportOutput extends OutputIdentity {
  fileName: string;
  /** The `getStemKey` of the voices in this file; null for the mix. */
  stemKey: string | null;
}

export function getStemKey({ track, pad }: Voice, stemGrouping: ExportOptions['stemGrouping']): string {
  return stemGrouping === 'track' ? track.id : getPadStemKey(track.kitId, pad.index);
}

function getPadStemKey(kitId: string, padIndex: number): string {
  return `${kitId}:${padIndex}`;
}

/** Returns `<project>_<bpm>bpm`, the start of every exported file name. */
export function getExportBaseName({ name, bpm }: Project): string {
  return `${sanitizeFileName(name, MAX_NAME_PART_BYTES)}_${Number(bpm.toFixed(3))}bpm`;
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
  voices: readonly LayerVoice[],
): ExportOutput[] {
  const outputs: Omit<ExportOutput, 'fileName'>[] = [];
  if (options.mode === 'stems') {
    const stems = options.stemGrouping === 'track' ? listTrackStems(song) : listPadStems(song, samples);
    const soundingKeys =
      options.skipSilentStems && new Set(voices.map(({ voice }) => getStemKey(voice, options.stemGrouping)));
    outputs.push(...stems.filter((stem) => !soundingKeys || soundingKeys.has(stem.stemKey)));
  }
  if (options.mode === 'mix' || options.includeMix)
    outputs.push({ stemKey: null, stemLabel: null, name: 'Full mix', colorIndex: 0 });

  const baseName = getExportBaseName(song.project);
  const deduplicateName = createNameDeduplicator();
  return outputs.map((output) => {
    const suffix =
      output.stemLabel === null ? 'Mix' : `${output.stemLabel}_${sanitizeFileName(output.name, MAX_NAME_PART_BYTES)}`;
    return { ...output, fileName: `${deduplicateName(`${baseName}_${suffix}`)}.${options.format}` };
  });
}
