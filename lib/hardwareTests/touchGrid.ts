/** In density-independent pixels, as are touch points. */
export interface Size {
  width: number;
  height: number;
}

export interface TouchPoint {
  id: string;
  x: number;
  y: number;
}

export interface TouchGrid {
  columnCount: number;
  rowCount: number;
  /** Row-major cell indices. */
  paintedCells: ReadonlySet<number>;
}

const TARGET_CELL_SIZE = 48;

const getCellCount = (length: number) => Math.max(1, Math.round(length / TARGET_CELL_SIZE));

/** Returns `grid` if it has the shape that `size` needs. After a rotation it does not, and painting restarts. */
export function fitGrid(grid: TouchGrid | undefined, size: Size): TouchGrid {
  const columnCount = getCellCount(size.width);
  const rowCount = getCellCount(size.height);
  if (grid?.columnCount === columnCount && grid.rowCount === rowCount) return grid;
  return { columnCount, rowCount, paintedCells: new Set() };
}

function getAxisIndex(coordinate: number, length: number, cellCount: number): number {
  return Math.min(cellCount - 1, Math.max(0, Math.floor((coordinate / length) * cellCount)));
}

/**
 * Paints only the cells under `points`: interpolating between two points would paint over a dead area.
 * Returns `grid` itself when no cell changes.
 */
export function paintCells(grid: TouchGrid, size: Size, points: readonly TouchPoint[]): TouchGrid {
  const { columnCount, rowCount, paintedCells } = grid;
  const cellIndices = points.map(
    ({ x, y }) =>
      getAxisIndex(y, size.height, rowCount) * columnCount + getAxisIndex(x, size.width, columnCount),
  );
  if (cellIndices.every((cellIndex) => paintedCells.has(cellIndex))) return grid;
  return { ...grid, paintedCells: new Set([...paintedCells, ...cellIndices]) };
}

export function countMissedCells({ columnCount, rowCount, paintedCells }: TouchGrid): number {
  return columnCount * rowCount - paintedCells.size;
}

export function describeGrid(grid: TouchGrid): string {
  const cellCount = grid.columnCount * grid.rowCount;
  if (countMissedCells(grid) === 0) return `All ${cellCount} cells responded.`;
  return `${grid.paintedCells.size} of ${cellCount} cells responded.`;
}
