import * as ImagePicker from 'expo-image-picker';

import { createNativeCamera } from './createNativeCamera';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));

type PendingResult = Awaited<ReturnType<typeof ImagePicker.getPendingResultAsync>>;

const asset = { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 };

test.each<[string, PendingResult, string[]]>([
  ['a photo', { canceled: false, assets: [asset] }, [asset.uri]],
  ['a cancellation', { canceled: true, assets: null }, []],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ['absent', null, []],
])('reads a pending result that is %s', async (_name, result, expectedUris) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

  expect(await createNativeCamera().getPendingPhotos()).toEqual(expectedUris);
});
