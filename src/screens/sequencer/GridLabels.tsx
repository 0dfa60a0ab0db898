import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { getPadTitle } from '@/src/edits/trackEdits';
import { useSamples } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { formatPosition, getBarNumber, getBarTicks, getBeatTicks } from '@/src/sequencing/ticks';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

import { LABEL_WIDTH, RULER_HEIGHT, VELOCITY_LANE_HEIGHT, type GridGeometry } from './gridGeometry';
import { getGridStore } from './gridState';
import { ScrollIndicator } from './ScrollIndicator';

const MIN_RULER_LABEL_PITCH = 44;

interface LabelProps {
  text: string;
  isStrong: boolean;
  lineCount?: number;
}

const Label = memo(function Label({ text, isStrong, lineCount = 1 }: LabelProps) {
  return (
    <AppText variant="tool" color={isStrong ? 'text' : 'secondaryText'} numberOfLines={lineCount}>
      {text}
    </AppText>
  );
});

const RowLabel = memo(function RowLabel({ top, height, ...props }: LabelProps & { top: number; height: number }) {
  return (
    <View style={[useStyles().rowLabel, { top, height }]}>
      <Label {...props} />
    </View>
  );
});

/** The pad names beside the rows, the title of the velocity lane, and the vertical scroll indicator. */
export const RowLabels = memo(function RowLabels({ geometry }: { geometry: GridGeometry }) {
  const styles = useStyles();
  const samples = useSamples();
  const { pads } = useSelectedKit();
  const selectedPadIndex = useSelectedPadIndex();
  const velocity = useStore(getGridStore(useEditor()), (state) => state.draggedVelocity);
  const { height, rowHeight, rowPads, visibleRows, isRoll } = geometry;
  return (
    <>
      <View style={[styles.rowLabels, { height }]}>
        {visibleRows.map((row) => (
          <RowLabel
            key={row}
            top={geometry.getY(row + 1)}
            height={rowHeight}
            text={getPadTitle(pads[rowPads[row]], samples)}
            isStrong={rowPads[row] === selectedPadIndex}
            lineCount={isRoll ? 1 : 2}
          />
        ))}
      </View>
      <View style={[styles.rowLabel, styles.velocityLabel]}>
        <Label text="Velocity" isStrong={false} />
        {velocity !== null && <Label text={String(velocity)} isStrong />}
      </View>
      <ScrollIndicator
        top={RULER_HEIGHT}
        height={height}
        contentHeight={rowPads.length * rowHeight}
        scrollOffset={-geometry.getY(rowPads.length)}
      />
    </>
  );
});

/** Bar and beat numbers above the cells, underlined where a section loops. */
export const Ruler = memo(function Ruler({ geometry }: { geometry: GridGeometry }) {
  const styles = useStyles();
  const { transport } = useEditor();
  const loopSectionId = useStore(transport, (state) => state.loopSectionId);
  const { project, tickWidth, width, visibleRange, getX } = geometry;
  const { timeSignature } = project;
  const barTicks = getBarTicks(timeSignature);
  let labelTicks = getBeatTicks(timeSignature);
  while (labelTicks * tickWidth < MIN_RULER_LABEL_PITCH) labelTicks = labelTicks < barTicks ? barTicks : labelTicks * 2;
  const firstIndex = Math.floor(visibleRange.startTick / labelTicks);
  const ticks = Array.from(
    { length: Math.ceil(visibleRange.endTick / labelTicks) - firstIndex },
    (_, index) => (firstIndex + index) * labelTicks,
  );
  const loopRange = transport.getLoopRange();
  return (
    <View style={styles.ruler}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.rulerLabel, { left: getX(tick) }]}>
          <Label
            text={
              labelTicks < barTicks ? formatPosition(tick, timeSignature) : String(getBarNumber(tick, timeSignature))
            }
            isStrong={tick % barTicks === 0}
          />
        </View>
      ))}
      {loopSectionId !== null && (
        <View
          style={[
            styles.loopBar,
            {
              left: clamp(getX(loopRange.startTick), 0, width),
              right: clamp(width - getX(loopRange.endTick), 0, width),
            },
          ]}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  rowLabels: { position: 'absolute', top: RULER_HEIGHT, left: 0, width: LABEL_WIDTH, overflow: 'hidden' },
  rowLabel: { position: 'absolute', left: 0, width: LABEL_WIDTH - 3, justifyContent: 'center' },
  velocityLabel: { bottom: 0, height: VELOCITY_LANE_HEIGHT },
  ruler: { height: RULER_HEIGHT, overflow: 'hidden' },
  rulerLabel: { position: 'absolute', top: 3, width: MIN_RULER_LABEL_PITCH, paddingLeft: 3 },
  loopBar: { position: 'absolute', bottom: 1, height: 3, borderRadius: 2, backgroundColor: colors.highlight },
}));
