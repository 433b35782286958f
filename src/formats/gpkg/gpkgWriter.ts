import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';

import { getAttribute } from '@/domain/features/attributes';
import type { AttributeColumn, AttributeValue } from '@/domain/features/types';
import { computeBounds, mapVertices, mergeBounds } from '@/domain/geometry/coordinates';
import { isMultipart, toMultipart } from '@/domain/geometry/geometryParts';
import type { Bounds, Coordinate, Geometry } from '@/domain/geometry/types';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import { resolveHasZ } from '@/formats/shared/heights';
import { createColumnNamer, createNameAllocator } from '@/formats/shared/uniqueNames';
import type { FileFeature, FormatWriter, OutputLayer, WriteRequest } from '@/formats/types';
import { buildValuesQuery } from '@/platform/buildValuesQuery';
import type { SqlConnection, SqlValue } from '@/platform/sql';

import { encodeGeometryBlobs } from './geometryBlob';
import { createCoreTables, getSrsId } from './gpkgSchema';
import { quoteIdentifier } from './sqlIdentifiers';

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;
const RESERVED_TABLE_PATTERN = /^(?=gpkg|sqlite_|rtree_)/i;

/** Lines and multipart lines together are `MultiLineString`. Different dimensions are `Geometry`. */
function getTableGeometryType({ geometryTypes }: OutputLayer): string {
  const singleTypes = uniq(geometryTypes.map((type) => type.replace('Multi', '')));
  if (singleTypes.length !== 1) return 'Geometry';
  return `${geometryTypes.some(isMultipart) ? 'Multi' : ''}${singleTypes[0]}`;
}

function fillMissingZ(coordinate: Coordinate): Coordinate {
  return coordinate.length === 3 ? coordinate : [coordinate[0], coordinate[1], 0];
}

function toSqlValue(value: AttributeValue, column: AttributeColumn): SqlValue {
  if (value === null) return null;
  return column.type === 'text' || column.type === 'date'
    ? formatAttributeText(value)
    : Number(value);
}

async function insertFeatureRows(
  connection: SqlConnection,
  tableName: string,
  rows: SqlValue[][],
): Promise<void> {
  // A blob takes one more parameter for each row, and one for the statement.
  const rowsPerStatement = Math.floor((MAX_PARAMETER_COUNT - 1) / ((rows[0]?.length ?? 0) + 1));
  for (const statementRows of chunk(rows, rowsPerStatement)) {
    const { sql, parameters } = buildValuesQuery(statementRows);
    await connection.query(
      `INSERT INTO ${quoteIdentifier(tableName)} SELECT NULL, * FROM (${sql})`,
      parameters,
    );
  }
}

async function writeTable(
  connection: SqlConnection,
  tableName: string,
  layer: OutputLayer,
  { crsCode, losses }: WriteRequest,
): Promise<void> {
  const srsId = getSrsId(crsCode);
  const tableType = getTableGeometryType(layer);
  const nameColumn = createColumnNamer(losses);
  // The names of the column types are also those of GeoPackage.
  const definitions = [
    { name: 'fid', type: 'INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL' },
    { name: 'geom', type: tableType },
    ...layer.columns,
  ].map(({ name, type }) => `${quoteIdentifier(nameColumn(name))} ${type.toUpperCase()}`);
  await connection.execute(
    `CREATE TABLE ${quoteIdentifier(tableName)} (${definitions.join(', ')})`,
  );

  let bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  const hasZValues = new Set<boolean>();
  function toTableGeometry({ geometry }: FileFeature): Geometry {
    const hasZ = resolveHasZ(geometry, layer, losses);
    hasZValues.add(hasZ);
    bounds = mergeBounds(bounds, computeBounds(geometry));
    const filledGeometry = hasZ ? mapVertices(geometry, fillMissingZ) : geometry;
    return isMultipart(tableType) ? toMultipart(filledGeometry) : filledGeometry;
  }
  await layer.visitBatches((features) => {
    const blobs = encodeGeometryBlobs(features.map(toTableGeometry), srsId);
    const rows = features.map(({ attributes }, index) => {
      const row: SqlValue[] = [blobs[index] ?? null];
      for (const column of layer.columns)
        row.push(toSqlValue(getAttribute(attributes, column.name), column));
      return row;
    });
    return insertFeatureRows(connection, tableName, rows);
  });

  // 0 prohibits Z, 1 requires it and 2 makes it optional.
  const zFlag = hasZValues.has(true) ? hasZValues.size : 0;
  await connection.query(
    `INSERT INTO gpkg_contents (table_name, data_type, identifier, min_x, min_y, max_x, max_y, srs_id)
     VALUES (?, 'features', ?, ?, ?, ?, ?, ?)`,
    [tableName, tableName, ...bounds, srsId],
  );
  await connection.query("INSERT INTO gpkg_geometry_columns VALUES (?, 'geom', ?, ?, ?, 0)", [
    tableName,
    tableType.toUpperCase(),
    srsId,
    zFlag,
  ]);
}

export const gpkgWriter: FormatWriter = {
  name: 'GeoPackage',
  extension: 'gpkg',
  mimeType: 'application/geopackage+sqlite3',
  crsChoices: ['project'],
  canMergeLayers: false,
  async write(request) {
    const path = `${request.outputDirectory}/${request.baseName}.gpkg`;
    const allocateTableName = createNameAllocator();
    const connection = await request.sql.openDatabase(path);
    try {
      await connection.execute('BEGIN');
      await createCoreTables(connection, request.crsCode);
      for (const layer of request.layers) {
        const tableName = allocateTableName(layer.name.replace(RESERVED_TABLE_PATTERN, '_'));
        await writeTable(connection, tableName, layer, request);
      }
      await connection.execute('COMMIT');
    } finally {
      await connection.close();
    }
    return [path];
  },
};
