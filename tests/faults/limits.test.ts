import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '@tests/support/cleanup';
import { buildGeoTags, buildTiff } from '@tests/support/rasterFiles';
import { strToU8, zipSync } from 'fflate';

import { bundleProgram } from './support/bundleProgram';

const HEAP_LIMIT_MB = 128;
const MAX_MEMORY_BYTES = 300e6;
const FREE_BYTES = 3e9;

interface LimitCase {
  fileName: string;
  content?: string | Uint8Array;
  /** Extends the file sparsely. */
  sizeBytes?: number;
  expectedText: string;
}

/** Returns an archive whose central directory declares an entry of 4 GB. */
function buildOversizedZip(): Buffer {
  const archive = Buffer.from(zipSync({ 'parcels.shp': strToU8('content') }));
  archive.writeUInt32LE(4e9, archive.indexOf('PK\x01\x02') + 24);
  return archive;
}

function buildRecursiveDxf(): string {
  const insert = '0 INSERT 2 A 10 0 20 0';
  const blocks = `0 SECTION 2 BLOCKS 0 BLOCK 2 A 10 0 20 0 ${insert} 0 ENDBLK 0 ENDSEC`;
  return `${blocks} 0 SECTION 2 ENTITIES ${insert} 0 ENDSEC 0 EOF `.replaceAll(' ', '\n');
}

const LIMIT_CASES: LimitCase[] = [
  ...['geojson', 'dxf', 'csv', 'kml', 'gpx'].map((extension) => ({
    fileName: `large.${extension}`,
    sizeBytes: 100e6 + 1,
    expectedText: 'limit of 100 MB',
  })),
  ...[
    ['many.csv', 'X,Y\n', '700000,6600000\n'],
    ['many.geojson', '{"features":[', '{"geometry":{"type":"Point","coordinates":[3,46.5]}},'],
    ['many.dxf', '0\nSECTION\n2\nENTITIES\n', '0\nPOINT\n10\n700000\n20\n6600000\n'],
    [
      'many.kml',
      '<kml>',
      '<Placemark><Point><coordinates>3,46.5</coordinates></Point></Placemark>',
    ],
    ['many.gpx', '<gpx>', '<wpt lon="3" lat="46.5"/>'],
  ].map(([fileName, header, feature]) => ({
    fileName,
    content: header + feature.repeat(1_000_001),
    expectedText: 'more than 1,000,000 features',
  })),
  { fileName: 'large.tif', sizeBytes: 2e9 + 1, expectedText: 'limit of 2 GB' },
  {
    fileName: 'pixels.tif',
    content: buildTiff({ widthPx: 40_000, heightPx: 25_001, tags: buildGeoTags() }),
    expectedText: 'limit of 1 000 megapixels',
  },
  {
    fileName: 'nested.geojson',
    content: `{"type":"FeatureCollection","features":[${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}]}`,
    expectedText: 'more than 64 levels',
  },
  {
    fileName: 'nested.kml',
    content: `<kml>${'<Folder>'.repeat(100_000)}${'</Folder>'.repeat(100_000)}</kml>`,
    expectedText: 'more than 64 levels',
  },
  { fileName: 'nested.dxf', content: buildRecursiveDxf(), expectedText: 'more than 64 levels' },
  {
    fileName: 'oversized.zip',
    content: buildOversizedZip(),
    expectedText: 'needs 4000 MB and the device has 3000 MB free',
  },
  {
    fileName: 'traversal.zip',
    content: zipSync({ '../points.csv': strToU8('X,Y') }),
    expectedText: 'outside',
  },
];

const runImport = bundleProgram('refusedImportProgram.ts', [
  `--max-old-space-size=${HEAP_LIMIT_MB}`,
]);

test.each(LIMIT_CASES)(
  'refuses $fileName under the memory cap with "$expectedText"',
  ({ fileName, content = '', sizeBytes, expectedText }) => {
    const path = join(createTemporaryDirectory(), fileName);
    writeFileSync(path, content);
    truncateSync(path, sizeBytes ?? content.length);

    const { stdout, stderr } = runImport({
      rootDirectory: createTemporaryDirectory(),
      path,
      freeBytes: FREE_BYTES,
    });

    if (process.env.PRINT_REFUSALS) {
      process.stdout.write(`${stdout}\n`);
    }
    expect(stderr).toBe('');
    const { message, peakMemoryBytes } = JSON.parse(stdout);
    expect(message.replace(/\s/g, ' ')).toContain(expectedText);
    expect(peakMemoryBytes).toBeLessThan(MAX_MEMORY_BYTES);
  },
);
