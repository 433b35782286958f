import { getTableColumns } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

export interface ForeignKey {
  columnKey: string;
  column: SQLiteColumn;
  parentTable: SQLiteTable;
  parentColumn: SQLiteColumn;
}

/** Returns the foreign keys of `table` in column order. Each has a single column. */
export function listForeignKeys(table: SQLiteTable): ForeignKey[] {
  const references = getTableConfig(table).foreignKeys.map((foreignKey) => foreignKey.reference());
  return Object.entries(getTableColumns(table)).flatMap(([columnKey, column]) => {
    const reference = references.find(({ columns }) => columns.includes(column));
    const parentColumn = reference?.foreignColumns[0];
    return parentColumn
      ? { columnKey, column, parentTable: reference.foreignTable, parentColumn }
      : [];
  });
}
