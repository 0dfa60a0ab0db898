import { memo, useCallback, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/src/theme/layout';

import { Pill } from '../Pill';
import { WaveformOverview } from './WaveformOverview';

const ZOOM_STEP = 3;

interface ViewportControlsProps extends ComponentProps<typeof WaveformOverview> {
  onZoom(factor: number): void;
}

export const ViewportControls = memo(function ViewportControls({ onZoom, ...props }: ViewportControlsProps) {
  const { canZoomIn, canZoomOut } = props.viewport;
  const zoomOut = useCallback(() => onZoom(1 / ZOOM_STEP), [onZoom]);
  const zoomIn = useCallback(() => onZoom(ZOOM_STEP), [onZoom]);
  return (
    <View style={[layout.row, layout.inset, styles.controls]}>
      <WaveformOverview {...props} />
      <Pill icon="zoomOut" aria-label="Zoom out" disabled={!canZoomOut} onPress={zoomOut} />
      <Pill icon="zoomIn" aria-label="Zoom in" disabled={!canZoomIn} onPress={zoomIn} />
    </View>
  );
});

const styles = StyleSheet.create({ controls: { gap: 5, marginBottom: 4 } });
