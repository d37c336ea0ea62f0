import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/contexts/SettingsContext';
import { useRunStartRecorder } from '@/hooks/history/useRunStartRecorder';
import { useShortcutAvailabilitySync } from '@/hooks/shortcuts/useShortcutAvailabilitySync';
import { useWidgetSync } from '@/hooks/widgets/useWidgetSync';

/** The work that belongs to opening the app, as opposed to a headless widget update. Mount it once. */
export function useLaunchWork() {
  const { healthTracker, sampler, sampleRecorder, runController } = useServices();
  const queryClient = useQueryClient();
  const refreshMs = useSetting('refreshMs');
  const startSampler = useEffectEvent(() => sampler.start(refreshMs));

  useEffect(() => healthTracker.startTracking(), [healthTracker]);

  useEffect(() => {
    startSampler();
    sampleRecorder.start();
    return () => {
      sampleRecorder.stop();
      sampler.stop();
    };
  }, [sampler, sampleRecorder]);

  useEffect(() => sampler.setRefreshMs(refreshMs), [sampler, refreshMs]);

  useEffect(() => {
    void runController
      .recoverInterruptedRuns()
      .then(() => queryClient.invalidateQueries({ queryKey: ['runs'] }));
  }, [runController, queryClient]);

  useRunStartRecorder();
  useShortcutAvailabilitySync();
  useWidgetSync();
}
