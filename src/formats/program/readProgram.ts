import { UserError } from '@/src/utils/errors';

import { decodeLatin1, type ByteSource } from '../bytes';
import { MPC1000_SIGNATURE, mpc1000File } from './mpc1000Layout';
import { decodeMpc2000File, MPC2000_SIGNATURE } from './mpc2000Layout';
import type { Program } from './program';
import { AKAI_VERSIONS, convertMpc1000File, JJOS_VERSIONS } from './readMpc1000';
import { convertMpc2000File } from './readMpc2000';
import { decodeRecord } from './records';

/** More than a program of either layout has. */
const MAX_PROGRAM_BYTES = 2 ** 14;
const OTHER_LAYOUTS: [RegExp, string][] = [
  [/^\x07\x00/, 'an MPC3000 program'],
  [/^RIFF[^]{4}APRG/, 'an MPC4000 or S5000/S6000 program'],
  [/<\?xml|<MPCVObject/, 'an XPM program of a newer MPC'],
];

function createLayoutError(fileName: string, description: string): UserError {
  return new UserError(
    'unsupported-program',
    `“${fileName}” is ${description}. Chopwax reads drum programs of the MPC500, MPC1000, MPC2500, MPC2000 and MPC2000XL.`,
  );
}

/** Reads a program, identified by content. Throws a `UserError` that names `fileName` and any other known layout. */
export async function readProgram(source: ByteSource, fileName: string): Promise<Program> {
  const bytes = await source.readBytes(0, MAX_PROGRAM_BYTES);
  const header = decodeLatin1(bytes, 0, 64);
  if (header.startsWith(MPC1000_SIGNATURE, 4)) {
    const file = decodeRecord(mpc1000File, bytes);
    if (file && ![...AKAI_VERSIONS, ...JJOS_VERSIONS].includes(file.version))
      throw createLayoutError(fileName, `an MPC1000 program of version ${file.version.replace(/[^\w.]/g, '')}`);
    if (file && ![file.byteCount, source.byteCount].includes(mpc1000File.byteCount))
      throw createLayoutError(fileName, 'an MPC1000 program of another type, such as a keygroup program');
    if (file) return convertMpc1000File(file);
  } else if (header.startsWith(MPC2000_SIGNATURE)) {
    const file = decodeMpc2000File(bytes);
    if (file) return convertMpc2000File(file);
  } else if (bytes.length > 0) {
    throw createLayoutError(
      fileName,
      OTHER_LAYOUTS.find(([pattern]) => pattern.test(header))?.[1] ?? 'not a known kind of program',
    );
  }
  throw new UserError('corrupt-program', `“${fileName}” is incomplete and can’t be read.`);
}
