import { router } from 'expo-router';

import { Button, EmptyState, Page } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Page title="Not found" isPushed>
      <EmptyState
        icon="map-marker-question-outline"
        title="This page doesn’t exist"
        message="The link may be mistyped or out of date."
      >
        <Button label="Go to Overview" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Page>
  );
}
