import { AppError } from '@/domain/errors/AppError';
import { getCrs } from '@/domain/geodesy/crs';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { mapVertices } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import { splitByVertexCount } from '@/formats/shared/batches';
import { DEGREE_SCALE, METRE_SCALE, roundToScale } from '@/formats/shared/precision';
import type { OutputLayer } from '@/formats/types';

import type { ExportSource } from './types';

function createOutputTransform(
  crsCode: string,
  layerName: string,
): (wgs84: Coordinate) => Coordinate {
  const { fromWgs84 } = getCrsTransform(crsCode);
  const { isGeographic, shortName } = getCrs(crsCode);
  const scale = isGeographic ? DEGREE_SCALE : METRE_SCALE;
  return (wgs84) => {
    const coordinate = fromWgs84(wgs84);
    const x = roundToScale(coordinate[0], scale);
    const y = roundToScale(coordinate[1], scale);
    if (!Number.isFinite(x + y)) {
      const message = `coordinate=${wgs84.join(',')} is outside the domain of crsCode=${crsCode}`;
      throw new AppError('export.errors.outsideCrs', message, { layerName, crsName: shortName });
    }
    return wgs84.length === 3 ? [x, y, roundToScale(wgs84[2], METRE_SCALE)] : [x, y];
  };
}

/** Projects and rounds the features, and awaits `onBatch` before each bounded batch. */
export function toOutputLayer(
  source: ExportSource,
  crsCode: string,
  onBatch: (featureCount: number) => Promise<void>,
): OutputLayer {
  const transform = createOutputTransform(crsCode, source.name);
  return {
    ...source,
    visitBatches: (visitBatch) =>
      source.visitBatches(async (features) => {
        for (const batch of splitByVertexCount(features)) {
          await onBatch(batch.length);
          await visitBatch(
            batch.map((feature) => ({
              geometry: mapVertices(feature.geometry, transform),
              attributes: feature.attributes,
              color: feature.color,
              vertexTimes: feature.vertexTimes,
            })),
          );
        }
      }),
  };
}
