import { createTestContext } from '@tests/support/createTestContext';
import { getTableName } from 'drizzle-orm';

import { FEATURE_TABLES, PROJECT_TABLES } from './snapshotTables';

const HEADER_TABLE_NAMES = ['projects', 'layers', 'templates', 'features'];
const DEVICE_TABLE_NAMES = ['preferences', 'devices', 'kept_readings'];
const MAP_CACHE_TABLE_NAMES = ['layer_revisions', 'feature_changes'];

test('a snapshot holds every table that has project data', async () => {
  const { database } = await createTestContext();
  const snapshotTables = [...Object.values(FEATURE_TABLES), ...Object.values(PROJECT_TABLES)];
  const expectedNames = [
    ...snapshotTables.map(getTableName),
    ...HEADER_TABLE_NAMES,
    ...DEVICE_TABLE_NAMES,
    ...MAP_CACHE_TABLE_NAMES,
  ];

  const rows = await database.read((session) =>
    session.query(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
      [],
    ),
  );

  expect(rows.flat().sort()).toEqual(expectedNames.sort());
});
