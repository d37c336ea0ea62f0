/** Measures the engine and its peer `roundCount` times. They alternate going first, so drift affects both. */
export async function measureInterleaved<Sample>(
  roundCount: number,
  measurements: Record<'engine' | 'peer', () => Sample | Promise<Sample>>,
): Promise<Record<'engine' | 'peer', Sample[]>> {
  const samples: Record<'engine' | 'peer', Sample[]> = { engine: [], peer: [] };
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    const order = roundIndex % 2 === 0 ? (['engine', 'peer'] as const) : (['peer', 'engine'] as const);
    for (const name of order) samples[name].push(await measurements[name]());
  }
  return samples;
}
