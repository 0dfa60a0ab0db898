import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListRow, OptionRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { NumberField } from '@/src/components/NumberField';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { Slider } from '@/src/components/Slider';
import { SwitchRow } from '@/src/components/SwitchRow';
import { PERCENT_UNIT } from '@/src/components/valueUnits';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { getBarNumber, getBarTicks } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { formatPercent } from '@/src/utils/text';

import { showPanel } from '../project/showPanel';
import { getGridStore, getViewBar, MAX_ZOOM, MIN_ZOOM, scrollToBar, selectNotes, updateGrid } from './gridState';
import { showNoteDialog } from './NoteDialog';
import { showStepButtons } from './StepButtonsDialog';

const TOOL_OPTIONS = [
  { value: 'scroll', label: 'Scroll' },
  { value: 'paint', label: 'Paint' },
  { value: 'select', label: 'Select' },
] as const;
const VIEW_OPTIONS = [
  { value: 'steps', label: 'Step grid' },
  { value: 'pads', label: 'All pads' },
  { value: 'roll', label: 'Piano roll' },
] as const;
/** In a narrower window, following is only in the view options. */
const MIN_FOLLOW_PILL_WINDOW_WIDTH = 360;

const setFollowing = (editor: ProjectEditor, isOn: boolean) => updateGrid(editor, { follow: isOn ? 'on' : 'off' });

function ViewOptions({ editor }: { editor: ProjectEditor }) {
  const { viewMode, zoom, scrollTick, follow } = useStore(getGridStore(editor));
  const { timeSignature, lengthBars } = useStore(editor.song, (song) => song.project);
  const bar = getBarNumber(scrollTick, timeSignature);
  return (
    <ListSection footer="All pads shows the length of each note. The piano roll shows the pitches of one pad.">
      <OptionRow
        label="Show"
        isStretched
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
          defaultValue={1}
          unit={PERCENT_UNIT}
          formatValue={formatPercent}
          onChange={(value) => updateGrid(editor, { zoom: value, fitsBar: false })}
        />
      </View>
      <ListRow title="Go to bar">
        <NumberField
          label="Go to bar"
          value={bar}
          min={1}
          max={lengthBars}
          step={1}
          onChange={(value) => scrollToBar(editor, value)}
        />
      </ListRow>
      <SwitchRow title="Follow the playhead" isOn={follow !== 'off'} onChange={(isOn) => setFollowing(editor, isOn)} />
      <ListRow title="Large step buttons" hasChevron onPress={() => showStepButtons(editor, bar)} />
      <ListRow title="Edit note by note" hasChevron onPress={() => showNoteDialog(editor)} />
    </ListSection>
  );
}

/** The pills under the grid: what a drag does, zoom, following and the view options. */
export function GridTools() {
  const editor = useEditor();
  const gridStore = getGridStore(editor);
  const tool = useStore(gridStore, (state) => state.tool);
  const isFollowing = useStore(gridStore, (state) => state.follow === 'on');
  const hasFollowPill = useWindowDimensions().width >= MIN_FOLLOW_PILL_WINDOW_WIDTH;
  const fitsBar = useStore(gridStore, (state) => state.fitsBar);

  function toggleWholeBar() {
    const barTicks = getBarTicks(editor.song.getState().project.timeSignature);
    updateGrid(editor, { fitsBar: !fitsBar, zoom: 1, scrollTick: (getViewBar(editor) - 1) * barTicks });
  }

  return (
    <>
      <OptionGroup
        label="Drag to"
        options={TOOL_OPTIONS}
        value={tool}
        onChange={(value) => {
          selectNotes(editor, []);
          updateGrid(editor, { tool: value });
        }}
        style={styles.tools}
      />
      <Pill label="Bar" aria-label="Whole bar" isSelected={fitsBar} onPress={toggleWholeBar} />
      {hasFollowPill && (
        <Pill
          icon="follow"
          aria-label="Follow playhead"
          isSelected={isFollowing}
          onPress={() => setFollowing(editor, !isFollowing)}
        />
      )}
      <Pill icon="more" aria-label="View options" onPress={() => showPanel('View', <ViewOptions editor={editor} />)} />
    </>
  );
}

const styles = StyleSheet.create({ tools: { flex: 1, flexWrap: 'nowrap', columnGap: 4 } });
