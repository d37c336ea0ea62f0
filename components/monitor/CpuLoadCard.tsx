import { useState } from 'react';

import { CoreGrid } from './CoreGrid';
import { LiveChartCard } from './LiveChartCard';
import { CPU_LOAD_CHART, createCoreLoadChart } from './liveCharts';

/** The mean load over a grid of cores. Selecting a core shows it in the large chart, which can be touched. */
export function CpuLoadCard() {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return (
    <LiveChartCard chart={selectedIndex === null ? CPU_LOAD_CHART : createCoreLoadChart(selectedIndex)}>
      <CoreGrid
        selectedIndex={selectedIndex}
        onPressCore={(coreIndex) => setSelectedIndex(coreIndex === selectedIndex ? null : coreIndex)}
      />
    </LiveChartCard>
  );
}
