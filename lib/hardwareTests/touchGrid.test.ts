import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/propertyOptions';

import { countMissedCells, describeGrid, fitGrid, paintCells } from './touchGrid';

const PORTRAIT = { width: 360, height: 640 };

function paintPortraitGrid(...coordinates: [number, number][]) {
  const points = coordinates.map(([x, y], index) => ({ id: String(index), x, y }));
  return paintCells(fitGrid(undefined, PORTRAIT), PORTRAIT, points);
}

test('cells are about a fingertip wide', () => {
  expect(fitGrid(undefined, PORTRAIT)).toMatchObject({ columnCount: 8, rowCount: 13 });
});

test('touches in opposite corners paint the corner cells and none between', () => {
  expect([...paintPortraitGrid([0, 0], [360, 640]).paintedCells]).toEqual([0, 103]);
});

test('touching a painted cell returns the same grid', () => {
  const grid = paintPortraitGrid([5, 5]);
  expect(paintCells(grid, PORTRAIT, [{ id: '0', x: 6, y: 6 }])).toBe(grid);
});

test('a rotation restarts the grid', () => {
  expect(countMissedCells(fitGrid(paintPortraitGrid([5, 5]), { width: 640, height: 360 }))).toBe(104);
});

test('the description counts the painted cells', () => {
  expect(describeGrid(paintPortraitGrid([5, 5], [100, 5]))).toBe('2 of 104 cells responded.');
});

test('any touch, even outside the screen, paints a cell of the grid', () => {
  const coordinate = fc.double({ min: -100, max: 1000, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, (x, y) => {
      const [cellIndex = -1] = paintPortraitGrid([x, y]).paintedCells;
      return Number.isInteger(cellIndex) && cellIndex >= 0 && cellIndex < 104;
    }),
    PROPERTY_OPTIONS,
  );
});
