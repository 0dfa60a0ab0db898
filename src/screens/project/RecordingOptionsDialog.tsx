import type { ProjectEditor } from '@/src/actions/projectEditor';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { ListRow, OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberField } from '@/src/components/NumberField';
import { useStore } from '@/src/hooks/useStore';
import { MAX_BAR_COUNT } from '@/src/model/limits';
import { QUANTIZE_GRIDS } from '@/src/model/project';
import { updateProject } from '@/src/sequencing/songEdits';

import { CountInRow, MetronomeRow } from '../settings/RecordingSettingRows';

const QUANTIZE_OPTIONS = QUANTIZE_GRIDS.map((value) => ({ value, label: value === 'off' ? 'Off' : value }));

function RecordingOptionsDialog({ editor: { song }, onClose }: { editor: ProjectEditor; onClose(): void }) {
  const project = useStore(song, (state) => state.project);
  return (
    <Dialog title="Recording options" buttons={[{ label: 'Done', onPress: onClose }]}>
      <ListSection footer="Record replaces the track’s notes from your first hit to the end of the loop. Overdub adds to them.">
        <ListRow title="Length in bars">
          <NumberField
            label="Length in bars"
            value={project.lengthBars}
            min={1}
            max={MAX_BAR_COUNT}
            step={1}
            onChange={(lengthBars) => song.applyEdit((current) => updateProject(current, { lengthBars }), 'length')}
            onChangeEnd={song.endMerge}
          />
        </ListRow>
        <MetronomeRow />
        <CountInRow />
        <OptionRow
          label="Quantize input"
          isStretched
          options={QUANTIZE_OPTIONS}
          value={project.quantize}
          onChange={(quantize) => song.applyEdit((current) => updateProject(current, { quantize }))}
        />
      </ListSection>
    </Dialog>
  );
}

export function showRecordingOptions(editor: ProjectEditor): void {
  void presentDialog((close) => <RecordingOptionsDialog editor={editor} onClose={() => close(null)} />);
}
