// NOAA's GTX format: a 40-byte header, then one Float32 per node, all big-endian.
import { AppError } from '@/domain/errors/AppError';
import type { GridExtent, NodeGrid } from '@/domain/geodesy/types';
import { createDataView } from '@/formats/shared/bytes';

export const GTX_HEADER_BYTES = 40;

const NODATA_VALUE = Math.fround(-88.8888);

/** Some grids mark missing nodes with a huge value instead of the standard one. */
const MAX_UNDULATION_M = 1000;

export function readGtxHeader(view: DataView): GridExtent {
  return {
    southDeg: view.getFloat64(0),
    westDeg: view.getFloat64(8),
    latitudeStepDeg: view.getFloat64(16),
    longitudeStepDeg: view.getFloat64(24),
    rowCount: view.getInt32(32),
    columnCount: view.getInt32(36),
  };
}

function isValidExtent(extent: GridExtent, sizeBytes: number): boolean {
  return (
    Math.abs(extent.southDeg) <= 90 &&
    Math.abs(extent.westDeg) <= 360 &&
    [extent.latitudeStepDeg, extent.longitudeStepDeg].every((step) => step > 0 && step <= 90) &&
    Math.min(extent.rowCount, extent.columnCount) >= 2 &&
    sizeBytes === GTX_HEADER_BYTES + extent.rowCount * extent.columnCount * 4
  );
}

/** The grid reads its nodes from `bytes` on demand. */
export function readGtx(bytes: Uint8Array): NodeGrid {
  const view = createDataView(bytes);
  const extent = bytes.length >= GTX_HEADER_BYTES ? readGtxHeader(view) : null;
  if (!extent || !isValidExtent(extent, bytes.length)) {
    throw new AppError(
      'geodesy.errors.invalidGtx',
      `Invalid GTX header=${JSON.stringify(extent)} for sizeBytes=${bytes.length}`,
    );
  }
  return {
    ...extent,
    getNodeValue(nodeIndex) {
      const value = view.getFloat32(GTX_HEADER_BYTES + nodeIndex * 4);
      return value === NODATA_VALUE || Math.abs(value) > MAX_UNDULATION_M ? NaN : value;
    },
  };
}
