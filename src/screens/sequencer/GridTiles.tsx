import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { GridGeometry } from './gridGeometry';

/** Returns the starts of the one or two tiles of `size` that a view of `size` from `position` overlaps. */
function listTileStarts(position: number, size: number): number[] {
  const start = Math.floor(position / size) * size;
  return start === position ? [start] : [start, start + size];
}

interface GridTilesProps {
  geometry: GridGeometry;
  /** The directions in which the content scrolls. Along the other, the tile's position is 0. */
  axes: 'both' | 'horizontal' | 'vertical';
  width: number;
  height: number;
  /** Must return a memoized element, with the tile's position as separate props. */
  renderTile(scrollTick: number, scrollRow: number): ReactNode;
}

/**
 * Shows content as tiles of the view's size. Scrolling translates them, and draws only a tile that enters the view:
 * react-native-svg rasterizes a whole drawing whenever one of its paths changes.
 */
export function GridTiles({ geometry, axes, width, height, renderTile }: GridTilesProps) {
  const { visibleTicks, visibleRowCount, tickWidth, rowHeight } = geometry;
  const scrollTick = axes === 'vertical' ? 0 : geometry.scrollTick;
  const scrollRow = axes === 'horizontal' ? 0 : geometry.scrollRow;
  return (
    <View style={[styles.viewport, { width, height }]}>
      {listTileStarts(scrollTick, visibleTicks).flatMap((tick) =>
        listTileStarts(scrollRow, visibleRowCount).map((row) => {
          const translateX = PixelRatio.roundToNearestPixel((tick - scrollTick) * tickWidth);
          const translateY = PixelRatio.roundToNearestPixel((scrollRow - row) * rowHeight);
          return (
            <View
              // A tile that enters the view reuses the native views of the one that left.
              key={`${(tick / visibleTicks) % 2} ${(row / visibleRowCount) % 2}`}
              style={[styles.tile, { width, height, transform: [{ translateX }, { translateY }] }]}
            >
              {renderTile(tick, row)}
            </View>
          );
        }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  tile: { position: 'absolute', left: 0, top: 0 },
});
