import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { checkPermissions } from './checkPermissions';
import { runExpo } from './runExpo';

const BUNDLE_DIRECTORY = 'build/mobile';

function exportBundles(): void {
  // hermesc is distributed for x86-64 Linux and for macOS only.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpo(
    '.',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    BUNDLE_DIRECTORY,
    ...bytecodeArguments,
  );
  const mapPaths = readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith('.map'),
  );
  if (mapPaths.length < 2)
    throw new Error(`Expected a source map per platform in ${BUNDLE_DIRECTORY}, found ${mapPaths.length}`);
  for (const mapPath of mapPaths) {
    const { sources } = JSON.parse(readFileSync(join(BUNDLE_DIRECTORY, mapPath), 'utf8')) as { sources: string[] };
    if (!sources.includes('/index.tsx'))
      throw new Error(`${mapPath} does not list /index.tsx, so its paths cannot be checked`);
    const forbiddenSources = sources.filter((source) => /^\/(dev|server|test)\//.test(source));
    if (forbiddenSources.length > 0) throw new Error(`${mapPath} contains ${forbiddenSources.join(', ')}`);
    console.log(`${mapPath}: ${sources.length} modules, none from dev/, server/ or test/`);
  }
}

/** Runs the config plugins on a temporary copy, which keeps ios/ and android/ out of the repository. */
function generateNativeProjects(): void {
  const directory = mkdtempSync(join(tmpdir(), 'chopwax-prebuild-'));
  try {
    for (const name of readdirSync('.').filter((entry) =>
      /^(assets|modules|scripts|[^.].*\.(json|js|ts|tsx|plist))$/.test(entry),
    )) {
      cpSync(name, join(directory, name), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
    runExpo(directory, 'prebuild', '--no-install');
    checkPermissions(directory);
    console.log('Generated the iOS and Android projects, with the expected permissions and no background mode');
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

exportBundles();
generateNativeProjects();
