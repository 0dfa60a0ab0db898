import { openAudio } from '@/src/formats/audio/openAudio';
import { createByteSource } from '@/src/formats/bytes';
import { createKit, type Kit } from '@/src/model/kit';
import { createSamplePad, type Pad } from '@/src/model/pad';
import type { Library } from '@/src/storage/library';
import { createSerialQueue } from '@/src/utils/tasks';

import { withSampleRollback } from '../samples/importAudio';

const STARTER_KIT_ID = 'c0ffee00-0000-4000-8000-000000000001';
const HAT = { muteGroup: 1 } as const;
const BASS = { muteGroup: 2, voiceMode: 'mono' } as const;
const KEYS = { muteGroup: 3, voiceMode: 'mono' } as const;

/** The bundled sounds in pad order, by asset name. scripts/generateStarterKit.ts synthesizes them. */
const STARTER_PADS = {
  kick: { name: 'Kick', level: 0.8 },
  snare: { name: 'Snare', level: 0.65 },
  closedHat: { name: 'Closed Hat', level: 0.35, pan: 0.15, ...HAT },
  openHat: { name: 'Open Hat', level: 0.3, pan: 0.15, ...HAT },
  rim: { name: 'Rim', level: 0.4, pan: -0.2 },
  clap: { name: 'Clap', level: 0.55 },
  shaker: { name: 'Shaker', level: 0.25, pan: -0.35 },
  crash: { name: 'Crash', level: 0.35 },
  bassF: { name: '808 F', level: 0.5, ...BASS },
  bassC: { name: '808 C', level: 0.5, ...BASS },
  bassDFlat: { name: '808 Db', level: 0.5, ...BASS },
  tom: { name: 'Tom', level: 0.5, pan: 0.25 },
  keysF: { name: 'Keys Fm', level: 0.45, ...KEYS },
  keysC: { name: 'Keys Cm', level: 0.45, ...KEYS },
  keysDFlat: { name: 'Keys Db', level: 0.45, ...KEYS },
  vox: { name: 'Vox', level: 0.3 },
} satisfies Record<string, Partial<Pad> & { name: string }>;

export type StarterSoundId = keyof typeof STARTER_PADS;
export const STARTER_SOUND_IDS = Object.keys(STARTER_PADS) as StarterSoundId[];

const enqueueInstallation = createSerialQueue();

/** Returns the starter kit from the library, storing it and its samples first if necessary. */
export function installStarterKit(
  library: Library,
  readSound: (soundId: StarterSoundId) => Promise<Uint8Array>,
): Promise<Kit> {
  return enqueueInstallation(async () => {
    await library.kits.loadItems([STARTER_KIT_ID]);
    const installedKit = library.kits.getState().items.get(STARTER_KIT_ID);
    if (installedKit) return installedKit;
    if (library.kits.getState().readFailures.get(STARTER_KIT_ID) === 'corrupt')
      await library.kits.deleteItem(STARTER_KIT_ID);

    const files = await Promise.all(STARTER_SOUND_IDS.map(readSound));
    return withSampleRollback(library, async ({ samples, kits }) => {
      const pads: Pad[] = [];
      for (const [index, soundId] of STARTER_SOUND_IDS.entries()) {
        const { name, ...parameters } = STARTER_PADS[soundId];
        const sample = await samples.createSample(
          { name, source: 'factory' },
          await openAudio(createByteSource(files[index]), name),
        );
        pads.push({ ...createSamplePad(index, sample), ...parameters });
      }
      const kit = { ...createKit('Starter kit', 'factory', pads), id: STARTER_KIT_ID };
      await kits.saveItem(kit.id, kit);
      return kit;
    });
  });
}
