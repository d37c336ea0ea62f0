import { router, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Button, EmptyState, navigateBack, showToast, SkeletonRows } from '@/components/ui';
import { useAvailableTests } from '@/hooks/hardwareTests/useAvailableTests';
import { testKindSchema } from '@/lib/hardwareTests/testResult';

import { TestFlow } from './TestFlow';
import { TestPage } from './TestPage';

function handleSaved() {
  showToast('Result saved');
  navigateBack();
}

export function SingleTestScreen() {
  const test = testKindSchema.safeParse(useLocalSearchParams().test).data;
  const availableTests = useAvailableTests();
  if (!test) return <NotFoundScreen />;

  if (!availableTests?.includes(test)) {
    return (
      <TestPage test={test}>
        {availableTests ? (
          <EmptyState
            icon="cellphone-remove"
            tone="neutral"
            title="Not on this phone"
            message="It lacks the hardware for this test."
          >
            <Button label="See the other tests" onPress={() => router.dismissTo('/tests')} />
          </EmptyState>
        ) : (
          <SkeletonRows />
        )}
      </TestPage>
    );
  }

  return <TestFlow key={test} test={test} onSaved={handleSaved} />;
}
