import { toRadians } from '@/domain/geometry/angles';
import type { TileAddress } from '@/domain/rasters/types';

import { EARTH_RADIUS_M, SITE_ORIGIN, SITE_ROTATION_DEG } from './sampleSite';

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

/** Returns the RGBA pixels of a Web Mercator tile of the street grid that the sample project follows. */
export function renderSiteTile(
  { zoom, column, row }: TileAddress,
  sizePx: number,
): Uint8ClampedArray<ArrayBuffer> {
  const tileCount = 2 ** zoom;
  const latitudeRad = toRadians(SITE_ORIGIN[1]);
  const tileSizeM = (2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitudeRad)) / tileCount;
  const originColumn = (SITE_ORIGIN[0] / 360 + 0.5) * tileCount;
  const originRow = (0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI)) * tileCount;
  const cosine = Math.cos(toRadians(SITE_ROTATION_DEG));
  const sine = Math.sin(toRadians(SITE_ROTATION_DEG));

  const pixels = new DataView(new ArrayBuffer(sizePx * sizePx * 4));
  for (let pixelY = 0; pixelY < sizePx; pixelY++) {
    const northM = (originRow - row - pixelY / sizePx) * tileSizeM;
    for (let pixelX = 0; pixelX < sizePx; pixelX++) {
      const eastM = (column + pixelX / sizePx - originColumn) * tileSizeM;
      const color = getSiteColor(eastM * cosine + northM * sine, northM * cosine - eastM * sine);
      pixels.setInt32((pixelY * sizePx + pixelX) * 4, (color << 8) | 0xff);
    }
  }
  return new Uint8ClampedArray(pixels.buffer);
}
