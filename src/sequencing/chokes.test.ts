import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createEmptyPad } from '@/src/model/pad';

import { createChokeResolver } from './chokes';
import { createVoice } from './voices';

const padFields = fc.record({ muteGroup: fc.nat(2), voiceMode: fc.constantFrom('poly', 'mono') });
const hit = fc.record({ kitId: fc.constantFrom('first', 'second'), padIndex: fc.nat(3), startFrame: fc.nat(1000) });
const hitsInAnyOrder = fc.uniqueArray(hit, { selector: ({ startFrame }) => startFrame, size: 'medium' });

function canChoke(voice, { track, pad, startFrame }) {
  if (track.kitId !== voice.track.kitId || startFrame <= voice.startFrame) return false;
  if (pad.index === voice.pad.index) return pad.voiceMode === 'mono';
  return pad.muteGroup !== 0 && pad.muteGroup === voice.pad.muteGroup;
}

test('a voice is choked by the first later voice that can choke it, in whatever order they are added', () => {
  fc.assert(
    fc.property(fc.array(padFields, { minLength: 4, maxLength: 4 }), hitsInAnyOrder, (pads, hits) => {
      const voices = hits.map(({ kitId, padIndex, startFrame }) =>
        createVoice({ kitId }, { ...createEmptyPad(padIndex), ...pads[padIndex] }, 100, startFrame, 48000),
      );
      voices.forEach(createChokeResolver().addVoice);
      for (const voice of voices) {
        const chokeFrames = voices.filter((other) => canChoke(voice, other)).map((other) => other.startFrame);
        assert.equal(voice.startFrame + voice.chokeOffset, Math.min(...chokeFrames));
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
