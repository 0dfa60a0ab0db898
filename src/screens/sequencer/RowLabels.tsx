import { memo } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { AppText } from '@/src/components/AppText';
import { NameText } from '@/src/components/NameText';
import { useSamples } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit, useSelectedPadIndex } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { getPadLabel, getPadName } from '@/src/model/pad';
import { formatPitch, SEMITONES_PER_OCTAVE } from '@/src/sequencing/keyLayout';
import { createStylesHook } from '@/src/theme/useColors';

import { createGridGeometry, LABEL_WIDTH, RULER_HEIGHT, VELOCITY_LANE_HEIGHT, type GridScale } from './gridGeometry';
import { getGridStore } from './gridState';
import { GridTiles } from './GridTiles';
import { isBlackKey } from './pianoKeys';
import { ScrollIndicator } from './ScrollIndicator';

const LINE_HEIGHT = 14;

interface PadLabelProps {
  padIndex: number;
  name: string | null;
  isSelected: boolean;
  height: number;
}

const PadLabel = memo(function PadLabel({ padIndex, name, isSelected, height }: PadLabelProps) {
  const styles = useStyles();
  const lineStyle = { lineHeight: Math.min(LINE_HEIGHT, height / 2) };
  const canScale = height >= 2 * LINE_HEIGHT * MAX_COMPACT_FONT_SCALE;
  return (
    <View style={[styles.label, { height }]}>
      <AppText
        variant="tool"
        color={isSelected ? 'accent' : 'secondaryText'}
        allowFontScaling={canScale}
        style={[lineStyle, isSelected && styles.strong]}
      >
        {getPadLabel(padIndex)}
      </AppText>
      {name !== null && <NameText name={name} variant="tool" allowFontScaling={canScale} textStyle={lineStyle} />}
    </View>
  );
});

const PianoKey = memo(function PianoKey({ pitch, height }: { pitch: number; height: number }) {
  const styles = useStyles();
  const isBlack = isBlackKey(pitch);
  return (
    <View style={[styles.key, isBlack && styles.blackKey, pitch === 0 && styles.rootKey, { height: height - 1.5 }]}>
      <AppText
        variant="tool"
        color={isBlack || pitch === 0 ? 'onAccent' : 'onHighlight'}
        style={pitch % SEMITONES_PER_OCTAVE === 0 && styles.strong}
      >
        {formatPitch(pitch)}
      </AppText>
    </View>
  );
});

interface RowLabelsProps {
  scale: GridScale;
  scrollRow: number;
}

const LabelTile = memo(function LabelTile({ scale: { rows, rowHeight, visibleRowCount }, scrollRow }: RowLabelsProps) {
  const samples = useSamples();
  const { pads } = useSelectedKit();
  const selectedPadIndex = useSelectedPadIndex();
  return (
    <View style={useStyles().tile}>
      {rows
        .slice(scrollRow, scrollRow + visibleRowCount)
        .map(({ padIndex, pitch }, index) =>
          pitch === null ? (
            <PadLabel
              key={index}
              padIndex={padIndex}
              name={pads[padIndex].layers.length > 0 ? getPadName(pads[padIndex], samples) : null}
              isSelected={padIndex === selectedPadIndex}
              height={rowHeight}
            />
          ) : (
            <PianoKey key={index} pitch={pitch} height={rowHeight} />
          ),
        )}
    </View>
  );
});

/** The pads or piano keys beside the rows, the title of the velocity lane, and the vertical scroll indicator. */
export const RowLabels = memo(function RowLabels({ scale, scrollRow }: RowLabelsProps) {
  const styles = useStyles();
  const velocity = useStore(getGridStore(useEditor()), (state) => state.draggedVelocity);
  const geometry = createGridGeometry(scale, { scrollTick: 0, scrollRow });
  const { height, rowHeight, rows } = scale;
  return (
    <>
      <View style={styles.column}>
        <GridTiles
          geometry={geometry}
          axes="vertical"
          width={LABEL_WIDTH - 3}
          height={height}
          renderTile={(_, row) => <LabelTile scale={scale} scrollRow={row} />}
        />
        <View style={[styles.label, { height: VELOCITY_LANE_HEIGHT }]}>
          <AppText variant="tool" color="secondaryText" numberOfLines={1}>
            Velocity
          </AppText>
          {velocity !== null && <AppText variant="tool">{velocity}</AppText>}
        </View>
      </View>
      <ScrollIndicator
        top={RULER_HEIGHT}
        height={height}
        contentHeight={rows.length * rowHeight}
        scrollOffset={-geometry.getY(rows.length)}
      />
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  column: { position: 'absolute', top: RULER_HEIGHT, left: 0, width: LABEL_WIDTH },
  tile: { flex: 1, flexDirection: 'column-reverse' },
  label: { justifyContent: 'center' },
  strong: { fontWeight: '700' },
  key: {
    marginVertical: 0.75,
    paddingRight: 5,
    borderRadius: 3,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.whiteKey,
  },
  blackKey: { marginRight: 14, backgroundColor: colors.blackKey },
  rootKey: { backgroundColor: colors.accentFill },
}));
