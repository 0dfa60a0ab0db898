import { createEqualCuts } from '@/src/dsp/slices';
import { MAX_MUTE_GROUP } from '@/src/model/limits';
import { createEmptyPad, createSamplePad, type Pad } from '@/src/model/pad';
import type { Track } from '@/src/model/project';
import type { Sample, SampleMap } from '@/src/model/sample';
import { getKit, getTrackNotes, type Song } from '@/src/model/song';

import {
  findUnchangedChopPad,
  getCommonSettings,
  getInheritedSettings,
  listRecutPads,
  type AppliedChops,
  type ChopPlan,
} from './chopLayout';
import { planChopPattern, writeChopPattern } from './chopPattern';
import { setTrackNotes } from './notes';
import { replaceLayerSample, updateLayer } from './padEdits';
import { setPads } from './songEdits';

/** Returns 0, which means no group, if `pads` use every group. */
function findUnusedMuteGroup(pads: readonly Pad[]): number {
  const groups = Array.from({ length: MAX_MUTE_GROUP }, (_, index) => index + 1);
  return groups.find((group) => pads.every((pad) => pad.muteGroup !== group)) ?? 0;
}

function findNearestIndex(frames: readonly number[], targetFrame: number): number {
  const distances = frames.map((frame) => Math.abs(frame - targetFrame));
  return distances.indexOf(Math.min(...distances));
}

function addChops(song: Song, plan: ChopPlan, chops: readonly Sample[]): Song {
  const { kitId, startPadIndex, sourceBpm, tempoMode } = plan;
  const muteGroup = findUnusedMuteGroup(
    getKit(song, kitId).pads.filter(({ index }) => index < startPadIndex || index >= startPadIndex + chops.length),
  );
  const settings = { ...getInheritedSettings(plan), sourceBpm, tempoMode, muteGroup, voiceMode: 'mono' } as const;
  return setPads(
    song,
    kitId,
    chops.map((chop, index) => ({ ...createSamplePad(startPadIndex + index, chop), ...settings })),
  );
}

/** Points the notes of the kit `kitId` at other pads. */
function remapNotes(song: Song, kitId: string, newPadIndexes: ReadonlyMap<number, number>): Song {
  let result = song;
  for (const track of song.tracks.filter((candidate) => candidate.kitId === kitId)) {
    const notes = getTrackNotes(song, track.id);
    const remappedNotes = notes.map((note) => {
      const padIndex = newPadIndexes.get(note.padIndex) ?? note.padIndex;
      return padIndex === note.padIndex ? note : { ...note, padIndex };
    });
    if (remappedNotes.some((note, index) => note !== notes[index]))
      result = setTrackNotes(result, track.id, remappedNotes);
  }
  return result;
}

function hasOnlyMovedCuts(earlierCuts: readonly number[], cuts: readonly number[]): boolean {
  return (
    earlierCuts.length === cuts.length && earlierCuts.every((cut, index) => cuts[index] === cut || !cuts.includes(cut))
  );
}

/** Returns the tracks that `plan` does not rewrite, although they play a chop that it splits or joins. */
export function listAlteredTracks(song: Song, plan: ChopPlan): Track[] {
  const { earlierChops, cuts } = plan;
  if (!earlierChops || hasOnlyMovedCuts(earlierChops.cuts ?? [], cuts)) return [];
  const padIndexes = new Set(listRecutPads(plan).map(({ index }) => index));
  const rewrittenTrack = plan.writesPattern ? planChopPattern(song, plan).track : undefined;
  return song.tracks.filter(
    (track) =>
      track.kitId === plan.kitId &&
      track !== rewrittenTrack &&
      getTrackNotes(song, track.id).some(({ padIndex }) => padIndexes.has(padIndex)),
  );
}

/** Chops correspond by number if markers were only moved, and otherwise by the nearest start in the source. */
function replaceChops(
  song: Song,
  plan: ChopPlan,
  earlier: AppliedChops,
  chops: readonly Sample[],
  samples: SampleMap,
): Song {
  const { kitId, startPadIndex } = plan;
  const commonSettings = getCommonSettings(earlier);
  const chopIndexes = earlier.pads.map((pad) => pad.index - earlier.startPadIndex);
  const earlierCuts = earlier.cuts ?? createEqualCuts(plan.source.frames, Math.max(...chopIndexes) + 1);
  const hasSameNumbers = hasOnlyMovedCuts(earlierCuts, plan.cuts);
  const startFrames = [0, ...plan.cuts];
  const earlierFrames = chopIndexes.map((index) => (hasSameNumbers ? startFrames : [0, ...earlierCuts])[index] ?? 0);

  const pads = chops.map((chop, index) => {
    const earlierPad = earlier.pads[findNearestIndex(earlierFrames, startFrames[index])];
    const isSameChop = hasSameNumbers && earlierPad.index - earlier.startPadIndex === index;
    const name = isSameChop ? earlierPad.name : undefined;
    const unchangedPad = findUnchangedChopPad(plan, index);
    const pad = unchangedPad
      ? { ...unchangedPad, layers: updateLayer(unchangedPad.layers, 0, { sampleId: chop.id }) }
      : { ...replaceLayerSample(earlierPad, 0, chop.id, samples), name };
    // A value that the plan leaves as it was does not replace a chop's own.
    const { sourceBpm } = plan.sourceBpm === commonSettings.sourceBpm ? earlierPad : plan;
    const { tempoMode } = plan.tempoMode === commonSettings.tempoMode ? earlierPad : plan;
    return { ...pad, ...getInheritedSettings(plan), index: startPadIndex + index, sourceBpm, tempoMode };
  });
  const newPadIndexes = new Map(
    earlier.pads.map((pad, index) => [pad.index, startPadIndex + findNearestIndex(startFrames, earlierFrames[index])]),
  );
  const clearedPads = earlier.pads.map(({ index }) => createEmptyPad(index));
  return remapNotes(setPads(song, kitId, [...clearedPads, ...pads]), kitId, newPadIndexes);
}

/** Puts `chops`, the stored slices of `plan`, on their pads. */
export function applyChops(song: Song, plan: ChopPlan, chops: readonly Sample[], samples: SampleMap): Song {
  const { earlierChops } = plan;
  const result = earlierChops ? replaceChops(song, plan, earlierChops, chops, samples) : addChops(song, plan, chops);
  return plan.writesPattern ? writeChopPattern(result, plan, planChopPattern(song, plan)) : result;
}
