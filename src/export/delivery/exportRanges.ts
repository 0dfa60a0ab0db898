import type { ExportedFile, ExportOptions, ExportRange } from '@/src/model/exportJob';
import type { BarRange, Project, Section } from '@/src/model/project';
import { UserError } from '@/src/utils/errors';
import { createNameDeduplicator, sanitizeFileName } from '@/src/utils/fileNames';
import { formatCount } from '@/src/utils/text';

import type { RangeSchedule } from '../exportVoices';
import type { RangeLabel } from './exportNames';

interface RangeNames extends Pick<ExportedFile, 'section'> {
  label: RangeLabel;
}

export type PlannedRange = RangeSchedule & RangeNames;

type ResolvedRange = BarRange & Pick<ExportRange, 'sectionId'>;

export function isWholeSong({ lengthBars }: Project, { fromBar, toBar }: BarRange): boolean {
  return fromBar === 1 && toBar === lengthBars;
}

/** Returns the sections that overlap `bars`, by default the whole song, in song order and cut to those bars. */
export function listSections(project: Project, bars: BarRange = { fromBar: 1, toBar: project.lengthBars }): Section[] {
  return project.sections
    .map((section) => ({
      ...section,
      fromBar: Math.max(section.fromBar, bars.fromBar),
      toBar: Math.min(section.toBar, bars.toBar),
    }))
    .filter(({ fromBar, toBar }) => fromBar <= toBar)
    .sort((first, second) => first.fromBar - second.fromBar);
}

/** Returns the section that `range` names or, if it is a part of the song, has exactly the bars of. */
export function findRangeSection(project: Project, range: ResolvedRange): Section | undefined {
  return listSections(project).find(({ id, fromBar, toBar }) =>
    range.sectionId === undefined
      ? fromBar === range.fromBar && toBar === range.toBar && !isWholeSong(project, range)
      : id === range.sectionId,
  );
}

/** Returns the range that selects the bars of `range` now, and follows its section or the song's length afterwards. */
export function createTrackingRange(project: Project, range: ResolvedRange): ExportRange {
  const section = findRangeSection(project, range);
  if (section) return { sectionId: section.id };
  return isWholeSong(project, range) ? {} : { fromBar: range.fromBar, toBar: range.toBar };
}

/** Throws a `UserError` if `range` is not in the song. */
export function resolveBars(project: Project, range: ExportRange): BarRange {
  const { lengthBars } = project;
  const bars = range.sectionId === undefined ? range : listSections(project).find(({ id }) => id === range.sectionId);
  if (!bars)
    throw new UserError('missing-section', 'That section is no longer in the song. Choose another range to export.');
  const { fromBar = 1, toBar = lengthBars } = bars;
  if (fromBar > toBar || toBar > lengthBars) {
    throw new UserError(
      'invalid-range',
      `Bars ${fromBar}–${toBar} aren’t a range in this song, which has ${formatCount(lengthBars, 'bar')}.`,
    );
  }
  return { fromBar, toBar };
}

/** Returns the number of bars that `splitBySection` leaves out because no section has them. */
export function countSkippedBars(project: Project, options: ExportOptions): number {
  if (!options.splitBySection) return 0;
  const skippedFlags = new Array<boolean>(options.toBar + 1).fill(true, options.fromBar);
  for (const { fromBar, toBar } of project.sections) skippedFlags.fill(false, fromBar, toBar + 1);
  return skippedFlags.filter(Boolean).length;
}

export function getRangeLabel(project: Project, options: ExportOptions): RangeLabel {
  const { fromBar, toBar, tailMode } = options;
  const name =
    findRangeSection(project, options)?.name ?? (fromBar === toBar ? `Bar${fromBar}` : `Bars${fromBar}-${toBar}`);
  return { name: isWholeSong(project, options) ? null : name, isLoop: tailMode === 'wrap' };
}

/** Returns the one range of `options` or, with `splitBySection`, one for each section in it. */
export function listRanges(project: Project, options: ExportOptions): (RangeNames & { bars: BarRange })[] {
  const label = getRangeLabel(project, options);
  if (!options.splitBySection) return [{ bars: options, label }];
  const sections = listSections(project, options);
  if (sections.length === 0)
    throw new UserError('no-sections', 'These bars have no sections. Add some in the Sequencer, or export one range.');
  const deduplicateName = createNameDeduplicator();
  const digitCount = Math.max(2, String(sections.length).length);
  return sections.map(({ id, name: sectionName, fromBar, toBar }, index) => {
    const name = deduplicateName(sectionName);
    const directoryName = `${String(index + 1).padStart(digitCount, '0')}_${sanitizeFileName(name)}`;
    return { bars: { fromBar, toBar }, label: { ...label, name }, section: { id, name, directoryName } };
  });
}
