import { findCrsByEpsgCode } from '@/domain/geodesy/crs';
import { moveOriginToCorner } from '@/domain/rasters/affine';
import type { AffineTransform } from '@/domain/rasters/types';

import { type Georeferencing, NO_GEOREFERENCING } from './types';

const GRID_PATTERN = /<(?:\w+:)?RectifiedGrid[\s>][^]*/;
const ORIGIN_PATTERN = /<(?:\w+:)?(?:pos|coordinates)(?:\s[^>]*)?>([^<]+)</;
const OFFSET_VECTOR_PATTERN = /<(?:\w+:)?offsetVector(?:\s[^>]*)?>([^<]+)</g;
const SRS_NAME_PATTERN = /srsName="([^"]+)"/;

/** A URN or a URL implies the axis order of the EPSG register. The short form `EPSG:n` does not. */
function isLatitudeFirst(srsName: string): boolean {
  const epsgCode = /^(?:urn|http).*EPSG.*?(\d+)$/i.exec(srsName)?.[1];
  return findCrsByEpsgCode(Number(epsgCode))?.isGeographic ?? false;
}

/** Reads the `RectifiedGrid` of a GMLJP2 document, whose origin is the centre of the first pixel. */
export function readGmlGeoreferencing(xml: string): Georeferencing {
  const grid = GRID_PATTERN.exec(xml)?.[0] ?? '';
  const origin = ORIGIN_PATTERN.exec(grid)?.[1];
  const [columnVector, rowVector] = [...grid.matchAll(OFFSET_VECTOR_PATTERN)].map(
    (match) => match[1],
  );
  if (!origin || !columnVector || !rowVector) {
    return NO_GEOREFERENCING;
  }
  const srsName = (SRS_NAME_PATTERN.exec(grid) ?? SRS_NAME_PATTERN.exec(xml))?.[1] ?? null;
  const values = [columnVector, rowVector, origin].flatMap((text) => {
    const pair = text
      .trim()
      .split(/[\s,]+/, 2)
      .map(Number);
    return srsName && isLatitudeFirst(srsName) ? pair.reverse() : pair;
  });
  return { pixelToCrs: moveOriginToCorner(values as AffineTransform), crsDefinition: srsName };
}
