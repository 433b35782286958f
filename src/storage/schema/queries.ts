import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { QueryCondition, QueryJoiner } from '@/domain/query/types';

import { layers } from './layers';

export const savedQueries = sqliteTable(
  'saved_queries',
  {
    id: text().primaryKey(),
    layerId: text()
      .notNull()
      .references(() => layers.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    conditions: text({ mode: 'json' }).$type<QueryCondition[]>().notNull(),
    joiner: text().$type<QueryJoiner>().notNull(),
  },
  (table) => [index('saved_queries_layer').on(table.layerId)],
);
