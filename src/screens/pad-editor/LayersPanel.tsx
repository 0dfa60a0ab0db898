import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Slider } from '@/src/components/Slider';
import { Waveform } from '@/src/components/Waveform';
import { updateLayer } from '@/src/edits/padEdits';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { MAX_LAYER_COUNT, MAX_VELOCITY } from '@/src/model/limits';
import type { Layer } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';

import { formatMilliseconds } from './formatMilliseconds';
import { useLayerActions } from './useLayerActions';
import type { PadEditing } from './usePadEditing';

function LayerThumbnail({ sample, color }: { sample: Sample | undefined; color: string }) {
  return <Waveform peaks={useSampleOverview(sample)} color={color} style={styles.thumbnail} />;
}

function LayerSliders({ pad, layerIndex, samples, changePad, changePlayedFrames, endChange }: PadEditing) {
  const layer = pad.layers[layerIndex];
  const sample = samples.get(layer.sampleId);
  const getChanges = (changes: Partial<Layer>) => ({ layers: updateLayer(pad.layers, layerIndex, changes) });
  const velocityProps = { min: 1, max: MAX_VELOCITY, step: 1, formatValue: String, onChangeEnd: endChange };
  return (
    <View style={styles.sliders}>
      <Slider
        {...velocityProps}
        label="Min velocity"
        value={layer.velMin}
        onChange={(velMin) => changePad(getChanges({ velMin, velMax: Math.max(velMin, layer.velMax) }))}
      />
      <Slider
        {...velocityProps}
        label="Max velocity"
        value={layer.velMax}
        onChange={(velMax) => changePad(getChanges({ velMax, velMin: Math.min(velMax, layer.velMin) }))}
      />
      {sample && (
        <Slider
          label="Start offset"
          value={layer.offsetSamples}
          min={0}
          max={sample.frames - 1}
          step={1}
          scale="cubic"
          formatValue={(frame) => formatMilliseconds((1000 * frame) / sample.sampleRate)}
          onChange={(offsetSamples) => changePlayedFrames(getChanges({ offsetSamples }))}
          onChangeEnd={endChange}
        />
      )}
    </View>
  );
}

export function LayersPanel(editing: PadEditing) {
  const { pad, samples, color, layerIndex, selectLayer } = editing;
  const { addLayer, showLayerMenu } = useLayerActions(editing);
  return (
    <ListSection footer={`Up to ${MAX_LAYER_COUNT} layers. A hit plays each one that covers its velocity.`}>
      {pad.layers.map(({ sampleId, velMin, velMax }, index) => {
        const sample = samples.get(sampleId);
        const name = sample?.name ?? 'Missing sound';
        return (
          <View key={index}>
            <ListRow
              title={name}
              subtitle={`Velocity ${velMin}–${velMax}`}
              aria-label={`Layer ${index + 1}: ${name}, velocity ${velMin} to ${velMax}`}
              aria-expanded={index === layerIndex}
              leading={<LayerThumbnail sample={sample} color={color} />}
              onPress={() => selectLayer(index)}
            >
              <IconButton
                icon="more"
                variant="plain"
                label={`Layer ${index + 1} menu`}
                onPress={() => showLayerMenu(index)}
              />
            </ListRow>
            {index === layerIndex && <LayerSliders {...editing} />}
          </View>
        );
      })}
      {pad.layers.length < MAX_LAYER_COUNT && (
        <ListRow icon="add" title="Add layer" titleColor="accent" onPress={addLayer} />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 28 },
  sliders: { paddingHorizontal: SCREEN_INSET, paddingBottom: 4 },
});
