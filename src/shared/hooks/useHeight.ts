import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's height, and the `onLayout` that measures it. */
export function useHeight() {
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(
    (event: LayoutChangeEvent) =>
      setHeight(Math.round(event.nativeEvent.layout.height)),
    [],
  );
  return [height, onLayout] as const;
}
