import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/src/components/adjustableProps';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { mergeStackedNotes } from '@/src/sequencing/soundingNotes';
import { formatPosition, getBarNumber } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { createEmitter, type Emitter } from '@/src/utils/store';
import { formatCount } from '@/src/utils/text';

import { GridCanvas } from './GridCanvas';
import { LABEL_WIDTH, RULER_HEIGHT, VELOCITY_LANE_HEIGHT } from './gridGeometry';
import { createGridGesture, type GridTouchEvent } from './gridGesture';
import { updateGrid } from './gridState';
import { Playhead } from './Playhead';
import { RowLabels } from './RowLabels';
import { Ruler } from './Ruler';
import { useGridTouches } from './useGridTouches';
import { useGridView } from './useGridView';

interface GridContentProps {
  cellsWidth: number;
  cellsHeight: number;
  touchEvents: Emitter<GridTouchEvent>;
}

function GridContent({ cellsWidth, cellsHeight, touchEvents }: GridContentProps) {
  const view = useGridView(cellsWidth, cellsHeight);
  useGridTouches(view, touchEvents);
  const { editor, geometry, visibleNotes } = view;
  const { project, scrollTick, visibleTicks } = geometry;
  const noteCount = mergeStackedNotes(visibleNotes.filter((note) => geometry.isTickVisible(note.tick))).length;
  const adjustableProps = getAdjustableProps({
    label: 'Note grid',
    value: getBarNumber(scrollTick, project.timeSignature),
    min: 1,
    max: project.lengthBars,
    valueText: `From ${formatPosition(scrollTick, project.timeSignature)}, ${formatCount(noteCount, 'note')} in view`,
    onStep: (direction) => updateGrid(editor, { scrollTick: scrollTick + direction * visibleTicks }),
  });
  return (
    <View {...adjustableProps} style={StyleSheet.absoluteFill}>
      <View style={[layout.overlay, styles.content]}>
        <Ruler geometry={geometry} />
        <GridCanvas view={view} />
        <RowLabels scale={geometry.scale} scrollRow={geometry.scrollRow} />
        <Playhead geometry={geometry} />
      </View>
    </View>
  );
}

/** The step grid or piano roll of the selected track, with its ruler and velocity lane. It fills its parent. */
export const NoteGrid = memo(function NoteGrid() {
  const { width, height, onLayout } = useLayoutSize();
  const [touchEvents] = useState(createEmitter<GridTouchEvent>);
  const [gesture] = useState(() => createGridGesture(touchEvents.emit));
  const cellsWidth = width - LABEL_WIDTH;
  const cellsHeight = height - RULER_HEIGHT - VELOCITY_LANE_HEIGHT;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={layout.fill}>
        {cellsWidth > 0 && cellsHeight > 0 && (
          <GridContent cellsWidth={cellsWidth} cellsHeight={cellsHeight} touchEvents={touchEvents} />
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ content: { paddingLeft: LABEL_WIDTH } });
