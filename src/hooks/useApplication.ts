import type { Application } from '@/src/application/application';
import type { SampleMap } from '@/src/model/sample';

import { createRequiredContext } from './createRequiredContext';
import { useStore } from './useStore';

export const [ApplicationContext, useApplication] = createRequiredContext<Application>('ApplicationContext');

export function useSamples(): SampleMap {
  return useStore(useApplication().library.samples, (state) => state.items);
}
