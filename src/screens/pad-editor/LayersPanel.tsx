import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { FrameSlider } from '@/src/components/samples/FrameSlider';
import { Slider } from '@/src/components/Slider';
import { Waveform } from '@/src/components/Waveform';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { MAX_LAYER_COUNT, MAX_VELOCITY } from '@/src/model/limits';
import type { Sample } from '@/src/model/sample';

import { PadTempoSection } from './PadTempoSection';
import { useLayerActions } from './useLayerActions';
import type { PadEditing } from './usePadEditing';

function LayerThumbnail({ sample, color }: { sample: Sample | undefined; color: string }) {
  return <Waveform peaks={useSampleOverview(sample)} color={color} style={styles.thumbnail} />;
}

function LayerSliders({ pad, layerIndex, samples, setLayerParameter, endGesture }: PadEditing) {
  const layer = pad.layers[layerIndex];
  const sample = samples.get(layer.sampleId);
  const velocityProps = { min: 1, max: MAX_VELOCITY, step: 1, formatValue: String, onChangeEnd: endGesture };
  return (
    <View style={styles.sliders}>
      <Slider
        {...velocityProps}
        label="Min velocity"
        value={layer.velMin}
        defaultValue={1}
        onChange={(velocity) => setLayerParameter('velMin', velocity)}
      />
      <Slider
        {...velocityProps}
        label="Max velocity"
        value={layer.velMax}
        defaultValue={MAX_VELOCITY}
        onChange={(velocity) => setLayerParameter('velMax', velocity)}
      />
      {sample && (
        <FrameSlider
          label="Start offset"
          value={layer.offsetSamples}
          max={sample.frames - 1}
          sampleRate={sample.sampleRate}
          onChange={(frame) => setLayerParameter('offsetSamples', frame)}
          onChangeEnd={endGesture}
        />
      )}
    </View>
  );
}

export function LayersPanel(editing: PadEditing) {
  const { pad, samples, color, layerIndex, changeView } = editing;
  const { addLayer, showLayerMenu } = useLayerActions(editing);
  return (
    <View style={styles.sections}>
      <PadTempoSection {...editing} />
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
                onPress={() => changeView({ layerIndex: index })}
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
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 10 },
  thumbnail: { width: 44, height: 28 },
  sliders: { paddingHorizontal: SCREEN_INSET, paddingBottom: 4 },
});
