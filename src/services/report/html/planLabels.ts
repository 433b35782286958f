// Geometries here are in points from the top left corner of the plan.
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import truncate from 'lodash/truncate';

import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate, Geometry } from '@/domain/geometry/types';

import { type Markup, markup } from './markup';
import { PLAN_WIDTH_PT } from './planFrame';

interface PlanLabel {
  text: string;
  geometry: Geometry;
}

interface Segment {
  start: Coordinate;
  end: Coordinate;
  lengthPt: number;
}

/** More labels would hide the features. */
const MAX_LABEL_COUNT = 400;
const MAX_TEXT_LENGTH = 24;
const CHARACTER_WIDTH_PT = 4.2;
const TEXT_HEIGHT_PT = 7;
const OFFSET_PT = 7;
const SYMBOL_RADIUS_PT = 5;
const CELL_SIZE_PT = 2;

function listSegments(geometry: Geometry): Segment[] {
  if (getGeometryType(geometry) === 'point') return [];
  return listPaths(geometry).flatMap((path) =>
    path.map((end, index) => {
      const start = path[index - 1] ?? end;
      return { start, end, lengthPt: Math.hypot(end[0] - start[0], end[1] - start[1]) };
    }),
  );
}

function interpolateSegment({ start, end }: Segment, fraction: number): Coordinate {
  return [start[0] + fraction * (end[0] - start[0]), start[1] + fraction * (end[1] - start[1])];
}

/** Returns a point, or the middle of the longest segment, which is clear of the vertices. */
function findAnchor(geometry: Geometry): Coordinate | undefined {
  const longestSegment = maxBy(listSegments(geometry), 'lengthPt');
  return longestSegment ? interpolateSegment(longestSegment, 0.5) : listPaths(geometry)[0]?.[0];
}

function getCellId(point: Coordinate): number {
  return Math.floor(point[1] / CELL_SIZE_PT) * PLAN_WIDTH_PT + Math.floor(point[0] / CELL_SIZE_PT);
}

function listSegmentCells(segment: Segment): number[] {
  return range(0, segment.lengthPt, CELL_SIZE_PT).map((distancePt) =>
    getCellId(interpolateSegment(segment, distancePt / segment.lengthPt)),
  );
}

function listBoxCells([left, top, right, bottom]: Bounds): number[] {
  return range(top, bottom, CELL_SIZE_PT).flatMap((y) =>
    range(left, right, CELL_SIZE_PT).map((x) => getCellId([x, y])),
  );
}

function listSymbolCells(geometry: Geometry): number[] {
  if (geometry.type !== 'Point') return [];
  const [x, y] = geometry.coordinates;
  const radius = SYMBOL_RADIUS_PT;
  return listBoxCells([x - radius, y - radius, x + radius, y + radius]);
}

function listCandidateBoxes([x, y]: Coordinate, widthPt: number): Bounds[] {
  const tops = [y - OFFSET_PT / 2 - TEXT_HEIGHT_PT, y + OFFSET_PT / 2];
  return [x + OFFSET_PT, x - OFFSET_PT - widthPt]
    .filter((left) => left > 0 && left + widthPt < PLAN_WIDTH_PT)
    .flatMap((left) =>
      tops.map((top): Bounds => [left, top, left + widthPt, top + TEXT_HEIGHT_PT]),
    );
}

/**
 * Puts each label at the corner of its anchor that lines cover least. A label is left out when
 * each corner overlaps a point symbol or another label.
 */
export function renderLabels(labels: PlanLabel[]): Markup[] {
  if (labels.length > MAX_LABEL_COUNT) return [];
  const geometries = labels.map((label) => label.geometry);
  const lineCells = new Set(geometries.flatMap(listSegments).flatMap(listSegmentCells));
  const usedCells = new Set(geometries.flatMap(listSymbolCells));

  return labels.flatMap((label) => {
    const anchor = findAnchor(label.geometry);
    if (!anchor) return [];
    const text = truncate(label.text, { length: MAX_TEXT_LENGTH, omission: '…' });
    const freeCandidates = listCandidateBoxes(anchor, text.length * CHARACTER_WIDTH_PT)
      .map((box) => ({ box, cells: listBoxCells(box) }))
      .filter(({ cells }) => !cells.some((cell) => usedCells.has(cell)));
    const best = minBy(
      freeCandidates,
      ({ cells }) => cells.filter((cell) => lineCells.has(cell)).length,
    );
    if (!best) return [];
    best.cells.forEach((cell) => usedCells.add(cell));
    const [left, , right, bottom] = best.box;
    const [x, textAnchor] = left > anchor[0] ? [left, 'start'] : [right, 'end'];
    return markup`<text class="label halo" x="${x}" y="${bottom - 1}" text-anchor="${textAnchor}">${text}</text>`;
  });
}
