import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

const BUILD_DIRECTORY = 'build/native-audio';

const runCmake = (...cmakeArguments: string[]) =>
  execFileSync('cmake', cmakeArguments, { stdio: ['ignore', 'ignore', 'inherit'] });

console.log(`Building the phone's audio engine and the MP3 core in ${BUILD_DIRECTORY}`);
runCmake(
  '-S',
  'test/native/harness',
  '-B',
  BUILD_DIRECTORY,
  `-DNODE_MODULES_DIRECTORY=${resolve('node_modules')}`,
  `-DNODE_INCLUDE_DIRECTORY=${resolve(process.execPath, '../../include/node')}`,
);
runCmake('--build', BUILD_DIRECTORY, '--parallel', String(availableParallelism()));
