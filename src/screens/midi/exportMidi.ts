import type { ProjectEditor } from '@/src/actions/projectEditor';
import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { runTask } from '@/src/components/dialogs/runTask';
import { showToast } from '@/src/components/Toast';
import { getExportBaseName } from '@/src/export/exportOutputs';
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
  const writeFile = () =>
    runTask('Exporting MIDI', async (task) =>
      exportMidiFile(fileSystem, song, await resetShareDirectory(fileSystem), task),
    );

  async function saveFile() {
    if (await fileSharing.saveFiles([await writeFile()], `${getExportBaseName(project)}_MIDI`))
      showToast('MIDI file saved');
  }

  await showActionMenu(getMidiFileName(project), [
    { label: 'Share', icon: 'share', onSelect: async () => fileSharing.shareFile(await writeFile()) },
    { label: 'Save to Files', icon: 'directory', onSelect: saveFile },
  ]);
}
