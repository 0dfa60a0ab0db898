import * as z from 'zod';

import {
  EXPORT_PRESETS,
  exportPreferencesSchema,
  matchesPreset,
  projectExportRangeSchema,
} from '@/src/model/exportJob';
import type { KeyValueStore } from '@/src/platform/device';
import { createStore, patchState, type ReadableStore } from '@/src/utils/store';

const STORAGE_KEY = 'chopwax.settings';
export const MAX_LATENCY_OFFSET_MS = 500;

const samplerOptionsSchema = z.object({
  sourceId: z.string().nullable().catch(null),
  channelCount: z.literal([1, 2]).catch(1),
  /** Null until a sampler option is changed. */
  thresholdDecibels: z.int().negative().nullable().catch(null),
});

/** Preferences that were stored without a loudness target take that of their preset. */
const storedExportPreferencesSchema = exportPreferencesSchema
  .extend({ loudnessTarget: exportPreferencesSchema.shape.loudnessTarget.unwrap().optional() })
  .transform(({ loudnessTarget, ...fields }) => {
    const preferences = { ...fields, loudnessTarget: loudnessTarget ?? null };
    if (loudnessTarget !== undefined || !matchesPreset(preferences, 'song')) return preferences;
    return { ...preferences, loudnessTarget: EXPORT_PRESETS.song.loudnessTarget };
  });

/** A missing or invalid value takes its default without affecting the others. */
const settingsSchema = z.object({
  isMetronomeEnabled: z.boolean().catch(true),
  countInBars: z.literal([0, 1, 2]).catch(1),
  isHapticsEnabled: z.boolean().catch(true),
  isFullLevel: z.boolean().catch(false),
  latencyOffsetMs: z.number().min(0).max(MAX_LATENCY_OFFSET_MS).catch(0),
  samplerOptions: samplerOptionsSchema.catch(() => samplerOptionsSchema.parse({})),
  exportPreferences: storedExportPreferencesSchema.catch(() => exportPreferencesSchema.parse(EXPORT_PRESETS.song)),
  /** The range last chosen, in any project. */
  exportRange: projectExportRangeSchema.nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends ReadableStore<Settings> {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

function parseSettings(text: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(text ?? '{}'));
  } catch (error) {
    console.warn(`The value of ${STORAGE_KEY} is not a JSON object; using the default settings`, error);
    return settingsSchema.parse({});
  }
}

export async function openSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const store = createStore(parseSettings(await keyValueStore.getItem(STORAGE_KEY)));
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateSettings(changes) {
      patchState(store, changes);
      return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
}
