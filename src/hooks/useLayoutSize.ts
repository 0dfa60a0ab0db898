import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size, which is zero until its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: { width, height },
      },
    }: LayoutChangeEvent) => {
      // A screen that another screen covers reports a zero size on the web.
      setSize((current) =>
        width === 0 || (current.width === width && current.height === height) ? current : { width, height },
      );
    },
    [],
  );
  return { ...size, onLayout };
}
