import { foldCase } from './text';

const RESERVED_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\s*(\.|$))/i;

export function splitExtension(fileName: string): { baseName: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0
    ? { baseName: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex + 1).toLowerCase() }
    : { baseName: fileName, extension: '' };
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

/** Returns a function that appends ` 2`, ` 3`, ... to a base name that it has returned before, ignoring case. */
export function createNameDeduplicator(): (baseName: string) => string {
  const usedNames = new Set<string>();
  return (baseName) => {
    let name = baseName;
    for (let suffix = 2; usedNames.has(foldCase(name)); suffix++) name = `${baseName} ${suffix}`;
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
