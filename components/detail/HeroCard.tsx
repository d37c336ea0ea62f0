import { StyleSheet, View } from 'react-native';

import { Ring } from '@/components/charts';
import { CATEGORY_ICONS } from '@/components/overview/categoryIcons';
import { AppText, Card, IconTile } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useSetting } from '@/contexts/SettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveState } from '@/hooks/live/useLiveState';
import { formatPercent } from '@/lib/format/quantities';
import type { Category } from '@/lib/live/categories';
import { isReading } from '@/lib/live/liveSamples';
import { getLiveSummary } from '@/lib/live/liveSummary';

const RING_SIZE = 112;
/** The ring has a fixed size, so the text inside it can grow only this much. */
const RING_MAX_FONT_SCALE = 1.15;

function PercentRing({ category, pct }: { category: Category; pct: number }) {
  const color = useTheme().tones[category];
  const label = category === 'battery' ? 'charged' : category === 'cpu' ? 'load' : 'used';
  return (
    <Ring
      fraction={pct / 100}
      color={color}
      size={RING_SIZE}
      accessibilityLabel={`${formatPercent(pct)} ${label}`}
    >
      <AppText variant="value" isNumeric maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
        {pct}
        <AppText variant="label" isMuted>
          {' %'}
        </AppText>
      </AppText>
      <AppText variant="meta" isMuted maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Ring>
  );
}

/** Leads with the category's key value: a percentage in a ring, or else a large headline. */
export function HeroCard({ category }: { category: Category }) {
  const tempUnit = useSetting('tempUnit');
  const summary = useLiveState((state) => getLiveSummary(category, state, tempUnit));
  const { headline, caption, pct, isEstimated } = summary;
  const isAvailable = isReading(headline);
  return (
    <Card style={styles.card}>
      {pct === null ? (
        <IconTile name={CATEGORY_ICONS[category]} tone={category} size={72} />
      ) : (
        <PercentRing category={category} pct={pct} />
      )}
      <View style={styles.texts}>
        <AppText variant={pct === null && isAvailable ? 'value' : 'section'} isMuted={!isAvailable} isNumeric>
          {headline}
        </AppText>
        {caption ? (
          <AppText variant="caption" isMuted isNumeric>
            {caption}
          </AppText>
        ) : null}
        {isEstimated && (
          <AppText variant="caption" isMuted style={styles.note}>
            Android hides exact load, so it is estimated from clock speed.
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  texts: { flex: 1, gap: 2 },
  note: { marginTop: SPACING.xs },
});
