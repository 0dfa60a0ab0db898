import { StyleSheet, View } from 'react-native';

import { Notice } from '@/src/components/Notice';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { Slider } from '@/src/components/Slider';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { MIN_EQUAL_SLICE_COUNT } from '@/src/dsp/slices';
import { DEFAULT_SENSITIVITY, MAX_SENSITIVITY } from '@/src/dsp/transients';
import { PAD_COUNT } from '@/src/model/limits';
import { layout } from '@/src/theme/layout';
import { formatCount } from '@/src/utils/text';

import { DEFAULT_EQUAL_COUNT, type Slicing } from './useSlicing';

const MODE_OPTIONS = [
  { value: 'saved', label: 'Saved' },
  { value: 'equal', label: 'Equal' },
  { value: 'transients', label: 'Transients' },
] as const;

export function SliceControls({ slicing }: { slicing: Slicing }) {
  const { mode, history } = slicing;
  const sliderProps = { step: 1, onChangeEnd: history.endGesture };
  return (
    <View>
      <OptionGroup
        label="Slice by"
        options={MODE_OPTIONS.filter(({ value }) => value !== 'saved' || slicing.hasSavedCuts)}
        value={mode}
        onChange={slicing.setMode}
        isStretched
      />
      {mode === 'equal' && (
        <Slider
          {...sliderProps}
          label="Slices"
          value={slicing.equalCount}
          min={MIN_EQUAL_SLICE_COUNT}
          defaultValue={DEFAULT_EQUAL_COUNT}
          formatValue={String}
          hasStepButtons
          max={PAD_COUNT}
          scale="logarithmic"
          snapValues={[4, 8, 16, 32]}
          onChange={slicing.setEqualCount}
        />
      )}
      {mode === 'transients' && (
        <Slider
          {...sliderProps}
          label="Sensitivity"
          value={slicing.sensitivity}
          min={0}
          max={MAX_SENSITIVITY}
          defaultValue={DEFAULT_SENSITIVITY}
          formatValue={() => formatCount(slicing.slices.length, 'slice')}
          onChange={slicing.setSensitivity}
        />
      )}
      <View style={styles.actions}>
        <Pill
          icon="add"
          label="Marker"
          aria-label="Add marker"
          disabled={!slicing.canAddCut}
          onPress={slicing.addCut}
        />
        <Pill
          icon="remove"
          label="Remove"
          aria-label="Remove marker"
          disabled={slicing.selectedIndex === 0}
          onPress={slicing.removeCut}
          style={layout.shrink}
        />
        <View style={layout.fill} />
        <UndoRedoButtons history={history} />
      </View>
      {mode === 'transients' && slicing.cuts.length === 0 && (
        <Notice tone="info" message="No hits to cut at. Raise the sensitivity, add markers or use equal slices." />
      )}
      {slicing.hasOmittedHits && (
        <Notice tone="info" message={`There are more hits than pads, so the strongest make ${PAD_COUNT} slices.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 5 } });
