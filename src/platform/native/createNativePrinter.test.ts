import { createTestContext } from '@tests/support/createTestContext';
import { printToFileAsync } from 'expo-print';

import { writeText } from '@/formats/shared/bytes';

import { createNativePrinter } from './createNativePrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: false })) }));

async function printDocument() {
  const { files } = (await createTestContext()).platform;
  await files.writeFile('cache/print.pdf', (sink) => writeText(sink, '%PDF'));
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: files.getUri('cache/print.pdf'), numberOfPages: 1 });
  const page = { widthPt: 595, heightPt: 842, marginPt: 42 };
  return { files, file: await createNativePrinter(files).printDocument('<p>', page, 'Report') };
}

test('passes the page size, the iOS margins and the Android text zoom to expo-print', async () => {
  await printDocument();

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

test('stores the PDF under the requested name', async () => {
  const { files, file } = await printDocument();

  expect(file).toEqual({ path: 'Report.pdf', mimeType: 'application/pdf' });
  expect(await files.getEntry(file.path)).toMatchObject({ sizeBytes: 4 });
});
