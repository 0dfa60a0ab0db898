import type { ColorName } from '@/constants/colors';
import { NameText } from '@/src/components/NameText';

const MAX_SHORT_NAME_LENGTH = 5;

/** A track's name in a narrow column: a longer one gets smaller type and two lines. */
export function CompactTrackName({ name, color }: { name: string; color: ColorName }) {
  return (
    <NameText
      name={name}
      color={color}
      variant={name.length > MAX_SHORT_NAME_LENGTH ? 'footnote' : 'caption'}
      lineCount={2}
    />
  );
}
