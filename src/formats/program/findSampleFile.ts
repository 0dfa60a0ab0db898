import { getBaseName, getDirectoryPrefix } from '@/src/utils/fileNames';
import { foldCase } from '@/src/utils/text';

import { HARDWARE_NAME_LENGTH } from './records';

/** The MPC2000 stores characters 9 to 16 of a name where a computer does not see them. */
export const SHORT_NAME_LENGTH = 8;

const foldName = (name: string) => foldCase(name).trim();
const truncateName = (foldedName: string, length: number) => foldedName.slice(0, length).trimEnd();
const isTruncationOf = (shortName: string, longName: string) =>
  [SHORT_NAME_LENGTH, HARDWARE_NAME_LENGTH].some((length) => truncateName(longName, length) === shortName);

/**
 * Returns a function that finds the file of a program's sample among `files`, whose names are relative paths: first
 * under the program's directory, then elsewhere. Without a file of the same name, it accepts the only file for which
 * one name is the other cut to 8 or 16 characters. A file named in `referencedNames` replaces no other.
 */
export function createSampleFileFinder<File extends { name: string }>(
  files: readonly File[],
  referencedNames: readonly string[],
) {
  const reservedNames = new Set(referencedNames.map(foldName));
  const entriesByShortName = new Map<string, { file: File; name: string; directory: string }[]>();
  for (const file of files) {
    const name = foldName(getBaseName(file.name));
    const shortName = truncateName(name, SHORT_NAME_LENGTH);
    const entries = entriesByShortName.get(shortName) ?? [];
    entries.push({ file, name, directory: getDirectoryPrefix(file.name) });
    entriesByShortName.set(shortName, entries);
  }
  for (const entries of entriesByShortName.values())
    entries.sort((first, second) => first.directory.length - second.directory.length);

  return (sampleName: string, programPath: string): { file: File; isSubstitute: boolean } | null => {
    const name = foldName(sampleName);
    const programDirectory = getDirectoryPrefix(programPath);
    const allEntries = entriesByShortName.get(truncateName(name, SHORT_NAME_LENGTH)) ?? [];
    const nearbyEntries = allEntries.filter(({ directory }) => directory.startsWith(programDirectory));
    for (const entries of [nearbyEntries, allEntries]) {
      const exactMatch = entries.find((entry) => entry.name === name);
      if (exactMatch) return { file: exactMatch.file, isSubstitute: entries !== nearbyEntries };
      const matches = entries.filter(
        (entry) =>
          !reservedNames.has(entry.name) && (isTruncationOf(entry.name, name) || isTruncationOf(name, entry.name)),
      );
      if (matches.length === 1) return { file: matches[0].file, isSubstitute: true };
    }
    return null;
  };
}
