import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';
import { strToU8, zipSync } from 'fflate';

interface Plot {
  name: string;
  coverPercent: number;
  point: SitePoint;
}

const POINT_SHAPE_TYPE = 1;
const COLUMN_WIDTH = 8;
const COLUMN_TYPES = { PLOT: 'C', COVER: 'N' };
const WGS84_PRJ =
  'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]';

/** The format states lengths in 16-bit words. */
function encodeShp(plots: Plot[]): Buffer {
  const records = plots.map(({ point }, index) => {
    const [longitudeDeg, latitudeDeg] = convertSitePointToWgs84(point);
    const record = Buffer.alloc(28);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE(10, 4);
    record.writeInt32LE(POINT_SHAPE_TYPE, 8);
    record.writeDoubleLE(longitudeDeg, 12);
    record.writeDoubleLE(latitudeDeg, 20);
    return record;
  });
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28);
  file.writeInt32LE(POINT_SHAPE_TYPE, 32);
  return file;
}

function encodeDbf(plots: Plot[]): Buffer {
  const descriptors = Object.entries(COLUMN_TYPES).map(([name, type]) => {
    const descriptor = Buffer.alloc(32);
    descriptor.write(name, 0);
    descriptor.write(type, 11);
    descriptor.writeUInt8(COLUMN_WIDTH, 16);
    return descriptor;
  });
  const header = Buffer.alloc(32);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(plots.length, 4);
  header.writeUInt16LE(33 + 32 * descriptors.length, 8);
  header.writeUInt16LE(1 + COLUMN_WIDTH * descriptors.length, 10);
  const rows = plots.map(
    ({ name, coverPercent }) =>
      ` ${name.padEnd(COLUMN_WIDTH)}${String(coverPercent).padStart(COLUMN_WIDTH)}`,
  );
  return Buffer.concat([header, ...descriptors, Buffer.from(`\r${rows.join('')}`)]);
}

/** Returns a zipped point shapefile with the columns PLOT and COVER. */
export function buildPlotShapefile(plots: Plot[]): Uint8Array {
  return zipSync({
    'Plots.shp': encodeShp(plots),
    'Plots.dbf': encodeDbf(plots),
    'Plots.prj': strToU8(WGS84_PRJ),
  });
}
