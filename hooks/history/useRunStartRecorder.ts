import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Records each run's start beside the samples, so that its marker follows a wall clock change. Mount it once. */
export function useRunStartRecorder() {
  const { history, runController, sampleRecorder } = useServices();
  useEffect(
    () =>
      runController.addListener((state) => {
        if (state.phase !== 'finished' || !state.isSaved) return;
        // The flush applies any earlier clock change first. If the write fails, the marker uses `startedAt`.
        void sampleRecorder
          .flushSamples()
          .then(() => history.saveRunStart(Date.parse(state.run.startedAt)))
          .catch(() => undefined);
      }),
    [history, runController, sampleRecorder],
  );
}
