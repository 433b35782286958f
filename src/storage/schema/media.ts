import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { features } from './features';

export const media = sqliteTable(
  'media',
  {
    id: text().primaryKey(),
    featureId: integer()
      .notNull()
      .references(() => features.id, { onDelete: 'cascade' }),
    fieldKey: text().notNull(),
    kind: text({ enum: ['photo', 'sketch'] }).notNull(),
    /** Relative to the directory of the feature's layer. */
    filePath: text().notNull(),
    takenAt: text().notNull(),
  },
  (table) => [index('media_feature').on(table.featureId)],
);
