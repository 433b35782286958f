import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SketchStroke } from '@/domain/media/types';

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
    /** `added` and `removed` are the changes of a form that is not saved yet. */
    state: text({ enum: ['saved', 'added', 'removed'] }).notNull(),
    /** Relative to the directory of the feature's layer, like the other paths. */
    filePath: text().notNull(),
    thumbnailPath: text().notNull(),
    backgroundPath: text(),
    widthPx: integer().notNull(),
    heightPx: integer().notNull(),
    takenAt: text().notNull(),
    strokes: text({ mode: 'json' }).$type<SketchStroke[]>(),
  },
  (table) => [index('media_feature').on(table.featureId)],
);
