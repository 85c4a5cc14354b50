import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's size in dp, which is 0 × 0 until measured, and the view's `onLayout`. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout] as const;
}
