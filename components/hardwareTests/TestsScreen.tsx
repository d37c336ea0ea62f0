import { router } from 'expo-router';

import { Banner, Button, Columns, Page, RowGroup, Section, SkeletonRows } from '@/components/ui';
import { useAvailableTests } from '@/hooks/hardwareTests/useAvailableTests';
import { useLatestTestResults } from '@/hooks/hardwareTests/useTestResults';
import { NOT_AVAILABLE } from '@/lib/format/quantities';
import type { TestKind } from '@/lib/hardwareTests/testResult';
import { countResults, findResult } from '@/lib/hardwareTests/testSummary';

import { SummaryCard } from './SummaryCard';
import { TEST_GROUPS, TEST_GUIDES } from './testGuides';
import { TestRow } from './TestRow';

export function TestsScreen() {
  const tests = useAvailableTests();
  const { data: results = [], isPending, isError, refetch } = useLatestTestResults();

  if (!tests || isPending) {
    return (
      <Page title="Tests" subtitle="Check the hardware">
        <SkeletonRows rowCount={6} />
      </Page>
    );
  }

  const renderRow = (test: TestKind) => (
    <TestRow
      key={test}
      test={test}
      lastResult={findResult(results, test)}
      placeholder={isError ? NOT_AVAILABLE : 'Not tested yet'}
    />
  );

  return (
    <Page title="Tests" subtitle="Check the hardware">
      {isError ? (
        <Banner
          tone="warning"
          title="Results not available"
          message="CoreGauge can’t open your saved results. You can still run each test, but not save it."
        >
          <Button label="Try again" variant="secondary" onPress={() => void refetch()} />
        </Banner>
      ) : (
        <SummaryCard counts={countResults(tests, results)}>
          <Button label="Run all tests" icon="play" onPress={() => router.navigate('/tests/all')} />
        </SummaryCard>
      )}
      <Columns>
        {Object.entries(TEST_GROUPS).map(([group, title]) => (
          <Section key={group} title={title}>
            <RowGroup>{tests.filter((test) => TEST_GUIDES[test].group === group).map(renderRow)}</RowGroup>
          </Section>
        ))}
      </Columns>
    </Page>
  );
}
