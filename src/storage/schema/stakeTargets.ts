import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { VertexMeasurement } from '@/domain/features/types';

import { projects } from './projects';

export const stakeTargets = sqliteTable(
  'stake_targets',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    order: integer().notNull(),
    x: real().notNull(),
    y: real().notNull(),
    z: real(),
    heightReference: text(),
    staked: integer({ mode: 'boolean' }).notNull().default(false),
    measuredX: real(),
    measuredY: real(),
    measuredZ: real(),
    measuredHeightReference: text(),
    measuredEllipsoidalHeightM: real(),
    measurement: text({ mode: 'json' }).$type<VertexMeasurement>(),
    residualM: real(),
    stakedAt: text(),
  },
  (table) => [index('stake_targets_project').on(table.projectId, table.order)],
);
