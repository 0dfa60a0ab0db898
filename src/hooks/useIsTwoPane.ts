import { useWindowDimensions } from 'react-native';

import { TWO_PANE_WIDTH } from '@/constants/dimensions';

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= TWO_PANE_WIDTH;
}
