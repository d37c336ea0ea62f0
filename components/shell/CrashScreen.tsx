import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { AppText, Button, EmptyState, Page } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

import { AppTheme } from './AppTheme';

/** Replaces the root layout after a render error, so it relies on none of that layout's providers. */
export function CrashScreen({ error }: ErrorBoundaryProps) {
  const { restartApp, runController } = useServices();

  // The sampler has stopped with the layout, so no thermal limit would protect a run.
  useEffect(() => void runController.discardActiveRun(), [runController]);

  return (
    <AppTheme preference="system">
      <Page title="CoreGauge" isNarrow>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your saved results and reports are safe. Restart CoreGauge to carry on."
        >
          <Button label="Restart CoreGauge" icon="restart" onPress={restartApp} />
          <AppText variant="meta" isMuted isCentered selectable>
            {error.message}
          </AppText>
        </EmptyState>
      </Page>
    </AppTheme>
  );
}
