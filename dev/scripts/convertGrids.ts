// Converts the grids of OSGeo PROJ-data, and IGN's ntf_r93.gsb, to the app's assets.
// Usage: npx tsx dev/scripts/convertGrids.ts INPUT_DIRECTORY (needs gdal_translate)
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import range from 'lodash/range';

import type { BundledGeoidId } from '@/domain/geodesy/geoidCatalogue';
import type { GridExtent } from '@/domain/geodesy/types';
import { readGtx } from '@/formats/geoid/gtx';
import { packGtx, readPackedGrid } from '@/formats/geoid/packedGrid';

const SOURCE_FILE_NAMES: Record<BundledGeoidId, string> = {
  RAF20: 'fr_ign_RAF20.tif',
  RAC23: 'fr_ign_RAC23.tif',
  RAGTBT2016: 'fr_ign_RAGTBT2016.tif',
  RALD2016: 'fr_ign_RALD2016.tif',
  RALS2016: 'fr_ign_RALS2016.tif',
  RAMG2016: 'fr_ign_RAMG2016.tif',
  RAMART2016: 'fr_ign_RAMART2016.tif',
  GG10_SB: 'fr_ign_gg10_sbv2.tif',
  GG10_SM: 'fr_ign_gg10_smv2.tif',
  GGGUY15: 'fr_ign_ggguy15.tif',
  RAR07: 'fr_ign_RAR07_bl.tif',
  GGM04: 'fr_ign_ggm04v1.tif',
  RASPM2018: 'fr_ign_RASPM2018.tif',
  EGM96: 'us_nga_egm96_15.tif',
};

/** About 0.1 mm on the ground. */
const NTF_DEGREES_PER_UNIT = 1e-9;
const NTV2_RECORD_BYTES = 16;
const NTV2_HEADER_RECORD_COUNT = 22;

function convertToGtx(geoTiffPath: string): Uint8Array {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'jalon-grids-'));
  try {
    const gtxPath = join(temporaryDirectory, 'grid.gtx');
    execFileSync('gdal_translate', ['-q', '-of', 'GTX', geoTiffPath, gtxPath]);
    return readFileSync(gtxPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

function convertGeoid(geoidId: string, geoTiffPath: string): void {
  const gtxBytes = convertToGtx(geoTiffPath);
  const packedBytes = packGtx(gtxBytes);
  writeFileSync(`src/assets/geoids/${geoidId.toLowerCase()}.geoid`, packedBytes);

  const source = readGtx(gtxBytes);
  const packed = readPackedGrid(packedBytes);
  const maxErrorM = range(source.rowCount * source.columnCount)
    .map((nodeIndex) => Math.abs(packed.getNodeValue(nodeIndex) - source.getNodeValue(nodeIndex)))
    .reduce((maximum, errorM) => (errorM > maximum ? errorM : maximum), 0);
  console.log(`${geoidId}: ${packedBytes.length} bytes, error ${(maxErrorM * 1000).toFixed(2)} mm`);
}

/** Reads a little-endian NTv2 file with one subgrid: arc seconds, longitudes positive westwards. */
function convertNtfGrid(ntv2Path: string): void {
  const bytes = readFileSync(ntv2Path);
  const readHeaderDeg = (name: string): number =>
    bytes.readDoubleLE(bytes.indexOf(name) + 8) / 3600;
  const countNodes = (first: string, last: string, step: string): number =>
    Math.round((readHeaderDeg(last) - readHeaderDeg(first)) / readHeaderDeg(step)) + 1;
  const extent: GridExtent = {
    westDeg: -readHeaderDeg('W_LONG'),
    southDeg: readHeaderDeg('S_LAT'),
    longitudeStepDeg: readHeaderDeg('LONG_INC'),
    latitudeStepDeg: readHeaderDeg('LAT_INC'),
    columnCount: countNodes('E_LONG', 'W_LONG', 'LONG_INC'),
    rowCount: countNodes('S_LAT', 'N_LAT', 'LAT_INC'),
  };
  const recordOffsets = range(extent.rowCount).flatMap((row) =>
    range(extent.columnCount)
      .reverse()
      .map(
        (column) =>
          (NTV2_HEADER_RECORD_COUNT + row * extent.columnCount + column) * NTV2_RECORD_BYTES,
      ),
  );
  const readShift = (byteOffset: number): number =>
    Math.round(bytes.readFloatLE(byteOffset) / 3600 / NTF_DEGREES_PER_UNIT);
  const grid = {
    extent,
    degreesPerUnit: NTF_DEGREES_PER_UNIT,
    latitudeShifts: recordOffsets.map((byteOffset) => readShift(byteOffset)),
    longitudeShifts: recordOffsets.map((byteOffset) => -readShift(byteOffset + 4)),
  };
  writeFileSync('src/assets/grids/ntfToRgf93.json', JSON.stringify(grid));
}

const inputDirectory = process.argv[2];
if (!inputDirectory) {
  throw new Error('Usage: convertGrids.ts INPUT_DIRECTORY');
}
for (const [geoidId, fileName] of Object.entries(SOURCE_FILE_NAMES)) {
  convertGeoid(geoidId, join(inputDirectory, fileName));
}
convertNtfGrid(join(inputDirectory, 'ntf_r93.gsb'));
