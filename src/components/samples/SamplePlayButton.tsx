import { IconButton } from '@/src/components/IconButton';
import type { Sample } from '@/src/model/sample';

/** The preview button at the end of a sample's row. */
export function SamplePlayButton({
  sample,
  isPlaying,
  onPress,
}: {
  sample: Sample;
  isPlaying: boolean;
  onPress(): void;
}) {
  return (
    <IconButton
      variant="plain"
      size={18}
      icon={isPlaying ? 'stop' : 'play'}
      label={`${isPlaying ? 'Stop' : 'Play'} ${sample.name}`}
      onPress={onPress}
    />
  );
}
