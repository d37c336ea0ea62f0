import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { getHistoryWindow, type HistoryRange, type HistoryWindow } from '@/lib/history/ranges';
import { createRunMarkers, type RunMarker } from '@/lib/history/runMarkers';
import type { HistorySeries } from '@/lib/history/series';
import { SAMPLE_KINDS } from '@/lib/sampling/samples';
import type { Services } from '@/services/createServices';

const RELOAD_INTERVAL_MS = 20_000;

export interface History {
  timeWindow: HistoryWindow;
  series: HistorySeries[];
  runMarkers: RunMarker[];
}

async function loadHistory(
  { clock, history, runs, sampleRecorder }: Services,
  range: HistoryRange,
): Promise<History> {
  await sampleRecorder.flushSamples();
  const timeWindow = getHistoryWindow(range, clock.getWallTimeMs());
  const series = await Promise.all(SAMPLE_KINDS.map((kind) => history.getSeries(kind, timeWindow)));
  const runStarts = await history.getRunStarts();
  // After a wall clock change, a run inside the window can have a `startedAt` outside it.
  const boundsMs = [timeWindow.startMs, timeWindow.endMs, ...runStarts.keys()];
  const ownRuns = await runs.getOwnRunsInRange(Math.min(...boundsMs), Math.max(...boundsMs));
  return { timeWindow, series, runMarkers: createRunMarkers(ownRuns, runStarts, timeWindow) };
}

export function useHistory(range: HistoryRange) {
  const services = useServices();
  // Ticks drive the reload, not a timer: it then stops without focus and in the background, and follows a
  // wall clock change as soon as the recorder has detected it.
  const reloadIndex = useLiveValue(({ takenAt }) => Math.floor(Date.parse(takenAt) / RELOAD_INTERVAL_MS));
  return useQuery({
    queryKey: ['history', range.hourCount, reloadIndex],
    queryFn: () => loadHistory(services, range),
    enabled: reloadIndex !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
