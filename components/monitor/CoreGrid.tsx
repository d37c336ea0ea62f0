import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Sparkline } from '@/components/charts';
import { AppText, useIsWideLayout } from '@/components/ui';
import { PRESSED_OPACITY, RADII, TOUCH_TARGET } from '@/constants/design';
import { useSetting } from '@/contexts/SettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveState } from '@/hooks/live/useLiveState';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { formatPercent } from '@/lib/format/quantities';
import { getSeries, padSamples } from '@/lib/live/liveSamples';

const LOAD_RANGE = [0, 100];
const TILE_INSET = 2;
/** From this window width, four tiles in a row each hold "C0" and "100 %" on one line. */
const FOUR_COLUMN_MIN_WIDTHS = { narrow: 400, wide: 1000 };

interface CoreTileProps {
  coreIndex: number;
  isSelected: boolean;
  onPress: () => void;
}

function CoreTile({ coreIndex, isSelected, onPress }: CoreTileProps) {
  const { colors, tones } = useTheme();
  const refreshMs = useSetting('refreshMs');
  const values = useLiveState(({ samples }) =>
    getSeries(padSamples(samples, refreshMs), ({ cpu }) => cpu.loadPct[coreIndex] ?? null),
  );
  const loadPct = values[values.length - 1] ?? null;
  return (
    <Pressable
      role="button"
      aria-label={`Core ${coreIndex}, ${formatPercent(loadPct)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { backgroundColor: colors.inset, borderColor: isSelected ? tones.cpu : colors.inset },
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.labels}>
        <AppText variant="meta" isMuted>
          C{coreIndex}
        </AppText>
        <AppText variant="metaStrong" isMuted={loadPct === null} isNumeric>
          {loadPct === null ? '–' : formatPercent(loadPct)}
        </AppText>
      </View>
      <Sparkline values={values} color={tones.cpu} height={24} rangeIncludes={LOAD_RANGE} />
    </Pressable>
  );
}

interface CoreGridProps {
  selectedIndex: number | null;
  onPressCore: (coreIndex: number) => void;
}

/** One small load chart per core. */
export function CoreGrid({ selectedIndex, onPressCore }: CoreGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const coreCount = useLiveValue(({ cpu }) => cpu.loadPct.length) ?? 0;
  const minWidth = FOUR_COLUMN_MIN_WIDTHS[useIsWideLayout() ? 'wide' : 'narrow'];
  const columnOptions = width / fontScale >= minWidth ? [4, 3] : [3];
  const columnCount = columnOptions.find((option) => coreCount % option === 0) ?? 2;
  // Rounded down, so that a full row never exceeds 100 % and wraps.
  const cellStyle = { width: `${Math.floor(10_000 / columnCount) / 100}%` } as const;
  return (
    <View style={styles.grid}>
      {Array.from({ length: coreCount }, (_, coreIndex) => (
        <View key={coreIndex} style={[styles.cell, cellStyle]}>
          <CoreTile
            coreIndex={coreIndex}
            isSelected={coreIndex === selectedIndex}
            onPress={() => onPressCore(coreIndex)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
  cell: { padding: TILE_INSET },
  tile: { minHeight: TOUCH_TARGET, padding: 5, borderWidth: 1, borderRadius: RADII.badge },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  pressed: { opacity: PRESSED_OPACITY },
});
