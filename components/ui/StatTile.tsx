import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  /** Shows `value` small and muted, for "Not available". */
  isUnavailable?: boolean;
}

/** Place tiles in a row: each takes an equal share of the width. */
export function StatTile({ label, value, caption, isUnavailable }: StatTileProps) {
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="overline" isMuted>
        {label}
      </AppText>
      <AppText variant={isUnavailable ? 'caption' : 'section'} isMuted={isUnavailable} isNumeric>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="meta" isMuted>
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2 },
});
