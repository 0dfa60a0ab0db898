import * as z from 'zod';

import { UserError } from '@/src/utils/errors';

export type JsonObject = Record<string, unknown>;

/** Converts an unvalidated document to the next version. It must pass a malformed value through to validation. */
export type Migration = (document: JsonObject) => JsonObject;

/** `migrations[index]` converts version `index + 1`, so the current version is `migrations.length + 1`. */
export interface VersionedFormat<Value> {
  migrations: readonly Migration[];
  schema: z.ZodType<Value>;
}

/** A document that a later release wrote. It is never overwritten. */
export class NewerVersionError extends UserError {
  constructor() {
    super('newer-version', 'This was saved by a newer version of Chopwax. Update the app to open it.');
  }
}

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

export function getCurrentVersion({ migrations }: VersionedFormat<unknown>): number {
  return migrations.length + 1;
}

/** Returns `json` at the current version of `format`, unvalidated. Throws `NewerVersionError` or a `ZodError`. */
export function migrateDocument(format: VersionedFormat<unknown>, json: unknown): JsonObject {
  const { schemaVersion } = versionSchema.parse(json);
  if (schemaVersion > getCurrentVersion(format)) throw new NewerVersionError();
  return format.migrations
    .slice(schemaVersion - 1)
    .reduce((document, migrate) => migrate(document), json as JsonObject);
}

export function parseDocument<Value>(format: VersionedFormat<Value>, json: unknown): Value {
  return format.schema.parse(migrateDocument(format, json));
}

/** Validates `value` and returns it as JSON with the current version of `format`. */
export function serializeDocument<Value extends object>(format: VersionedFormat<Value>, value: Value): string {
  return JSON.stringify({ schemaVersion: getCurrentVersion(format), ...format.schema.parse(value) });
}
