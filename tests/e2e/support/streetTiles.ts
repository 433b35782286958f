import { EARTH_RADIUS_M, SITE_ORIGIN, SITE_ROTATION_DEG } from '@dev/scenarios/sampleSite';
import { PNG } from 'pngjs';

import { toRadians } from '@/domain/geometry/angles';

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

/** Four times the nominal size, since the app shows the last zoom level enlarged. */
const TILE_SIZE_PX = 1024;
const BLOCK_WIDTH_M = 76;
const BLOCK_HEIGHT_M = 62;
const ROAD_HALF_WIDTH_M = 4.5;
const STREET_HALF_WIDTH_M = 6;
const PARCEL_WIDTH_M = (BLOCK_WIDTH_M - 2 * STREET_HALF_WIDTH_M) / 4;
const PARCEL_HEIGHT_M = (BLOCK_HEIGHT_M - 2 * STREET_HALF_WIDTH_M) / 4;

const COLORS = {
  road: 0xffffff,
  pavement: 0xdad5cb,
  ground: 0xf1eee7,
  boundary: 0xe3c7a0,
  building: 0xddd4cc,
  wall: 0xc6bab0,
  grass: 0xd1e6c2,
  tree: 0xb5d5a2,
};

function computeModulo(value: number, divisor: number): number {
  return value - Math.floor(value / divisor) * divisor;
}

/** Returns a repeatable value from 0 to 1. */
function hashToFraction(seed: number): number {
  return (Math.imul(seed ^ (seed << 7), 0x9e3779b1) >>> 0) / 2 ** 32;
}

function getParkColor(x: number, y: number): number {
  const seed = Math.floor(x / 8) * 31 + Math.floor(y / 10) * 7;
  const offsetX = (x % 8) - 2.5 - 3 * hashToFraction(seed);
  const offsetY = (y % 10) - 2.5 - 5 * hashToFraction(seed + 1);
  return offsetX ** 2 + offsetY ** 2 < 4 ? COLORS.tree : COLORS.grass;
}

function getParcelColor(x: number, y: number, blockSeed: number): number {
  const seed =
    blockSeed + Math.floor(x / PARCEL_WIDTH_M) * 13 + Math.floor(y / PARCEL_HEIGHT_M) * 3;
  const marginXM = PARCEL_WIDTH_M / 2 - Math.abs((x % PARCEL_WIDTH_M) - PARCEL_WIDTH_M / 2);
  const marginYM = PARCEL_HEIGHT_M / 2 - Math.abs((y % PARCEL_HEIGHT_M) - PARCEL_HEIGHT_M / 2);
  const depthInBuildingM = Math.min(
    marginXM - 1 - 2.5 * hashToFraction(seed),
    marginYM - 0.8 - 1.8 * hashToFraction(seed + 1),
  );
  if (depthInBuildingM > 0) {
    return depthInBuildingM < 0.15 ? COLORS.wall : COLORS.building;
  }
  return Math.min(marginXM, marginYM) < 0.08 ? COLORS.boundary : COLORS.ground;
}

/** `x` and `y` are those of a `SitePoint`. */
function getSiteColor(x: number, y: number): number {
  const blockX = computeModulo(x, BLOCK_WIDTH_M);
  const blockY = computeModulo(y, BLOCK_HEIGHT_M);
  const streetDistanceM = Math.min(blockX, BLOCK_WIDTH_M - blockX, blockY, BLOCK_HEIGHT_M - blockY);
  if (streetDistanceM < STREET_HALF_WIDTH_M) {
    return streetDistanceM < ROAD_HALF_WIDTH_M ? COLORS.road : COLORS.pavement;
  }
  const blockSeed = Math.floor(x / BLOCK_WIDTH_M) * 101 + (Math.floor(y / BLOCK_HEIGHT_M) + 1) * 59;
  const getColor = blockSeed % 11 === 0 ? getParkColor : getParcelColor;
  return getColor(blockX - STREET_HALF_WIDTH_M, blockY - STREET_HALF_WIDTH_M, blockSeed);
}

/** Draws one Web Mercator tile of an endless town, whose streets the sample project follows. */
export function renderStreetTile({ zoom, column, row }: TileAddress): Buffer {
  const tileCount = 2 ** zoom;
  const latitudeRad = toRadians(SITE_ORIGIN[1]);
  const tileSizeM = (2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitudeRad)) / tileCount;
  const originColumn = (SITE_ORIGIN[0] / 360 + 0.5) * tileCount;
  const originRow = (0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI)) * tileCount;
  const cosine = Math.cos(toRadians(SITE_ROTATION_DEG));
  const sine = Math.sin(toRadians(SITE_ROTATION_DEG));

  const image = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  for (let pixelY = 0; pixelY < TILE_SIZE_PX; pixelY++) {
    const northM = (originRow - row - pixelY / TILE_SIZE_PX) * tileSizeM;
    for (let pixelX = 0; pixelX < TILE_SIZE_PX; pixelX++) {
      const eastM = (column + pixelX / TILE_SIZE_PX - originColumn) * tileSizeM;
      const color = getSiteColor(eastM * cosine + northM * sine, northM * cosine - eastM * sine);
      image.data.writeInt32BE((color << 8) | 0xff, (pixelY * TILE_SIZE_PX + pixelX) * 4);
    }
  }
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
