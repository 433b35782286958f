import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { draftStates, layerUses } from '@/storage/schema/drafts';
import { detectorReadings, vertexMetadata } from '@/storage/schema/features';
import { formDrafts, lastFieldValues } from '@/storage/schema/forms';
import { media } from '@/storage/schema/media';
import { savedQueries } from '@/storage/schema/queries';
import { stakeTargets } from '@/storage/schema/stakeTargets';
import { trackPoints, tracks } from '@/storage/schema/tracks';

// These lists decide what a duplicate and a `.jalon` archive hold. Their keys, and the column keys
// of their tables, are names in the archive format: see docs/jalon-format.md before changing one.

/** The tables whose rows travel inside their feature. */
export const FEATURE_TABLES: Record<string, SQLiteTable & { featureId: SQLiteColumn }> = {
  vertices: vertexMetadata,
  detectorReadings,
  media,
  draftStates,
  formDrafts,
};

/** The other tables of a project. A table comes after those that it references. */
export const PROJECT_TABLES = {
  layerUses,
  lastFieldValues,
  savedQueries,
  stakeTargets,
  tracks,
  trackPoints,
};

export type ProjectTableName = keyof typeof PROJECT_TABLES;

export const PROJECT_TABLE_NAMES = Object.keys(PROJECT_TABLES) as ProjectTableName[];
