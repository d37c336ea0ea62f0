import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { getTint, RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';
import { countMissedCells, type TouchGrid } from '@/lib/hardwareTests/touchGrid';

import { GridCells } from './GridCells';

const MAP_LONG_SIDE = 112;

export function GridResultCard({ grid }: { grid: TouchGrid }) {
  const { colors, tones } = useTheme();
  const missedCount = countMissedCells(grid);
  const cellSize = MAP_LONG_SIDE / Math.max(grid.columnCount, grid.rowCount);
  const mapStyle = {
    width: cellSize * grid.columnCount,
    height: cellSize * grid.rowCount,
    borderColor: colors.border,
  };
  return (
    <Card accessible style={styles.card}>
      <View style={[styles.map, mapStyle]}>
        <GridCells
          grid={grid}
          paintedColor={getTint(tones.success)}
          missedColor={tones.danger}
          lineColor={colors.card}
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="strong">
          {missedCount === 0
            ? 'No cells missed'
            : `${missedCount} ${missedCount === 1 ? 'cell' : 'cells'} missed`}
        </AppText>
        <AppText variant="caption" isMuted>
          {missedCount === 0
            ? 'Every part of the screen registered a touch.'
            : 'The solid cells registered no touch. Resume the test to go over them again.'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  map: { borderWidth: 1, borderRadius: RADII.badge, overflow: 'hidden' },
  texts: { flex: 1, gap: 2 },
});
