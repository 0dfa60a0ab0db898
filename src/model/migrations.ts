import type { JsonObject, Migration } from './versionedFormat';

/*
 * The migration chain of each stored document. A migration spells out its values and imports no schema or default, so
 * that a later change to those cannot alter what an earlier file means.
 */

const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const addFields =
  (fields: JsonObject): Migration =>
  (document) => ({ ...fields, ...document });

/** Applies each migration to the object under its key, or to each object of the array there. */
const migrateChildren =
  (migrationsByKey: Record<string, Migration>): Migration =>
  (document) => {
    const result = { ...document };
    for (const [key, migrate] of Object.entries(migrationsByKey)) {
      const migrateChild = (child: unknown) => (isObject(child) ? migrate(child) : child);
      const value = document[key];
      result[key] = Array.isArray(value) ? value.map(migrateChild) : migrateChild(value);
    }
    return result;
  };

/** For a version whose new fields are absent in every earlier document, or have a neutral zero as their default. */
const keepDocument: Migration = (document) => document;

const migrateProjectToVersion2 = addFields({
  reverb: { decaySeconds: 1.8 },
  delay: { timeTicks: 720, feedback: 0.35 },
});
const migrateKitToVersion2 = migrateChildren({ pads: addFields({ tempoMode: 'off' }) });
const migrateSongToVersion2 = migrateChildren({
  project: migrateProjectToVersion2,
  kits: migrateKitToVersion2,
  tracks: addFields({ pan: 0, filter: 0, reverbSend: 0, delaySend: 0, automation: {} }),
});
const migrateExportJobToVersion2: Migration = (job) => ({
  loudnessTarget: null,
  splitBySection: false,
  ...migrateChildren({ project: migrateProjectToVersion2, files: addFields({ frameCount: job.frameCount }) })(job),
});

export const PROJECT_MIGRATIONS = [migrateSongToVersion2];
export const NOTE_PAGE_MIGRATIONS = [keepDocument];
export const KIT_MIGRATIONS = [migrateKitToVersion2];
export const SAMPLE_MIGRATIONS = [keepDocument];
export const EXPORT_JOB_MIGRATIONS = [migrateExportJobToVersion2];
export const ARCHIVE_MIGRATIONS = [migrateSongToVersion2];
