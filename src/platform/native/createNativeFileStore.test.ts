import { createNativeFileStore } from './createNativeFileStore';

const files = createNativeFileStore();

function writeBytes(path: string, ...values: number[]): Promise<void> {
  return files.writeFile(path, (sink) => sink.writeBytes(Uint8Array.from(values)));
}

async function failWhileWriting(path: string): Promise<void> {
  const write = files.writeFile(path, async (sink) => {
    await sink.writeBytes(Uint8Array.of(9));
    throw new Error('ENOSPC');
  });
  await expect(write).rejects.toThrow('ENOSPC');
}

afterEach(() => files.deleteEntry('layers'));

test('a shorter file replaces a longer one', async () => {
  await writeBytes('layers/a/photo.jpg', 1, 2, 3);

  await writeBytes('layers/a/photo.jpg', 4);

  expect(await files.readBytes('layers/a/photo.jpg')).toEqual(Uint8Array.of(4));
});

test('a failed write keeps the previous content', async () => {
  await writeBytes('layers/a/photo.jpg', 1, 2);

  await failWhileWriting('layers/a/photo.jpg');

  expect(await files.readBytes('layers/a/photo.jpg')).toEqual(Uint8Array.of(1, 2));
});

test('a failed write leaves no temporary file', async () => {
  await failWhileWriting('layers/a/photo.jpg');

  expect(await files.listDirectory('temporary')).toEqual([]);
});

test('a range that passes the end of the file is shortened', async () => {
  await writeBytes('layers/a/grid.bin', 1, 2, 3, 4);

  const bytes = await files.readFile('layers/a/grid.bin', (source) => source.readBytes(2, 10));

  expect(bytes).toEqual(Uint8Array.of(3, 4));
});

test('a copy creates the directories of its target', async () => {
  await writeBytes('layers/a/photo.jpg', 1, 2);

  await files.copyFile('layers/a/photo.jpg', 'layers/b/photo.jpg');

  expect(await files.getEntry('layers/b/photo.jpg')).toMatchObject({ sizeBytes: 2 });
});

test('a listing gives unencoded names and relative paths', async () => {
  await writeBytes('layers/Réseau [50%].csv', 1);

  expect(await files.listDirectory('layers')).toMatchObject([
    { name: 'Réseau [50%].csv', path: 'layers/Réseau [50%].csv', isDirectory: false },
  ]);
});

test('a URI encodes the characters that java.net.URI rejects', () => {
  expect(files.getUri('layers/a [1]#.csv')).toMatch(/^file:.*\/layers\/a%20%5B1%5D%23\.csv$/);
});

test('deleting a directory deletes its content', async () => {
  await writeBytes('layers/a/photo.jpg', 1);

  await files.deleteEntry('layers/a');

  expect(await files.getEntry('layers/a/photo.jpg')).toBeNull();
});

test('a missing directory lists as empty', async () => {
  expect(await files.listDirectory('layers/missing')).toEqual([]);
});
