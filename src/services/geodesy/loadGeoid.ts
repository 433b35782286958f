import { findBundledGeoid } from '@/domain/geodesy/geoidCatalogue';
import type { GeoidGrid } from '@/domain/geodesy/types';
import { readGtx } from '@/formats/geoid/gtx';
import { readPackedGrid } from '@/formats/geoid/packedGrid';
import type { Platform } from '@/platform/Platform';
import type { ServiceContext } from '@/services/ServiceContext';

/** Holds the GTX grids that the user imported. The name of a file is the id of its geoid. */
export const GEOIDS_DIRECTORY = 'geoids';

type GeoidCache = Map<string, Promise<GeoidGrid | null>>;

const cacheByPlatform = new WeakMap<Platform, GeoidCache>();

async function readGeoid(platform: Platform, geoidId: string): Promise<GeoidGrid | null> {
  const bundledGeoid = findBundledGeoid(geoidId);
  if (bundledGeoid) {
    return {
      id: geoidId,
      ...readPackedGrid(await platform.geoidAssets.readBytes(bundledGeoid.id)),
    };
  }
  // `geoidId` may come from an archive, so it is matched against the files and never used as a path.
  const files = await platform.files.listDirectory(GEOIDS_DIRECTORY);
  const file = files.find(({ name }) => name === geoidId);
  return file ? { id: geoidId, ...readGtx(await platform.files.readBytes(file.path)) } : null;
}

/**
 * Reads a grid once and keeps it. Returns `null` for a grid that is missing or unreadable: heights
 * are then ellipsoidal and labelled so, and the next call tries again.
 */
export async function loadGeoid(
  { platform }: Pick<ServiceContext, 'platform'>,
  geoidId: string | null,
): Promise<GeoidGrid | null> {
  if (geoidId === null) {
    return null;
  }
  const cache: GeoidCache = cacheByPlatform.get(platform) ?? new Map();
  cacheByPlatform.set(platform, cache);
  const pendingGeoid =
    cache.get(geoidId) ??
    readGeoid(platform, geoidId).catch((error: unknown) => {
      console.warn(`Cannot read geoidId=${geoidId}`, error);
      return null;
    });
  cache.set(geoidId, pendingGeoid);
  const geoid = await pendingGeoid;
  if (!geoid) {
    cache.delete(geoidId);
  }
  return geoid;
}
