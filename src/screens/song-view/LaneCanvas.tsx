import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/src/components/AppText';
import { runAction } from '@/src/components/dialogs/dialogs';
import { Surface } from '@/src/components/Surface';
import { createTapGesture, useDragGesture } from '@/src/hooks/useDragGesture';
import { useEditor, useProject, useSelectedTrack } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { LaneName } from '@/src/model/mixer';
import { appendAlpha, getTrackColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { formatCount } from '@/src/utils/text';

import { CONTROL_SLIDERS } from '../mixer/controlSliders';
import { createLaneGeometry, LANE_PADDING, type LaneHandle } from './laneGeometry';
import { formatLaneTick, showPointDialog } from './PointDialog';
import { useSongLayout } from './songViewState';

const SEND_SCALE = { '100%': 1, '50%': 0.5, Off: 0 };
const SCALE_LABELS: Record<LaneName, Record<string, number>> = {
  volume: { '0 dB': 1, '−6 dB': 0.5, Silent: 0 },
  filter: { Thin: 1, Open: 0, Dark: -1 },
  reverbSend: SEND_SCALE,
  delaySend: SEND_SCALE,
};
/** A drag keeps a point's tick, or its value, until it has moved this far along that axis. */
const AXIS_LOCK_DISTANCE = 5;

const ScaleLabel = memo(function ScaleLabel({ text, top }: { text: string; top: number }) {
  return (
    <AppText variant="tool" color="secondaryText" style={[styles.scaleLabel, { top }]}>
      {text}
    </AppText>
  );
});

/** A lane of the selected track. A tap adds a point or opens the one under it, and a drag moves a point. */
export function LaneCanvas({ laneName }: { laneName: LaneName }) {
  const colors = useColors();
  const editor = useEditor();
  const { timeSignature } = useProject();
  const track = useSelectedTrack();
  const { axis, labelWidth } = useSongLayout();
  const { width, height, onLayout } = useLayoutSize();
  const geometry = createLaneGeometry(axis, labelWidth, height, laneName);
  const target = { trackId: track.id, name: laneName };
  const lane = track.automation[laneName] ?? [];
  const { label, formatValue } = CONTROL_SLIDERS[laneName];
  const touchedHandle = useRef<LaneHandle>(undefined);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);

  const drag = useDragGesture('both', {
    onBegin: (position) => (touchedHandle.current = geometry.findHandle(lane, position)),
    onMove({ x, y, startX, startY }) {
      const handle = touchedHandle.current;
      if (!handle) return;
      setDraggedIndex(handle.pointIndex);
      editor.commands.moveLanePoint(target, handle.pointIndex, {
        tick: Math.abs(x - startX) < AXIS_LOCK_DISTANCE ? handle.tick : geometry.getTick(handle.x + x - startX),
        value: Math.abs(y - startY) < AXIS_LOCK_DISTANCE ? handle.value : geometry.getValue(handle.y + y - startY),
      });
    },
    onEnd() {
      setDraggedIndex(null);
      editor.endGesture();
    },
  });
  const handleTap = useStableCallback((position: { x: number; y: number }) => {
    const handle = geometry.findHandle(lane, position);
    if (handle) return showPointDialog(editor, target, handle.pointIndex);
    const point = { tick: geometry.getTick(position.x), value: geometry.getValue(position.y) };
    void runAction('Couldn’t add a point', () => editor.commands.addLanePoint(target, point));
  });
  const gesture = useMemo(() => Gesture.Race(drag, createTapGesture(handleTap)), [drag, handleTap]);

  const isEmpty = lane.length === 0;
  const color = getTrackColor(colors, track);
  const paths = geometry.getPaths(isEmpty ? [{ tick: 0, value: track[laneName] }] : lane);
  const handlesPath = geometry.getHandlesPath(lane);
  const gridPath = axis.columns.map(({ x }) => `M${labelWidth + x} ${LANE_PADDING}V${height - LANE_PADDING}`).join('');
  const draggedPoint = draggedIndex === null ? undefined : lane.at(draggedIndex);
  return (
    <Surface style={layout.fill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`${label} lane of ${track.name}, ${formatCount(geometry.listHandles(lane).length, 'point')}`}
          onLayout={onLayout}
          style={styles.canvas}
        >
          {height > 0 && (
            <View style={layout.overlay}>
              <Svg width={width} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Path d={`${gridPath}M${labelWidth} ${geometry.getY(0)}h${axis.width}`} stroke={colors.controlFill} />
                {!isEmpty && <Path d={paths.area} fill={appendAlpha(color, 0.16)} />}
                <Path d={paths.line} stroke={color} strokeWidth={2} strokeDasharray={isEmpty ? '2 6' : undefined} />
                <Path d={handlesPath} stroke={color} strokeWidth={13} />
                <Path d={handlesPath} stroke={colors.sliderThumb} strokeWidth={10} />
              </Svg>
              {Object.entries(SCALE_LABELS[laneName]).map(([text, value]) => (
                <ScaleLabel key={text} text={text} top={geometry.getY(value)} />
              ))}
              {isEmpty && (
                <AppText variant="footnote" color="secondaryText" style={[styles.hint, { left: labelWidth }]}>
                  Tap to add a point
                </AppText>
              )}
              {draggedPoint && (
                <AppText variant="tool" style={[styles.hint, styles.readout, { left: labelWidth }]}>
                  {formatLaneTick(draggedPoint.tick, timeSignature)} · {formatValue(draggedPoint.value)}
                </AppText>
              )}
            </View>
          )}
        </View>
      </GestureDetector>
    </Surface>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, userSelect: 'none' },
  scaleLabel: { position: 'absolute', left: 10, lineHeight: 14, marginTop: -7 },
  hint: { position: 'absolute', top: '56%', right: 0, textAlign: 'center' },
  readout: { top: 1, fontVariant: ['tabular-nums'] },
});
