import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { clearSolo } from '@/src/edits/songEdits';
import { getSoloedTracks, type Song } from '@/src/model/song';

/** Returns null if no track is soloed. */
export function getSoloWarning(song: Song): string | null {
  const tracks = getSoloedTracks(song.tracks);
  if (tracks.length === 0) return null;
  const subject = tracks.length === 1 ? `“${tracks[0].name}” is` : `${tracks.length} tracks are`;
  return `${subject} soloed, so the other tracks are left out.`;
}

/** Asks whether solos apply to an export. Resolves with the snapshot to export, or with null if the user cancels. */
export async function confirmSolo(song: Song): Promise<Song | null> {
  const message = getSoloWarning(song);
  if (message === null) return song;
  return presentDialog<Song>((close) => (
    <Dialog
      title="Solo is on"
      message={message}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: 'Export soloed only', variant: 'secondary', onPress: () => close(song) },
        { label: 'Export all', onPress: () => close(clearSolo(song)) },
      ]}
    />
  ));
}
