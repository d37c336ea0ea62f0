// The workload checksums, derived from docs/benchmark-engine.md with no code from the engine.
import { createHash } from 'node:crypto';

import type { CpuWorkload } from '@/lib/benchmark/engine';

const MATRIX_ORDER = 32;
const MATRIX_PRODUCT_COUNT = 64;

function wrapToUint64(value: bigint): bigint {
  return BigInt.asUintN(64, value);
}

function generateSplitMix64(seed: bigint, count: number): bigint[] {
  return Array.from({ length: count }, (_, index) => {
    let value = wrapToUint64(seed + BigInt(index + 1) * 0x9e3779b97f4a7c15n);
    value = wrapToUint64((value ^ (value >> 30n)) * 0xbf58476d1ce4e5b9n);
    value = wrapToUint64((value ^ (value >> 27n)) * 0x94d049bb133111ebn);
    return value ^ (value >> 31n);
  });
}

function countPrimesByTrialDivision(): bigint {
  let primeCount = 0n;
  for (let candidate = 2; candidate < 1_000_000; candidate += 1) {
    let divisor = 2;
    while (divisor * divisor <= candidate && candidate % divisor !== 0) divisor += 1;
    if (divisor * divisor > candidate) primeCount += 1n;
  }
  return primeCount;
}

function computeMatrixChecksum(): bigint {
  const elementCount = MATRIX_ORDER ** 2;
  const values = generateSplitMix64(1n, 2 * elementCount).map(
    (value) => Number(value >> 11n) / 2 ** 53 - 0.5,
  );
  const [left, right] = [values.slice(0, elementCount), values.slice(elementCount)];

  const sums = Float64Array.from({ length: elementCount }, (_, index) => {
    const row = Math.floor(index / MATRIX_ORDER);
    const column = index % MATRIX_ORDER;
    let sum = 0;
    for (let termIndex = 0; termIndex < MATRIX_PRODUCT_COUNT * MATRIX_ORDER; termIndex += 1) {
      const inner = termIndex % MATRIX_ORDER;
      sum += left[row * MATRIX_ORDER + inner]! * right[inner * MATRIX_ORDER + column]!;
    }
    return sum;
  });
  return new BigUint64Array(sums.buffer).reduce(
    (checksum, bits) => wrapToUint64((checksum ^ bits) * 0x100000001b3n),
    0xcbf29ce484222325n,
  );
}

function computeHashChecksum(): bigint {
  const message = Uint8Array.from(generateSplitMix64(2n, 128 * 1024), (value) => Number(value & 0xffn));
  return createHash('sha256').update(message).digest().readBigUInt64BE();
}

export function computeKnownAnswers(): Record<CpuWorkload, bigint> {
  return {
    sieve: countPrimesByTrialDivision(),
    matrix: computeMatrixChecksum(),
    hash: computeHashChecksum(),
  };
}
