import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type { SqlValue } from '@/platform/sql';

import type { Transaction } from './Database';

/** SQLITE_MAX_VARIABLE_NUMBER. */
const MAX_PARAMETER_COUNT = 32_766;

function getQuotedName(column: SQLiteColumn): string {
  return `"${column.keyAsName ? toSnakeCase(column.name) : column.name}"`;
}

function toSqlValue(column: SQLiteColumn, value: unknown = column.default): SqlValue {
  return value === undefined || value === null
    ? null
    : (column.mapToDriverValue(value) as SqlValue);
}

/**
 * Inserts any number of rows, with as few statements as the parameter limit allows. It bypasses
 * the query builder, which allocates several objects for each value.
 */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columnEntries = Object.entries<SQLiteColumn>(getTableColumns(table));
  const columnNames = columnEntries.map(([, column]) => getQuotedName(column)).join(',');
  const placeholders = `(${columnEntries.map(() => '?').join(',')})`;
  const rowsPerStatement = Math.floor(MAX_PARAMETER_COUNT / columnEntries.length);

  for (const statementRows of chunk<Record<string, unknown>>(rows, rowsPerStatement)) {
    await transaction.query(
      `INSERT INTO "${getTableName(table)}" (${columnNames})
       VALUES ${statementRows.map(() => placeholders).join(',')}`,
      statementRows.flatMap((row) =>
        columnEntries.map(([key, column]) => toSqlValue(column, row[key])),
      ),
    );
  }
}
