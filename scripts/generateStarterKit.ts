import { createNodeFileSystem } from '@/dev/node/nodeFileSystem';
import { createMemorySource } from '@/src/dsp/pcm';
import { STARTER_LOOP_BPM, STARTER_SWING, type StarterSoundId } from '@/src/library/kits/starterKit';
import { writeWavFile } from '@/src/storage/audioFiles';

import { synthesizeBreak } from './synthesis/drumBreak';
import {
  synthesizeClap,
  synthesizeClick,
  synthesizeCymbal,
  synthesizeDrum,
  synthesizeShaker,
  synthesizeSnare,
} from './synthesis/drums';
import {
  synthesizeBass,
  synthesizeKeys,
  synthesizePiano,
  synthesizeRiser,
  synthesizeStrings,
  synthesizeVowel,
} from './synthesis/instruments';
import { SAMPLE_RATE } from './synthesis/signal';

const SOUNDS: Record<StarterSoundId, Float32Array[]> = {
  kick: synthesizeDrum({ frequencyHz: 55, sweepRatio: 5, decaySeconds: 0.06, clickLevel: 0.8, drive: 3 }),
  snare: synthesizeSnare({}),
  closedHat: synthesizeCymbal({}),
  openHat: synthesizeCymbal({ decaySeconds: 0.16 }),
  rim: synthesizeClick({}),
  clap: synthesizeClap({}),
  shaker: synthesizeShaker({}),
  crash: synthesizeCymbal({ decaySeconds: 0.5, cutoffHz: 3600, pitchRatio: 1.47, noiseLevel: 2.6, isStereo: true }),
  bass: synthesizeBass({ midiNote: 29, drive: 9 }),
  keys: synthesizePiano({}),
  bell: synthesizeKeys({ midiNotes: [77], decaySeconds: 0.45, brightness: 0.14, modulatorRatio: 3 }),
  tom: synthesizeDrum({ frequencyHz: 131, sweepRatio: 1.7, decaySeconds: 0.1, clickLevel: 0.7, drive: 1.6 }),
  drumBreak: synthesizeBreak({ bpm: STARTER_LOOP_BPM, swing: STARTER_SWING }),
  strings: synthesizeStrings({}),
  riser: synthesizeRiser({ durationSeconds: 240 / STARTER_LOOP_BPM }),
  vox: synthesizeVowel({}),
};

async function writeSounds(): Promise<void> {
  const fileSystem = createNodeFileSystem('assets/starter-kit');
  for (const [soundId, channels] of Object.entries(SOUNDS)) {
    await writeWavFile(fileSystem, `${soundId}.wav`, createMemorySource(channels, SAMPLE_RATE, 16));
  }
}

void writeSounds();
