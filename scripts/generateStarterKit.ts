import { createNodeFileSystem } from '@/dev/node/nodeFileSystem';
import { createMemorySource } from '@/src/dsp/pcm';
import type { StarterSoundId } from '@/src/library/kits/starterKit';
import { writeWavFile } from '@/src/storage/audioFiles';

import {
  synthesizeClap,
  synthesizeClick,
  synthesizeCymbal,
  synthesizeDrum,
  synthesizeShaker,
  synthesizeSnare,
} from './synthesis/drums';
import { synthesizeBass, synthesizeKeys, synthesizeVowel } from './synthesis/instruments';
import { SAMPLE_RATE } from './synthesis/signal';

const SOUNDS: Record<StarterSoundId, Float32Array[]> = {
  kick: synthesizeDrum({}),
  snare: synthesizeSnare({}),
  closedHat: synthesizeCymbal({}),
  openHat: synthesizeCymbal({ decaySeconds: 0.16 }),
  rim: synthesizeClick({}),
  clap: synthesizeClap({}),
  shaker: synthesizeShaker({}),
  crash: synthesizeCymbal({ decaySeconds: 0.5, cutoffHz: 3600, pitchRatio: 1.47, noiseLevel: 2.6, isStereo: true }),
  bassF: synthesizeBass({ midiNote: 29 }),
  bassC: synthesizeBass({ midiNote: 36 }),
  bassDFlat: synthesizeBass({ midiNote: 37 }),
  tom: synthesizeDrum({ frequencyHz: 104, sweepRatio: 1.7, decaySeconds: 0.12, drive: 1.1 }),
  keysF: synthesizeKeys({ midiNotes: [53, 56, 60, 63, 67] }),
  keysC: synthesizeKeys({ midiNotes: [48, 55, 58, 63, 67] }),
  keysDFlat: synthesizeKeys({ midiNotes: [49, 56, 60, 63, 65] }),
  vox: synthesizeVowel({ midiNote: 68 }),
};

async function writeSounds(): Promise<void> {
  const fileSystem = createNodeFileSystem('assets/starter-kit');
  for (const [soundId, channels] of Object.entries(SOUNDS)) {
    await writeWavFile(fileSystem, `${soundId}.wav`, createMemorySource(channels, SAMPLE_RATE, 16));
  }
}

void writeSounds();
