import { openAudio } from '@/src/formats/audio/openAudio';
import { createByteSource } from '@/src/formats/bytes';
import { createKit, getSampleIds, type Kit } from '@/src/model/kit';
import { createSamplePad, getFirstSample, type Pad } from '@/src/model/pad';
import type { Library } from '@/src/storage/library';
import { createSerialQueue } from '@/src/utils/tasks';

import { withSampleRollback } from '../samples/importAudio';
import { addKit } from './manageKits';

/** A new set of sounds takes a new id, so that a library keeps the kit that an earlier release installed. */
const STARTER_KIT_ID = 'c0ffee00-0000-4000-8000-000000000002';
export const STARTER_LOOP_BPM = 98;
export const STARTER_SWING = 57;
const HAT = { muteGroup: 1 } as const;
const LOOP = { sourceBpm: STARTER_LOOP_BPM, tempoMode: 'repitch', voiceMode: 'mono' } as const;

type StarterPad = Partial<Pad> & { name: string };

/** The bundled sounds in pad order, by asset name. scripts/generateStarterKit.ts synthesizes them. */
const STARTER_PADS = {
  kick: { name: 'Kick', level: 0.8 },
  snare: { name: 'Snare', level: 0.65 },
  closedHat: { name: 'Closed Hat', level: 0.35, pan: 0.3, ...HAT },
  openHat: { name: 'Open Hat', level: 0.3, pan: 0.3, ...HAT },
  rim: { name: 'Rim', level: 0.4, pan: -0.2 },
  clap: { name: 'Clap', level: 0.55 },
  shaker: { name: 'Shaker', level: 0.25, pan: -0.55 },
  crash: { name: 'Crash', level: 0.35 },
  bass: { name: '808', level: 0.45, voiceMode: 'mono' },
  keys: { name: 'Keys', level: 0.3, playMode: 'gate', releaseMs: 180 },
  bell: { name: 'Bell', level: 0.3 },
  tom: { name: 'Tom', level: 0.5, pan: 0.25 },
  drumBreak: { name: 'Break', level: 0.7, ...LOOP },
  strings: { name: 'Strings', level: 0.3, playMode: 'gate', releaseMs: 400 },
  riser: { name: 'Riser', level: 0.3, ...LOOP },
  vox: { name: 'Vox', level: 0.3 },
} satisfies Record<string, StarterPad>;

export type StarterSoundId = keyof typeof STARTER_PADS;
export const STARTER_SOUND_IDS = Object.keys(STARTER_PADS) as StarterSoundId[];

const enqueueInstallation = createSerialQueue();

/** Returns the pads of `kit` whose sound can be read, by pad index. */
async function findReadablePads({ samples }: Library, kit: Kit): Promise<Map<number, Pad>> {
  await samples.loadItems(getSampleIds([kit]));
  const pads = new Map<number, Pad>();
  await Promise.allSettled(
    kit.pads.map((pad) => {
      const sample = getFirstSample(pad, samples.getState().items);
      return sample && samples.verifyAudio(sample).then(() => pads.set(pad.index, pad));
    }),
  );
  return pads;
}

/** Returns the starter kit from the library, first storing it and any of its sounds that is missing or corrupt. */
export function installStarterKit(
  library: Library,
  readSound: (soundId: StarterSoundId) => Promise<Uint8Array>,
): Promise<Kit> {
  return enqueueInstallation(async () => {
    await library.kits.loadItems([STARTER_KIT_ID]);
    const installedKit = library.kits.getState().items.get(STARTER_KIT_ID);
    const readablePads = installedKit && (await findReadablePads(library, installedKit));
    if (installedKit && readablePads?.size === STARTER_SOUND_IDS.length) return installedKit;
    if (library.kits.getState().readFailures.get(STARTER_KIT_ID) === 'corrupt')
      await library.kits.deleteItem(STARTER_KIT_ID);

    const files = await Promise.all(STARTER_SOUND_IDS.map(readSound));
    return withSampleRollback(library, async ({ samples }) => {
      const pads = [...(readablePads?.values() ?? [])];
      for (const [index, soundId] of STARTER_SOUND_IDS.entries()) {
        if (readablePads?.has(index)) continue;
        const { name, ...parameters }: StarterPad = STARTER_PADS[soundId];
        const sample = await samples.createSample(
          { name, source: 'factory', bpm: parameters.sourceBpm },
          await openAudio(createByteSource(files[index]), name),
        );
        pads.push({ ...createSamplePad(index, sample), ...parameters });
      }
      return addKit(library, { ...createKit('Starter kit', 'factory', pads), id: STARTER_KIT_ID });
    });
  });
}
