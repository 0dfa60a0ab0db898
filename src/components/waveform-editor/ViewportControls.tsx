import { memo, type ComponentProps } from 'react';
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
  return (
    <View style={[layout.row, layout.inset, styles.controls]}>
      <WaveformOverview {...props} />
      <Pill icon="zoomOut" aria-label="Zoom out" disabled={!canZoomOut} onPress={() => onZoom(1 / ZOOM_STEP)} />
      <Pill icon="zoomIn" aria-label="Zoom in" disabled={!canZoomIn} onPress={() => onZoom(ZOOM_STEP)} />
    </View>
  );
});

const styles = StyleSheet.create({ controls: { gap: 5, marginBottom: 4 } });
