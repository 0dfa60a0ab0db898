import { JSONParser } from '@streamparser/json';

import { parseExternalJson } from '@/src/model/validation';
import type { FileSystem } from '@/src/platform/fileSystem';
import { UserError } from '@/src/utils/errors';
import { withResource, yieldIfDue } from '@/src/utils/tasks';

/** `JSON.parse` reads this much in one time slice, and on Hermes is many times faster than the streaming parser. */
const MAX_UNSTREAMED_BYTES = 1.5e6;
const CHUNK_BYTES = 2 ** 18;
const SLICE_BYTES = 2 ** 13;

/** As `parseExternalJson`, for a file of any size and without blocking the UI. */
export function readJsonFile(
  fileSystem: FileSystem,
  path: string,
  { code, message }: Pick<UserError, 'code' | 'message'>,
  signal?: AbortSignal,
): Promise<unknown> {
  return withResource(fileSystem.openReader(path), async (reader) => {
    if (reader.byteCount <= MAX_UNSTREAMED_BYTES)
      return parseExternalJson(await fileSystem.readText(path), code, message);
    const parser = new JSONParser();
    let json: unknown;
    parser.onValue = ({ value, key, parent }) => {
      if (!parent) json = value;
      else if (value === null) Reflect.deleteProperty(parent, String(key));
    };
    parser.onError = (cause) => {
      throw new UserError(code, message, { cause });
    };
    for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTES) {
      const chunk = await reader.readBytes(offset, CHUNK_BYTES);
      for (let index = 0; index < chunk.length; index += SLICE_BYTES) {
        parser.write(chunk.subarray(index, index + SLICE_BYTES));
        await yieldIfDue(signal);
      }
    }
    if (!parser.isEnded) parser.end();
    return json;
  });
}
