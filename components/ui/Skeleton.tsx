import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/design';
import { useTheme } from '@/contexts/ThemeContext';

import { RowGroup } from './Card';
import { RowContainer } from './ListRow';

/** A loading placeholder. It is static: a looping animation would add load to what the app measures. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  const fill = { backgroundColor: useTheme().colors.border };
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowContainer key={index}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.shortLine, fill]} />
              <View style={[styles.line, fill]} />
            </View>
          </RowContainer>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: RADII.control },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '70%', height: 10, borderRadius: RADII.badge },
  shortLine: { width: '40%' },
});
