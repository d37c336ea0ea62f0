/** fast-check parameters for every property test: a fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
