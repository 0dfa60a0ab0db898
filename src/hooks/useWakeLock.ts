import { useEffect } from 'react';

import { useApplication } from './useApplication';

export function useWakeLock(isActive: boolean): void {
  const { device } = useApplication().services;
  useEffect(() => (isActive ? device.acquireWakeLock() : undefined), [device, isActive]);
}
