import { cpSync } from 'node:fs';

import { createNodePlatform, type NodePlatform } from '@dev/fakes/createNodePlatform';
import { insertTestLayer, insertTestProject } from '@tests/support/builders';
import { createTemporaryDirectory } from '@tests/support/cleanup';
import { createTestContext } from '@tests/support/createTestContext';
import { storeFiles } from '@tests/support/formatFiles';
import { unzipSync } from 'fflate';

import { shareDatabaseFiles } from '@/services/recovery/databaseFiles';
import { createServices } from '@/services/Services';
import migrationScripts from '@/storage/migrations/scripts.json';
import { openDatabase } from '@/storage/openDatabase';

import {
  changeDatabaseBytes,
  corruptHeader,
  corruptTable,
  installCompleteProject,
  queryClosedDatabase,
  readDatabaseBytes,
} from './support/databaseDamage';

async function createInstalledPlatform(): Promise<NodePlatform> {
  const platform = createNodePlatform(createTemporaryDirectory());
  await installCompleteProject(platform);
  return platform;
}

test.each<[string, string, (platform: NodePlatform) => Promise<unknown>]>([
  [
    'from a newer version',
    'newerVersion',
    (platform) => queryClosedDatabase(platform, 'PRAGMA user_version = 999'),
  ],
  ['with a corrupt header', 'damaged', corruptHeader],
  [
    'truncated to half',
    'damaged',
    (platform) => changeDatabaseBytes(platform, (bytes) => bytes.subarray(0, bytes.length / 2)),
  ],
  [
    'truncated to 0 bytes',
    'damaged',
    (platform) => changeDatabaseBytes(platform, () => Buffer.alloc(0)),
  ],
  [
    'with corrupt preferences',
    'partlyDamaged',
    (platform) => corruptTable(platform, 'preferences'),
  ],
])(
  'a database %s is refused as %s, and no file changes',
  async (_description, errorName, damage) => {
    const platform = await createInstalledPlatform();
    await damage(platform);
    const previousBytes = await readDatabaseBytes(platform);
    const previousDirectories = await platform.files.listDirectory('layers');

    await expect(createServices(platform)).rejects.toMatchObject({
      code: `storage.errors.${errorName}`,
    });

    expect(previousBytes.equals(await readDatabaseBytes(platform))).toBe(true);
    expect(await platform.files.listDirectory('layers')).toEqual(previousDirectories);
    // SQLite deletes the log when the last connection closes.
    expect(await platform.files.getEntry('jalon.db-wal')).toBeNull();
  },
);

describe('a migration', () => {
  const DESTRUCTIVE_SCRIPT = 'DROP TABLE media; DELETE FROM features;';

  async function expectMigrationRolledBack(platform: NodePlatform, newScripts: string[]) {
    const previousBytes = await readDatabaseBytes(platform);
    await expect(
      openDatabase(platform.sql, [...migrationScripts, ...newScripts]),
    ).rejects.toMatchObject({ code: 'storage.errors.migrationFailed' });
    expect(previousBytes.equals(await readDatabaseBytes(platform))).toBe(true);
  }

  test('whose last script fails leaves the database unchanged', async () => {
    const platform = await createInstalledPlatform();

    await expectMigrationRolledBack(platform, [DESTRUCTIVE_SCRIPT, 'DROP TABLE missing_table;']);
  });

  test('that cannot commit on a full disk leaves the database unchanged', async () => {
    const platform = await createInstalledPlatform();
    platform.writeFaults.failWrites(({ target }) => target === 'COMMIT');

    await expectMigrationRolledBack(platform, [DESTRUCTIVE_SCRIPT]);
  });
});

test('the shared data holds the commits that are still in the write-ahead log', async () => {
  const context = await createTestContext();
  await insertTestProject(context, { name: 'Latest' });
  const killedDirectory = createTemporaryDirectory();
  cpSync(context.rootDirectory, killedDirectory, { recursive: true });
  const platform = createNodePlatform(killedDirectory);

  await shareDatabaseFiles(platform);

  const recipient = createNodePlatform(createTemporaryDirectory());
  await storeFiles(recipient.files, unzipSync(platform.fileDialogs.sharedFiles[0].bytes));
  expect(await queryClosedDatabase(recipient, 'SELECT name FROM projects')).toEqual([['Latest']]);
});

test("the user's text in a failed statement is not taken for corruption", async () => {
  const context = await createTestContext();

  const insertion = insertTestLayer(context, 'missing-project', { name: 'file is not a database' });

  await expect(insertion).rejects.toMatchObject({ code: 'common.errors.writeFailed' });
});
