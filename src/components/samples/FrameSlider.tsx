import { Slider, type SliderProps } from '../Slider';
import { MILLISECONDS_UNIT } from '../valueUnits';
import { formatMilliseconds } from './formatMilliseconds';

interface FrameSliderProps extends Pick<SliderProps, 'label' | 'value' | 'max' | 'onChange' | 'onChangeEnd'> {
  sampleRate: number;
}

/** A slider for a frame count from zero, which is shown and typed as a time. */
export function FrameSlider({ sampleRate, ...props }: FrameSliderProps) {
  const getMilliseconds = (frameCount: number) => (1000 * frameCount) / sampleRate;
  return (
    <Slider
      {...props}
      min={0}
      step={1}
      scale="cubic"
      defaultValue={0}
      unit={{ ...MILLISECONDS_UNIT, getAmount: getMilliseconds, getValue: (amount) => (amount * sampleRate) / 1000 }}
      formatValue={(frameCount) => formatMilliseconds(getMilliseconds(frameCount))}
    />
  );
}
