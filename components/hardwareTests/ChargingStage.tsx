import { Banner, Button, RowGroup, SkeletonRows, ValueRow } from '@/components/ui';
import { useChargerDetection } from '@/hooks/hardwareTests/useChargerDetection';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { formatCurrent, formatPercent, formatPower, NOT_AVAILABLE } from '@/lib/format/quantities';
import { type ChargerState, isChargerConnected } from '@/lib/hardwareTests/charging';
import { getPowerSourceLabel } from '@/lib/system/labels';
import type { Battery } from '@/lib/system/snapshot';

import type { StageProps } from './stageProps';
import { StageStatus } from './StageStatus';
import { TestPage } from './TestPage';

const STATE_TEXTS: Record<ChargerState, { title: string; message: string }> = {
  unknown: { title: NOT_AVAILABLE, message: 'This phone doesn’t report its charging state.' },
  unplugged: { title: 'Connect a charger', message: 'Use a cable or a wireless pad.' },
  charging: { title: 'Charging', message: 'Check that the connection holds.' },
  full: { title: 'Connected and full', message: 'A full battery takes little or no current.' },
  idle: {
    title: 'Connected, not charging',
    message: 'A charge limit, heat or a weak charger can pause charging.',
  },
  draining: {
    title: 'Connected, still draining',
    message: 'The reading can lag by a few seconds. If it stays negative, try another cable or charger.',
  },
};

function ChargingValues({ battery }: { battery: Battery }) {
  const values = {
    Source: getPowerSourceLabel(battery.powerSource),
    'Battery current': formatCurrent(battery.currentMA),
    'Battery power': formatPower(battery.powerW),
    Level: formatPercent(battery.pct),
  };
  return (
    <RowGroup>
      {Object.entries(values).map(([label, value]) => (
        <ValueRow key={label} label={label} value={value} isUnavailable={value === NOT_AVAILABLE} />
      ))}
    </RowGroup>
  );
}

export function ChargingStage({ test, progress, onFinish }: StageProps) {
  const { battery, state, wasConnectedAtStart, summary } = useChargerDetection();
  useKeepAwake();
  const isConnected = isChargerConnected(state);
  return (
    <TestPage
      test={test}
      progress={progress}
      footer={<Button label="Finish" onPress={() => onFinish({ summary })} />}
    >
      {battery ? (
        <>
          <StageStatus
            icon={isConnected ? 'lightning-bolt' : 'power-plug-outline'}
            tone={state === 'idle' || state === 'draining' ? 'warning' : 'battery'}
            isActive={isConnected}
            {...STATE_TEXTS[state]}
          />
          {wasConnectedAtStart && (
            <Banner
              tone="accent"
              message="The charger was already connected. Unplug it and connect it again to test the port."
            />
          )}
          <ChargingValues battery={battery} />
        </>
      ) : (
        <SkeletonRows />
      )}
    </TestPage>
  );
}
