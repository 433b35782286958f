import type { NodePlatform } from '@dev/fakes/createNodePlatform';
import { insertCompleteProject } from '@tests/support/completeProject';

import { createServices } from '@/services/Services';

export async function installCompleteProject(platform: NodePlatform): Promise<void> {
  const services = await createServices(platform);
  await insertCompleteProject(services);
  await services.dispose();
}

export async function queryClosedDatabase({ sql }: NodePlatform, statement: string) {
  const connection = await sql.openDatabase(sql.appDatabasePath);
  return connection.query(statement, []).finally(connection.close);
}

export async function readDatabaseBytes({ files, sql }: NodePlatform): Promise<Buffer> {
  return Buffer.from(await files.readBytes(sql.appDatabasePath));
}

export async function changeDatabaseBytes(
  platform: NodePlatform,
  change: (bytes: Buffer) => Buffer,
): Promise<void> {
  const bytes = change(await readDatabaseBytes(platform));
  await platform.files.writeFile(platform.sql.appDatabasePath, (sink) => sink.writeBytes(bytes));
}

export function corruptHeader(platform: NodePlatform): Promise<void> {
  return changeDatabaseBytes(platform, (bytes) => bytes.fill(0xff, 0, 100));
}

/** Overwrites the root page of a table, which SQLite reads only when a query uses that table. */
export async function corruptTable(platform: NodePlatform, tableName: string): Promise<void> {
  const [[pageNumber, pageBytes]] = await queryClosedDatabase(
    platform,
    `SELECT rootpage, page_size FROM sqlite_master, pragma_page_size WHERE name = '${tableName}'`,
  );
  await changeDatabaseBytes(platform, (bytes) =>
    bytes.fill(0xff, (pageNumber - 1) * pageBytes, pageNumber * pageBytes),
  );
}
