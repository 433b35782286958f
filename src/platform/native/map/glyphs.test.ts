import { Asset } from 'expo-asset';

import { createNativeFileStore } from '../createNativeFileStore';

import { getGlyphUrlTemplate, installGlyphs } from './glyphs';

const ASSET_PATH = 'temporary/asset.pbf';
const ASSET_BYTES = Uint8Array.of(1, 2, 3);

const files = createNativeFileStore();
const downloadAsync = jest.fn();

beforeEach(async () => {
  await files.deleteEntry('glyphs');
  await files.writeFile(ASSET_PATH, (sink) => sink.writeBytes(ASSET_BYTES));
  downloadAsync.mockReset().mockResolvedValue({ localUri: files.getUri(ASSET_PATH) });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync } as unknown as Asset);
});

test('each of the 256 ranges of the Basic Multilingual Plane has a file', async () => {
  await installGlyphs();

  expect(await files.listDirectory('glyphs/RobotoMedium')).toHaveLength(256);
});

test.each([
  ['é', '0-255'],
  ['œ', '256-511'],
  ['€', '8192-8447'],
])('the range of %s holds the bundled glyphs', async (_character, rangeName) => {
  await installGlyphs();

  expect(await files.readBytes(`glyphs/RobotoMedium/${rangeName}.pbf`)).toEqual(ASSET_BYTES);
});

test('the URL template keeps its placeholders unencoded', () => {
  expect(getGlyphUrlTemplate()).toMatch(/^file:.*\/glyphs\/\{fontstack\}\/\{range\}\.pbf$/);
});

test('an interrupted installation is completed by the next one', async () => {
  downloadAsync.mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(installGlyphs()).rejects.toThrow('ENOSPC');

  await installGlyphs();

  expect(await files.readBytes('glyphs/RobotoMedium/0-255.pbf')).toEqual(ASSET_BYTES);
});

test('a complete installation is not repeated', async () => {
  await installGlyphs();
  downloadAsync.mockClear();

  await installGlyphs();

  expect(downloadAsync).not.toHaveBeenCalled();
});
