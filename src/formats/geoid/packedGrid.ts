// The format of the bundled geoids, about half the size of GTX and read without a decoding pass.
// The GTX header is followed by blocks of 64 nodes: a Float32 minimum, a Float32 step, and for each
// node a Uint16 number of steps above the minimum. All values are big-endian.
import range from 'lodash/range';

import type { NodeGrid } from '@/domain/geodesy/types';
import { createDataView } from '@/formats/shared/bytes';

import { GTX_HEADER_BYTES, readGtx, readGtxHeader } from './gtx';

const NODES_PER_BLOCK = 64;
const BLOCK_HEADER_BYTES = 8;
const BLOCK_BYTES = BLOCK_HEADER_BYTES + NODES_PER_BLOCK * 2;
const NODATA_STEP_COUNT = 0xffff;
const MIN_STEP_M = 1e-6;

function getBlockOffset(nodeIndex: number): number {
  return GTX_HEADER_BYTES + Math.floor(nodeIndex / NODES_PER_BLOCK) * BLOCK_BYTES;
}

function getNodeOffset(nodeIndex: number): number {
  return getBlockOffset(nodeIndex) + BLOCK_HEADER_BYTES + (nodeIndex % NODES_PER_BLOCK) * 2;
}

export function readPackedGrid(bytes: Uint8Array): NodeGrid {
  const view = createDataView(bytes);
  return {
    ...readGtxHeader(view),
    getNodeValue(nodeIndex) {
      const blockOffset = getBlockOffset(nodeIndex);
      const stepCount = view.getUint16(getNodeOffset(nodeIndex));
      return stepCount === NODATA_STEP_COUNT
        ? NaN
        : view.getFloat32(blockOffset) + stepCount * view.getFloat32(blockOffset + 4);
    },
  };
}

export function packGtx(gtxBytes: Uint8Array): Uint8Array {
  const grid = readGtx(gtxBytes);
  const nodeCount = grid.rowCount * grid.columnCount;
  const bytes = new Uint8Array(getBlockOffset(nodeCount - 1) + BLOCK_BYTES);
  const view = createDataView(bytes);
  bytes.set(gtxBytes.subarray(0, GTX_HEADER_BYTES));

  for (const firstIndex of range(0, nodeCount, NODES_PER_BLOCK)) {
    const endIndex = Math.min(firstIndex + NODES_PER_BLOCK, nodeCount);
    const values = range(firstIndex, endIndex).map((nodeIndex) => grid.getNodeValue(nodeIndex));
    const knownValues = values.filter(Number.isFinite);
    const minimumM = Math.min(...knownValues);
    const rangeM = Math.max(...knownValues) - minimumM;
    const stepM = Math.max(rangeM / (NODATA_STEP_COUNT - 1), MIN_STEP_M);
    view.setFloat32(getBlockOffset(firstIndex), minimumM);
    view.setFloat32(getBlockOffset(firstIndex) + 4, stepM);
    values.forEach((value, index) => {
      const stepCount = Number.isNaN(value)
        ? NODATA_STEP_COUNT
        : Math.round((value - minimumM) / stepM);
      view.setUint16(getNodeOffset(firstIndex + index), stepCount);
    });
  }
  return bytes;
}
