import range from 'lodash/range';
import round from 'lodash/round';

import type { Bounds, Coordinate } from '@/domain/geometry/types';
import { computeScaleBar } from '@/domain/map/scaleBar';
import { convertFromMetres } from '@/domain/units/conversions';
import type { Formatters } from '@/i18n/formatters';
import { colors } from '@/theme/colors';

import { type Markup, markup } from './markup';

export const PLAN_WIDTH_PT = 511;
export const PLAN_HEIGHT_PT = 610;

/** Keeps the features clear of the scale bar, the north arrow and the grid labels. */
const PADDING_PT = 40;
const GRID_LABEL_MARGIN_PT = 30;

const PAPER_METRES_PER_POINT = 0.0254 / 72;
const MIN_SCALE_DENOMINATOR = 100;
const SCALE_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7.5];

interface PlanFrame {
  /** 500 for a scale of 1:500. */
  scaleDenominator: number;
  metresPerPoint: number;
  /** What the frame covers, in the working plane. */
  bounds: Bounds;
  /** Converts from the working plane to points from the top left corner. */
  toPage(planePoint: Coordinate): Coordinate;
}

function roundUpScale(denominator: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(denominator));
  return (
    magnitude * (SCALE_MANTISSAS.find((mantissa) => mantissa * magnitude >= denominator) ?? 10)
  );
}

export function createPlanFrame([minX, minY, maxX, maxY]: Bounds): PlanFrame {
  const minMetresPerPoint = Math.max(
    (maxX - minX) / (PLAN_WIDTH_PT - 2 * PADDING_PT),
    (maxY - minY) / (PLAN_HEIGHT_PT - 2 * PADDING_PT),
  );
  const scaleDenominator = roundUpScale(
    Math.max(minMetresPerPoint / PAPER_METRES_PER_POINT, MIN_SCALE_DENOMINATOR),
  );
  const metresPerPoint = scaleDenominator * PAPER_METRES_PER_POINT;
  const widthM = PLAN_WIDTH_PT * metresPerPoint;
  const heightM = PLAN_HEIGHT_PT * metresPerPoint;
  const left = (minX + maxX - widthM) / 2;
  const top = (minY + maxY + heightM) / 2;
  return {
    scaleDenominator,
    metresPerPoint,
    bounds: [left, top - heightM, left + widthM, top],
    toPage: (planePoint) => [
      round((planePoint[0] - left) / metresPerPoint, 1),
      round((top - planePoint[1]) / metresPerPoint, 1),
    ],
  };
}

export function renderGrid(frame: PlanFrame, { formatNumber }: Formatters): Markup {
  const [left, bottom, right, top] = frame.bounds;
  const stepM = computeScaleBar(1.5 * frame.metresPerPoint).length;
  const marginM = GRID_LABEL_MARGIN_PT * frame.metresPerPoint;
  const listMultiples = (start: number, end: number): number[] =>
    range(Math.ceil((start + marginM) / stepM) * stepM, end - marginM, stepM);

  const verticals = listMultiples(left, right).map((easting) => {
    const [x] = frame.toPage([easting, top]);
    return markup`<path d="M${x} 14V${PLAN_HEIGHT_PT}" stroke="${colors.borderStrong}" stroke-dasharray="0.5 2.5"/>
<text class="halo" x="${x}" y="10">${formatNumber(easting)}</text>`;
  });
  const horizontals = listMultiples(bottom, top).map((northing) => {
    const [, y] = frame.toPage([left, northing]);
    return markup`<path d="M14 ${y}H${PLAN_WIDTH_PT}" stroke="${colors.borderStrong}" stroke-dasharray="0.5 2.5"/>
<text class="halo" transform="translate(10 ${y}) rotate(-90)">${formatNumber(northing)}</text>`;
  });
  return markup`<g stroke-width="0.5" fill="${colors.textMuted}" text-anchor="middle">${verticals}${horizontals}</g>`;
}

export function renderScaleBar(frame: PlanFrame, formatters: Formatters): Markup {
  const lengthPerPoint = convertFromMetres(frame.metresPerPoint, formatters.lengthUnit);
  const { length } = computeScaleBar(1.5 * lengthPerPoint);
  const widthPt = round(length / lengthPerPoint, 1);
  return markup`<g transform="translate(28 ${PLAN_HEIGHT_PT - 20})" text-anchor="middle">
<rect id="scale-bar" width="${widthPt}" height="4" fill="${colors.surfaceRaised}" stroke="${colors.brand}" stroke-width="0.7"/>
<rect width="${widthPt / 2}" height="4" fill="${colors.brand}"/>
<text class="label halo" y="-4">0</text>
<text class="label halo" x="${widthPt}" y="-4">${formatters.formatNumber(length)} ${formatters.lengthSymbol}</text></g>`;
}

export function renderNorthArrow(): Markup {
  return markup`<g transform="translate(${PLAN_WIDTH_PT - 26} 32)">
<path d="M0 0L7 24L0 19L-7 24Z" fill="${colors.surfaceRaised}" stroke="${colors.brand}" stroke-width="0.8"/>
<path d="M0 0V19L-7 24Z" fill="${colors.brand}"/>
<text class="label halo" y="-4" text-anchor="middle" style="font-size: 10px">N</text></g>`;
}
