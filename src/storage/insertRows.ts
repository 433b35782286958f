import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import { buildValuesQuery } from '@/platform/buildValuesQuery';
import type { SqlValue } from '@/platform/sql';

import type { Transaction } from './Database';

/** A constant count lets the connection reuse the prepared statement. */
export const ROWS_PER_STATEMENT = 250;

function getQuotedName(column: SQLiteColumn): string {
  return `"${column.keyAsName ? toSnakeCase(column.name) : column.name}"`;
}

function toSqlValue(column: SQLiteColumn, value: unknown = column.default): SqlValue {
  return value === undefined || value === null
    ? null
    : (column.mapToDriverValue(value) as SqlValue);
}

/**
 * Inserts any number of rows. It bypasses the query builder, which allocates several objects for
 * each value.
 */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
  }));
  const columnNames = columns.map(({ column }) => getQuotedName(column)).join(',');

  for (const statementRows of chunk<Record<string, unknown>>(rows, ROWS_PER_STATEMENT)) {
    const { sql, parameters } = buildValuesQuery(
      statementRows.map((row) => columns.map(({ key, column }) => toSqlValue(column, row[key]))),
    );
    await transaction.query(
      `INSERT INTO "${getTableName(table)}" (${columnNames}) ${sql}`,
      parameters,
    );
  }
}
