import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconTile, RowContainer } from '@/components/ui';
import { SPACING } from '@/constants/design';
import { useServices } from '@/contexts/ServicesContext';
import { formatRecentDateTime } from '@/lib/format/dateTime';
import {
  type DeviceTestResult,
  RESULT_LABELS,
  TEST_TITLES,
  type TestKind,
} from '@/lib/hardwareTests/testResult';

import { ResultBadge } from './ResultBadge';
import { TEST_GUIDES } from './testGuides';

interface TestRowProps {
  test: TestKind;
  lastResult: DeviceTestResult | undefined;
  /** Shown when there is no `lastResult`. */
  placeholder: string;
}

/** The badge sits under the title: beside it, a 360 dp screen would wrap every title. */
export function TestRow({ test, lastResult, placeholder }: TestRowProps) {
  const { clock } = useServices();
  const { icon, tone } = TEST_GUIDES[test];
  const caption = lastResult ? formatRecentDateTime(lastResult.at, clock.getWallTimeMs()) : placeholder;
  const status = lastResult ? `${RESULT_LABELS[lastResult.result]}, ${caption}` : caption;
  return (
    <RowContainer
      aria-label={`${TEST_TITLES[test]}, ${status}`}
      onPress={() => router.navigate(`/tests/run/${test}`)}
    >
      <IconTile name={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="strong">{TEST_TITLES[test]}</AppText>
        <View style={styles.status}>
          {lastResult && <ResultBadge result={lastResult.result} />}
          <AppText variant="caption" isMuted>
            {caption}
          </AppText>
        </View>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" />
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  status: {
    minHeight: 21,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  chevron: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
});
