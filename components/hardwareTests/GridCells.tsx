import { StyleSheet, View } from 'react-native';

import type { TouchGrid } from '@/lib/hardwareTests/touchGrid';

interface GridCellsProps {
  grid: TouchGrid;
  paintedColor: string;
  missedColor: string;
  lineColor: string;
}

/** Fills its parent. */
export function GridCells({
  grid: { columnCount, rowCount, paintedCells },
  paintedColor,
  missedColor,
  lineColor,
}: GridCellsProps) {
  const paintedStyle = [styles.cell, { backgroundColor: paintedColor, borderColor: lineColor }];
  const missedStyle = [styles.cell, { backgroundColor: missedColor, borderColor: lineColor }];
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View
              key={columnIndex}
              style={paintedCells.has(rowIndex * columnCount + columnIndex) ? paintedStyle : missedStyle}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, pointerEvents: 'none' },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, borderWidth: 0.5 },
});
