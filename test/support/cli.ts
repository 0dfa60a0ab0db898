import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function runCli(...cliArguments) {
  return spawnSync(process.execPath, ['dev/cli/start.cjs', ...cliArguments], { encoding: 'utf8' });
}

/** Returns a directory that is deleted when the test of `context` ends. */
export function createTestDirectory(context) {
  const directory = mkdtempSync(join(tmpdir(), 'chopwax-test-'));
  context.after(() => rmSync(directory, { recursive: true }));
  return directory;
}
