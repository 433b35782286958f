import type { FakeMapTiles } from '@dev/fakes/createFakeMap';
import type { SimulatedOperator } from '@dev/fakes/createSimulatedOperator';
import { Asset } from 'expo-asset';
import memoize from 'lodash/memoize';
import { addProtocol, setWorkerUrl } from 'maplibre-gl';

import { glyphAssets } from '@/assets/glyphs/glyphAssets';
import type { MapViews } from '@/platform/map';
import type { SqlConnection, SqlEngine } from '@/platform/sql';

import { fetchAssetBytes } from '../fetchAssetBytes';
import { BrowserDragHandle } from './BrowserDragHandle';
import { BrowserMapView } from './BrowserMapView';
import { BrowserSource } from './BrowserSource';

async function readTileJson(connection: SqlConnection, url: string): Promise<object> {
  const [zoomRange] = await connection.query(
    'SELECT min(zoom_level), max(zoom_level) FROM tiles',
    [],
  );
  return {
    tiles: [`${url}#{z}/{x}/{y}`],
    scheme: 'tms',
    minzoom: zoomRange?.[0],
    maxzoom: zoomRange?.[1],
  };
}

/** maplibre-gl draws an empty buffer as a transparent tile. */
async function readTile(connection: SqlConnection, tileAddress: string): Promise<ArrayBuffer> {
  const [row] = await connection.query(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    tileAddress.split('/').map(Number),
  );
  return row?.[0] instanceof Uint8Array ? row[0].slice().buffer : new ArrayBuffer(0);
}

/** As on the phone, a range that is not bundled is empty. `rangeName` is such as `0-255`. */
async function readGlyphRange(rangeName: string): Promise<ArrayBufferLike> {
  const asset = glyphAssets[Number.parseInt(rangeName, 10)];
  return asset ? (await fetchAssetBytes(Asset.fromModule(asset))).buffer : new ArrayBuffer(0);
}

export function createBrowserMapViews(
  sql: SqlEngine,
  tiles: FakeMapTiles,
  operator: SimulatedOperator,
): MapViews {
  // metro.config.js copies the worker to the public directory.
  setWorkerUrl('/maplibre-gl-worker.mjs');
  const openDatabase = memoize((path: string) => sql.openDatabase(path));
  addProtocol('glyphs', async ({ url }) => ({
    data: await readGlyphRange(new URL(url).hash.slice(1)),
  }));
  addProtocol('mbtiles', async ({ url }) => {
    const [path = '', tileAddress] = url.replace('mbtiles://', '').split('#');
    const connection = await openDatabase(path);
    return {
      data: await (tileAddress ? readTile(connection, tileAddress) : readTileJson(connection, url)),
    };
  });
  return {
    MapView: (props) => <BrowserMapView {...props} tiles={tiles} onRightClick={operator.walkTo} />,
    Source: BrowserSource,
    DragHandle: BrowserDragHandle,
  };
}
