import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getPadRows, GRID_SIZE } from '@/src/components/pads/padLayout';
import { usePadSamples } from '@/src/hooks/usePadSamples';
import { listUsedBanks, type Kit } from '@/src/model/kit';
import { getPadHues } from '@/src/theme/audioColors';
import { useColors } from '@/src/theme/useColors';

const CELL_PITCH = 11;
/** A cell is a small square whose stroke rounds its corners. */
const STROKE_WIDTH = 4;
const SQUARE_SIZE = 5;
const SIZE = (GRID_SIZE - 1) * CELL_PITCH + SQUARE_SIZE + STROKE_WIDTH;

/** The first used bank of `kit` as a grid of pad colors. */
export const KitThumbnail = memo(function KitThumbnail({ kit }: { kit: Kit }) {
  const colors = useColors();
  const padIndexes = getPadRows(listUsedBanks(kit)[0] ?? 0).flat();
  const hues = getPadHues(kit.pads, usePadSamples(kit.pads));
  const pathsByColor: Record<string, string> = {};
  for (const [cellIndex, padIndex] of padIndexes.entries()) {
    const hue = hues[padIndex];
    const color = hue ? colors.audio[hue] : colors.controlFill;
    const [x, y] = [cellIndex % GRID_SIZE, Math.floor(cellIndex / GRID_SIZE)].map(
      (cell) => cell * CELL_PITCH + STROKE_WIDTH / 2,
    );
    pathsByColor[color] = `${pathsByColor[color] ?? ''}M${x} ${y}h${SQUARE_SIZE}v${SQUARE_SIZE}h-${SQUARE_SIZE}z`;
  }
  return (
    <View aria-hidden style={{ paddingVertical: 10, paddingRight: 2 }}>
      <Svg width={SIZE} height={SIZE}>
        {Object.entries(pathsByColor).map(([color, path]) => (
          <Path key={color} d={path} fill={color} stroke={color} strokeWidth={STROKE_WIDTH} strokeLinejoin="round" />
        ))}
      </Svg>
    </View>
  );
});
