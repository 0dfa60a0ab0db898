import { chooseDelivery } from '@/src/components/dialogs/chooseDelivery';
import { runTask } from '@/src/components/dialogs/runTask';
import { showToast } from '@/src/components/Toast';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getExportBaseName } from '@/src/export/delivery/exportNames';
import { exportMidiFile, getMidiFileName } from '@/src/export/midiFile';
import { getAudibleTracks, getTrackNotes } from '@/src/model/song';
import type { Services } from '@/src/platform/services';
import { getSongTicks } from '@/src/sequencing/ticks';
import { resetShareDirectory } from '@/src/storage/files';
import { UserError } from '@/src/utils/errors';

/** Offers the song as a MIDI file to share or save. */
export async function exportMidi({ fileSystem, fileSharing }: Services, editor: ProjectEditor): Promise<void> {
  const song = editor.song.getState();
  const { project } = song;
  if (!getAudibleTracks(song.tracks).some(({ id }) => getTrackNotes(song, id)[0]?.tick < getSongTicks(project))) {
    throw new UserError('nothing-audible', 'There are no notes to export. Add some, or check your mutes and solos.');
  }
  const path = await runTask('Exporting MIDI', async (task) =>
    exportMidiFile(fileSystem, song, await resetShareDirectory(fileSystem), task),
  );
  const message = `“${getMidiFileName(project)}” has the notes and the tempo, but no sounds.`;
  const delivery = await chooseDelivery('MIDI ready', message, 'Share');
  if (delivery === 'share') await fileSharing.shareFile(path);
  if (delivery === 'save' && (await fileSharing.saveFiles([path], `${getExportBaseName(project)}_MIDI`)))
    showToast('MIDI file saved');
}
