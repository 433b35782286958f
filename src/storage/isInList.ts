import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Unlike `inArray`, it binds one parameter, so it has no size limit and its statement is reused. */
export function isInList(column: SQLWrapper, ids: number[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}
