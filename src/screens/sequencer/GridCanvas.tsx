import { memo, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useSamples } from '@/src/hooks/useApplication';
import { useSelectedKit } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { getPadName } from '@/src/model/pad';
import { getPadColor } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';

import { VELOCITY_LANE_HEIGHT, type GridGeometry } from './gridGeometry';
import { drawCells, drawNote, drawResizeHandle, drawVelocityBars } from './gridPaths';
import { getGridStore } from './gridState';
import type { GridView } from './gridTouches';

/** An edit changes the path of one color and leaves the others. */
const MemoizedPath = memo(Path);

const Cells = memo(function Cells({ geometry }: { geometry: GridGeometry }) {
  const colors = useColors();
  const [evenCells, oddCells] = drawCells(geometry);
  return (
    <>
      <Path d={evenCells} fill={colors.controlFill} />
      <Path d={oddCells} fill={colors.card} />
    </>
  );
});

/** Draws the visible cells, notes and velocity bars, with one path per color. */
export function GridCanvas({ view: { editor, geometry, visibleNotes } }: { view: GridView }) {
  const colors = useColors();
  const samples = useSamples();
  const { pads } = useSelectedKit();
  const { selectedIds, selectionBox, pasteTick, clipboard } = useStore(getGridStore(editor));
  const { width, height, getX, getY } = geometry;
  const padColors = useMemo(
    () =>
      pads.map((pad) =>
        pad.muted || pad.layers.length === 0
          ? colors.inactiveWaveform
          : getPadColor(colors, getPadName(pad, samples), pad.index),
      ),
    [pads, colors, samples],
  );

  /** `paths` has one entry per visible note. */
  function renderByColor(paths: string[], outlineWidth: number) {
    const pathsByColor = new Map<string, string>();
    visibleNotes.forEach(({ padIndex }, index) =>
      pathsByColor.set(padColors[padIndex], (pathsByColor.get(padColors[padIndex]) ?? '') + paths[index]),
    );
    return [...pathsByColor].map(([color, path]) => (
      <MemoizedPath key={color} d={path} fill={color} stroke={colors.background} strokeWidth={outlineWidth} />
    ));
  }

  const selectedNotes = visibleNotes.filter((note) => selectedIds.has(note.id));
  const boxXs = selectionBox?.map(({ tick }) => getX(tick));
  const boxYs = selectionBox?.map(({ row }) => getY(row));
  return (
    <>
      <Svg width={width} height={height}>
        <Cells geometry={geometry} />
        {renderByColor(
          visibleNotes.map((note) => drawNote(geometry, note)),
          0.5,
        )}
        {selectedNotes.length > 0 && (
          <>
            <Path
              d={selectedNotes.map((note) => drawNote(geometry, note)).join('')}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
            <Path d={selectedNotes.map((note) => drawResizeHandle(geometry, note)).join('')} fill={colors.text} />
          </>
        )}
        {pasteTick !== null && clipboard.length > 0 && (
          <Path d={`M${getX(pasteTick) + 1} 0V${height}`} stroke={colors.text} strokeWidth={2} strokeDasharray="4 4" />
        )}
        {boxXs && boxYs && (
          <Rect
            x={Math.min(...boxXs)}
            y={Math.min(...boxYs)}
            width={Math.abs(boxXs[1] - boxXs[0])}
            height={Math.abs(boxYs[1] - boxYs[0])}
            fill={colors.accent}
            fillOpacity={0.2}
            stroke={colors.accent}
          />
        )}
      </Svg>
      <Svg width={width} height={VELOCITY_LANE_HEIGHT}>
        {renderByColor(drawVelocityBars(geometry, visibleNotes), 0)}
      </Svg>
    </>
  );
}
