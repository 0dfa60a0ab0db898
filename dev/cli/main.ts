import { constants, existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listFilesRecursively } from '@/src/storage/files';
import { openLibrary } from '@/src/storage/library';
import { getUserMessage, UserError } from '@/src/utils/errors';

import { createNodeServices } from '../node/createNodeServices';
import { createNodeFileSystem } from '../node/nodeFileSystem';
import { isPhoneEngineSelected, loadPhoneAudioEngine } from '../node/phoneAudioEngine';
import { analyzeCommand } from './analyzeCommand';
import type { Command } from './command';
import { exportCommand } from './exportCommand';
import { exportKitCommand } from './exportKitCommand';
import { exportMidiCommand } from './exportMidiCommand';
import { importCommand } from './importCommand';

const STAGING_DIRECTORY = 'output';
const COMMANDS = new Map<string, Command>([
  ['export', exportCommand],
  ['import', importCommand],
  ['analyze', analyzeCommand],
  ['export-midi', exportMidiCommand],
  ['export-kit', exportKitCommand],
]);

function getUsage(): string {
  return [
    'Usage:',
    ...[...COMMANDS].map(([verb, { parameters }]) => `  npm run -s cli -- ${verb} ${parameters.join(' ')}`),
  ].join('\n');
}

async function runCli([verb, ...commandArguments]: string[]): Promise<void> {
  const command = COMMANDS.get(verb);
  if (!command || commandArguments.length < command.parameters.filter((name) => name.startsWith('<')).length) {
    throw new UserError('usage', getUsage());
  }
  const phoneEngine = isPhoneEngineSelected() ? loadPhoneAudioEngine() : null;
  const rootDirectory = await mkdtemp(join(tmpdir(), 'chopwax-cli-'));
  try {
    const services = createNodeServices(createNodeFileSystem(rootDirectory));
    const library = await openLibrary({ ...services, audioBackend: (phoneEngine ?? services).audioBackend });
    await command.runCommand(library, STAGING_DIRECTORY, commandArguments);
    if (!command.getOutputDirectory) return;
    const outputDirectory = command.getOutputDirectory(commandArguments);
    const outputPaths = (await listFilesRecursively(library.fileSystem, STAGING_DIRECTORY)).map((path) =>
      join(outputDirectory, path),
    );
    const existingPath = outputPaths.find((path) => existsSync(path));
    if (existingPath) throw new UserError('output-exists', `${existingPath} already exists. Nothing was written.`);
    await cp(join(rootDirectory, STAGING_DIRECTORY), outputDirectory, {
      recursive: true,
      mode: constants.COPYFILE_FICLONE,
    });
    console.log(outputPaths.join('\n'));
  } finally {
    phoneEngine?.close();
    await rm(rootDirectory, { recursive: true, force: true });
  }
}

runCli(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getUserMessage(error));
  process.exitCode = 1;
});
