import range from 'lodash/range';

import { toRadians } from '@/domain/geometry/angles';
import { computeTileWidthM, toMercatorDeg } from '@/domain/geodesy/webMercator';
import type { TileAddress } from '@/domain/rasters/types';

import { SITE_ORIGIN, SITE_ROTATION_DEG } from './sampleSite';

type Context = OffscreenCanvasRenderingContext2D;

const STREET_WIDTH_M = 12;
const PAVEMENT_WIDTH_M = 1.5;
const PARCEL = { widthM: 16, heightM: 25 };
const BLOCK = { widthM: 4 * PARCEL.widthM, heightM: 2 * PARCEL.heightM };
/** Block (0, 0) lies north-east of the crossroads. */
const BLOCK_INDEXES = range(-4, 4);

const COLORS = {
  road: '#FFFFFF',
  pavement: '#E2DED5',
  ground: '#F3F0E9',
  boundary: '#E0C39A',
  building: '#DED5CC',
  wall: '#C2B5AA',
  grass: '#D5E8C6',
  tree: '#B7D6A4',
};

/** Returns a repeatable value from 0 to 1. */
function hashToFraction(seed: number): number {
  return (Math.imul(seed ^ (seed << 7), 0x9e3779b1) >>> 0) / 2 ** 32;
}

function drawTree(context: Context, x: number, y: number, seed: number): void {
  context.fillStyle = COLORS.tree;
  context.beginPath();
  context.arc(x, y, 1.4 + hashToFraction(seed), 0, 2 * Math.PI);
  context.fill();
}

function drawPark(context: Context): void {
  for (const x of range(3, BLOCK.widthM - 3, 9)) {
    for (const y of range(3, BLOCK.heightM - 3, 10)) {
      const seed = 31 * x + 7 * y;
      drawTree(context, x + 4 * hashToFraction(seed), y + 4 * hashToFraction(seed + 1), seed + 2);
    }
  }
}

/** Draws a house on the street, and its garden behind. */
function drawParcel(context: Context, x: number, y: number, seed: number): void {
  const widthM = 10 + 4 * hashToFraction(seed);
  const depthM = 10 + 6 * hashToFraction(seed + 1);
  const isSouthRow = y === 0;
  context.strokeStyle = COLORS.boundary;
  context.strokeRect(x, y, PARCEL.widthM, PARCEL.heightM);

  context.fillStyle = COLORS.building;
  context.strokeStyle = COLORS.wall;
  context.beginPath();
  context.rect(x + 1.2, isSouthRow ? 2 : BLOCK.heightM - 2 - depthM, widthM, depthM);
  context.fill();
  context.stroke();

  const treeY = PARCEL.heightM + (isSouthRow ? -3.5 : 3.5);
  drawTree(context, x + 3 + 10 * hashToFraction(seed + 2), treeY, seed + 3);
}

function drawBlock(context: Context, seed: number): void {
  const isPark = seed % 11 === 0;
  context.strokeStyle = COLORS.pavement;
  context.lineWidth = 2 * PAVEMENT_WIDTH_M;
  context.strokeRect(0, 0, BLOCK.widthM, BLOCK.heightM);
  context.fillStyle = isPark ? COLORS.grass : COLORS.ground;
  context.fillRect(0, 0, BLOCK.widthM, BLOCK.heightM);
  if (isPark) {
    drawPark(context);
    return;
  }
  context.lineWidth = 0.18;
  for (const x of range(0, BLOCK.widthM, PARCEL.widthM)) {
    for (const y of range(0, BLOCK.heightM, PARCEL.heightM)) {
      drawParcel(context, x, y, seed + 13 * x + 3 * y);
    }
  }
}

/** Makes the drawing coordinates of `context` those of a `SitePoint`. */
function applySiteTransform(context: Context, { zoom, column, row }: TileAddress): void {
  const [longitudeDeg, latitudeDeg] = SITE_ORIGIN;
  const sizePx = context.canvas.width;
  const pixelsPerMetre = sizePx / computeTileWidthM(zoom, latitudeDeg);
  const originColumn = (0.5 + longitudeDeg / 360) * 2 ** zoom;
  const originRow = (0.5 - toMercatorDeg(latitudeDeg) / 360) * 2 ** zoom;
  context.translate((originColumn - column) * sizePx, (originRow - row) * sizePx);
  context.scale(pixelsPerMetre, -pixelsPerMetre);
  context.rotate(toRadians(SITE_ROTATION_DEG));
}

/** Fills the canvas with a Web Mercator tile of the street grid that the sample project follows. */
export function drawSiteTile(context: Context, address: TileAddress): void {
  context.fillStyle = COLORS.road;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.lineJoin = 'round';
  applySiteTransform(context, address);
  for (const columnIndex of BLOCK_INDEXES) {
    for (const rowIndex of BLOCK_INDEXES) {
      context.save();
      context.translate(
        columnIndex * (BLOCK.widthM + STREET_WIDTH_M) + STREET_WIDTH_M / 2,
        rowIndex * (BLOCK.heightM + STREET_WIDTH_M) + STREET_WIDTH_M / 2,
      );
      drawBlock(context, 101 * columnIndex + 59 * (rowIndex + 1));
      context.restore();
    }
  }
}
