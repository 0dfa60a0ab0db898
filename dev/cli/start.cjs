const { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } = require('node:fs');
const { resolve } = require('node:path');

/* Runs main.ts from a cached bundle, which starts several times faster than loading each TypeScript module. */

const ROOT_DIRECTORY = resolve(__dirname, '../..');
const BUILD_DIRECTORY = resolve(ROOT_DIRECTORY, 'build/cli');
const BUNDLE_PATH = resolve(BUILD_DIRECTORY, 'main.cjs');
const INPUTS_PATH = resolve(BUILD_DIRECTORY, 'inputs.json');

const getChangeTime = (path) => statSync(resolve(ROOT_DIRECTORY, path), { throwIfNoEntry: false })?.ctimeMs;

function isBundleCurrent() {
  if (!existsSync(BUNDLE_PATH) || !existsSync(INPUTS_PATH)) return false;
  return JSON.parse(readFileSync(INPUTS_PATH, 'utf8')).every(
    ({ path, changeTime }) => getChangeTime(path) === changeTime,
  );
}

/** Another CLI process may be reading `path`. */
function writeFileAtomically(path, content) {
  writeFileSync(`${path}.${process.pid}`, content);
  renameSync(`${path}.${process.pid}`, path);
}

function buildBundle() {
  const { outputFiles, metafile } = require('esbuild').buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/cli/main.ts'],
    bundle: true,
    minify: true,
    platform: 'node',
    // A native addon, and the large packages that only imports load.
    external: ['node-web-audio-api', '@zip.js/zip.js', 'mediabunny', '@audio/decode-aac', 'ogg-opus-decoder'],
    metafile: true,
    write: false,
  });
  const inputs = Object.keys(metafile.inputs).map((path) => ({ path, changeTime: getChangeTime(path) }));
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  writeFileAtomically(BUNDLE_PATH, outputFiles[0].contents);
  writeFileAtomically(INPUTS_PATH, JSON.stringify(inputs));
}

if (!isBundleCurrent()) buildBundle();
require(BUNDLE_PATH);
