import { StyleSheet, View } from 'react-native';

import { Sparkline } from '@/components/charts';
import { AppText } from '@/components/ui';
import { RADII, SPACING } from '@/constants/design';
import { useSetting } from '@/contexts/SettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveState } from '@/hooks/live/useLiveState';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { formatPercent } from '@/lib/format/quantities';
import { getSeries, padSamples } from '@/lib/live/liveSamples';

const LOAD_RANGE = [0, 100];
const TILE_INSET = 3;

function CoreTile({ coreIndex }: { coreIndex: number }) {
  const { colors, tones } = useTheme();
  const refreshMs = useSetting('refreshMs');
  const values = useLiveState(({ samples }) =>
    getSeries(padSamples(samples, refreshMs), ({ cpu }) => cpu.loadPct[coreIndex] ?? null),
  );
  const loadPct = values[values.length - 1] ?? null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Core ${coreIndex}, ${formatPercent(loadPct)}`}
      style={[styles.tile, { backgroundColor: colors.inset }]}
    >
      <View style={styles.labels}>
        <AppText variant="meta" isMuted>
          C{coreIndex}
        </AppText>
        <AppText variant="metaStrong" isMuted={loadPct === null} isNumeric>
          {loadPct === null ? '–' : formatPercent(loadPct)}
        </AppText>
      </View>
      <Sparkline values={values} color={tones.cpu} height={22} rangeIncludes={LOAD_RANGE} />
    </View>
  );
}

/** One small load chart per core. */
export function CoreGrid() {
  const coreCount = useLiveValue(({ cpu }) => cpu.loadPct.length) ?? 0;
  const columnCount = coreCount % 3 === 0 ? 3 : 2;
  return (
    <View style={styles.grid}>
      {Array.from({ length: coreCount }, (_, coreIndex) => (
        <View key={coreIndex} style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          <CoreTile coreIndex={coreIndex} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
  cell: { padding: TILE_INSET },
  tile: { gap: 2, padding: 6, borderRadius: RADII.badge },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.xs },
});
