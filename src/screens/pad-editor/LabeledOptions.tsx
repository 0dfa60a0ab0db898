import { StyleSheet, View } from 'react-native';

import { OptionGroup, type OptionGroupProps } from '@/src/components/OptionGroup';
import { SliderLabel } from '@/src/components/Slider';
import { layout } from '@/src/theme/layout';

/** An option group whose label lines up with those of the sliders around it. */
export function LabeledOptions<const Value>(props: OptionGroupProps<Value>) {
  return (
    <View style={layout.row}>
      <SliderLabel>{props.label}</SliderLabel>
      <OptionGroup {...props} isStretched style={styles.options} />
    </View>
  );
}

const styles = StyleSheet.create({ options: { flex: 1, minWidth: 0 } });
