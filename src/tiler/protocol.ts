import type { TilePyramid } from '@/domain/rasters/tileGrid';
import type { RasterPlacement, TileAddress } from '@/domain/rasters/types';
import type { ImageFormat } from '@/formats/raster/types';

export interface TilingJob {
  format: ImageFormat;
  sizeBytes: number;
  placement: RasterPlacement;
  reductionLevel: number;
  pyramid: TilePyramid;
}

/** What the tiler's page calls in the app. A web view passes only text, so bytes are in base64. */
export interface HostFunctions {
  getJob(): Promise<TilingJob>;
  readBase64(byteOffset: number, byteCount: number): Promise<string>;
  writeTile(address: TileAddress, imageBase64: string): Promise<void>;
  setProgress(fraction: number): void;
  completeJob(): void;
  failJob(message: string): void;
}

/** The birpc options of both ends. A call has no timeout: the host reports a terminated page. */
export const CHANNEL_OPTIONS = {
  serialize: (message: unknown): string => JSON.stringify(message),
  deserialize: (text: string): unknown => JSON.parse(text),
  timeout: -1,
};
