import { arrayOf, BufferReader, BufferWriter, chars, u8, type ISerialInput, type ISerialOutput } from 'typed-binary';

import { PAD_COUNT } from '@/src/model/limits';

export const HARDWARE_NAME_LENGTH = 16;

interface Codec<Value> {
  read(input: ISerialInput): Value;
  write(output: ISerialOutput, value: Value): void;
}

type Field<Value> = readonly [offset: number, codec: Codec<Value>, defaultValue: NoInfer<Value>];

/** Defines a record of `byteCount` bytes. Bytes that no field covers are ignored when read and left zero when written. */
export function defineRecord<Values extends object>(
  byteCount: number,
  fields: { [Name in keyof Values]: Field<Values[Name]> },
) {
  const names = Object.keys(fields) as (keyof Values)[];
  function forEachField(stream: ISerialInput | ISerialOutput, visitField: (name: keyof Values) => void): void {
    const startOffset = stream.currentByteOffset;
    for (const name of names) {
      stream.seekTo(startOffset + fields[name][0]);
      visitField(name);
    }
    stream.seekTo(startOffset + byteCount);
  }
  return {
    byteCount,
    defaults: Object.fromEntries(names.map((name) => [name, fields[name][2]])) as Values,
    read(input: ISerialInput): Values {
      const values = {} as Values;
      forEachField(input, (name) => (values[name] = fields[name][1].read(input)));
      return values;
    },
    write(output: ISerialOutput, values: Values): void {
      forEachField(output, (name) => fields[name][1].write(output, values[name]));
    },
  };
}

/** Defines a field of `count` consecutive records. */
export function defineArrayField<Value>(
  offset: number,
  record: Codec<Value> & { defaults: Value },
  count: number,
): Field<Value[]> {
  const codec: Codec<Value[]> = {
    read: (input) => Array.from({ length: count }, () => record.read(input)),
    write: (output, values) => values.forEach((value) => record.write(output, value)),
  };
  return [offset, codec, new Array<Value>(count).fill(record.defaults)];
}

export function defineBytesField(offset: number, defaultValues: number[]): Field<number[]> {
  return [offset, arrayOf(u8, defaultValues.length), defaultValues];
}

export function definePadNotesField(offset: number): Field<number[]> {
  return defineBytesField(offset, new Array<number>(PAD_COUNT).fill(0));
}

/** A name ends at its first NUL; hardware leaves parts of earlier names after it. */
export function defineNameField(offset: number, padding: string): Field<string> {
  const characters = chars(HARDWARE_NAME_LENGTH);
  const codec: Codec<string> = {
    read: (input) => characters.read(input).split('\0')[0].trim(),
    write: (output, name) => characters.write(output, name.padEnd(HARDWARE_NAME_LENGTH, padding)),
  };
  return [offset, codec, ''];
}

/** Returns null if `bytes` ends before the record at `byteOffset` does. */
export function decodeRecord<Value>(
  record: Codec<Value> & { byteCount: number },
  bytes: Uint8Array,
  byteOffset = 0,
): Value | null {
  if (byteOffset + record.byteCount > bytes.length) return null;
  return record.read(new BufferReader(bytes, { endianness: 'little', byteOffset }));
}

export function encodeRecord<Value>(record: Codec<Value> & { byteCount: number }, value: Value): Uint8Array {
  const bytes = new Uint8Array(record.byteCount);
  record.write(new BufferWriter(bytes, { endianness: 'little' }), value);
  return bytes;
}
