import { StyleSheet, View } from 'react-native';

import { Bar } from '@/components/charts';
import { AppText, RowGroup, Section } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { formatClusterFrequency, getClusterName } from '@/lib/details/cpu';
import type { Cpu, CpuCluster } from '@/lib/system/snapshot';

function ClusterRow({ cpu, cluster }: { cpu: Cpu; cluster: CpuCluster }) {
  const { tones } = useTheme();
  return (
    <View accessible style={styles.row}>
      <View style={styles.titleRow}>
        <AppText variant="strong">{getClusterName(cluster)}</AppText>
        <AppText variant="caption" isMuted isNumeric>
          {formatClusterFrequency(cpu, cluster)}
        </AppText>
      </View>
      <View style={styles.bars}>
        {cluster.coreIndexes.map((coreIndex) => (
          <View key={coreIndex} style={styles.bar}>
            <Bar fraction={(cpu.loadPct[coreIndex] ?? 0) / 100} color={tones.cpu} />
          </View>
        ))}
      </View>
    </View>
  );
}

/** Each cluster's frequency, with one load bar per core. */
export function ClusterLoads() {
  const cpu = useLiveValue((snapshot) => snapshot.cpu);
  if (!cpu?.clusters.length || cpu.loadPct.every((loadPct) => loadPct === null)) return null;
  return (
    <Section title="Load by cluster">
      <RowGroup>
        {cpu.clusters.map((cluster, index) => (
          <ClusterRow key={index} cpu={cpu} cluster={cluster} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bars: { flexDirection: 'row', gap: 6 },
  bar: { flex: 1 },
});
