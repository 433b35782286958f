import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CAN_RUN_HERMES } from '@dev/hermes/runOnHermes';
import { runExpo } from '@dev/scripts/runExpo';

import { bundleTilerPage } from '@/tiler/buildTilerPage';

const OUTPUT_DIRECTORY = 'build/native';
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

const testWithHermes = CAN_RUN_HERMES ? test : test.skip;

interface ExportedFiles {
  bundle: string;
  assets: { ext: string }[];
}

function readOutputJson(path: string) {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

beforeAll(() => {
  runExpo([
    'export',
    '--platform=android',
    '--platform=ios',
    '--source-maps',
    ...(CAN_RUN_HERMES ? [] : ['--no-bytecode']),
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ]);
});

describe.each(['android', 'ios'])('the %s release bundle', (operatingSystem) => {
  let exportedFiles: ExportedFiles;
  let sourcePaths: string[];

  beforeAll(() => {
    exportedFiles = readOutputJson('metadata.json').fileMetadata[operatingSystem];
    sourcePaths = readOutputJson(`${exportedFiles.bundle}.map`).sources;
  });

  testWithHermes('is Hermes bytecode', () => {
    const bundle = readFileSync(join(OUTPUT_DIRECTORY, exportedFiles.bundle));

    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('holds the phone platform', () => {
    expect(sourcePaths).toContain('/src/platform/native/createNativePlatform.ts');
  });

  test('holds the raster tiler page that the conformance tests run', () => {
    const bundle = readFileSync(join(OUTPUT_DIRECTORY, exportedFiles.bundle));

    expect(bundle.includes(bundleTilerPage())).toBe(true);
  });

  test('holds no development or test file', () => {
    expect(sourcePaths.filter((path) => /^\/(dev|tests)\//.test(path))).toEqual([]);
  });

  test('holds no library of the browser preview', () => {
    const previewLibraryPattern = /node_modules\/(maplibre-gl|react-native-web|idb-keyval)\//;

    expect(sourcePaths.filter((path) => previewLibraryPattern.test(path))).toEqual([]);
  });

  test.each(['geoid', 'pbf', 'png', 'ttf', 'wav'])('ships its .%s assets', (extension) => {
    expect(exportedFiles.assets.map((asset) => asset.ext)).toContain(extension);
  });
});
