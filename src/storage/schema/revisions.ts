import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { layers } from './layers';

/** Counts the saved features of a layer and their changes. Without a row, each count is 0. */
export const layerRevisions = sqliteTable('layer_revisions', {
  layerId: text()
    .primaryKey()
    .references(() => layers.id, { onDelete: 'cascade' }),
  featureCount: integer().notNull().default(0),
  revision: integer().notNull().default(0),
  /** `feature_changes` lists every change after this revision. An older map file is invalid. */
  baseRevision: integer().notNull().default(0),
});

/** The latest revision at which a saved feature was created, edited or deleted. */
export const featureChanges = sqliteTable(
  'feature_changes',
  {
    layerId: text()
      .notNull()
      .references(() => layers.id, { onDelete: 'cascade' }),
    featureId: integer().notNull(),
    revision: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.layerId, table.featureId] })],
);
