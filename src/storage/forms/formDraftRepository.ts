import { and, eq, isNotNull } from 'drizzle-orm';

import type { Attributes, Feature, FeatureId } from '@/domain/features/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { featureColumns } from '@/storage/features/featureQueries';
import { features } from '@/storage/schema/features';
import { formDrafts } from '@/storage/schema/forms';
import { layers } from '@/storage/schema/layers';

type FormDraft = typeof formDrafts.$inferSelect;

export function findFormDraft(
  session: SqlSession,
  featureId: FeatureId,
): Promise<FormDraft | undefined> {
  return session.orm.select().from(formDrafts).where(eq(formDrafts.featureId, featureId)).get();
}

/** Returns the form that opened the camera or the gallery last. */
export function findFormDraftWithPendingPhoto(session: SqlSession): Promise<FormDraft | undefined> {
  return session.orm
    .select()
    .from(formDrafts)
    .where(isNotNull(formDrafts.pendingPhotoFieldKey))
    .get();
}

/** Returns the saved features whose form was left with unsaved changes. */
export function listFeaturesWithUnsavedForm(
  session: SqlSession,
  projectId: string,
): Promise<Feature[]> {
  // CROSS JOIN makes SQLite start from the few drafts rather than from all features of the project.
  return session.orm
    .select(featureColumns)
    .from(formDrafts)
    .crossJoin(features)
    .innerJoin(layers, eq(layers.id, features.layerId))
    .where(
      and(
        eq(features.id, formDrafts.featureId),
        eq(features.status, 'saved'),
        eq(layers.projectId, projectId),
      ),
    );
}

export async function upsertFormDraft(
  transaction: Transaction,
  draft: Pick<FormDraft, 'featureId'> & Partial<FormDraft>,
): Promise<void> {
  await transaction.orm
    .insert(formDrafts)
    .values(draft)
    .onConflictDoUpdate({ target: formDrafts.featureId, set: draft });
}

export async function deleteFormDraft(
  transaction: Transaction,
  featureId: FeatureId,
): Promise<void> {
  await transaction.orm.delete(formDrafts).where(eq(formDrafts.featureId, featureId));
  transaction.reportChange('drafts');
}

/** Only one form at a time can wait for a photo. */
export async function setPendingPhotoField(
  transaction: Transaction,
  { featureId, fieldKey }: { featureId: FeatureId; fieldKey: string },
): Promise<void> {
  await transaction.orm.update(formDrafts).set({ pendingPhotoFieldKey: null });
  await upsertFormDraft(transaction, { featureId, pendingPhotoFieldKey: fieldKey });
}

/** Replaces the attributes of a feature that stays a draft. */
export async function updateDraftAttributes(
  transaction: Transaction,
  featureId: FeatureId,
  attributes: Attributes,
): Promise<void> {
  await transaction.orm.update(features).set({ attributes }).where(eq(features.id, featureId));
  transaction.reportChange('drafts');
}
