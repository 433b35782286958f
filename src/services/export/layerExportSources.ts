import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';

import { getDepthM, hasDepth, toNetworkGeometry } from '@/domain/detector/networkLevel';
import { listTitleKeys } from '@/domain/features/featureTitle';
import type {
  AttributeColumn,
  Attributes,
  FeatureId,
  FeatureWithVertices,
} from '@/domain/features/types';
import { isMediaField } from '@/domain/forms/fields';
import type { FieldDefinition, FieldType } from '@/domain/forms/types';
import type { Layer } from '@/domain/layers/types';
import type { NoticeLog } from '@/formats/notices';
import { mergeColumnTypes } from '@/formats/shared/attributeValues';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import type { FileFeature } from '@/formats/types';
import {
  visitFeaturePages,
  visitFeaturePagesWithVertices,
} from '@/services/features/visitFeaturePages';
import type { ServiceContext } from '@/services/ServiceContext';
import {
  type FeatureScope,
  listStoredValueTypes,
  type StoredValueType,
  summarizeGeometries,
} from '@/storage/features/featureStatistics';

import { listFeatureClassColumns, listVertexClassColumns } from './classColumns';
import {
  computeAttributes,
  type ComputedColumn,
  defineColumn,
  QUALITY_COLUMNS,
  REIMPORTED_QUALITY_COLUMNS,
  VERTEX_COLUMNS,
  type VertexRow,
  Z_LEVEL_COLUMN,
} from './surveyColumns';
import type { ExportSettings, ExportSource } from './types';

const VERTEX_BATCH_SIZE = 500;

const ID_COLUMN_NAME = 'feature_id';
/** For a layer that has its own `feature_id`. With a suffix, that name would not fit a DBF field. */
const FALLBACK_ID_COLUMN_NAME = 'jalon_id';

const COLUMN_TYPE_BY_FIELD_TYPE: Partial<Record<FieldType, AttributeColumn['type']>> = {
  number: 'real',
  boolean: 'boolean',
  date: 'date',
};

type FeatureColumn = ComputedColumn<FeatureWithVertices>;

interface LayerSourceRequest {
  layer: Layer;
  scope: FeatureScope;
  fields: FieldDefinition[];
  mediaColumns: FeatureColumn[];
  settings: ExportSettings;
  losses: NoticeLog;
}

interface LayerSource extends ExportSource {
  /** The column that joins the vertex table. */
  idColumnName: string;
}

/** A number without a unit, such as an identifier, is an integer if all its stored values are. */
function getColumnType(
  field: FieldDefinition,
  storedTypes: StoredValueType[],
): AttributeColumn['type'] {
  const hasIntegers = storedTypes.some(
    ({ name, type }) => name === field.key && type === 'integer',
  );
  if (field.type === 'number' && field.unit === '' && hasIntegers) return 'integer';
  return COLUMN_TYPE_BY_FIELD_TYPE[field.type] ?? 'text';
}

/**
 * Returns the imported columns or the fields of the form, then the other stored attributes. A type
 * widens to hold the values that were stored before the field changed type.
 */
function deriveColumns(
  { layer, fields }: LayerSourceRequest,
  storedTypes: StoredValueType[],
): AttributeColumn[] {
  const typeByName = new Map(layer.columns.map(({ name, type }) => [name, type]));
  for (const field of fields) {
    if (!isMediaField(field)) typeByName.set(field.key, getColumnType(field, storedTypes));
  }
  for (const { name, type } of storedTypes) {
    if (type !== 'null') {
      typeByName.set(
        name,
        mergeColumnTypes(typeByName.get(name), type === 'array' ? 'text' : type),
      );
    }
  }
  return [...typeByName].map(([name, type]) => ({ name, type }));
}

/** Columns of one name become one, of a type that holds the values of both. */
function mergeColumns(columns: AttributeColumn[]): AttributeColumn[] {
  const typeByName = new Map<string, AttributeColumn['type']>();
  for (const { name, type } of columns) {
    typeByName.set(name, mergeColumnTypes(typeByName.get(name), type));
  }
  return [...typeByName].map(([name, type]) => ({ name, type }));
}

/** Tests the two columns that are never empty, because some formats omit an empty one. */
function isJalonExport(columns: AttributeColumn[]): boolean {
  return [ID_COLUMN_NAME, 'time_utc'].every((name) =>
    columns.some((column) => column.name === name),
  );
}

/** Returns the columns and batches of a layer that carries survey quality. */
function addComputedColumns(
  context: ServiceContext,
  { layer, scope, mediaColumns, settings: { zLevel }, losses }: LayerSourceRequest,
  attributeColumns: AttributeColumn[],
): Pick<LayerSource, 'columns' | 'idColumnName' | 'visitBatches'> {
  // The user's own columns keep their names.
  const allocateName = createNameAllocator();
  attributeColumns.forEach((column) => allocateName(column.name));
  const isIdNameFree = allocateName(ID_COLUMN_NAME) === ID_COLUMN_NAME;
  const isReimported = isJalonExport(attributeColumns);
  const fallbackIdName = isReimported
    ? FALLBACK_ID_COLUMN_NAME
    : allocateName(FALLBACK_ID_COLUMN_NAME);
  const idColumnName = isIdNameFree ? ID_COLUMN_NAME : fallbackIdName;
  const renameColumn = (column: FeatureColumn): FeatureColumn => ({
    ...column,
    name: allocateName(column.name),
  });
  const levelColumns = zLevel === 'network' ? [Z_LEVEL_COLUMN] : [];
  const classColumns = listFeatureClassColumns(layer.accuracyClassSettings);
  const computedColumns: FeatureColumn[] = [
    ...mediaColumns.map(renameColumn),
    defineColumn(idColumnName, 'integer', (feature) => feature.id),
    ...(isReimported ? REIMPORTED_QUALITY_COLUMNS : QUALITY_COLUMNS.map(renameColumn)),
    ...[...classColumns, ...levelColumns].map(renameColumn),
  ];
  // A writer may visit a feature twice.
  const reportMissingDepth = memoize((_featureId: FeatureId) =>
    losses.addNotice('missingDepth', { text: layer.name }),
  );

  function toFileFeature(feature: FeatureWithVertices): FileFeature {
    const attributes: Attributes = {};
    for (const column of attributeColumns) attributes[column.name] = null;
    Object.assign(attributes, feature.attributes, computeAttributes(computedColumns, feature));

    const isNetwork = zLevel === 'network' && hasDepth(feature);
    if (isNetwork && feature.vertices.some((vertex) => getDepthM(vertex) === null)) {
      reportMissingDepth(feature.id);
    }
    const geometry = isNetwork ? toNetworkGeometry(feature) : feature.geometry;
    return { geometry, attributes, color: feature.color };
  }

  return {
    idColumnName,
    columns: mergeColumns([...attributeColumns, ...computedColumns]),
    visitBatches: (visitBatch) =>
      visitFeaturePagesWithVertices(context, scope, (page) => visitBatch(page.map(toFileFeature))),
  };
}

export async function createLayerSource(
  context: ServiceContext,
  request: LayerSourceRequest,
): Promise<LayerSource> {
  const { layer, scope, fields, mediaColumns, settings } = request;
  const { database } = context;
  const summary = await database.read((session) => summarizeGeometries(session, scope));
  // A read-only import that holds no measurement has no quality to report, and no other columns.
  const isPlainImport =
    !layer.editable &&
    !summary.hasMeasurements &&
    mediaColumns.length === 0 &&
    !settings.includesVertexTable;
  const columns =
    isPlainImport && layer.columns.length > 0
      ? layer.columns
      : deriveColumns(
          request,
          await database.read((session) => listStoredValueTypes(session, scope)),
        );
  const columnNames = columns.map((column) => column.name);

  const source: LayerSource = {
    name: layer.name,
    color: layer.color,
    featureCount: summary.featureCount,
    geometryTypes: summary.geometryTypes,
    columns,
    idColumnName: ID_COLUMN_NAME,
    labelColumnName:
      layer.symbology?.labelFieldKey ?? listTitleKeys(columnNames, fields)[0] ?? null,
    visitBatches: (visitBatch) => visitFeaturePages(context, scope, visitBatch),
  };
  return isPlainImport ? source : { ...source, ...addComputedColumns(context, request, columns) };
}

/** Returns a point for each vertex of `layerSource`. */
export function createVertexSource(
  context: ServiceContext,
  { layer, scope }: LayerSourceRequest,
  layerSource: LayerSource,
): ExportSource {
  const columns = [
    defineColumn<VertexRow>(layerSource.idColumnName, 'integer', (row) => row.featureId),
    ...VERTEX_COLUMNS,
    ...listVertexClassColumns(layer.accuracyClassSettings),
  ];
  return {
    ...layerSource,
    geometryTypes: ['Point'],
    columns: columns.map(({ name, type }) => ({ name, type })),
    labelColumnName: 'vertex',
    visitBatches: (visitBatch) =>
      visitFeaturePagesWithVertices(context, scope, async (page) => {
        const rows = page.flatMap(({ id, vertices }) =>
          vertices.map((vertex, index) => ({ ...vertex, featureId: id, vertexNumber: index + 1 })),
        );
        for (const batchRows of chunk(rows, VERTEX_BATCH_SIZE)) {
          await visitBatch(
            batchRows.map((row) => ({
              geometry: { type: 'Point', coordinates: row.coordinate },
              attributes: computeAttributes(columns, row),
            })),
          );
        }
      }),
  };
}
