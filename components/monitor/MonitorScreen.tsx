import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Page, SegmentedTabs } from '@/components/ui';
import { LiveContext, useLiveStore } from '@/contexts/LiveContext';
import { useSetting } from '@/contexts/SettingsContext';
import { useHasSnapshot } from '@/hooks/live/useHasSnapshot';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { restrictLineBreaks } from '@/lib/details/fields';
import { HISTORY_RANGES, type HistoryRange } from '@/lib/history/ranges';
import { LIVE_SAMPLE_COUNT } from '@/lib/live/liveSamples';
import { createPausedStore, type LiveStore } from '@/lib/live/liveStore';
import { formatRefreshInterval, formatTimeWithSeconds } from '@/lib/live/timeLabels';

import { ExportButton } from './ExportButton';
import { HistoryView } from './HistoryView';
import { LiveView } from './LiveView';

const RANGE_OPTIONS = [
  { value: null, label: 'Live' },
  ...HISTORY_RANGES.map((range) => ({ value: range, label: `${range.hourCount} h` })),
];

function getSubtitle(range: HistoryRange | null, pausedAt: string | undefined, refreshMs: number): string {
  if (range) return range.hourCount === 1 ? 'Last hour' : `Last ${range.hourCount} hours`;
  if (pausedAt) return `Paused at ${formatTimeWithSeconds(pausedAt)}`;
  return restrictLineBreaks(`Last ${LIVE_SAMPLE_COUNT} samples · every ${formatRefreshInterval(refreshMs)}`);
}

export function MonitorScreen() {
  useKeepAwake();
  const liveStore = useLiveStore();
  const hasSnapshot = useHasSnapshot();
  const refreshMs = useSetting('refreshMs');
  const [range, setRange] = useState<HistoryRange | null>(null);
  const [pausedStore, setPausedStore] = useState<LiveStore | null>(null);

  const pauseButton = (
    <IconButton
      icon={pausedStore ? 'play' : 'pause'}
      label={pausedStore ? 'Resume' : 'Pause'}
      isOutlined
      isDisabled={!hasSnapshot}
      onPress={() => setPausedStore(pausedStore ? null : createPausedStore(liveStore))}
    />
  );
  return (
    <Page
      title="Monitor"
      subtitle={getSubtitle(range, pausedStore?.getState().pausedAt, refreshMs)}
      headerRight={range ? <ExportButton range={range} /> : pauseButton}
      hasOwnScroll
    >
      <View style={styles.tabs}>
        <SegmentedTabs label="Time range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      </View>
      {range ? (
        <HistoryView key={range.hourCount} range={range} />
      ) : (
        <LiveContext value={pausedStore ?? liveStore}>
          <LiveView />
        </LiveContext>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  tabs: { maxWidth: 480 },
});
