import { aciHex } from '@tarikjabiri/dxf';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { COMMON_CODES } from './groupCodes';
import { type DxfRecord, getNumber } from './records';

const BY_BLOCK_INDEX = 0;
const BY_LAYER_INDEX = 256;
/** White on a dark screen, and black on paper or on a map. */
const FOREGROUND_INDEX = 7;

const getIndexedColor = memoize((colorIndex: number): string =>
  colorIndex === FOREGROUND_INDEX ? '#000000' : `#${aciHex(colorIndex)}`,
);

export function isColoredByBlock(entity: DxfRecord): boolean {
  return getNumber(entity, COMMON_CODES.colorIndex, BY_LAYER_INDEX) === BY_BLOCK_INDEX;
}

/** Returns the colour of a layer or an entity as `#RRGGBB`, or `null` if it inherits one. */
export function readOwnColor(record: DxfRecord): string | null {
  if (record.codes.includes(COMMON_CODES.trueColor)) {
    return `#${(getNumber(record, COMMON_CODES.trueColor) & 0xffffff).toString(16).toUpperCase().padStart(6, '0')}`;
  }
  // A negative index marks a layer that is turned off.
  const colorIndex = Math.abs(getNumber(record, COMMON_CODES.colorIndex, BY_LAYER_INDEX));
  const isIndexedColor =
    Number.isInteger(colorIndex) && colorIndex > BY_BLOCK_INDEX && colorIndex < BY_LAYER_INDEX;
  return isIndexedColor ? getIndexedColor(colorIndex) : null;
}

function computeSquaredDistance(first: string, second: string): number {
  const getChannel = (color: string, index: number): number =>
    parseInt(color.slice(index, index + 2), 16);
  return sumBy([1, 3, 5], (index) => (getChannel(first, index) - getChannel(second, index)) ** 2);
}

/** DXF 2000 has only the 255 colours of the AutoCAD Color Index. */
export const findNearestColorIndex = memoize(
  (color: string): number =>
    minBy(range(1, BY_LAYER_INDEX), (colorIndex) =>
      computeSquaredDistance(color, getIndexedColor(colorIndex)),
    ) ?? FOREGROUND_INDEX,
);
