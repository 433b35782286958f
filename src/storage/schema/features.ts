import {
  customType,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { Attributes, VertexMeasurement, VertexOrigin } from '@/domain/features/types';
import type { Geometry } from '@/domain/geometry/types';
import { createWkbCursor, encodeWkbList, readWkb } from '@/domain/geometry/wkb';
import { FIX_TYPES } from '@/domain/position/types';

import { layers } from './layers';

/** WKB. Formatting and parsing coordinates as text would take most of an import or export. */
const wkb = customType<{ data: Geometry; driverData: Uint8Array }>({
  dataType: () => 'blob',
  toDriver: (geometry) => encodeWkbList([geometry])[0] as Uint8Array,
  fromDriver: (bytes) => readWkb(createWkbCursor(bytes)) as Geometry,
});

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
    geometry: wkb().notNull(),
  },
  (table) => [
    // In id order, so that an insert appends to it. A search by bounds scans the layer's entries.
    index('features_layer').on(
      table.layerId,
      table.status,
      table.id,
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
