import maxBy from 'lodash/maxBy';
import truncate from 'lodash/truncate';

import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import type { Bounds, Coordinate, Geometry } from '@/domain/geometry/types';

import { type Markup, markup } from './markup';
import { PLAN_WIDTH_PT } from './planFrame';

/** `geometry` is in points from the top left corner of the plan. */
interface PlanLabel {
  text: string;
  geometry: Geometry;
}

/** More labels would hide the features. */
const MAX_LABEL_COUNT = 400;
const MAX_TEXT_LENGTH = 24;
const CHARACTER_WIDTH_PT = 4.2;
const TEXT_HEIGHT_PT = 7;
const OFFSET_PT = 4.5;

/** Returns a point, or the middle of the longest segment, which is clear of the vertices. */
function findAnchor(geometry: Geometry): Coordinate | undefined {
  const path = listPaths(geometry)[0] ?? [];
  if (getGeometryType(geometry) === 'point') return path[0];
  const segments = path.map((end, index) => ({ start: path[index - 1] ?? end, end }));
  const longest = maxBy(segments, ({ start, end }) =>
    Math.hypot(end[0] - start[0], end[1] - start[1]),
  );
  if (!longest) return undefined;
  return [(longest.start[0] + longest.end[0]) / 2, (longest.start[1] + longest.end[1]) / 2];
}

function listCandidateBoxes([x, y]: Coordinate, widthPt: number): Bounds[] {
  return [x + OFFSET_PT, x - OFFSET_PT - widthPt]
    .filter((left) => left > 0 && left + widthPt < PLAN_WIDTH_PT)
    .flatMap((left) =>
      [y - OFFSET_PT / 2 - TEXT_HEIGHT_PT, y + OFFSET_PT / 2].map((top): Bounds => [
        left,
        top,
        left + widthPt,
        top + TEXT_HEIGHT_PT,
      ]),
    );
}

function doBoxesOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first[0] < second[2] && second[0] < first[2] && first[1] < second[3] && second[1] < first[3]
  );
}

/** Puts each label at the first free corner of its anchor, and leaves it out when none is free. */
export function renderLabels(labels: PlanLabel[]): Markup[] {
  if (labels.length > MAX_LABEL_COUNT) return [];
  const usedBoxes = labels
    .flatMap(({ geometry }) => (geometry.type === 'Point' ? [geometry.coordinates] : []))
    .map(([x, y]): Bounds => [x - 4, y - 4, x + 4, y + 4]);

  return labels.flatMap((label) => {
    const anchor = findAnchor(label.geometry);
    if (!anchor) return [];
    const text = truncate(label.text, { length: MAX_TEXT_LENGTH, omission: '…' });
    const box = listCandidateBoxes(anchor, text.length * CHARACTER_WIDTH_PT).find(
      (candidate) => !usedBoxes.some((usedBox) => doBoxesOverlap(candidate, usedBox)),
    );
    if (!box) return [];
    usedBoxes.push(box);
    const [x, textAnchor] = box[0] > anchor[0] ? [box[0], 'start'] : [box[2], 'end'];
    return markup`<text class="label halo" x="${x}" y="${box[3] - 1}" text-anchor="${textAnchor}">${text}</text>`;
  });
}
