import * as z from 'zod';

import { foldCase } from '@/src/utils/text';

import { MAX_NAME_LENGTH } from './limits';

/** The name of a project, kit, pad, sample, track or section. Length counts code points. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

/** Converts any `text`, such as a file name, to a valid name that ends in `suffix`. */
export function createName(text: string, suffix = ''): string {
  const baseName =
    text
      .normalize('NFC')
      .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
      .trim() || 'Untitled';
  return (
    [...baseName]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}

/** Returns `text` as a valid name, with a number appended if `existingNames` has it. */
export function createUniqueName(text: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames.map(foldCase));
  let name = createName(text);
  for (let suffix = 2; usedNames.has(foldCase(name)); suffix++) name = createName(text, ` ${suffix}`);
  return name;
}
