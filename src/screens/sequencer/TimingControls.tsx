import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { OptionGroup } from '@/src/components/OptionGroup';
import { DensePillRow, Pill } from '@/src/components/Pill';
import { Slider } from '@/src/components/Slider';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useEditor } from '@/src/hooks/useEditor';
import { MAX_SWING, MIN_SWING } from '@/src/model/limits';
import { isStraightGrid, QUANTIZE_GRIDS, type StraightGrid } from '@/src/model/project';
import { layout } from '@/src/theme/layout';

import { formatGrid } from '../project/ProjectSettingRows';
import { showPanel } from '../project/showPanel';
import { useProjectSettings } from '../project/useProjectSettings';
import { showQuantizeDialog } from './QuantizeDialog';

const formatSwing = (swing: number) => `${Math.round(swing)}%`;
const SWING_PRESETS = [50, 54, 58, 62, 66, 71].map((value) => ({ value, label: String(value) }));

function listSwingGridOptions(storedGrid: StraightGrid) {
  return QUANTIZE_GRIDS.filter(isStraightGrid)
    .filter((grid) => ['1/8', '1/16', storedGrid].includes(grid))
    .map((value) => ({ value, label: value }));
}

function SwingSettings({ editor }: { editor: ProjectEditor }) {
  const project = useProjectSettings(editor);
  const [gridOptions] = useState(() => listSwingGridOptions(project.swingGrid));
  return (
    <ListSection
      footer={`Delays every second ${project.swingGrid} step on all tracks. 50% is straight and 66% is a triplet feel.`}
    >
      <View style={layout.inset}>
        <Slider
          label="Swing"
          value={project.swing}
          min={MIN_SWING}
          max={MAX_SWING}
          step={1}
          defaultValue={MIN_SWING}
          unit={{ symbol: '%' }}
          formatValue={formatSwing}
          onChange={(swing) => editor.setParameter({ scope: 'project', name: 'swing' }, swing)}
          onChangeEnd={editor.endGesture}
        />
        <OptionGroup
          label="Swing presets"
          isStretched
          options={SWING_PRESETS}
          value={project.swing}
          onChange={editor.commands.setSwing}
        />
      </View>
      <OptionRow
        label="Swung steps"
        options={gridOptions}
        value={project.swingGrid}
        onChange={editor.commands.setSwingGrid}
      />
    </ListSection>
  );
}

/** The grid, swing and quantize pills. */
export function TimingControls() {
  const editor = useEditor();
  const project = useProjectSettings(editor);
  const showGridMenu = () =>
    showActionMenu(
      'Grid',
      QUANTIZE_GRIDS.map((quantize) => ({
        label: formatGrid(quantize),
        isChecked: quantize === project.quantize,
        onSelect: () => editor.commands.setQuantizeGrid(quantize),
      })),
    );
  return (
    <DensePillRow style={styles.controls}>
      <Pill
        isDense
        hasMenu
        label={formatGrid(project.quantize)}
        aria-label={`Grid: ${formatGrid(project.quantize)}`}
        onPress={showGridMenu}
      />
      <Pill
        isDense
        label={`Swing ${formatSwing(project.swing)}`}
        onPress={() => showPanel('Swing', <SwingSettings editor={editor} />)}
      />
      <Pill isDense label="Quantize" onPress={() => showQuantizeDialog(editor)} />
    </DensePillRow>
  );
}

const styles = StyleSheet.create({ controls: { flex: 1, maxWidth: 264 } });
