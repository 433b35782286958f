import type { BundledGeoidId } from '@/domain/geodesy/geoidCatalogue';

/** The geoid grids that ship with the app, in `src/assets/geoids`. */
export interface GeoidAssets {
  readBytes(geoidId: BundledGeoidId): Promise<Uint8Array>;
}
