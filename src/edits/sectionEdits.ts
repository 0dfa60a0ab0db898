import { createUniqueName } from '@/src/model/names';
import type { BarRange, Project, Section } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import { countBars, formatBars } from '@/src/sequencing/ticks';
import type { TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { joinBarSegments } from './barSegments';
import { updateProject } from './songEdits';

const DEFAULT_SECTION_NAME = 'Part';
const NEW_SECTION_BAR_COUNT = 4;

/** The bars of a section that are in the song, or a run of bars that belongs to no section. */
export interface Region extends BarRange {
  sectionId: string | null;
  name: string;
}

/** Divides the song into consecutive regions. Where sections overlap, the bars go to the one that starts first. */
export function listRegions({ sections, lengthBars }: Project): Region[] {
  const regions: Region[] = [];
  let nextBar = 1;
  function addRegion(toBar: number, section?: Section): void {
    const bars = { fromBar: nextBar, toBar: Math.min(toBar, lengthBars) };
    if (bars.toBar < nextBar) return;
    regions.push({ ...bars, sectionId: section?.id ?? null, name: section?.name ?? formatBars(bars) });
    nextBar = bars.toBar + 1;
  }
  for (const section of sortSections(sections)) {
    addRegion(section.fromBar - 1);
    addRegion(section.toBar, section);
  }
  addRegion(lengthBars);
  return regions;
}

function sortSections(sections: readonly Section[]): Section[] {
  return [...sections].sort((first, second) => first.fromBar - second.fromBar);
}

/** Stores the name and bars of `region` in its section, or in a new section if it has none. A new name is made unique. */
export function saveRegion(song: Song, { sectionId, name, fromBar, toBar }: Region): Song {
  const { sections } = song.project;
  const otherSections = sections.filter(({ id }) => id !== sectionId);
  const hasName = sections.some((section) => section.id === sectionId && section.name === name);
  const uniqueName = hasName
    ? name
    : createUniqueName(
        name,
        otherSections.map((section) => section.name),
      );
  const section = { id: sectionId ?? createUuid(), name: uniqueName, fromBar, toBar };
  return updateProject(song, { sections: sortSections([...otherSections, section]) });
}

/** Removes a number that can be a count of `sections`, as in `Verse 2`, and keeps any other, as in `Drop 808`. */
function removeCounter(name: string, sections: readonly Section[]): string {
  return name.replace(/ [1-9]\d*$/, (suffix) => (Number(suffix) <= sections.length + 1 ? '' : suffix));
}

/** Adds a section that is named after `name` with the next free number, as in `Verse 3`. */
function addNumberedSection(song: Song, name: string, { fromBar, toBar }: BarRange): Song {
  const { sections } = song.project;
  const baseName = removeCounter(name, sections);
  const usedNames = [...sections.map((section) => section.name), ...(baseName === name ? [] : [baseName])];
  return saveRegion(song, { sectionId: null, name: createUniqueName(baseName, usedNames), fromBar, toBar });
}

const getBaseName = (region: Region) => (region.sectionId === null ? DEFAULT_SECTION_NAME : region.name);

/** As `saveRegion`, but a region without a section gets a default name. */
function ensureSection(song: Song, region: Region): Song {
  return region.sectionId === null ? addNumberedSection(song, DEFAULT_SECTION_NAME, region) : saveRegion(song, region);
}

const getBarsBefore = ({ fromBar }: BarRange) => ({ fromBar: 1, toBar: fromBar - 1 });
const getBarsAfter = (song: Song, { toBar }: BarRange) => ({ fromBar: toBar + 1, toBar: song.project.lengthBars });

function repeatBars(song: Song, bars: BarRange, task: TaskOptions): Promise<Song> {
  const copy = { ...bars, copiedTrackIds: song.tracks.map(({ id }) => id) };
  return joinBarSegments(song, [{ fromBar: 1, toBar: bars.toBar }, copy, getBarsAfter(song, bars)], task);
}

/** Inserts a copy of `region` after it, as a new section. */
export async function duplicateRegion(song: Song, region: Region, task: TaskOptions = {}): Promise<Song> {
  const bars = { fromBar: region.toBar + 1, toBar: region.toBar + countBars(region) };
  return addNumberedSection(ensureSection(await repeatBars(song, region, task), region), getBaseName(region), bars);
}

/** Makes `region` twice as long by repeating its notes. */
export async function doubleRegion(song: Song, region: Region, task: TaskOptions = {}): Promise<Song> {
  return ensureSection(await repeatBars(song, region, task), { ...region, toBar: region.toBar + countBars(region) });
}

/** Moves `region` so that it follows what is now bar `afterBar`, which is outside it. With 0, it starts the song. */
export function moveRegion(song: Song, region: Region, afterBar: number, task: TaskOptions = {}): Promise<Song> {
  const [first, second] =
    afterBar < region.fromBar
      ? [{ fromBar: afterBar + 1, toBar: region.fromBar - 1 }, region]
      : [region, { fromBar: region.toBar + 1, toBar: afterBar }];
  return joinBarSegments(song, [getBarsBefore(first), second, first, getBarsAfter(song, second)], task);
}

/** Deletes the bars of `region` with their notes, and closes the gap. */
export function deleteRegion(song: Song, region: Region, task: TaskOptions = {}): Promise<Song> {
  return joinBarSegments(song, [getBarsBefore(region), getBarsAfter(song, region)], task);
}

/** Starts a new section at `fromBar`, which lies in `region` after its first bar. */
export function splitRegion(song: Song, region: Region, fromBar: number): Song {
  const shortenedSong = ensureSection(song, { ...region, toBar: fromBar - 1 });
  return addNumberedSection(shortenedSong, getBaseName(region), { fromBar, toBar: region.toBar });
}

/** Appends a section of empty bars. */
export async function appendSection(song: Song, task: TaskOptions = {}): Promise<Song> {
  const { lengthBars } = song.project;
  const [lastRegion] = listRegions(song.project).slice(-1);
  const emptyBars = { fromBar: lengthBars + 1, toBar: lengthBars + NEW_SECTION_BAR_COUNT, copiedTrackIds: [] };
  const extendedSong = await joinBarSegments(song, [{ fromBar: 1, toBar: lengthBars }, emptyBars], task);
  return addNumberedSection(ensureSection(extendedSong, lastRegion), DEFAULT_SECTION_NAME, emptyBars);
}
