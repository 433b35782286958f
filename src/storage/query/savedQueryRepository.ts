import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import type { SavedQuery } from '@/domain/query/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { layers } from '@/storage/schema/layers';
import { savedQueries } from '@/storage/schema/queries';

export function listSavedQueries(session: SqlSession, projectId: string): Promise<SavedQuery[]> {
  return session.orm
    .select(getTableColumns(savedQueries))
    .from(savedQueries)
    .innerJoin(layers, eq(layers.id, savedQueries.layerId))
    .where(eq(layers.projectId, projectId))
    .orderBy(sql`${savedQueries.name} COLLATE NOCASE`);
}

/** Replaces the query of the same name in the same layer. */
export async function upsertSavedQuery(
  transaction: Transaction,
  query: Omit<SavedQuery, 'id'>,
): Promise<void> {
  await transaction.orm
    .delete(savedQueries)
    .where(and(eq(savedQueries.layerId, query.layerId), eq(savedQueries.name, query.name)));
  await transaction.orm.insert(savedQueries).values({ ...query, id: createUuid() });
  transaction.reportChange('queries');
}

export async function deleteSavedQuery(transaction: Transaction, queryId: string): Promise<void> {
  await transaction.orm.delete(savedQueries).where(eq(savedQueries.id, queryId));
  transaction.reportChange('queries');
}
