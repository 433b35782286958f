import memoize from 'lodash/memoize';
import omit from 'lodash/omit';
import zipObject from 'lodash/zipObject';

import type { ServiceContext } from '@/services/ServiceContext';
import { LAYERS_DIRECTORY } from '@/storage/paths';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const TABLE_NAMES_QUERY = `SELECT name FROM sqlite_master WHERE type = 'table'
  AND name NOT IN ('sqlite_sequence', 'layer_revisions', 'feature_changes') ORDER BY name`;

function dumpTables({ database }: ServiceContext, ignoredColumnNames: string[]) {
  return database.read(async ({ query }) => {
    const tables = {};
    for (const [tableName] of await query(TABLE_NAMES_QUERY, [])) {
      const columnNames = (
        await query('SELECT name FROM pragma_table_info(?)', [tableName])
      ).flat();
      const rows = await query(`SELECT * FROM "${tableName}" ORDER BY rowid`, []);
      tables[tableName] = rows.map((row) => omit(zipObject(columnNames, row), ignoredColumnNames));
    }
    return tables;
  });
}

async function dumpLayerFiles({ platform: { files } }: ServiceContext) {
  const contentsByPath = {};
  for (const directory of await files.listDirectory(LAYERS_DIRECTORY)) {
    for (const { path } of await files.listDirectory(directory.path)) {
      contentsByPath[path] = Buffer.from(await files.readBytes(path)).toString('latin1');
    }
  }
  return contentsByPath;
}

function parseJsonColumn(_key: string, value: unknown) {
  return typeof value === 'string' && /^[[{]/.test(value) ? JSON.parse(value) : value;
}

/**
 * Reads every row and layer file with plain SQL, independently of the code under test. UUIDs are
 * numbered in order of appearance, so that two devices with the same data compare equal.
 */
export async function dumpStorage(context: ServiceContext, ignoredColumnNames: string[] = []) {
  const dump = {
    tables: await dumpTables(context, ignoredColumnNames),
    files: await dumpLayerFiles(context),
  };
  let uuidCount = 0;
  const getUuidAlias = memoize((_uuid) => `uuid-${++uuidCount}`);
  return JSON.parse(JSON.stringify(dump).replace(UUID_PATTERN, getUuidAlias), parseJsonColumn);
}
