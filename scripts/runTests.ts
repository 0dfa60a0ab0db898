import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/* Usage: runTests.ts <fileSuffix> <directory>... Node 20's test runner does not expand globs. */

const FILE_TIMEOUT_MS = 600_000;

const [fileSuffix, ...directories] = process.argv.slice(2);
const testPaths = directories.flatMap((directory) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(fileSuffix))
    .map((path) => join(directory, path)),
);
if (testPaths.length === 0) throw new Error(`No file ending in ${fileSuffix} under ${directories.join(', ')}`);

const nodeArguments = [
  '--import',
  'tsx',
  '--disable-warning=ExperimentalWarning',
  '--test',
  '--test-reporter=spec',
  `--test-timeout=${FILE_TIMEOUT_MS}`,
  ...testPaths,
];
process.exitCode = spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' }).status ?? 1;
