import { ListSection } from '@/src/components/ListSection';
import type { ProjectEditor } from '@/src/editor/projectEditor';

import { CountInRow, MetronomeRow } from '../settings/RecordingSettingRows';
import { LengthRow, QuantizeGridRow } from './ProjectSettingRows';
import { showPanel } from './showPanel';

export function showRecordingOptions(editor: ProjectEditor): void {
  showPanel(
    'Recording options',
    <ListSection footer="Rec replaces the notes that you play over, for one loop from your first hit. Dub adds to them.">
      <LengthRow editor={editor} />
      <MetronomeRow />
      <CountInRow />
      <QuantizeGridRow editor={editor} label="Quantize input" />
    </ListSection>,
  );
}
