import type { ConversionIssues } from '@/src/model/kitReport';
import { getTrackNotes, type Song } from '@/src/model/song';

/** Lists what the tracks of `song` add to the sound of the kit `kitId`, none of which a program holds. */
export function listTrackIssues(song: Song, kitId: string): (ConversionIssues & { padIndex?: number })[] {
  return song.tracks
    .filter((track) => track.kitId === kitId)
    .flatMap((track) => {
      const pitchedNotes = getTrackNotes(song, track.id).filter((note) => note.pitch);
      return [
        {
          adjusted: [],
          unsupported: [
            track.pan !== 0 && 'Track pan',
            track.filter !== 0 && 'Track filter',
            track.reverbSend > 0 && 'Reverb',
            track.delaySend > 0 && 'Delay',
            Object.values(track.automation).some((lane) => lane?.length) && 'Automation',
          ],
        },
        ...[...new Set(pitchedNotes.map((note) => note.padIndex))].map((padIndex) => ({
          padIndex,
          adjusted: [],
          unsupported: ['Notes played with Keys: the pad has one pitch'],
        })),
      ];
    });
}
