import { useState } from 'react';

import { useLiveValue } from '@/hooks/live/useLiveValue';
import { describeCharging, getChargerState, isChargerConnected } from '@/lib/hardwareTests/charging';

export function useChargerDetection() {
  const battery = useLiveValue((snapshot) => snapshot.battery);
  const state = battery ? getChargerState(battery) : 'unknown';
  const description = battery ? describeCharging(battery) : '';
  const [wasUnplugged, setWasUnplugged] = useState(false);
  // Kept after unplugging, so that the note still describes the charger.
  const [chargerDescription, setChargerDescription] = useState<string | null>(null);

  if (state === 'unplugged' && !wasUnplugged) setWasUnplugged(true);
  if (isChargerConnected(state) && description !== chargerDescription) setChargerDescription(description);

  return {
    battery,
    state,
    wasConnectedAtStart: isChargerConnected(state) && !wasUnplugged,
    summary: chargerDescription ?? description,
  };
}
