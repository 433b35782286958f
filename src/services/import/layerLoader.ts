import { isInAreaOfUse } from '@/domain/geodesy/crs';
import { getCrsTransform } from '@/domain/geodesy/transform';
import { getGeometryType, mapVertices } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry, GeometryType } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import type { NoticeLog } from '@/formats/notices';
import { roundToScale } from '@/formats/shared/precision';
import type { FileFeature, SourceLayer } from '@/formats/types';
import type { ServiceContext } from '@/services/ServiceContext';
import {
  createImportedRows,
  type ImportedFeature,
  type ImportedRow,
  insertImportedRows,
} from '@/storage/features/bulkFeatures';

import { createColumnCollector } from './columnCollector';
import type { ImportChoices } from './types';

/** A hundredth of a millimetre, so that an export gives back the digits of the file. */
const STORED_DEGREE_SCALE = 1e10;
/** Each commit waits for the disk, and recording waits for each commit. */
const COMMIT_BYTES = 2_000_000;

export interface LayerLoader {
  addFeatures(features: FileFeature[]): Promise<void>;
  commitRows(): Promise<void>;
  describeLayer(): Pick<Layer, 'id' | 'columns' | 'geometryType'> & { featureCount: number };
}

/** The result is `null` for a geometry that has a vertex off the globe. */
function createProjector(
  crsCode: string,
  { swapsAxes, metresPerUnit }: ImportChoices,
): (geometry: Geometry) => Geometry | null {
  const { toWgs84 } = getCrsTransform(crsCode);
  const xIndex = swapsAxes ? 1 : 0;
  const yIndex = swapsAxes ? 0 : 1;
  let isOnGlobe = true;

  function projectVertex(source: Coordinate): Coordinate {
    const wgs84 = toWgs84([source[xIndex] * metresPerUnit, source[yIndex] * metresPerUnit]);
    const longitudeDeg = roundToScale(wgs84[0], STORED_DEGREE_SCALE);
    const latitudeDeg = roundToScale(wgs84[1], STORED_DEGREE_SCALE);
    isOnGlobe &&= Math.abs(longitudeDeg) <= 360 && Math.abs(latitudeDeg) <= 90;
    return source.length === 3
      ? [longitudeDeg, latitudeDeg, source[2] * metresPerUnit]
      : [longitudeDeg, latitudeDeg];
  }

  return (geometry) => {
    isOnGlobe = true;
    const wgs84Geometry = mapVertices(geometry, projectVertex);
    return isOnGlobe ? wgs84Geometry : null;
  };
}

/** Converts the features of one source layer to WGS84, and commits them in chunks. */
export function createLayerLoader(
  { database }: ServiceContext,
  target: { layerId: string; sourceLayer: SourceLayer; crsCode: string },
  choices: ImportChoices,
  warnings: NoticeLog,
): LayerLoader {
  const projectGeometry = createProjector(target.crsCode, choices);
  const columnCollector = createColumnCollector(target.sourceLayer);
  const geometryTypes = new Set<GeometryType>();
  const pendingRows: ImportedRow[] = [];
  let pendingBytes = 0;
  let featureCount = 0;

  function projectFeatures(features: FileFeature[]): ImportedFeature[] {
    const projectedFeatures: ImportedFeature[] = [];
    for (const { geometry: sourceGeometry, attributes, color = null } of features) {
      const geometry = projectGeometry(sourceGeometry);
      if (geometry) {
        geometryTypes.add(getGeometryType(geometry));
        projectedFeatures.push({ geometry, attributes, color });
      } else {
        warnings.addNotice('impossibleCoordinates');
      }
    }
    return projectedFeatures;
  }

  function addRow(row: ImportedRow): void {
    if (!isInAreaOfUse(target.crsCode, [row.bounds[0], row.bounds[1]])) {
      warnings.addNotice('outsideCrsArea');
    }
    pendingRows.push(row);
    pendingBytes += row.wkb.length + row.attributesJson.length;
    featureCount += 1;
  }

  function commitRows(): Promise<void> {
    const rows = pendingRows.splice(0);
    pendingBytes = 0;
    return database.write((transaction) => insertImportedRows(transaction, target.layerId, rows));
  }

  return {
    async addFeatures(features) {
      columnCollector.addFeatures(features);
      createImportedRows(projectFeatures(features)).forEach(addRow);
      if (pendingBytes >= COMMIT_BYTES) await commitRows();
    },
    commitRows,
    describeLayer: () => ({
      id: target.layerId,
      columns: columnCollector.listColumns(),
      geometryType: geometryTypes.size === 1 ? ([...geometryTypes][0] ?? null) : null,
      featureCount,
    }),
  };
}
