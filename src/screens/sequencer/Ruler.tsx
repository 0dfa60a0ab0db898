import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { formatPosition, getBarNumber, getBarTicks, getBeatTicks } from '@/src/sequencing/ticks';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

import { RULER_HEIGHT, type GridGeometry, type GridScale } from './gridGeometry';
import { GridTiles } from './GridTiles';

const MIN_LABEL_SPACING = 44;

const RulerTile = memo(function RulerTile({ scale, scrollTick }: { scale: GridScale; scrollTick: number }) {
  const styles = useStyles();
  const { transport } = useEditor();
  const loopSectionId = useStore(transport, (state) => state.loopSectionId);
  const { project, tickWidth, width, visibleTicks } = scale;
  const { timeSignature } = project;
  const barTicks = getBarTicks(timeSignature);
  const getX = (tick: number) => clamp((tick - scrollTick) * tickWidth, 0, width);
  let labelTicks = getBeatTicks(timeSignature);
  while (labelTicks * tickWidth < MIN_LABEL_SPACING) labelTicks = labelTicks < barTicks ? barTicks : labelTicks * 2;
  const firstIndex = Math.ceil(scrollTick / labelTicks);
  const ticks = Array.from(
    { length: Math.ceil((scrollTick + visibleTicks) / labelTicks) - firstIndex },
    (_, index) => (firstIndex + index) * labelTicks,
  );
  const { startTick, endTick } = transport.getLoopRange();
  return (
    <>
      {ticks.map((tick, index) => (
        <AppText
          key={index}
          variant="tool"
          color={tick % barTicks === 0 ? 'text' : 'secondaryText'}
          numberOfLines={1}
          style={[styles.label, { left: getX(tick) }]}
        >
          {labelTicks < barTicks ? formatPosition(tick, timeSignature) : getBarNumber(tick, timeSignature)}
        </AppText>
      ))}
      {loopSectionId !== null && (
        <View style={[styles.loopBar, { left: getX(startTick), right: width - getX(endTick) }]} />
      )}
    </>
  );
});

/** Bar and beat numbers above the cells, underlined where a section loops. */
export const Ruler = memo(function Ruler({ geometry }: { geometry: GridGeometry }) {
  return (
    <GridTiles
      geometry={geometry}
      axes="horizontal"
      width={geometry.width}
      height={RULER_HEIGHT}
      renderTile={(tick) => <RulerTile scale={geometry.scale} scrollTick={tick} />}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  label: { position: 'absolute', top: 3, width: MIN_LABEL_SPACING, paddingLeft: 3 },
  loopBar: { position: 'absolute', bottom: 1, height: 3, backgroundColor: colors.highlight },
}));
