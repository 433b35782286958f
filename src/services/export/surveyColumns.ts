import uniq from 'lodash/uniq';

import { computeNetworkZ, getDepthM, hasDepth } from '@/domain/detector/networkLevel';
import {
  type AttributeColumn,
  type Attributes,
  type AttributeValue,
  ELLIPSOID_HEIGHT_REFERENCE,
  type FeatureId,
  type FeatureWithVertices,
  type Vertex,
} from '@/domain/features/types';
import { getVerticalDatumLabel } from '@/domain/geodesy/geoidCatalogue';
import { METRE_SCALE, roundToScale } from '@/formats/shared/precision';

/** A column that the export adds. Its name fits the 10 bytes of a DBF field. */
export interface ComputedColumn<Row> extends AttributeColumn {
  getValue: (row: Row) => AttributeValue | undefined;
}

export type VertexRow = Vertex & { featureId: FeatureId; vertexNumber: number };

export function defineColumn<Row>(
  name: string,
  type: AttributeColumn['type'],
  getValue: ComputedColumn<Row>['getValue'],
): ComputedColumn<Row> {
  return { name, type, getValue };
}

export function describeHeightReferences(
  vertices: Pick<Vertex, 'heightReference'>[],
): string | null {
  const labels = uniq(vertices.map((vertex) => vertex.heightReference))
    .filter((reference) => reference !== null)
    .map((reference) =>
      reference === ELLIPSOID_HEIGHT_REFERENCE ? reference : getVerticalDatumLabel(reference),
    );
  return labels.join('; ') || null;
}

const MEASUREMENT_COLUMNS: ComputedColumn<FeatureWithVertices>[] = [
  defineColumn('accuracy_m', 'real', (feature) => feature.meanAccuracyM),
  defineColumn('acc_estim', 'boolean', (feature) =>
    feature.meanAccuracyM === null
      ? null
      : feature.vertices.some((vertex) => vertex.measurement?.isAccuracyEstimated),
  ),
  defineColumn('fix_type', 'text', (feature) => feature.fixType),
  defineColumn('height_ref', 'text', (feature) => describeHeightReferences(feature.vertices)),
];

export const QUALITY_COLUMNS: ComputedColumn<FeatureWithVertices>[] = [
  ...MEASUREMENT_COLUMNS,
  defineColumn('time_utc', 'text', (feature) => feature.createdAt),
];

/** A feature from an earlier export keeps its time, and its quality until it is measured again. */
export const REIMPORTED_QUALITY_COLUMNS: ComputedColumn<FeatureWithVertices>[] = [
  ...MEASUREMENT_COLUMNS.map(({ name, type, getValue }) =>
    defineColumn<FeatureWithVertices>(
      name,
      type,
      (feature) => getValue(feature) ?? feature.attributes[name],
    ),
  ),
  defineColumn('time_utc', 'text', (feature) => feature.attributes.time_utc ?? feature.createdAt),
];

export const Z_LEVEL_COLUMN = defineColumn<FeatureWithVertices>('z_level', 'text', (feature) =>
  hasDepth(feature) ? 'network' : 'ground',
);

export const VERTEX_COLUMNS: ComputedColumn<VertexRow>[] = [
  defineColumn('vertex', 'integer', (row) => row.vertexNumber),
  defineColumn('origin', 'text', (row) => row.origin),
  defineColumn('time_utc', 'text', (row) => row.measurement?.measuredAt),
  defineColumn('fix_type', 'text', (row) => row.measurement?.fixType),
  defineColumn('accuracy_m', 'real', (row) => row.measurement?.horizontalAccuracyM),
  defineColumn('v_acc_m', 'real', (row) => row.measurement?.verticalAccuracyM),
  defineColumn('acc_estim', 'boolean', (row) => row.measurement?.isAccuracyEstimated),
  defineColumn('samples', 'integer', (row) => row.measurement?.sampleCount),
  defineColumn('std_dev_m', 'real', (row) => row.measurement?.stdDevM),
  defineColumn('satellites', 'integer', (row) => row.measurement?.satelliteCount),
  defineColumn('antenna_m', 'real', (row) => row.measurement?.antennaHeightM),
  defineColumn('instrument', 'text', (row) => row.measurement?.instrumentName),
  defineColumn('height_ref', 'text', (row) => describeHeightReferences([row])),
  defineColumn('ellips_h_m', 'real', (row) => row.ellipsoidalHeightM),
  defineColumn('ground_z', 'real', (row) => row.coordinate[2]),
  defineColumn('depth_m', 'real', getDepthM),
  defineColumn('network_z', 'real', computeNetworkZ),
  defineColumn('current_ma', 'real', (row) => row.reading?.currentMA),
  defineColumn('freq_hz', 'real', (row) => row.reading?.frequencyHz),
];

/** Numbers are rounded to four decimals, a tenth of a millimetre. */
export function computeAttributes<Row>(columns: ComputedColumn<Row>[], row: Row): Attributes {
  const attributes: Attributes = {};
  for (const column of columns) {
    const value = column.getValue(row) ?? null;
    attributes[column.name] = typeof value === 'number' ? roundToScale(value, METRE_SCALE) : value;
  }
  return attributes;
}
