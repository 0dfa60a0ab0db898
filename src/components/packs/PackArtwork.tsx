import { memo, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { DARK_COLORS } from '@/constants/colors';
import type { Pack } from '@/src/store/api/contract';

/* Artwork looks the same in both color schemes, like a record sleeve. Motifs are drawn in a 100 × 100 box. */

const { card: DARK, text: LIGHT } = DARK_COLORS;
const GRID_OPACITIES = [0.2, 0.2, 1, 0.2, 0.55, 0.2, 0.2, 1, 0.2, 1, 0.55, 0.2, 1, 0.2, 1, 0.55];

const repeatShape = (count: number, drawShape: (index: number) => ReactNode) =>
  Array.from({ length: count }, (_, index) => drawShape(index));

function createWavePath(rowIndex: number): string {
  const points = Array.from({ length: 54 }, (_, index) => {
    const x = index * 2 - 3;
    const amplitude = (3 + rowIndex * 1.3) * Math.exp(-(((x - 50) / 30) ** 2));
    return `${x} ${(15 + rowIndex * 8.4 + amplitude * Math.sin(x / 7.5 + rowIndex * 0.35)).toFixed(2)}`;
  });
  return `M${points.join('L')}`;
}

const MOTIFS: Record<Pack['artwork']['motif'], (color: string) => ReactNode> = {
  record: (color) => (
    <G>
      <Circle cx={46} cy={53} r={38} fill={DARK} />
      {repeatShape(6, (index) => (
        <Circle
          key={index}
          cx={46}
          cy={53}
          r={18 + index * 3.3}
          fill="none"
          stroke={LIGHT}
          strokeOpacity={0.2}
          strokeWidth={0.5}
        />
      ))}
      <Path d="M46 53 27 20A38 38 0 0 1 43 15zM46 53 65 86A38 38 0 0 1 49 91z" fill={LIGHT} opacity={0.1} />
      <Circle cx={46} cy={53} r={13} fill={color} />
      <Circle cx={46} cy={53} r={1.8} fill={DARK} />
      <Path d="M88 14V48L72 66" fill="none" stroke={LIGHT} strokeWidth={2.4} strokeLinejoin="round" />
      <Path d="M73 65 68 70.5" stroke={LIGHT} strokeWidth={5.5} strokeLinecap="round" />
      <Circle cx={88} cy={14} r={4.5} fill={DARK} stroke={LIGHT} strokeWidth={2.4} />
    </G>
  ),
  waves: (color) => (
    <G>
      <Rect width={100} height={100} fill={DARK} opacity={0.84} />
      {repeatShape(9, (index) => (
        <Path
          key={index}
          d={createWavePath(index)}
          fill="none"
          stroke={index === 5 ? LIGHT : color}
          strokeWidth={0.9 + index * 0.36}
          strokeLinejoin="round"
        />
      ))}
    </G>
  ),
  grid: () =>
    GRID_OPACITIES.map((opacity, index) => (
      <Rect
        key={index}
        x={11 + (index % 4) * 20.4}
        y={11 + Math.floor(index / 4) * 20.4}
        width={16.8}
        height={16.8}
        rx={index === 9 ? 8.4 : 2.5}
        fill={index === 9 ? LIGHT : DARK}
        opacity={opacity}
      />
    )),
  sun: (color) => (
    <G>
      <Path d="M30 65a29 29 0 1 1 40 0z" fill={DARK_COLORS.highlight} />
      {repeatShape(3, (index) => (
        <Rect key={index} y={44 + index * 7} width={100} height={1.4 + index} fill={color} />
      ))}
      <Rect y={65} width={100} height={35} fill={DARK} opacity={0.82} />
      {repeatShape(4, (index) => (
        <Path key={index} d={`M${8 + index * 23} 100V81a7.5 7.5 0 0 1 15 0v19z`} fill={color} />
      ))}
    </G>
  ),
};

interface PackArtworkProps {
  artwork: Pack['artwork'];
  size: DimensionValue;
  cornerRadius?: number;
}

export const PackArtwork = memo(function PackArtwork({ artwork, size, cornerRadius = 8 }: PackArtworkProps) {
  const color = DARK_COLORS.audio[artwork.hue];
  return (
    <View
      aria-hidden
      style={{ width: size, aspectRatio: 1, borderRadius: cornerRadius, overflow: 'hidden', backgroundColor: color }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        {MOTIFS[artwork.motif](color)}
      </Svg>
    </View>
  );
});
