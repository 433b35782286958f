import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Attributes, VertexMeasurement, VertexOrigin } from '@/domain/features/types';
import type { Geometry } from '@/domain/geometry/types';
import { FIX_TYPES } from '@/domain/position/types';

import { layers } from './layers';

export const features = sqliteTable(
  'features',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    layerId: text()
      .notNull()
      .references(() => layers.id, { onDelete: 'cascade' }),
    status: text({ enum: ['draft', 'saved'] }).notNull(),
    // The phone's SQLite has no R*Tree, so the bounds are ordinary indexed columns.
    west: real().notNull(),
    south: real().notNull(),
    east: real().notNull(),
    north: real().notNull(),
    meanAccuracyM: real(),
    fixType: text({ enum: FIX_TYPES }),
    color: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    attributes: text({ mode: 'json' }).$type<Attributes>().notNull(),
    // Last, so that reading the other columns never follows a long geometry's overflow pages.
    geometry: text({ mode: 'json' }).$type<Geometry>().notNull(),
  },
  (table) => [
    index('features_layer').on(table.layerId, table.status),
    index('features_bounds').on(
      table.layerId,
      table.status,
      table.west,
      table.east,
      table.south,
      table.north,
    ),
  ],
);

/** A vertex without a row is an imported vertex. */
export const vertexMetadata = sqliteTable(
  'vertex_metadata',
  {
    featureId: integer()
      .notNull()
      .references(() => features.id, { onDelete: 'cascade' }),
    vertexIndex: integer().notNull(),
    origin: text().$type<VertexOrigin>().notNull(),
    heightReference: text(),
    ellipsoidalHeightM: real(),
    measurement: text({ mode: 'json' }).$type<VertexMeasurement>(),
  },
  (table) => [primaryKey({ columns: [table.featureId, table.vertexIndex] })],
);

export const detectorReadings = sqliteTable(
  'detector_readings',
  {
    featureId: integer()
      .notNull()
      .references(() => features.id, { onDelete: 'cascade' }),
    vertexIndex: integer().notNull(),
    depthM: real(),
    currentMA: real('current_ma'),
    frequencyHz: real(),
    raw: text(),
  },
  (table) => [primaryKey({ columns: [table.featureId, table.vertexIndex] })],
);
