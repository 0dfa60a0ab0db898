import { listUsedBanks, type Kit } from '@/src/model/kit';
import { BANK_LABELS } from '@/src/model/limits';

import { OptionGroup, type OptionGroupProps } from '../OptionGroup';

/** Marks the banks of `kit` that hold sounds. */
export function BankSelector({ kit, ...props }: Omit<OptionGroupProps<number>, 'label' | 'options'> & { kit: Kit }) {
  const usedBanks = listUsedBanks(kit);
  const options = BANK_LABELS.map((label, value) => ({
    label,
    value,
    dotDescription: usedBanks.includes(value) ? 'Has sounds' : undefined,
  }));
  return <OptionGroup label="Bank" options={options} isStretched {...props} />;
}
