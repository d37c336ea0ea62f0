import { useState } from 'react';

import { useLiveValue } from '@/hooks/live/useLiveValue';
import {
  type ChargingReading,
  describeCharging,
  getChargerState,
  isChargerConnected,
  selectPeakReading,
} from '@/lib/hardwareTests/charging';

export function useChargerDetection() {
  const battery = useLiveValue((snapshot) => snapshot.battery);
  const state = battery ? getChargerState(battery) : 'unknown';
  const [wasUnplugged, setWasUnplugged] = useState(false);
  const [peakReading, setPeakReading] = useState<ChargingReading | null>(null);
  const nextPeakReading = battery ? selectPeakReading(peakReading, battery) : peakReading;
  const summaryReading = nextPeakReading ?? battery;

  if (state === 'unplugged' && !wasUnplugged) setWasUnplugged(true);
  if (nextPeakReading !== peakReading) setPeakReading(nextPeakReading);

  return {
    battery,
    state,
    wasConnectedAtStart: isChargerConnected(state) && !wasUnplugged,
    summary: summaryReading ? describeCharging(summaryReading) : '',
  };
}
