import clamp from 'lodash/clamp';

import type { NodeGrid } from './types';

/** Keeps a position on the outermost nodes inside the grid despite rounding. */
const EDGE_TOLERANCE_CELLS = 1e-6;

function isWithinCells(position: number, cellCount: number): boolean {
  return position >= -EDGE_TOLERANCE_CELLS && position <= cellCount + EDGE_TOLERANCE_CELLS;
}

/** Interpolates bilinearly. Returns `NaN` outside the grid, or when a corner has no data. */
export function interpolateGrid(grid: NodeGrid, longitudeDeg: number, latitudeDeg: number): number {
  const columnCount = grid.columnCount;
  const columnsPerTurn = 360 / grid.longitudeStepDeg;
  // The last cell of a global grid closes on its first column.
  const cellCount = Math.round(columnsPerTurn) === columnCount ? columnCount : columnCount - 1;
  const row = (latitudeDeg - grid.southDeg) / grid.latitudeStepDeg;
  let column = (longitudeDeg - grid.westDeg) / grid.longitudeStepDeg;
  // A grid may count its longitudes from 0° to 360°.
  column -= Math.floor((column + EDGE_TOLERANCE_CELLS) / columnsPerTurn) * columnsPerTurn;
  if (!isWithinCells(column, cellCount) || !isWithinCells(row, grid.rowCount - 1)) {
    return NaN;
  }

  const westColumn = clamp(Math.floor(column), 0, cellCount - 1);
  const eastColumn = (westColumn + 1) % columnCount;
  const southRow = clamp(Math.floor(row), 0, grid.rowCount - 2);
  const southIndex = southRow * columnCount;
  const northIndex = southIndex + columnCount;
  const eastWeight = column - westColumn;
  const southValue =
    grid.getNodeValue(southIndex + westColumn) * (1 - eastWeight) +
    grid.getNodeValue(southIndex + eastColumn) * eastWeight;
  const northValue =
    grid.getNodeValue(northIndex + westColumn) * (1 - eastWeight) +
    grid.getNodeValue(northIndex + eastColumn) * eastWeight;
  return southValue + (northValue - southValue) * (row - southRow);
}
