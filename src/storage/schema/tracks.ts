import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { FIX_TYPES } from '@/domain/position/types';

import { projects } from './projects';

export const tracks = sqliteTable(
  'tracks',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    visible: integer({ mode: 'boolean' }).notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    intervalSec: real(),
    intervalM: real(),
    accuracyThresholdM: real().notNull(),
    pointCount: integer().notNull(),
    lengthM: real().notNull(),
    durationMs: real().notNull(),
  },
  (table) => [index('tracks_project').on(table.projectId)],
);

export const trackPoints = sqliteTable(
  'track_points',
  {
    trackId: text()
      .notNull()
      .references(() => tracks.id, { onDelete: 'cascade' }),
    pointIndex: integer().notNull(),
    startsSegment: integer({ mode: 'boolean' }).notNull(),
    longitudeDeg: real().notNull(),
    latitudeDeg: real().notNull(),
    ellipsoidalHeightM: real(),
    accuracyM: real().notNull(),
    isAccuracyEstimated: integer({ mode: 'boolean' }).notNull(),
    fixType: text({ enum: FIX_TYPES }).notNull(),
    measuredAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.trackId, table.pointIndex] })],
);
