/** Time sources. Timers are the global `setTimeout` and `setInterval`. */
export interface Clock {
  /** Milliseconds since the Unix epoch. It can jump in either direction: use it for timestamps only. */
  getWallTimeMs(): number;
  /** Milliseconds since an arbitrary origin; never decreases. Use it for every duration and rate. */
  getMonotonicMs(): number;
}

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};

export function getIsoTimestamp(clock: Clock): string {
  return new Date(clock.getWallTimeMs()).toISOString();
}

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
