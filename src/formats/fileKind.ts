import { splitExtension, splitPath } from '@/src/utils/fileNames';

import { decodeLatin1, type ByteSource } from './bytes';

export type FileKind =
  'sound' | 'compressed-sound' | 'program' | 'foreign-instrument' | 'midi' | 'zip' | 'backup' | 'other';

const KINDS_BY_EXTENSION: [RegExp, FileKind][] = [
  [/^(wave?|bwf|aif[fc]?|flac|snd|og[ga]|opus)$/, 'sound'],
  [/^(mp[34]|m4[av]|mov|aac|caf|wma|rx2)$/, 'compressed-sound'],
  [/^(pgm|xpm|akp)$/, 'program'],
  [/^(sfz|sf2|exs|nki|adg|dspreset)$/, 'foreign-instrument'],
  [/^(midi?|rmi|smf|kar)$/, 'midi'],
  [/^zip$/, 'zip'],
  [/^chopwax$/, 'backup'],
];
const KINDS_BY_SIGNATURE: [RegExp, FileKind][] = [
  [/^(RIFF|RF64|BW64)[^]{4}WAVE|^FORM[^]{4}AIF[FC]|^\x01[\x02\x04][ -~]{16}\x00/, 'sound'],
  [/^[^]{4}MPC1000 PGM|^\x07\x04[^]\x00/, 'program'],
  [/^MThd|^RIFF[^]{4}RMID/, 'midi'],
  [/^PK(\x03\x04|\x05\x06)/, 'zip'],
];
const SIGNATURE_BYTES = 20;

const findKind = (kinds: [RegExp, FileKind][], text: string) => kinds.find(([pattern]) => pattern.test(text))?.[1];

/** Tests whether the relative `path` is an operating system's metadata or lies in a hidden directory such as a trash. */
export function isSystemFile(path: string): boolean {
  const segments = splitPath(path);
  return segments.some((segment, index) =>
    index === segments.length - 1 ? segment.startsWith('._') : /^(\.[^.]|__MACOSX$|\$RECYCLE\.BIN$)/i.test(segment),
  );
}

export function getKindByExtension(fileName: string): FileKind {
  return findKind(KINDS_BY_EXTENSION, splitExtension(fileName).extension) ?? 'other';
}

export async function readKindBySignature(source: ByteSource): Promise<FileKind | undefined> {
  return findKind(KINDS_BY_SIGNATURE, decodeLatin1(await source.readBytes(0, SIGNATURE_BYTES), 0, SIGNATURE_BYTES));
}
