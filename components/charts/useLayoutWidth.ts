import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width, 0 until its first layout, and the `onLayout` handler that measures it. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);
  const handleLayout = (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width);
  return [width, handleLayout] as const;
}
