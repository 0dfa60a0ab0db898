import { runAction } from '@/src/components/dialogs/dialogs';
import { promptName } from '@/src/components/dialogs/prompts';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import type { ExportOutput } from '@/src/export/exportOutputs';
import { listMidiFiles } from '@/src/export/midiFile';
import { useEditor } from '@/src/hooks/useEditor';
import type { Track } from '@/src/model/project';

import { getFileTitle } from '../export-jobs/jobText';
import type { ExportSetup } from './useExportSetup';

/** Returns the first output of each stem, then the mix. An effect's stem can first appear in a later section. */
function listDistinctStems(outputs: readonly ExportOutput[]): ExportOutput[] {
  const stemKeys = new Set<string | null>();
  return outputs
    .filter(({ stemKey }) => !stemKeys.has(stemKey) && stemKeys.add(stemKey))
    .sort((first, second) => Number(first.stemKey === null) - Number(second.stemKey === null));
}

/** The files of the plan. Tapping the stem of a track renames that track. */
export function FileNamesSection({ setup: { song, plan } }: { setup: ExportSetup }) {
  const { commands } = useEditor();
  if (!plan) return null;
  const { mode, splitBySection } = plan.options;
  const outputs = mode === 'stems' ? listDistinctStems(plan.outputs) : plan.outputs;
  const midiFile = listMidiFiles(plan).at(0);

  const renameTrack = (track: Track) =>
    runAction('Couldn’t rename', async () => {
      const name = await promptName('Rename track', track.name);
      if (name !== null) commands.renameTrack(track.id, name);
    });

  return (
    <ListSection title="File names" footer={splitBySection ? 'Each section gets its own folder.' : undefined}>
      {outputs.map((output) => {
        const track = song.tracks.find(({ id }) => id === output.stemKey);
        return (
          <ListRow
            key={output.fileName}
            title={mode === 'mix' && output.section ? output.section.name : getFileTitle(output)}
            subtitle={output.fileName}
            aria-label={track && `Rename ${track.name}, ${output.fileName}`}
            trailing={track && <Icon name="edit" size={18} color="accent" />}
            onPress={track && (() => renameTrack(track))}
          />
        );
      })}
      {midiFile && <ListRow title="MIDI" subtitle={midiFile.fileName} />}
    </ListSection>
  );
}
