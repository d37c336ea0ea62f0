import { router } from 'expo-router';

import { Button, ListRow, Page, RowGroup } from '@/components/ui';
import { type DeviceTestResult, TEST_TITLES, type TestKind } from '@/lib/hardwareTests/testResult';
import { countResults } from '@/lib/hardwareTests/testSummary';

import { ResultBadge } from './ResultBadge';
import { SummaryCard } from './SummaryCard';
import { TEST_GUIDES } from './testGuides';

export function GuidedRunSummary({ tests, results }: { tests: TestKind[]; results: DeviceTestResult[] }) {
  return (
    <Page
      title="Tests finished"
      subtitle="Every result is saved"
      isPushed
      isNarrow
      headerRight={<Button label="Done" variant="text" onPress={() => router.dismissTo('/tests')} />}
      footer={
        <Button
          label="Create a report"
          icon="file-document-outline"
          onPress={() => router.navigate('/reports/new?sections=system,tests')}
        />
      }
    >
      <SummaryCard counts={countResults(tests, results)} />
      <RowGroup>
        {results.map(({ test, result, note }) => (
          <ListRow
            key={test}
            icon={TEST_GUIDES[test].icon}
            tone={TEST_GUIDES[test].tone}
            title={TEST_TITLES[test]}
            subtitle={note}
            trailing={<ResultBadge result={result} />}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
