import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome on `PATH`. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const path =
    process.env.CHROMIUM_PATH ??
    PROGRAM_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(existsSync);
  if (!path) throw new Error(`None of ${PROGRAM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return path;
}
