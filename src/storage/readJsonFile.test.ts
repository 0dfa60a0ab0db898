import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';

import { readJsonFile } from './readJsonFile';

const FAILURE = { code: 'corrupt', message: 'Damaged' };

async function readJson(text) {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeText('file', text);
  return readJsonFile(fileSystem, 'file', FAILURE);
}

for (const [size, padding] of [
  ['small', ''],
  ['streamed', ' '.repeat(2 ** 21 - 16)],
]) {
  test(`a ${size} file may have a byte order mark, any text and nulls`, async () => {
    assert.deepEqual(await readJson(`\ufeff${padding}{"name":"太鼓 \\"}, {","list":[{"tick":7.5,"pitch":null}]}\n`), {
      name: '太鼓 "}, {',
      list: [{ tick: 7.5 }],
    });
  });

  test(`a ${size} file that is truncated or malformed is refused`, async () => {
    for (const text of ['{"list":[1,', '{"name":"a', '{"a":1}}', '{a}'])
      await assert.rejects(readJson(padding + text), FAILURE);
  });
}
