import partition from 'lodash/partition';

import type { Attributes, AttributeValue } from '@/domain/features/types';
import { findCrsByEpsgCode } from '@/domain/geodesy/crs';
import type { Geometry } from '@/domain/geometry/types';
import { UnsupportedGeometryError } from '@/domain/geometry/wkb';
import { assertFeatureLimit, createDamagedFileError } from '@/formats/errors';
import { normalizeGeometry } from '@/formats/shared/normalizeGeometry';
import type { FileFeature, FormatReader, ReadRequest, SourceLayer } from '@/formats/types';
import type { SqlConnection, SqlValue } from '@/platform/sql';

import { decodeGeometryBlob } from './geometryBlob';
import { quoteIdentifier } from './sqlIdentifiers';

const PAGE_SIZE = 250;

// A view could run any query, so only plain tables get a geometry column here.
const CONTENTS_QUERY = `
  SELECT content.table_name, iif(stored.rootpage > 0, geometry.column_name, NULL), geometry.m,
    upper(srs.organization), srs.organization_coordsys_id, srs.definition
  FROM gpkg_contents AS content
  LEFT JOIN sqlite_master AS stored ON stored.name = content.table_name COLLATE NOCASE
  LEFT JOIN gpkg_geometry_columns AS geometry ON geometry.table_name = content.table_name
  LEFT JOIN gpkg_spatial_ref_sys AS srs ON srs.srs_id = geometry.srs_id`;

interface TableField {
  name: string;
  declaredType: string;
}

function getDeclaredCrs([organization, code, definition]: SqlValue[]): string | null {
  if (organization === 'EPSG' && findCrsByEpsgCode(Number(code))) return `EPSG:${code}`;
  return typeof definition === 'string' && definition !== 'undefined' ? definition : null;
}

/** Selects an integer that a JavaScript number cannot hold as text. */
function selectField({ name }: TableField): string {
  const column = quoteIdentifier(name);
  const isUnsafe = `${column} NOT BETWEEN ${Number.MIN_SAFE_INTEGER} AND ${Number.MAX_SAFE_INTEGER}`;
  return `iif(typeof(${column}) = 'integer' AND ${isUnsafe}, CAST(${column} AS TEXT), ${column})`;
}

function toAttributeValue(value: SqlValue | undefined, field: TableField): AttributeValue {
  if (typeof value === 'number') return field.declaredType === 'BOOLEAN' ? value !== 0 : value;
  return typeof value === 'string' ? value : null;
}

function decodeMembers(
  blob: SqlValue | undefined,
  featureNumber: number,
  { path, warnings }: ReadRequest,
): Geometry[] {
  try {
    const members = blob && typeof blob === 'object' ? decodeGeometryBlob(blob) : [];
    if (members.length !== 1) {
      warnings.addNotice(members.length === 0 ? 'noGeometry' : 'collectionSplit', {
        featureNumber,
      });
    }
    return members;
  } catch (error) {
    if (!(error instanceof UnsupportedGeometryError)) {
      throw createDamagedFileError(path, `invalid geometry at rowid=${featureNumber}`, error);
    }
    warnings.addNotice('unsupportedType', { featureNumber });
    return [];
  }
}

/** `row` holds the row id, the geometry, and then the fields. */
function readRow(row: SqlValue[], fields: TableField[], request: ReadRequest): FileFeature[] {
  const featureNumber = Number(row[0]);
  const attributes: Attributes = {};
  fields.forEach((field, index) => {
    attributes[field.name] = toAttributeValue(row[index + 2], field);
  });
  return decodeMembers(row[1], featureNumber, request).flatMap((member) => {
    const geometry = normalizeGeometry(member.type, member.coordinates);
    if (!geometry) request.warnings.addNotice('invalidGeometry', { featureNumber });
    return geometry ? { geometry, attributes } : [];
  });
}

async function listFields(
  query: SqlConnection['query'],
  tableName: string,
  geometryName: string,
  { warnings }: ReadRequest,
): Promise<TableField[]> {
  // A primary key named `fid` only numbers the rows. Under another name, it is the user's identifier.
  const rows = await query(
    `SELECT name, upper(type) FROM pragma_table_info(?)
     WHERE (pk = 0 OR lower(name) <> 'fid') AND name <> ? COLLATE NOCASE`,
    [tableName, geometryName],
  );
  const [blobFields, fields] = partition(
    rows.map((row) => ({ name: String(row[0]), declaredType: String(row[1]) })),
    (field) => field.declaredType.startsWith('BLOB'),
  );
  blobFields.forEach(({ name }) => warnings.addNotice('binaryField', { text: name }));
  return fields;
}

async function readTable(
  query: SqlConnection['query'],
  [tableName, geometryName, mFlag, ...srs]: SqlValue[],
  request: ReadRequest,
): Promise<void> {
  if (typeof tableName !== 'string' || typeof geometryName !== 'string') {
    request.warnings.addNotice('unsupportedTable', { text: String(tableName) });
    return;
  }
  const table = quoteIdentifier(tableName);
  const layer: SourceLayer = { name: tableName, declaredCrs: getDeclaredCrs(srs) };
  const rowCount = Number((await query(`SELECT count(*) FROM ${table}`, []))[0]?.[0]);
  assertFeatureLimit(request.path, rowCount);
  if (mFlag === 1) request.warnings.addNotice('measuresDropped', { text: tableName }, rowCount);

  const fields = await listFields(query, tableName, geometryName, request);
  const selection = ['_rowid_', quoteIdentifier(geometryName), ...fields.map(selectField)].join(
    ', ',
  );
  const pageQuery = `SELECT ${selection} FROM ${table} WHERE _rowid_ > ? ORDER BY _rowid_ LIMIT ${PAGE_SIZE}`;
  let lastRowId: SqlValue = Number.MIN_SAFE_INTEGER;
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += PAGE_SIZE) {
    const rows: SqlValue[][] = await query(pageQuery, [lastRowId]);
    lastRowId = rows.at(-1)?.[0] ?? null;
    await request.onBatch(
      layer,
      rows.flatMap((row) => readRow(row, fields, request)),
      rowIndex / rowCount,
    );
  }
}

export const gpkgReader: FormatReader = {
  name: 'GeoPackage',
  extensions: ['gpkg'],
  maxSizeBytes: null,
  async read(request) {
    const connection = await request.sql.openDatabase(request.path);
    const query: SqlConnection['query'] = (sql, parameters) =>
      connection.query(sql, parameters).catch((error: unknown) => {
        throw createDamagedFileError(request.path, String(error), error);
      });
    try {
      // A GeoPackage of tiles alone need not have the table of geometry columns.
      const [registry] = await query(
        "SELECT 1 FROM sqlite_master WHERE name = 'gpkg_geometry_columns' AND type = 'table'",
        [],
      );
      const tables = registry ? await query(CONTENTS_QUERY, []) : [];
      for (const [tableIndex, table] of tables.entries()) {
        await readTable(query, table, {
          ...request,
          onBatch: (layer, features, fraction) =>
            request.onBatch(layer, features, (tableIndex + fraction) / tables.length),
        });
      }
      return {};
    } finally {
      await connection.close();
    }
  },
};
