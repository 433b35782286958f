import { eq, sql } from 'drizzle-orm';

import type { FeatureId } from '@/domain/features/types';
import type { Transaction } from '@/storage/Database';
import { touchProjectOfLayer } from '@/storage/projects/projectRepository';
import { featureChanges, layerRevisions } from '@/storage/schema/revisions';

async function incrementRevision(transaction: Transaction, layerId: string): Promise<number> {
  const { revision } = await transaction.orm
    .insert(layerRevisions)
    .values({ layerId, revision: 1 })
    .onConflictDoUpdate({
      target: layerRevisions.layerId,
      set: { revision: sql`${layerRevisions.revision} + 1` },
    })
    .returning()
    .get();
  await touchProjectOfLayer(transaction, layerId);
  transaction.reportChange('features');
  return revision;
}

/** Records that one saved feature was created, edited or deleted, for the map to redraw it. */
export async function recordFeatureChange(
  transaction: Transaction,
  layerId: string,
  featureId: FeatureId,
): Promise<void> {
  const revision = await incrementRevision(transaction, layerId);
  await transaction.orm
    .insert(featureChanges)
    .values({ layerId, featureId, revision })
    .onConflictDoUpdate({
      target: [featureChanges.layerId, featureChanges.featureId],
      set: { revision },
    });
}

/** Records that any feature of the layer may have changed, for the map to redraw all of them. */
export async function recordBulkChange(transaction: Transaction, layerId: string): Promise<void> {
  const baseRevision = await incrementRevision(transaction, layerId);
  await transaction.orm
    .update(layerRevisions)
    .set({ baseRevision })
    .where(eq(layerRevisions.layerId, layerId));
  await transaction.orm.delete(featureChanges).where(eq(featureChanges.layerId, layerId));
}
