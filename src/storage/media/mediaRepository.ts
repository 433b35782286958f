import { and, asc, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import omit from 'lodash/omit';

import type { FeatureId } from '@/domain/features/types';
import type { Media } from '@/domain/media/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { isInList } from '@/storage/isInList';
import { getLayerFilePath } from '@/storage/paths';
import { features } from '@/storage/schema/features';
import { media } from '@/storage/schema/media';

type MediaState = typeof media.$inferSelect.state;

const mediaColumns = omit(getTableColumns(media), 'state');

function listMedia(session: SqlSession, condition: SQL | undefined): Promise<Media[]> {
  return session.orm
    .select(mediaColumns)
    .from(media)
    .where(condition)
    .orderBy(asc(media.takenAt), sql`rowid`);
}

async function listFilePaths(session: SqlSession, condition: SQL | undefined): Promise<string[]> {
  const { filePath, thumbnailPath, backgroundPath } = media;
  const rows = await session.orm
    .select({ layerId: features.layerId, filePath, thumbnailPath, backgroundPath })
    .from(media)
    .innerJoin(features, eq(features.id, media.featureId))
    .where(condition);
  return rows.flatMap(({ layerId, ...fileNames }) =>
    Object.values(fileNames)
      .filter((fileName) => fileName !== null)
      .map((fileName) => getLayerFilePath(layerId, fileName)),
  );
}

/** Returns the media of one page of features, oldest first, without the changes of open forms. */
export function listSavedMedia(session: SqlSession, featureIds: FeatureId[]): Promise<Media[]> {
  return listMedia(session, and(isInList(media.featureId, featureIds), ne(media.state, 'added')));
}

/** Returns the media of a feature with the unsaved changes of its form. */
export function listFormMedia(session: SqlSession, featureId: FeatureId): Promise<Media[]> {
  return listMedia(session, and(eq(media.featureId, featureId), ne(media.state, 'removed')));
}

/** Returns the `FileStore` path of every file that the media rows of a feature name. */
export function listMediaFilePaths(session: SqlSession, featureId: FeatureId): Promise<string[]> {
  return listFilePaths(session, eq(media.featureId, featureId));
}

export function listLayerMediaFilePaths(session: SqlSession, layerId: string): Promise<string[]> {
  return listFilePaths(session, eq(features.layerId, layerId));
}

export async function insertMedia(
  transaction: Transaction,
  newMedia: Media,
  state: 'saved' | 'added',
): Promise<void> {
  await transaction.orm.insert(media).values({ ...newMedia, state });
  transaction.reportChange('media');
}

/** Returns the paths of the files that the deleted rows named. */
async function deleteMediaRows(
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<string[]> {
  const filePaths = await listFilePaths(transaction, condition);
  await transaction.orm.delete(media).where(condition);
  transaction.reportChange('media');
  return filePaths;
}

/** A saved row is only marked, until its form is saved. Returns the paths of the unused files. */
export async function removeFormMediaRow(
  transaction: Transaction,
  mediaId: string,
): Promise<string[]> {
  const hasId = eq(media.id, mediaId);
  const unusedPaths = await deleteMediaRows(transaction, and(hasId, eq(media.state, 'added')));
  await transaction.orm.update(media).set({ state: 'removed' }).where(hasId);
  return unusedPaths;
}

async function resolveMediaChanges(
  transaction: Transaction,
  featureId: FeatureId,
  deletedState: MediaState,
): Promise<string[]> {
  const isOfFeature = eq(media.featureId, featureId);
  const isDeleted = and(isOfFeature, eq(media.state, deletedState));
  const unusedPaths = await deleteMediaRows(transaction, isDeleted);
  await transaction.orm.update(media).set({ state: 'saved' }).where(isOfFeature);
  return unusedPaths;
}

/** Applies the media changes of a form. Returns the paths of the unused files. */
export function commitMediaChanges(
  transaction: Transaction,
  featureId: FeatureId,
): Promise<string[]> {
  return resolveMediaChanges(transaction, featureId, 'removed');
}

/** Undoes the media changes of a form. Returns the paths of the unused files. */
export function revertMediaChanges(
  transaction: Transaction,
  featureId: FeatureId,
): Promise<string[]> {
  return resolveMediaChanges(transaction, featureId, 'added');
}
