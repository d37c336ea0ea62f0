import { ScrollView, StyleSheet, View } from 'react-native';

import { Legend } from '@/components/charts';
import { AppText, EmptyState, SkeletonRows, UnavailableState } from '@/components/ui';
import { SPACING, type Tone } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { useHistory, type History } from '@/hooks/history/useHistory';
import type { RunKind } from '@/lib/benchmark/run';
import type { HistoryRange } from '@/lib/history/ranges';
import { getRunLegend } from '@/lib/history/runMarkers';
import { hasEnoughSamples, omitUnusedLoadSeries } from '@/lib/history/series';

import { CardList } from './CardList';
import { HistoryChartCard } from './HistoryChartCard';

const RUN_TONES: Record<RunKind, Tone> = { cpu: 'neutral', storage: 'storage', stress: 'display' };

function HistoryCharts({ history: { series, timeWindow, runMarkers } }: { history: History }) {
  const { tones } = useTheme();
  const markers = runMarkers.map(({ kind, fraction }) => ({ fraction, color: tones[RUN_TONES[kind]] }));
  const legend = getRunLegend(runMarkers).map(({ kind, label }) => ({
    label,
    color: tones[RUN_TONES[kind]],
  }));
  return (
    <CardList
      items={omitUnusedLoadSeries(series)}
      getKey={({ kind }) => kind}
      renderCard={(item) => <HistoryChartCard series={item} timeWindow={timeWindow} markers={markers} />}
      header={
        <View style={styles.header}>
          <AppText variant="caption" isMuted>
            History records while the app is open.{legend.length > 0 && ' Dashed lines mark benchmark runs.'}
          </AppText>
          {legend.length > 0 && <Legend entries={legend} />}
        </View>
      }
    />
  );
}

export function HistoryView({ range }: { range: HistoryRange }) {
  const { data: history, isError, refetch } = useHistory(range);
  if (!isError && !history) return <SkeletonRows rowCount={4} />;
  if (history && !isError && hasEnoughSamples(history.series)) return <HistoryCharts history={history} />;
  return (
    <ScrollView contentContainerStyle={styles.state}>
      {isError ? (
        <UnavailableState subject="its history" onRetry={() => void refetch()} />
      ) : (
        <EmptyState
          icon="history"
          title="No history yet"
          message="History records while the app is open. Stay for half a minute and the first readings appear here."
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: 2, paddingBottom: SPACING.md },
  state: { flexGrow: 1 },
});
