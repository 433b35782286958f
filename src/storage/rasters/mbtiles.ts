import type { Bounds } from '@/domain/geometry/types';
import { type TilePyramid, transformTileToWgs84 } from '@/domain/rasters/tileGrid';
import type { TileAddress } from '@/domain/rasters/types';
import type { TileFormat } from '@/formats/raster/tileImageHeader';
import type { SqlConnection, SqlEngine } from '@/platform/sql';

export async function withMbtiles<Result>(
  sql: SqlEngine,
  path: string,
  run: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await sql.openDatabase(path);
  try {
    return await run(connection);
  } finally {
    await connection.close();
  }
}

/** MBTiles counts rows from the south. The conversion is its own inverse. */
function flipRow(zoom: number, row: number): number {
  return 2 ** zoom - 1 - row;
}

/** Fills a new file in one transaction. It needs no journal, because a failed file is deleted. */
export async function createMbtiles(
  connection: SqlConnection,
  insertTiles: () => Promise<void>,
): Promise<void> {
  await connection.execute(`
    PRAGMA journal_mode = OFF;
    BEGIN;
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
  `);
  await insertTiles();
  await connection.execute('COMMIT');
}

export async function insertTile(
  connection: SqlConnection,
  { zoom, column, row }: TileAddress,
  image: Uint8Array,
): Promise<void> {
  await connection.query('INSERT INTO tiles VALUES (?, ?, ?, ?)', [
    zoom,
    column,
    flipRow(zoom, row),
    image,
  ]);
}

/** Replaces every value that MapLibre Native parses, because it crashes on a malformed one. */
export async function writeMetadata(
  connection: SqlConnection,
  { name, format, pyramid }: { name: string; format: TileFormat; pyramid: TilePyramid },
): Promise<void> {
  await connection.execute(`
    PRAGMA journal_mode = DELETE;
    CREATE TABLE IF NOT EXISTS metadata (name TEXT, value TEXT);
    DELETE FROM metadata WHERE name IS NOT 'attribution' OR value IS NULL;
  `);
  const { bounds, minZoom, maxZoom } = pyramid;
  const values = { name, format, bounds, minzoom: minZoom, maxzoom: maxZoom };
  for (const [key, value] of Object.entries(values)) {
    await connection.query('INSERT INTO metadata (name, value) VALUES (?, ?)', [
      key,
      String(value),
    ]);
  }
}

export async function readFirstTile(connection: SqlConnection): Promise<Uint8Array | null> {
  const rows = await connection.query('SELECT tile_data FROM tiles LIMIT 1', []);
  const image = rows[0]?.[0];
  return typeof image === 'object' ? image : null;
}

async function queryNumbers(
  connection: SqlConnection,
  sql: string,
  parameters: number[] = [],
): Promise<number[]> {
  const [row = []] = await connection.query(sql, parameters);
  return row.map(Number);
}

/** Measures the tiles themselves: the metadata of a third-party file may be missing or wrong. */
export async function measurePyramid(connection: SqlConnection): Promise<TilePyramid> {
  const [minZoom = 0, maxZoom = 0] = await queryNumbers(
    connection,
    'SELECT min(zoom_level), max(zoom_level) FROM tiles',
  );
  const [minColumn = 0, minRow = 0, maxColumn = 0, maxRow = 0] = await queryNumbers(
    connection,
    `SELECT min(tile_column), min(tile_row), max(tile_column), max(tile_row)
     FROM tiles WHERE zoom_level = ?`,
    [maxZoom],
  );
  const northWest = transformTileToWgs84({
    zoom: maxZoom,
    column: minColumn,
    row: flipRow(maxZoom, maxRow),
  });
  const southEast = transformTileToWgs84({
    zoom: maxZoom,
    column: maxColumn + 1,
    row: flipRow(maxZoom, minRow) + 1,
  });
  const bounds: Bounds = [northWest[0], southEast[1], southEast[0], northWest[1]];
  return { bounds, minZoom, maxZoom };
}

export async function isIntact(connection: SqlConnection): Promise<boolean> {
  const rows = await connection.query('PRAGMA quick_check(1)', []);
  return rows[0]?.[0] === 'ok';
}
