import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { DraftToolState } from '@/domain/recording/types';

import { features } from './features';
import { layers } from './layers';

/** One row for each draft whose geometry is unfinished. */
export const draftStates = sqliteTable(
  'draft_states',
  {
    featureId: integer()
      .primaryKey()
      .references(() => features.id, { onDelete: 'cascade' }),
    /** The saved feature of which the draft is a working copy. `null` for a new feature. */
    sourceFeatureId: integer().references(() => features.id, { onDelete: 'cascade' }),
    toolState: text({ mode: 'json' }).$type<DraftToolState>().notNull(),
    /** The line parts that Save turns into new features. */
    splitOffPathIndexes: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [uniqueIndex('draft_states_source').on(table.sourceFeatureId)],
);

/** When the user last started a feature in a layer. */
export const layerUses = sqliteTable('layer_uses', {
  layerId: text()
    .primaryKey()
    .references(() => layers.id, { onDelete: 'cascade' }),
  usedAt: text().notNull(),
});
