import { useEffect, useState } from 'react';

import { useSetting } from '@/src/components/useSetting';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { MIN_INPUT_DECIBELS, type SamplerOptions } from '@/src/recording/samplerSession';
import { createStore, type Store } from '@/src/utils/store';

/** Returns a store that starts with the stored sampler options and writes each change to the settings. */
export function useSamplerOptions(): Store<SamplerOptions> {
  const [storedOptions, setStoredOptions] = useSetting('samplerOptions');
  const [options] = useState(() =>
    createStore<SamplerOptions>({
      ...storedOptions,
      thresholdDecibels: storedOptions.thresholdDecibels ?? MIN_INPUT_DECIBELS,
    }),
  );
  const storeOptions = useStableCallback(() => setStoredOptions(options.getState()));
  useEffect(() => options.subscribe(storeOptions), [options, storeOptions]);
  return options;
}
