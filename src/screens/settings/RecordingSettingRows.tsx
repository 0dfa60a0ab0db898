import { OptionRow } from '@/src/components/ListRow';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useSetting } from '@/src/components/useSetting';

const COUNT_IN_OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 1, label: '1 bar' },
  { value: 2, label: '2 bars' },
] as const;

export function MetronomeRow() {
  const [isEnabled, setIsEnabled] = useSetting('isMetronomeEnabled');
  return <SwitchRow title="Metronome" subtitle="Clicks while you record" isOn={isEnabled} onChange={setIsEnabled} />;
}

export function CountInRow() {
  const [barCount, setBarCount] = useSetting('countInBars');
  return <OptionRow label="Count-in" options={COUNT_IN_OPTIONS} value={barCount} onChange={setBarCount} />;
}
