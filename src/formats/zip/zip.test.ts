import { createNodeFileStore } from '@dev/fakes/createNodeFileStore';
import { createTemporaryDirectory } from '@tests/support/cleanup';
import { storeFiles, unzipTexts } from '@tests/support/formatFiles';
import { strFromU8, strToU8, zipSync } from 'fflate';

import { AppError } from '@/domain/errors/AppError';
import { writeText } from '@/formats/shared/bytes';

import { extractZip } from './extractZip';
import { assertZipLimits, writeZip } from './writeZip';

const TEXT = 'Cœur d’îlot\n'.repeat(100);

async function extractArchive(archive: Uint8Array, freeBytes = Infinity) {
  const files = {
    ...createNodeFileStore(createTemporaryDirectory()),
    getFreeBytes: async () => freeBytes,
  };
  await storeFiles(files, { 'archive.zip': archive });
  const { extractedNames } = await extractZip(files, 'archive.zip', 'output');
  return Promise.all(
    extractedNames.map(async (name) => strFromU8(await files.readBytes(`output/${name}`))),
  );
}

test('writes streamed and copied entries that another reader opens', async () => {
  const files = createNodeFileStore(createTemporaryDirectory());
  await storeFiles(files, { 'source.csv': TEXT });

  await files.writeFile('archive.zip', (sink) =>
    writeZip(sink, async (zip) => {
      await zip.addEntry('été/a.txt', (entrySink) => writeText(entrySink, 'a'));
      await files.readFile('source.csv', (source) => zip.addFile('b.csv', source));
    }),
  );

  expect(unzipTexts(await files.readBytes('archive.zip'))).toEqual({
    'été/a.txt': 'a',
    'b.csv': TEXT,
  });
});

test('extracts deflated, stored and empty entries', async () => {
  const archive = zipSync({
    'a/b': strToU8(TEXT),
    c: [strToU8('c'), { level: 0 }],
    d: strToU8(''),
  });

  expect(await extractArchive(archive)).toEqual([TEXT, 'c', '']);
});

test.each(['../a', 'a/../../b', '/a', '..\\a', 'C:\\a'])(
  'refuses the entry name %s',
  async (name) => {
    await expect(extractArchive(zipSync({ [name]: strToU8('a') }))).rejects.toMatchObject({
      code: 'formats.errors.zipUnsafe',
    });
  },
);

test('refuses an archive that unpacks beyond the free space', async () => {
  await expect(extractArchive(zipSync({ a: new Uint8Array(5000) }), 4999)).rejects.toMatchObject({
    code: 'formats.errors.notEnoughSpace',
  });
});

test('refuses an entry that inflates beyond its declared size', async () => {
  const archive = Buffer.from(zipSync({ a: new Uint8Array(5000) }));
  archive.writeUInt32LE(10, archive.indexOf('PK\x01\x02') + 24);

  await expect(extractArchive(archive)).rejects.toMatchObject({ code: 'formats.errors.damaged' });
});

test('refuses a truncated archive', async () => {
  await expect(extractArchive(zipSync({ a: strToU8(TEXT) }).slice(0, -1))).rejects.toMatchObject({
    code: 'formats.errors.damaged',
  });
});

test('never extracts altered content, whichever byte is corrupted', async () => {
  const archive = zipSync({ a: strToU8(TEXT) });
  for (const byteOffset of archive.keys()) {
    const corruptedArchive = archive.map((byte, index) =>
      index === byteOffset ? byte ^ 0x55 : byte,
    );

    await extractArchive(corruptedArchive).then(
      (texts) => expect(texts).toEqual([TEXT]),
      (error) => expect(error).toBeInstanceOf(AppError),
    );
  }
});

test.each([
  [65_536, 1, 'formats.errors.zipTooManyEntries'],
  [1, 2 ** 32, 'formats.errors.zipTooLarge'],
])('refuses to write %d entries of %d bytes in total', (entryCount, sizeBytes, code) => {
  expect(() => assertZipLimits(entryCount, sizeBytes)).toThrow(expect.objectContaining({ code }));
});

test('extracts a small ZIP64 archive', async () => {
  // printf X,Y > a.csv && zip -X -fz archive.zip a.csv
  const archive = Buffer.from(
    'UEsDBC0AAAAAAGtQKF7kJGi2//////////8FABQAYS5jc3YBABAAAwAAAAAAAAADAAAAAAAAAFgsWVBLAQIeAy0AAAAAAGtQKF7kJGi2AwAAAP////8FAAwAAAAAAAEAAACkgQAAAABhLmNzdgEACAADAAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAAA/AAAAAAAAADoAAAAAAAAAUEsGBwAAAAB5AAAAAAAAAAEAAABQSwUGAAAAAAEAAQA/AAAA/////wAA',
    'base64',
  );

  expect(await extractArchive(archive)).toEqual(['X,Y']);
});

test('reads the accents of a name that Windows wrote in the DOS code page', async () => {
  const files = createNodeFileStore(createTemporaryDirectory());
  const archiveText = Buffer.from(zipSync({ 'R~seau.csv': strToU8('') })).toString('latin1');
  await storeFiles(files, {
    'archive.zip': Buffer.from(archiveText.replaceAll('R~s', 'R\x82s'), 'latin1'),
  });

  const { extractedNames } = await extractZip(files, 'archive.zip', 'output');

  expect(extractedNames).toEqual(['Réseau.csv']);
});
