import { compareNaturally, foldCase } from './text';

const RESERVED_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\s*(\.|$))/i;

export function splitExtension(fileName: string): { baseName: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0
    ? { baseName: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex + 1).toLowerCase() }
    : { baseName: fileName, extension: '' };
}

/** Returns `path` up to and including its last `/`. */
export function getDirectoryPrefix(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

/** Returns the file name in `path` without its extension. */
export function getBaseName(path: string): string {
  return splitExtension(path.slice(getDirectoryPrefix(path).length)).baseName;
}

/** Sorts files, whose names are relative paths, in natural order of directory and then base name. */
export function sortByPath<File extends { name: string }>(files: readonly File[]): File[] {
  return files
    .map((file) => ({ file, directory: getDirectoryPrefix(file.name).slice(0, -1), baseName: getBaseName(file.name) }))
    .sort(
      (first, second) =>
        (first.directory === second.directory ? 0 : compareNaturally(first.directory, second.directory)) ||
        compareNaturally(first.baseName, second.baseName),
    )
    .map(({ file }) => file);
}

/** Converts `text` to part of a file name that is valid on FAT, APFS and ext4, of at most `maxByteCount` UTF-8 bytes. */
export function sanitizeFileName(text: string, maxByteCount = 200): string {
  const characters = [
    ...text
      .normalize('NFC')
      .replace(/[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff"*/:<>?\\|]/gu, '-')
      .replace(/^[.\s-]+/, '')
      .replace(RESERVED_DEVICE_NAME, '$1-'),
  ].slice(0, maxByteCount);
  const encoder = new TextEncoder();
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('').replace(/[.\s]+$/, '') || 'Untitled';
}

/** Returns a function that appends 2, 3, ... to a base name that it has returned before, ignoring case. */
export function createNameDeduplicator(
  appendNumber = (baseName: string, number: number) => `${baseName} ${number}`,
): (baseName: string) => string {
  const usedNames = new Set<string>();
  return (baseName) => {
    let name = baseName;
    for (let suffix = 2; usedNames.has(foldCase(name)); suffix++) name = appendNumber(baseName, suffix);
    usedNames.add(foldCase(name));
    return name;
  };
}

/** Splits `path` at `/` and `\`, without empty and `.` segments. */
export function splitPath(path: string): string[] {
  return path.split(/[/\\]/).filter((segment) => segment !== '' && segment !== '.');
}

/** Tests whether the relative `path` stays inside the directory that it is resolved against, on any platform. */
export function isContainedPath(path: string): boolean {
  return !/^([/\\]|[a-z]:)|\u0000/i.test(path) && !splitPath(path).includes('..');
}
