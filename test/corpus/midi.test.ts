import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { addMidiTracks } from '@/src/edits/midiTracks';
import { readMidi } from '@/src/formats/midi/readMidi';
import { createSong } from '@/src/model/song';
import { sumBy } from '@/src/utils/math';
import { assertClose } from '@/test/support/signals';
import { assertValidSong } from '@/test/support/songArbitraries';

import { listCorpusEntries } from './corpus';

/** The manifest counts by channel number, whatever the port. */
function countNotesByChannel(channels) {
  const counts = {};
  for (const { index, notes } of channels) {
    const entry = (counts[(index % 16) + 1] ??= { inRangeCount: 0, outOfRangeCount: 0 });
    for (const { noteNumber } of notes)
      entry[noteNumber >= 36 && noteNumber <= 99 ? 'inRangeCount' : 'outOfRangeCount']++;
  }
  return counts;
}

for (const { path, absolutePath, expected } of listCorpusEntries('midi')) {
  test(path, async () => {
    const reading = readMidi(readFileSync(absolutePath));
    if (expected.result === 'reject') return assert.rejects(reading, { code: 'unsupported-midi-type' });
    const sequence = await reading;
    const { header, tempos, channels } = sequence;
    assert.deepEqual(header, {
      format: expected.format,
      numTracks: expected.trackCount,
      ...(expected.smpte ?? { ticksPerBeat: expected.ppq }),
    });
    assert.equal(tempos.length, expected.tempoEventCount);
    assert.deepEqual(countNotesByChannel(channels), expected.noteCountsByChannel);

    const { song, report } = await addMidiTracks(createSong('Corpus'), sequence, { usesFileTiming: true });
    const counts = Object.values(expected.noteCountsByChannel);
    assertValidSong(song);
    assertClose(song.project.bpm, expected.firstTempoBpm ?? 120, 0.005);
    assert.equal(report.remappedNoteCount, expected.note35Count);
    assert.equal(
      Object.values(song.notesByTrackId).flat().length,
      sumBy(counts, (entry) => entry.inRangeCount) + expected.note35Count,
    );
    assert.equal(report.skippedNoteCount, sumBy(counts, (entry) => entry.outOfRangeCount) - expected.note35Count);
  });
}
