import { StyleSheet, View } from 'react-native';

import { Notice } from '@/src/components/Notice';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { Slider } from '@/src/components/Slider';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { MAX_SENSITIVITY } from '@/src/dsp/transients';
import { PAD_COUNT } from '@/src/model/limits';
import { layout } from '@/src/theme/layout';

import type { Slicing } from './useSlicing';

const MODE_OPTIONS = [
  { value: 'equal', label: 'Equal' },
  { value: 'transients', label: 'Transients' },
] as const;

export function SliceControls({ slicing }: { slicing: Slicing }) {
  const { mode, history } = slicing;
  const sliderProps = { step: 1, formatValue: String, onChangeEnd: history.endGesture };
  return (
    <View>
      <OptionGroup label="Slice by" options={MODE_OPTIONS} value={mode} onChange={slicing.setMode} isStretched />
      {mode === 'equal' ? (
        <Slider
          {...sliderProps}
          label="Slices"
          value={slicing.equalCount}
          min={2}
          max={PAD_COUNT}
          scale="logarithmic"
          snapValues={[4, 8, 16, 32]}
          onChange={slicing.setEqualCount}
        />
      ) : (
        <Slider
          {...sliderProps}
          label="Sensitivity"
          value={slicing.sensitivity}
          min={0}
          max={MAX_SENSITIVITY}
          onChange={slicing.setSensitivity}
        />
      )}
      <View style={styles.actions}>
        <Pill icon="add" label="Add marker" disabled={!slicing.canAddCut} onPress={slicing.addCut} />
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
