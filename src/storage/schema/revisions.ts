import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { layers } from './layers';

/** Counts the changes to the saved features of a layer. A layer without a row is at revision 0. */
export const layerRevisions = sqliteTable('layer_revisions', {
  layerId: text()
    .primaryKey()
    .references(() => layers.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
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
