import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeFileDialogs } from './createNativeFileDialogs';
import { createNativeFileStore } from './createNativeFileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_PATH = 'exports/Valves.shp.zip';

const files = createNativeFileStore();
const dialogs = createNativeFileDialogs(files);
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => files.writeFile(EXPORT_PATH, (sink) => sink.writeBytes(Uint8Array.of(1))));

test('a cancelled file picker gives no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await dialogs.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test('a picked file whose provider states no size has a null size', async () => {
  const asset = { name: 'plan.dxf', uri: 'content://documents/7', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await dialogs.pickFiles({ allowsMultiple: false })).toEqual([
    { name: 'plan.dxf', uri: 'content://documents/7', sizeBytes: null },
  ]);
});

test('the share sheet receives a file URI and its MIME type', async () => {
  await dialogs.shareFile(EXPORT_PATH, 'application/zip');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*Valves\.shp\.zip$/), {
    mimeType: 'application/zip',
  });
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  '%s from the directory picker is a cancellation',
  async (code) => {
    pickDirectory.mockRejectedValue({ code });

    expect(await dialogs.saveToDirectory(EXPORT_PATH, 'application/zip')).toBe('cancelled');
  },
);

test('another failure of the directory picker is reported', async () => {
  pickDirectory.mockRejectedValue(new Error('No activity'));

  await expect(dialogs.saveToDirectory(EXPORT_PATH, 'application/zip')).rejects.toThrow(
    'No activity',
  );
});

test('saving beside a file of the same name numbers the new one', async () => {
  const directory = new Directory(Paths.cache, 'picked');
  directory.create({ intermediates: true });
  new File(directory, 'Valves.shp.zip').create();
  pickDirectory.mockResolvedValue(directory);

  await dialogs.saveToDirectory(EXPORT_PATH, 'application/zip');

  expect(
    directory
      .list()
      .map((entry) => entry.name)
      .sort(),
  ).toEqual(['Valves (2).shp.zip', 'Valves.shp.zip']);
});
