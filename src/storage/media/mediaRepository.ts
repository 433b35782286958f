import { eq } from 'drizzle-orm';

import type { FeatureId } from '@/domain/features/types';
import type { SqlSession } from '@/storage/Database';
import { getLayerFilePath } from '@/storage/paths';
import { features } from '@/storage/schema/features';
import { media } from '@/storage/schema/media';

/** Returns the `FileStore` path of every file that the media rows of a feature name. */
export async function listMediaFilePaths(
  session: SqlSession,
  featureId: FeatureId,
): Promise<string[]> {
  const rows = await session.orm
    .select({ layerId: features.layerId, filePath: media.filePath })
    .from(media)
    .innerJoin(features, eq(features.id, media.featureId))
    .where(eq(media.featureId, featureId));
  return rows.map((row) => getLayerFilePath(row.layerId, row.filePath));
}
