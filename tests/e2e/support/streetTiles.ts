import { renderSiteTile } from '@dev/scenarios/renderSiteTile';
import { PNG } from 'pngjs';

import type { TileAddress } from '@/domain/rasters/types';

/** Four times the nominal size, since the app shows the last zoom level enlarged. */
const TILE_SIZE_PX = 1024;

export function renderStreetTile(address: TileAddress): Buffer {
  const image = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  image.data.set(renderSiteTile(address, TILE_SIZE_PX));
  return PNG.sync.write(image, { filterType: 1, deflateLevel: 1 });
}

/** Reads a `{z}/{x}/{y}` URL or a WMTS GetTile request. */
export function parseTileAddress(url: string): TileAddress | null {
  const pathMatch = /\/(\d+)\/(\d+)\/(\d+)\.\w+$/.exec(url);
  const [zoom, column, row] =
    pathMatch?.slice(1) ??
    ['TILEMATRIX', 'TILECOL', 'TILEROW'].map((name) => new URL(url).searchParams.get(name));
  return zoom && column && row
    ? { zoom: Number(zoom), column: Number(column), row: Number(row) }
    : null;
}
