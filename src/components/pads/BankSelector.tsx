import { BANK_LABELS } from '@/src/model/limits';

import { OptionGroup, type OptionGroupProps } from '../OptionGroup';

const BANK_OPTIONS = BANK_LABELS.map((label, value) => ({ label, value }));

export function BankSelector(props: Omit<OptionGroupProps<number>, 'label' | 'options'>) {
  return <OptionGroup label="Bank" options={BANK_OPTIONS} isStretched {...props} />;
}
