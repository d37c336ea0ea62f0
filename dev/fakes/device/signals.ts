// Deterministic functions of time, so that every reader of the fake sees the same phone.

/** Angular frequency in radians per second, and amplitude. The amplitudes sum to 1. */
const WAVE_COMPONENTS = [
  [0.13, 0.45],
  [0.47, 0.33],
  [1.31, 0.22],
] as const;

/** An irregular signal between -1 and 1. Each `seed` gives a different one. */
export function getWave(timeS: number, seed: number): number {
  return WAVE_COMPONENTS.reduce(
    (sum, [frequency, amplitude], index) =>
      sum + amplitude * Math.sin(frequency * timeS + seed * (index + 1.7)),
    0,
  );
}

/** A cumulative counter whose rate is `meanRate` × (1 + 0.9 × wave), so it never decreases. */
export function getCounter(timeS: number, meanRate: number, seed: number): number {
  const waveIntegral = WAVE_COMPONENTS.reduce(
    (sum, [frequency, amplitude], index) =>
      sum - (amplitude / frequency) * Math.cos(frequency * timeS + seed * (index + 1.7)),
    0,
  );
  return Math.floor(meanRate * (timeS + 10 + 0.9 * waveIntegral));
}
