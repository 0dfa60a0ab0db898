import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createKit, getSampleIds, kitSchema } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';
import { createRandomGenerator } from '@/src/utils/math';
import { createMpc1000Bytes } from '@/test/support/kitFiles';
import { assertMutationsHandled } from '@/test/support/mutations';

import { createByteSource } from '../bytes';
import { createProgramPads } from './createPads';
import { DEFAULT_SOUND_SETTINGS } from './openSnd';
import { readProgram } from './readProgram';
import { writeMpc2000 } from './writeMpc2000';

const LAYOUTS = [
  { header: '\x04\x2a\0\0MPC1000 PGM 1.00', byteCount: 10756 },
  { header: '\x04\x2a\0\0MPC1000 PGM 6.00', byteCount: 10756 },
  { header: '\x07\x04\x64\0', byteCount: 2290 + 17 * 100 },
];

test('any bytes after a valid header give a valid kit that drops no sample', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...LAYOUTS),
      fc.nat(),
      fc.constantFrom(4, 100, 256),
      fc.boolean(),
      async ({ header, byteCount }, seed, valueCount, keepsPadPositions) => {
        const getRandom = createRandomGenerator(seed);
        const bytes = new Uint8Array(byteCount).map(() => getRandom() * (getRandom() < 0.2 ? 3 : valueCount));
        bytes.set(Buffer.from(header, 'latin1'));
        const program = await readProgram(createByteSource(bytes), 'Kit.pgm');
        const createSound = () => ({
          sample: { id: crypto.randomUUID(), name: 'Sound', frames: 100 },
          settings: DEFAULT_SOUND_SETTINGS,
        });
        const soundsByName = new Map(
          program.pads.flatMap((pad) => pad.layers.map((layer) => [layer.sampleName, createSound()])),
        );
        const kit = kitSchema.parse(
          createKit('Kit', 'legacy', createProgramPads(program, soundsByName, keepsPadPositions).pads),
        );
        assert.equal(getSampleIds([kit]).length, soundsByName.size);
      },
    ),
    { seed: 1, numRuns: 200 },
  ));

test('a program with a mutated header is read or refused', async () => {
  const readBytes = (bytes) => readProgram(createByteSource(bytes), 'Kit.pgm');
  const { pads } = createKit('Kit', 'user', [createSamplePad(0, { id: 'kick', name: 'Sound', frames: 100 })]);
  await assertMutationsHandled(createMpc1000Bytes([{ names: ['kick'] }]), readBytes, 48);
  await assertMutationsHandled(writeMpc2000(pads, () => 'kick', 'Kit').bytes, readBytes, 48);
});
