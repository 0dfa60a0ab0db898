import { getBaseName, getDirectoryPrefix } from '@/src/utils/fileNames';
import { foldCase } from '@/src/utils/text';

/** The MPC2000 stores characters 9 to 16 of a name where a computer does not see them. */
export const SHORT_NAME_LENGTH = 8;

const foldName = (name: string) => foldCase(name).trim();
const shortenName = (foldedName: string) => foldedName.slice(0, SHORT_NAME_LENGTH).trimEnd();

/**
 * Returns a function that finds the file of a program's sample among `files`, whose names are relative paths. It tries
 * the full name and then the first 8 characters, first under the program's directory and then elsewhere. A file that
 * bears one of `referencedNames` never stands in for another name.
 */
export function createSampleFileFinder<File extends { name: string }>(
  files: readonly File[],
  referencedNames: readonly string[],
) {
  const reservedNames = new Set(referencedNames.map(foldName));
  const entriesByShortName = new Map<string, { file: File; name: string; directory: string }[]>();
  for (const file of files) {
    const name = foldName(getBaseName(file.name));
    const entries = entriesByShortName.get(shortenName(name)) ?? [];
    entries.push({ file, name, directory: getDirectoryPrefix(file.name) });
    entriesByShortName.set(shortenName(name), entries);
  }
  for (const entries of entriesByShortName.values())
    entries.sort((first, second) => first.directory.length - second.directory.length);

  return (sampleName: string, programPath: string): { file: File; isSubstitute: boolean } | null => {
    const name = foldName(sampleName);
    const programDirectory = getDirectoryPrefix(programPath);
    const allEntries = entriesByShortName.get(shortenName(name)) ?? [];
    const nearbyEntries = allEntries.filter(({ directory }) => directory.startsWith(programDirectory));
    for (const entries of [nearbyEntries, allEntries]) {
      const unreserved = entries.filter((entry) => !reservedNames.has(entry.name));
      const match =
        entries.find((entry) => entry.name === name) ??
        unreserved.find((entry) => name.startsWith(entry.name) || entry.name.startsWith(name)) ??
        (entries === nearbyEntries && unreserved.length === 1 && !allEntries.some((entry) => entry.name === name)
          ? unreserved[0]
          : null);
      if (match) return { file: match.file, isSubstitute: match.name !== name || entries !== nearbyEntries };
    }
    return null;
  };
}
