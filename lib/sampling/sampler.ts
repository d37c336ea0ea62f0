import type { AppLifecycle } from '@/lib/platform/appLifecycle';
import { type Clock, getIsoTimestamp } from '@/lib/platform/clock';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { resolveWithin } from '@/lib/system/resolveWithin';
import type { Snapshot } from '@/lib/system/snapshot';
import type { SectionReaders, SystemSource } from '@/lib/system/systemSource';

import { createSectionCache } from './sectionCache';

export interface Sampler {
  /** Reads at once, then every `refreshMs` while the app is in the foreground. */
  start(refreshMs: number): void;
  setRefreshMs(refreshMs: number): void;
  stop(): void;
  /** Returns the unsubscribe function. */
  addListener(listener: (snapshot: Snapshot) => void): () => void;
  /** Calls `listener` when sampling pauses for the background or stops. Returns the unsubscribe function. */
  addPauseListener(listener: () => void): () => void;
  /** Null before the first tick and while sampling is paused, so that it is never stale. */
  getLatestSnapshot(): Snapshot | null;
  /** Caps the interval at `maxMs` until the returned function is called. */
  limitInterval(maxMs: number): () => void;
}

interface SamplerDependencies {
  source: Pick<SystemSource, 'createSectionReaders'>;
  clock: Clock;
  appLifecycle: AppLifecycle;
}

/** How long a tick waits for its reads. A later result is used by the next tick. */
const READ_TIMEOUT_MS = 200;
/** The first tick also discovers cores and zones, and has no earlier value to show instead. */
const FIRST_READ_TIMEOUT_MS = 500;

function addToSet<Item>(items: Set<Item>, item: Item): () => void {
  items.add(item);
  return () => void items.delete(item);
}

export function createSampler({ source, clock, appLifecycle }: SamplerDependencies): Sampler {
  const cache = createSectionCache(clock);
  const listeners = new Set<(snapshot: Snapshot) => void>();
  const pauseListeners = new Set<() => void>();
  const intervalLimits = new Set<{ maxMs: number }>();
  let refreshMs = DEFAULT_SETTINGS.refreshMs;
  /** Null while paused. Each resume creates new readers, so no rate is averaged over a pause. */
  let activeReaders: SectionReaders | null = null;
  let latestSnapshot: Snapshot | null = null;
  let tickStartMs = 0;
  /** Null while paused or during a tick. */
  let timer: ReturnType<typeof setTimeout> | null = null;
  let removeLifecycleListener: (() => void) | null = null;

  function cancelTimer() {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function scheduleTick(readers: SectionReaders) {
    const intervalMs = Math.min(refreshMs, ...Array.from(intervalLimits, ({ maxMs }) => maxMs));
    const delayMs = Math.max(0, tickStartMs + intervalMs - clock.getMonotonicMs());
    timer = setTimeout(() => void runTick(readers), delayMs);
  }

  function rescheduleTick() {
    if (timer === null || activeReaders === null) return;
    cancelTimer();
    scheduleTick(activeReaders);
  }

  async function runTick(readers: SectionReaders) {
    timer = null;
    tickStartMs = clock.getMonotonicMs();
    const timeoutMs = latestSnapshot ? READ_TIMEOUT_MS : FIRST_READ_TIMEOUT_MS;
    await resolveWithin(cache.refreshSections(readers), timeoutMs, undefined);
    if (readers !== activeReaders) return;
    const snapshot = { takenAt: getIsoTimestamp(clock), ...cache.getSections() };
    latestSnapshot = snapshot;
    // Scheduled first, so that a listener that throws cannot end the sampling.
    scheduleTick(readers);
    listeners.forEach((listener) => listener(snapshot));
  }

  function resumeSampling() {
    if (activeReaders) return;
    activeReaders = source.createSectionReaders();
    void runTick(activeReaders);
  }

  function pauseSampling() {
    if (!activeReaders) return;
    cancelTimer();
    activeReaders = null;
    latestSnapshot = null;
    // The monotonic clock stops in deep sleep, so it cannot tell the age of a value after a pause.
    cache.invalidateSections();
    pauseListeners.forEach((listener) => listener());
  }

  function setRefreshMs(nextRefreshMs: number) {
    refreshMs = nextRefreshMs;
    rescheduleTick();
  }

  return {
    start(initialRefreshMs) {
      setRefreshMs(initialRefreshMs);
      removeLifecycleListener ??= appLifecycle.addListener((isForeground) =>
        isForeground ? resumeSampling() : pauseSampling(),
      );
      if (appLifecycle.isForeground()) resumeSampling();
    },
    setRefreshMs,
    stop() {
      removeLifecycleListener?.();
      removeLifecycleListener = null;
      pauseSampling();
    },
    addListener: (listener) => addToSet(listeners, listener),
    addPauseListener: (listener) => addToSet(pauseListeners, listener),
    getLatestSnapshot: () => latestSnapshot,
    limitInterval(maxMs) {
      const removeLimit = addToSet(intervalLimits, { maxMs });
      rescheduleTick();
      return () => {
        removeLimit();
        rescheduleTick();
      };
    },
  };
}
