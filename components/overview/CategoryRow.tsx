import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, IconTile, RowContainer } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useSetting } from '@/contexts/SettingsContext';
import { useLiveState } from '@/hooks/live/useLiveState';
import { restrictLineBreaks } from '@/lib/details/fields';
import { CATEGORY_TITLES, type Category } from '@/lib/live/categories';
import { isReading } from '@/lib/live/liveSamples';
import { getLiveSummary } from '@/lib/live/liveSummary';

import { CATEGORY_ICONS } from './categoryIcons';
import { CategoryIndicator, hasIndicator } from './CategoryIndicator';

/** Below this window width the indicator narrows, so that the value stays on one line. */
const COMPACT_MAX_WIDTH = 400;
/** Below this one it is omitted: a changing value would otherwise switch between one and two lines. */
const INDICATOR_MIN_WIDTH = 330;
/** Their caption repeats the second half of `value`, so the expanded form shows the headline. */
const HEADLINE_CATEGORIES: readonly Category[] = ['display', 'temps'];

interface CategoryRowProps {
  category: Category;
  /** The wide layout's form: a larger value, a caption and a larger indicator. */
  isExpanded?: boolean;
}

export function CategoryRow({ category, isExpanded = false }: CategoryRowProps) {
  const tempUnit = useSetting('tempUnit');
  const { width, fontScale } = useWindowDimensions();
  const summary = useLiveState((state) => {
    const { value, headline, caption, pct, isEstimated } = getLiveSummary(category, state, tempUnit);
    if (!isExpanded) return { value, pct, isEstimated, caption: null };
    return { value: HEADLINE_CATEGORIES.includes(category) ? headline : value, pct, isEstimated, caption };
  });

  const { value, caption, pct, isEstimated } = summary;
  const label = CATEGORY_TITLES[category] + (isEstimated ? ' · estimated' : '');
  const isAvailable = isReading(value);
  const scaledWidth = width / fontScale;
  const showsIndicator = isAvailable && scaledWidth >= INDICATOR_MIN_WIDTH && hasIndicator(category, pct);
  const rowIndicatorStyle = scaledWidth < COMPACT_MAX_WIDTH ? styles.compactIndicator : styles.indicator;
  return (
    <RowContainer aria-label={`${label}, ${value}`} onPress={() => router.navigate(`/detail/${category}`)}>
      <IconTile name={CATEGORY_ICONS[category]} tone={category} size={isExpanded ? 48 : 36} />
      <View style={[styles.content, isExpanded && styles.expandedContent]}>
        <View style={styles.texts}>
          <AppText variant="caption" isMuted>
            {label}
          </AppText>
          <AppText
            variant={isAvailable ? (isExpanded ? 'section' : 'strong') : 'body'}
            isMuted={!isAvailable}
            isNumeric
          >
            {restrictLineBreaks(value)}
          </AppText>
          {caption ? (
            <AppText variant="caption" isMuted isNumeric>
              {caption}
            </AppText>
          ) : null}
        </View>
        {showsIndicator && (
          <View style={isExpanded ? styles.expandedIndicator : rowIndicatorStyle}>
            <CategoryIndicator category={category} pct={pct} size={isExpanded ? 'large' : 'small'} />
          </View>
        )}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  expandedContent: { minHeight: 104, paddingHorizontal: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  compactIndicator: { width: 40 },
  indicator: { width: 72 },
  expandedIndicator: { width: '36%' },
});
