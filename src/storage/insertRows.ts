import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type { Transaction } from './Database';

/** SQLITE_MAX_VARIABLE_NUMBER. */
export const MAX_PARAMETER_COUNT = 32_766;

/** Inserts any number of rows, with as few statements as the parameter limit allows. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columnCount = Object.keys(getTableColumns(table)).length;
  for (const statementRows of chunk(rows, Math.floor(MAX_PARAMETER_COUNT / columnCount))) {
    await transaction.orm.insert(table).values(statementRows);
  }
}
