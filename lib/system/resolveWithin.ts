/** Resolves to the result of `promise`, or to `fallback` if it rejects or takes longer than `timeoutMs`. */
export function resolveWithin<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  fallback: Result,
): Promise<Result> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(fallback), timeoutMs);
    const settle = (result: Result) => {
      clearTimeout(timer);
      resolve(result);
    };
    promise.then(settle, () => settle(fallback));
  });
}
