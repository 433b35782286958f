import { getCrs } from '@/domain/geodesy/crs';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { formatOgcWkt } from '@/domain/geodesy/wkt';
import type { SqlConnection } from '@/platform/sql';

const CUSTOM_SRS_ID = 100_000;

// The tables that OGC GeoPackage 1.2 requires. The application id spells "GPKG".
const CORE_SCHEMA = `
  PRAGMA application_id = 0x47504B47;
  PRAGMA user_version = 10200;
  CREATE TABLE gpkg_spatial_ref_sys (
    srs_name TEXT NOT NULL,
    srs_id INTEGER NOT NULL PRIMARY KEY,
    organization TEXT NOT NULL,
    organization_coordsys_id INTEGER NOT NULL,
    definition TEXT NOT NULL,
    description TEXT
  );
  CREATE TABLE gpkg_contents (
    table_name TEXT NOT NULL PRIMARY KEY,
    data_type TEXT NOT NULL,
    identifier TEXT UNIQUE,
    description TEXT DEFAULT '',
    last_change DATETIME NOT NULL DEFAULT (strftime('%Y-%m-%dT%H:%M:%fZ','now')),
    min_x DOUBLE,
    min_y DOUBLE,
    max_x DOUBLE,
    max_y DOUBLE,
    srs_id INTEGER REFERENCES gpkg_spatial_ref_sys (srs_id)
  );
  CREATE TABLE gpkg_geometry_columns (
    table_name TEXT NOT NULL UNIQUE REFERENCES gpkg_contents (table_name),
    column_name TEXT NOT NULL,
    geometry_type_name TEXT NOT NULL,
    srs_id INTEGER NOT NULL REFERENCES gpkg_spatial_ref_sys (srs_id),
    z TINYINT NOT NULL,
    m TINYINT NOT NULL,
    PRIMARY KEY (table_name, column_name)
  );
  INSERT INTO gpkg_spatial_ref_sys VALUES
    ('Undefined Cartesian SRS', -1, 'NONE', -1, 'undefined', NULL),
    ('Undefined geographic SRS', 0, 'NONE', 0, 'undefined', NULL);
`;

export function getSrsId(crsCode: string): number {
  return getCrs(crsCode).epsgCode ?? CUSTOM_SRS_ID;
}

export async function createCoreTables(connection: SqlConnection, crsCode: string): Promise<void> {
  await connection.execute(CORE_SCHEMA);
  for (const code of new Set([WGS84_CRS_CODE, crsCode])) {
    const crs = getCrs(code);
    const organization = crs.epsgCode === null ? 'NONE' : 'EPSG';
    const row = [crs.name, getSrsId(code), organization, getSrsId(code), formatOgcWkt(crs)];
    await connection.query('INSERT INTO gpkg_spatial_ref_sys VALUES (?, ?, ?, ?, ?, NULL)', row);
  }
}
