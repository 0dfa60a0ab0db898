import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { useEditor, useSelectedTrack } from '@/src/hooks/useEditor';
import type { Track } from '@/src/model/project';
import { getTrackColor } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';
import { patchState } from '@/src/utils/store';

import { ProjectHeader } from '../project/ProjectHeader';

function describeTrack({ number, name, muted }: Track): string {
  const title = name === `Track ${number}` ? name : `Track ${number} · ${name}`;
  return muted ? `${title} (muted)` : title;
}

export function PadsHeader() {
  const { song, selection, commands } = useEditor();
  const colors = useColors();
  const selectedTrack = useSelectedTrack();

  const showTrackPicker = () =>
    showActionMenu('Record onto', [
      { label: 'Add track', icon: 'add', onSelect: commands.addTrack },
      ...song.getState().tracks.map((track) => ({
        label: describeTrack(track),
        swatchColor: getTrackColor(colors, track),
        isChecked: track.id === selectedTrack.id,
        onSelect: () => patchState(selection, { trackId: track.id }),
      })),
    ]);

  return <ProjectHeader subtitle={describeTrack(selectedTrack)} onTitlePress={showTrackPicker} />;
}
