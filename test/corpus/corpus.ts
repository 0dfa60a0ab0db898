import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY;
if (!CORPUS_DIRECTORY) throw new Error('CORPUS_DIRECTORY must name a directory with manifest.json');

/** Returns the manifest's entries of `kind`, each with its `absolutePath`. */
export function listCorpusEntries(kind) {
  const { files } = JSON.parse(readFileSync(resolve(CORPUS_DIRECTORY, 'manifest.json'), 'utf8'));
  return files
    .filter((entry) => entry.kind === kind)
    .map((entry) => ({ ...entry, absolutePath: resolve(CORPUS_DIRECTORY, entry.path) }));
}
