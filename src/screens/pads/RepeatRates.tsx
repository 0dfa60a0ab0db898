import { StyleSheet } from 'react-native';

import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { STRAIGHT_GRIDS, type StraightGrid } from '@/src/model/project';
import { isTriplet } from '@/src/sequencing/ticks';

import { usePadModes } from './modePills';

const RATE_OPTIONS = STRAIGHT_GRIDS.map((value) => ({ value, label: value }));

/** Every rate is in view, so that one finger can change it while another holds a pad. */
export function RepeatRates() {
  const [{ repeatRate }, changeModes] = usePadModes();
  const noteValue = repeatRate.replace('T', '') as StraightGrid;
  const setRate = (value: StraightGrid, hasTriplets: boolean) =>
    changeModes({ repeatRate: hasTriplets ? `${value}T` : value });
  return (
    <>
      <OptionGroup
        isDense
        label="Repeat rate"
        options={RATE_OPTIONS}
        value={noteValue}
        onChange={(value) => setRate(value, isTriplet(repeatRate))}
        style={styles.noteValues}
      />
      <Pill
        isDense
        label="T"
        aria-label="Triplets"
        isSelected={isTriplet(repeatRate)}
        onPress={() => setRate(noteValue, !isTriplet(repeatRate))}
      />
    </>
  );
}

const styles = StyleSheet.create({ noteValues: { flexGrow: RATE_OPTIONS.length } });
