import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/hardwareTests/touchGrid';

/** The window's size can exclude the system bars and the cutout, so it applies only until the first layout. */
export function useStageSize() {
  const windowSize: Size = useWindowDimensions();
  const [layoutSize, setLayoutSize] = useState<Size | null>(null);
  const handleLayout = (event: LayoutChangeEvent) => setLayoutSize(event.nativeEvent.layout);
  return [layoutSize ?? windowSize, handleLayout] as const;
}
