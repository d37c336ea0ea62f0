import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { useTimeout } from '@/hooks/hardwareTests/useTimeout';
import type { TouchPoint } from '@/lib/hardwareTests/touchGrid';

interface TouchSurfaceProps {
  label: string;
  /** Receives every finger that is down, in window coordinates, whenever one lands, moves or lifts. */
  onTouchesChange: (points: TouchPoint[]) => void;
  /** Shown while no finger is down, so it never covers the area under test. */
  panel: ReactNode;
}

/** Longer than the gap between two strokes, so that a stroke does not start on the panel's button. */
const PANEL_DELAY_MS = 1200;

export function TouchSurface({ label, onTouchesChange, panel }: TouchSurfaceProps) {
  const [phase, setPhase] = useState<'idle' | 'touching' | 'lifted'>('idle');
  useTimeout(() => setPhase('idle'), phase === 'lifted' ? PANEL_DELAY_MS : null);

  function reportPoints(points: TouchPoint[]) {
    setPhase(points.length > 0 ? 'touching' : 'lifted');
    onTouchesChange(points);
  }

  function handleTouches({ nativeEvent }: GestureResponderEvent) {
    reportPoints(
      nativeEvent.touches.map(({ identifier, pageX, pageY }) => ({ id: identifier, x: pageX, y: pageY })),
    );
  }

  return (
    <>
      <View
        accessible
        aria-label={label}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderStart={handleTouches}
        onResponderMove={handleTouches}
        onResponderEnd={handleTouches}
        // Android cancels every touch when a system gesture takes over.
        onResponderTerminate={() => reportPoints([])}
        style={StyleSheet.absoluteFill}
      />
      {phase === 'idle' && panel}
    </>
  );
}
