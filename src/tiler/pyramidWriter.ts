import { countChildTiles, TILE_SIZE_PX, type TilePyramid } from '@/domain/rasters/tileGrid';
import type { TileAddress } from '@/domain/rasters/types';

import { createCanvas, readPixels, releaseCanvas } from './canvas';
import { encodeTile } from './encodeTile';
import type { HostFunctions } from './protocol';

/** Bounds the memory of the bridge when storage is slower than drawing. */
const MAX_PENDING_WRITE_COUNT = 12;

export type Coverage = 'empty' | 'partial' | 'opaque';

export interface DrawnTile {
  address: TileAddress;
  context: CanvasRenderingContext2D;
  coverage: Coverage;
}

interface PyramidWriter {
  /** Writes and releases the tile, and then each ancestor that it completes. */
  addTile(tile: DrawnTile): Promise<void>;
  flushWrites(): Promise<void>;
}

export function measureCoverage(context: CanvasRenderingContext2D): Coverage {
  const { data } = readPixels(context);
  const coverage = data[3] === 0 ? 'empty' : 'opaque';
  const expectedAlpha = coverage === 'empty' ? 0 : 255;
  for (let index = 3; index < data.length; index += 4) {
    if (data[index] !== expectedAlpha) {
      return 'partial';
    }
  }
  return coverage;
}

export function createPyramidWriter(
  host: HostFunctions,
  pyramid: TilePyramid,
  isLineArt: boolean,
): PyramidWriter {
  const openParents = new Map<string, DrawnTile & { childCount: number }>();
  const pendingWrites: Promise<void>[] = [];

  async function writeTile({ address, context, coverage }: DrawnTile): Promise<void> {
    const image = encodeTile(context.canvas, { isLineArt, isOpaque: coverage === 'opaque' });
    pendingWrites.push(image.then((imageBase64) => host.writeTile(address, imageBase64)));
    if (pendingWrites.length >= MAX_PENDING_WRITE_COUNT) {
      await pendingWrites.shift();
    }
  }

  /** Returns the parent once it has all its children. */
  function drawIntoParent({ address: child, context, coverage }: DrawnTile): DrawnTile | null {
    const address = {
      zoom: child.zoom - 1,
      column: Math.floor(child.column / 2),
      row: Math.floor(child.row / 2),
    };
    const key = JSON.stringify(address);
    const parent = openParents.get(key) ?? {
      address,
      context: createCanvas(TILE_SIZE_PX, TILE_SIZE_PX),
      coverage,
      childCount: 0,
    };
    const halfPx = TILE_SIZE_PX / 2;
    parent.context.drawImage(
      context.canvas,
      (child.column % 2) * halfPx,
      (child.row % 2) * halfPx,
      halfPx,
      halfPx,
    );
    parent.coverage = parent.coverage === coverage ? coverage : 'partial';
    parent.childCount += 1;
    if (parent.childCount < countChildTiles(pyramid.bounds, address)) {
      openParents.set(key, parent);
      return null;
    }
    openParents.delete(key);
    const hasEmptyQuadrant = parent.coverage === 'opaque' && parent.childCount < 4;
    return hasEmptyQuadrant ? { ...parent, coverage: 'partial' } : parent;
  }

  async function addTile(tile: DrawnTile): Promise<void> {
    if (tile.coverage !== 'empty') {
      await writeTile(tile);
    }
    const completeParent = tile.address.zoom > pyramid.minZoom ? drawIntoParent(tile) : null;
    releaseCanvas(tile.context);
    if (completeParent) {
      await addTile(completeParent);
    }
  }

  return {
    addTile,
    async flushWrites() {
      await Promise.all(pendingWrites);
    },
  };
}
