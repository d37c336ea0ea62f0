import { useState } from 'react';

import { Button } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useStageSize } from '@/hooks/hardwareTests/useStageSize';
import { useTimeout } from '@/hooks/hardwareTests/useTimeout';
import { countMissedCells, describeGrid, fitGrid, paintCells } from '@/lib/hardwareTests/touchGrid';

import { FullScreenStage } from './FullScreenStage';
import { GridCells } from './GridCells';
import { StagePanel } from './StagePanel';
import type { StageProps } from './stageProps';
import { TouchSurface } from './TouchSurface';

/** Shows the complete grid before the result step replaces it. */
const COMPLETION_DELAY_MS = 600;

export function TouchGridStage({ previousObservation: { grid: previousGrid }, onFinish }: StageProps) {
  const { colors, tones } = useTheme();
  const [size, handleLayout] = useStageSize();
  // An unfinished grid is resumed, because an edge stroke can trigger the Back gesture by accident.
  const [storedGrid, setStoredGrid] = useState(
    previousGrid && countMissedCells(previousGrid) > 0 ? previousGrid : undefined,
  );
  const grid = fitGrid(storedGrid, size);
  const missedCount = countMissedCells(grid);
  const finishStage = () => onFinish({ summary: describeGrid(grid), grid });
  useTimeout(finishStage, missedCount === 0 ? COMPLETION_DELAY_MS : null);

  return (
    <FullScreenStage backgroundColor={colors.background} onBack={finishStage} onLayout={handleLayout}>
      <GridCells
        grid={grid}
        paintedColor={tones.success}
        missedColor={colors.border}
        lineColor={colors.background}
      />
      <TouchSurface
        label="Touch grid"
        onTouchesChange={(points) =>
          setStoredGrid((previous) => paintCells(fitGrid(previous, size), size, points))
        }
        panel={
          <StagePanel
            title={`${missedCount} ${missedCount === 1 ? 'cell' : 'cells'} left`}
            caption="This panel hides while you drag"
          >
            <Button label="Finish" variant="secondary" onPress={finishStage} />
          </StagePanel>
        }
      />
    </FullScreenStage>
  );
}
