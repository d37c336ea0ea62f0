import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { DeviceTestResult, TestKind, TestVerdict } from '@/lib/hardwareTests/testResult';
import { getIsoTimestamp } from '@/lib/platform/clock';

export const HISTORY_LIMIT = 50;

export function useLatestTestResults() {
  const { testResults } = useServices();
  return useQuery({ queryKey: ['testResults', 'latest'], queryFn: () => testResults.getLatestResults() });
}

export function useTestHistory(test: TestKind) {
  const { testResults } = useServices();
  return useQuery({
    queryKey: ['testResults', 'history', test],
    queryFn: () => testResults.getResultHistory(test, HISTORY_LIMIT),
  });
}

/** Each mounted instance stores at most one result, so a double tap or a retry adds no duplicate. */
export function useSaveTestResult(test: TestKind) {
  const { clock, createId, testResults } = useServices();
  const queryClient = useQueryClient();
  const [id] = useState(createId);
  return useMutation({
    async mutationFn({ result, note }: TestVerdict): Promise<DeviceTestResult> {
      const testResult = { id, test, result, note: note.trim(), at: getIsoTimestamp(clock) };
      await testResults.saveResult(testResult);
      return testResult;
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['testResults'] }),
  });
}
