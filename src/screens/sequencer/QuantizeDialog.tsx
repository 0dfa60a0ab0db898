import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, CompactTextScope } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { Slider } from '@/src/components/Slider';
import { PERCENT_UNIT } from '@/src/components/valueUnits';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getMeanGridDistance, quantizeNotes, unquantizeNotes } from '@/src/edits/quantize';
import { useStore } from '@/src/hooks/useStore';
import type { Project } from '@/src/model/project';
import { layout } from '@/src/theme/layout';
import { formatCount, formatPercent } from '@/src/utils/text';

import { QuantizeGridRow } from '../project/ProjectSettingRows';
import { useProjectSettings } from '../project/useProjectSettings';
import { getGridStore, updateGrid } from './gridState';
import { useGridNotes } from './useGridNotes';

function describeDistance(project: Project, noteCount: number, distanceTicks: number): string {
  if (noteCount === 0) return 'Record or add some notes first.';
  if (project.quantize === 'off') return 'Choose a grid to quantize to.';
  if (distanceTicks === 0) return 'Every note is on the grid.';
  return `${formatCount(Number(distanceTicks.toPrecision(3)), 'tick')} off the grid on average.`;
}

/** Acts on the selected notes, or on all in the grid. It stays open, because a partial quantize is often repeated. */
function QuantizeDialog({ editor, onClose }: { editor: ProjectEditor; onClose(): void }) {
  const project = useProjectSettings(editor);
  const strength = useStore(getGridStore(editor), (state) => state.quantizeStrength);
  const { notes: gridNotes, selectedNotes } = useGridNotes(editor);
  const notes = selectedNotes.length > 0 ? selectedNotes : gridNotes;
  const track = editor.getSelectedTrack();
  const { distanceTicks, canQuantize, canUnquantize } = useMemo(
    () => ({
      distanceTicks: getMeanGridDistance(project, notes),
      canQuantize: quantizeNotes(project, notes, 1).length > 0,
      canUnquantize: unquantizeNotes(project, notes).length > 0,
    }),
    [project, notes],
  );
  return (
    <Dialog
      title="Quantize"
      message={`${formatCount(notes.length, selectedNotes.length > 0 ? 'selected note' : 'note')} on ${track.name}`}
      buttons={[{ label: 'Done', variant: 'secondary', onPress: onClose }]}
    >
      <QuantizeGridRow editor={editor} label="Grid" />
      <View style={[layout.inset, styles.controls]}>
        <Slider
          label="Strength"
          value={strength}
          min={0}
          max={1}
          step={0.05}
          defaultValue={1}
          unit={PERCENT_UNIT}
          formatValue={formatPercent}
          onChange={(quantizeStrength) => updateGrid(editor, { quantizeStrength })}
        />
        <AppText role="status" variant="footnote" color="secondaryText" isCentered>
          {describeDistance(project, notes.length, distanceTicks)}
        </AppText>
        <CompactTextScope>
          <View style={layout.row}>
            <Button
              label="Unquantize"
              variant="secondary"
              disabled={!canUnquantize}
              onPress={() => editor.commands.unquantizeNotes(track.id, notes)}
              style={layout.fill}
            />
            <Button
              label="Quantize"
              disabled={!canQuantize || strength === 0}
              onPress={() => editor.commands.quantizeNotes(track.id, notes, strength)}
              style={layout.fill}
            />
          </View>
        </CompactTextScope>
      </View>
    </Dialog>
  );
}

export function showQuantizeDialog(editor: ProjectEditor): void {
  void presentDialog((close) => <QuantizeDialog editor={editor} onClose={() => close(null)} />);
}

const styles = StyleSheet.create({ controls: { gap: 10 } });
