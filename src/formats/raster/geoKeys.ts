import chunk from 'lodash/chunk';

import { moveOriginToCorner } from '@/domain/rasters/affine';
import type { AffineTransform } from '@/domain/rasters/types';

import type { TiffTags } from './tiffDirectory';
import type { Georeferencing } from './types';

// Key ids and values are those of OGC GeoTIFF 1.1.
const KEY_IDS = {
  modelType: 1024,
  rasterType: 1025,
  geographicCrs: 2048,
  semiMajorAxis: 2057,
  projectedCrs: 3072,
  projectionMethod: 3075,
  linearUnits: 3076,
};
const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const USER_DEFINED = 32767;
const METRE = 9001;

const PROJ_METHODS: Record<number, string> = {
  1: 'tmerc',
  8: 'lcc',
  9: 'lcc',
  10: 'laea',
  11: 'aea',
  16: 'sterea',
  18: 'cass',
};

const PROJ_PARAMETERS: Record<number, string> = {
  2057: 'a',
  2058: 'b',
  2059: 'rf',
  3078: 'lat_1',
  3079: 'lat_2',
  3080: 'lon_0',
  3081: 'lat_0',
  3082: 'x_0',
  3083: 'y_0',
  3084: 'lon_0',
  3085: 'lat_0',
  3086: 'x_0',
  3087: 'y_0',
  3088: 'lon_0',
  3089: 'lat_0',
  3092: 'k_0',
};

/** Keyed by the EPSG code of a geographic CRS whose ellipsoid alone does not identify it. */
const PROJ_DATUMS: Record<number, string> = {
  4326: '+datum=WGS84',
  4275: '+nadgrids=ntf_r93.gsb',
  4807: '+nadgrids=ntf_r93.gsb +pm=paris',
};

type GeoKeys = Record<number, number | undefined>;

function readGeoKeys({ geoKeyDirectory = [], geoDoubleParams = [] }: TiffTags): GeoKeys {
  const entries = chunk(geoKeyDirectory, 4).slice(1);
  return Object.fromEntries(
    entries.map(([keyId, tagId, , value = 0]) => [
      keyId,
      tagId === 0 ? value : geoDoubleParams[value],
    ]),
  );
}

function readTransform(tags: TiffTags): AffineTransform | null {
  if (tags.modelTiepoint && tags.modelPixelScale) {
    const [column = 0, row = 0, , x = 0, y = 0] = tags.modelTiepoint;
    const [scaleX = 0, scaleY = 0] = tags.modelPixelScale;
    return [scaleX, 0, 0, -scaleY, x - column * scaleX, y + row * scaleY];
  }
  if (tags.modelTransformation) {
    const [a = 0, c = 0, , e = 0, b = 0, d = 0, , f = 0] = tags.modelTransformation;
    return [a, b, c, d, e, f];
  }
  return null;
}

function formatUserDefinedCrs(keys: GeoKeys): string | null {
  const method = PROJ_METHODS[keys[KEY_IDS.projectionMethod] ?? 0];
  const datum = PROJ_DATUMS[keys[KEY_IDS.geographicCrs] ?? 0] ?? '';
  const isInMetres = (keys[KEY_IDS.linearUnits] ?? METRE) === METRE;
  if (!method || !isInMetres || !keys[KEY_IDS.semiMajorAxis]) {
    return null;
  }
  const parameters = Object.entries(PROJ_PARAMETERS)
    .filter(([keyId]) => keyId in keys)
    .map(([keyId, name]) => `+${name}=${keys[Number(keyId)]}`);
  return [`+proj=${method}`, ...parameters, datum].join(' ');
}

function readCrsDefinition(keys: GeoKeys, { geoAsciiParams = [] }: TiffTags): string | null {
  const isGeographic = keys[KEY_IDS.modelType] === GEOGRAPHIC_MODEL;
  const epsgCode = keys[isGeographic ? KEY_IDS.geographicCrs : KEY_IDS.projectedCrs];
  if (epsgCode && epsgCode !== USER_DEFINED) {
    return `EPSG:${epsgCode}`;
  }
  const citations = String.fromCharCode(...geoAsciiParams);
  return /ESRI PE String = ([^|]+)/.exec(citations)?.[1] ?? formatUserDefinedCrs(keys);
}

export function readTiffGeoreferencing(tags: TiffTags): Georeferencing {
  const keys = readGeoKeys(tags);
  const transform = readTransform(tags);
  const isOriginCentered = keys[KEY_IDS.rasterType] === PIXEL_IS_POINT;
  return {
    pixelToCrs: transform && isOriginCentered ? moveOriginToCorner(transform) : transform,
    crsDefinition: readCrsDefinition(keys, tags),
  };
}
