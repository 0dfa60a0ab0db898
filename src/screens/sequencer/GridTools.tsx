import { StyleSheet, View } from 'react-native';

import { ListRow, OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberField } from '@/src/components/NumberField';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { Slider } from '@/src/components/Slider';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { getBarNumber, getBarTicks } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { formatPercent } from '@/src/utils/text';

import { showPanel } from '../project/showPanel';
import { getGridStore, MAX_ZOOM, MIN_ZOOM, NO_SELECTION, suspendFollowing, updateGrid } from './gridState';
import { showStepButtons } from './StepButtonsDialog';

const TOOL_OPTIONS = [
  { value: 'scroll', label: 'Scroll' },
  { value: 'paint', label: 'Paint' },
  { value: 'select', label: 'Select' },
] as const;
const VIEW_OPTIONS = [
  { value: 'steps', label: 'Step grid' },
  { value: 'roll', label: 'Piano roll' },
] as const;
/** The zoom button halves the zoom down to this value and then returns to 1. */
const MIN_BUTTON_ZOOM = 1 / 4;

function ViewOptions({ editor }: { editor: ProjectEditor }) {
  const { viewMode, zoom, scrollTick } = useStore(getGridStore(editor));
  const { timeSignature, lengthBars } = useStore(editor.song, (song) => song.project);
  const bar = getBarNumber(scrollTick, timeSignature);
  return (
    <ListSection footer="The piano roll shows all 64 pads and the length of each note.">
      <OptionRow
        label="Show"
        options={VIEW_OPTIONS}
        value={viewMode}
        onChange={(value) => updateGrid(editor, { viewMode: value })}
      />
      <View style={layout.inset}>
        <Slider
          label="Zoom"
          scale="logarithmic"
          value={zoom}
          min={MIN_ZOOM}
          max={MAX_ZOOM}
          step={MIN_ZOOM}
          formatValue={formatPercent}
          onChange={(value) => updateGrid(editor, { zoom: value })}
        />
      </View>
      <ListRow title="Go to bar">
        <NumberField
          label="Go to bar"
          value={bar}
          min={1}
          max={lengthBars}
          step={1}
          onChange={(value) => {
            suspendFollowing(editor);
            updateGrid(editor, { scrollTick: (value - 1) * getBarTicks(timeSignature) });
          }}
        />
      </ListRow>
      <ListRow title="Large step buttons" hasChevron onPress={() => showStepButtons(editor, bar)} />
    </ListSection>
  );
}

/** The pills under the grid: what a drag does, zoom, following and the view options. */
export function GridTools() {
  const editor = useEditor();
  const gridStore = getGridStore(editor);
  const tool = useStore(gridStore, (state) => state.tool);
  const isFollowing = useStore(gridStore, (state) => state.follow === 'on');
  const canZoomOut = useStore(gridStore, (state) => state.zoom > MIN_BUTTON_ZOOM);
  return (
    <>
      <OptionGroup
        label="Drag to"
        options={TOOL_OPTIONS}
        value={tool}
        onChange={(value) => updateGrid(editor, { tool: value, selectedIds: NO_SELECTION, pasteTick: null })}
        style={styles.tools}
      />
      <Pill
        icon={canZoomOut ? 'zoomOut' : 'zoomIn'}
        aria-label={canZoomOut ? 'Zoom out' : 'Zoom in'}
        onPress={() =>
          updateGrid(editor, { zoom: canZoomOut ? 2 ** (Math.ceil(Math.log2(gridStore.getState().zoom)) - 1) : 1 })
        }
      />
      <Pill
        icon="follow"
        aria-label="Follow playhead"
        isSelected={isFollowing}
        onPress={() => updateGrid(editor, { follow: isFollowing ? 'off' : 'on' })}
      />
      <Pill icon="midi" aria-label="View options" onPress={() => showPanel('View', <ViewOptions editor={editor} />)} />
    </>
  );
}

const styles = StyleSheet.create({ tools: { flex: 1, flexWrap: 'nowrap', columnGap: 4 } });
