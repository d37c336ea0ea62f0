import { useState } from 'react';

import { Page, SkeletonRows } from '@/components/ui';
import { useAvailableTests } from '@/hooks/hardwareTests/useAvailableTests';
import type { DeviceTestResult } from '@/lib/hardwareTests/testResult';
import { findResult } from '@/lib/hardwareTests/testSummary';

import { GuidedRunSummary } from './GuidedRunSummary';
import { TestFlow } from './TestFlow';

export function GuidedRunScreen() {
  const tests = useAvailableTests();
  const [results, setResults] = useState<DeviceTestResult[]>([]);

  if (!tests) {
    return (
      <Page title="All tests" isPushed isNarrow>
        <SkeletonRows />
      </Page>
    );
  }

  const test = tests.find((candidate) => !findResult(results, candidate));
  if (!test) return <GuidedRunSummary tests={tests} results={results} />;
  return (
    <TestFlow
      key={test}
      test={test}
      progress={{ testIndex: results.length, testCount: tests.length }}
      onSaved={(result) => setResults([...results, result])}
    />
  );
}
