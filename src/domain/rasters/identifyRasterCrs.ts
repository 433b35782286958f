import inRange from 'lodash/inRange';

import { AppError } from '@/domain/errors/AppError';
import { identifyCrs } from '@/domain/geodesy/identifyCrs';
import type { Crs } from '@/domain/geodesy/types';

const NAD83_UTM_BASE_CODE = 26900;
const NAD83_UTM_ZONE_COUNT = 23;

const DATUMS_WITHOUT_SHIFT = [
  { datumName: 'NAD27', geographicCode: 4267, firstCode: 26701, lastCode: 26799 },
  { datumName: 'ED50', geographicCode: 4230, firstCode: 23028, lastCode: 23038 },
  { datumName: 'OSGB36', geographicCode: 4277, firstCode: 27700, lastCode: 27700 },
];

/** A raster states only an EPSG code, where a `.prj` file would spell out its datum. */
export function identifyRasterCrs(definition: string): Crs {
  const epsgCode = Number(/^\S*EPSG\D+(\d+)$/i.exec(definition)?.[1]);
  const datumName = DATUMS_WITHOUT_SHIFT.find(
    ({ geographicCode, firstCode, lastCode }) =>
      epsgCode === geographicCode || inRange(epsgCode, firstCode, lastCode + 1),
  )?.datumName;
  if (datumName) {
    throw new AppError('crs.errors.unknownDatum', `No shift to WGS84 for epsgCode=${epsgCode}`, {
      datumName,
    });
  }
  const zone = epsgCode - NAD83_UTM_BASE_CODE;
  return inRange(zone, 1, NAD83_UTM_ZONE_COUNT + 1)
    ? identifyCrs(`+title=NAD83 UTM ${zone}N +proj=utm +zone=${zone} +ellps=GRS80`)
    : identifyCrs(definition);
}
