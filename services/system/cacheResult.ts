/**
 * Caches the first result of `load`. A rejection is not cached, so the next call retries. Concurrent
 * first calls each load, so a load that hangs blocks only its own caller.
 */
export function cacheResult<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let cached: { result: Result } | null = null;
  return async () => {
    if (cached) return cached.result;
    const result = await load();
    cached ??= { result };
    return cached.result;
  };
}
