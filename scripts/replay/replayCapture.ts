import { createSectionCache } from '@/lib/sampling/sectionCache';
import { getIsoTimestamp } from '@/lib/platform/clock';
import type { Capture, CaptureSample } from '@/lib/system/capture';
import type { Snapshot } from '@/lib/system/snapshot';
import { createSystemSource } from '@/services/system/systemSource';

import { createCaptureDevice } from './captureDevice';

const DEFAULT_SAMPLE_INTERVAL_MS = 1000;

/** Feeds each sample to the production `SystemSource`, and returns the snapshot after the last one. */
export async function replayCapture({ samples }: Capture): Promise<Snapshot> {
  let currentSample: CaptureSample = {};
  let elapsedMs = 0;
  const clock = { getWallTimeMs: () => Date.now(), getMonotonicMs: () => elapsedMs };
  const readers = createSystemSource(
    createCaptureDevice(() => currentSample),
    clock,
  ).createSectionReaders();
  const cache = createSectionCache(clock);
  for (const [index, sample] of samples.entries()) {
    currentSample = sample;
    elapsedMs = sample.elapsedMs ?? index * DEFAULT_SAMPLE_INTERVAL_MS;
    await cache.refreshSections(readers);
  }
  return { takenAt: getIsoTimestamp(clock), ...cache.getSections() };
}
