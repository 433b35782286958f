import noop from 'lodash/noop';

import type { Bounds } from '@/domain/geometry/types';

import { type BlockSource, computeReducedSize } from './blockSource';
import { releaseCanvas } from './canvas';

const MAX_CACHE_BYTES = 96e6;

interface CacheEntry {
  canvas: Promise<CanvasRenderingContext2D>;
  sizeBytes: number;
}

export interface BlockCache {
  loadBlock(block: Bounds): Promise<CanvasRenderingContext2D>;
  /** Starts decoding the blocks of `upcomingBlocks`, and frees others that are done or in excess. */
  advanceTo(tileIndex: number, upcomingBlocks: Bounds[]): void;
}

/** `blocksByTile` lists the blocks of each tile, in drawing order. */
export function createBlockCache(
  source: BlockSource,
  reductionLevel: number,
  blocksByTile: Bounds[][],
): BlockCache {
  const lastTileIndexes = new Map<string, number>();
  blocksByTile.forEach((blocks, tileIndex) => {
    blocks.forEach((block) => lastTileIndexes.set(String(block), tileIndex));
  });
  // Ordered from the least to the most recently used.
  const entries = new Map<string, CacheEntry>();
  let cachedBytes = 0;

  function createEntry(block: Bounds): CacheEntry {
    const { widthPx, heightPx } = computeReducedSize(block, reductionLevel);
    const entry = { canvas: source.decodeBlock(block), sizeBytes: widthPx * heightPx * 4 };
    cachedBytes += entry.sizeBytes;
    return entry;
  }

  function loadBlock(block: Bounds): Promise<CanvasRenderingContext2D> {
    const key = String(block);
    const entry = entries.get(key) ?? createEntry(block);
    entries.delete(key);
    entries.set(key, entry);
    return entry.canvas;
  }

  // A decoding failure is ignored here, because the tile that draws the block reports it.
  function advanceTo(tileIndex: number, upcomingBlocks: Bounds[]): void {
    upcomingBlocks.forEach((block) => loadBlock(block).catch(noop));
    const upcomingKeys = new Set(upcomingBlocks.map(String));
    for (const [key, entry] of entries) {
      const isDone = (lastTileIndexes.get(key) ?? 0) < tileIndex;
      if (isDone || (cachedBytes > MAX_CACHE_BYTES && !upcomingKeys.has(key))) {
        entries.delete(key);
        cachedBytes -= entry.sizeBytes;
        entry.canvas.then(releaseCanvas, noop);
      }
    }
  }

  return { loadBlock, advanceTo };
}
