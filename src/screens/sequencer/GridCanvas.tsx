import { View } from 'react-native';

import { useSelectedKit } from '@/src/hooks/useEditor';
import { usePadColors } from '@/src/hooks/usePadColors';
import { useStore } from '@/src/hooks/useStore';
import { appendAlpha } from '@/src/theme/audioColors';
import { createStylesHook } from '@/src/theme/useColors';

import { VELOCITY_LANE_HEIGHT, type GridGeometry } from './gridGeometry';
import { getGridStore, type GridPosition } from './gridState';
import { GridTiles } from './GridTiles';
import type { GridView } from './gridTouches';
import { NoteTile, VelocityTile } from './NoteTile';

function getBoxFrame({ getX, getY }: GridGeometry, [first, second]: [GridPosition, GridPosition]) {
  const left = getX(Math.min(first.tick, second.tick));
  const top = getY(Math.max(first.row, second.row));
  return {
    left,
    top,
    width: getX(Math.max(first.tick, second.tick)) - left,
    height: getY(Math.min(first.row, second.row)) - top,
  };
}

/** The visible cells, notes and velocity bars, with the paste position and the selection box. */
export function GridCanvas({ view: { editor, geometry, source } }: { view: GridView }) {
  const styles = useStyles();
  const padColors = usePadColors(useSelectedKit().pads);
  const { tool, selectionBox, pasteTick, clipboard } = useStore(getGridStore(editor));
  const { scale, width, height } = geometry;
  const tileProps = { scale, source, padColors };
  return (
    <>
      <View style={styles.cells}>
        <GridTiles
          geometry={geometry}
          axes="both"
          width={width}
          height={height}
          renderTile={(tick, row) => <NoteTile {...tileProps} scrollTick={tick} scrollRow={row} />}
        />
        {tool === 'select' && clipboard && pasteTick !== null && (
          <View style={[styles.pasteLine, { left: geometry.getX(pasteTick) }]} />
        )}
        {selectionBox && <View style={[styles.selectionBox, getBoxFrame(geometry, selectionBox)]} />}
      </View>
      <GridTiles
        geometry={geometry}
        axes="horizontal"
        width={width}
        height={VELOCITY_LANE_HEIGHT}
        renderTile={(tick) => (
          <VelocityTile {...tileProps} scrollTick={tick} scrollRow={Math.round(geometry.scrollRow)} />
        )}
      />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  cells: { overflow: 'hidden' },
  pasteLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.text },
  selectionBox: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: appendAlpha(colors.accent, 0.2),
  },
}));
