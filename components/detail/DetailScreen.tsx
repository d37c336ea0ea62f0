import { useLocalSearchParams } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EstimatedBadge } from '@/components/monitor/EstimatedBadge';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Page, SkeletonRows, useIsWideLayout } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useHasSnapshot } from '@/hooks/live/useHasSnapshot';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { CATEGORY_TITLES, parseCategory, type Category } from '@/lib/live/categories';
import { hasEstimatedLoad } from '@/lib/live/summaries';

import { CategoryHighlights, hasChart } from './CategoryHighlights';
import { FieldList } from './FieldList';

function CategoryContent({ category }: { category: Category }) {
  const isWide = useIsWideLayout();
  const highlights = <CategoryHighlights category={category} />;
  if (!isWide || !hasChart(category)) return <FieldList category={category} header={highlights} />;
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.column} contentContainerStyle={styles.highlights}>
        {highlights}
      </ScrollView>
      <View style={styles.column}>
        <FieldList category={category} />
      </View>
    </View>
  );
}

export function DetailScreen() {
  const category = parseCategory(useLocalSearchParams().category);
  const hasSnapshot = useHasSnapshot();
  const isEstimated = useLiveValue(({ cpu }) => category === 'cpu' && hasEstimatedLoad(cpu));
  if (!category) return <NotFoundScreen />;
  return (
    <Page
      title={CATEGORY_TITLES[category]}
      headerRight={isEstimated && <EstimatedBadge />}
      isPushed
      isNarrow={!hasChart(category)}
      hasOwnScroll
    >
      {hasSnapshot ? <CategoryContent category={category} /> : <SkeletonRows rowCount={5} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1 },
  highlights: { paddingBottom: SPACING.lg },
});
