// Whatever adds or removes a saved feature updates the count, so that no screen scans a layer.
import { eq, sql } from 'drizzle-orm';

import type { SqlSession, Transaction } from '@/storage/Database';
import { layerRevisions } from '@/storage/schema/revisions';

export async function countSavedFeatures(session: SqlSession, layerId: string): Promise<number> {
  const row = await session.orm
    .select({ featureCount: layerRevisions.featureCount })
    .from(layerRevisions)
    .where(eq(layerRevisions.layerId, layerId))
    .get();
  return row?.featureCount ?? 0;
}

export async function addToFeatureCount(
  transaction: Transaction,
  layerId: string,
  addedCount: number,
): Promise<void> {
  await transaction.orm
    .insert(layerRevisions)
    .values({ layerId, featureCount: addedCount })
    .onConflictDoUpdate({
      target: layerRevisions.layerId,
      set: { featureCount: sql`${layerRevisions.featureCount} + ${addedCount}` },
    });
}
