import { ListRow, OptionRow } from '@/src/components/ListRow';
import { NumberField } from '@/src/components/NumberField';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { MAX_BAR_COUNT } from '@/src/model/limits';
import { QUANTIZE_GRIDS, type QuantizeGrid } from '@/src/model/project';

import { useProjectSettings } from './useProjectSettings';

export const formatGrid = (grid: QuantizeGrid) => (grid === 'off' ? 'Off' : grid);

const QUANTIZE_OPTIONS = QUANTIZE_GRIDS.map((value) => ({ value, label: formatGrid(value) }));

export function LengthRow({ editor }: { editor: ProjectEditor }) {
  const project = useProjectSettings(editor);
  return (
    <ListRow title="Length in bars">
      <NumberField
        label="Length in bars"
        value={project.lengthBars}
        min={1}
        max={MAX_BAR_COUNT}
        step={1}
        onChange={(value) => editor.setParameter({ scope: 'project', name: 'lengthBars' }, value)}
        onChangeEnd={editor.endGesture}
      />
    </ListRow>
  );
}

export function QuantizeGridRow({ editor, label }: { editor: ProjectEditor; label: string }) {
  const project = useProjectSettings(editor);
  return (
    <OptionRow
      label={label}
      isStretched
      maxColumnCount={5}
      options={QUANTIZE_OPTIONS}
      value={project.quantize}
      onChange={editor.commands.setQuantizeGrid}
    />
  );
}
