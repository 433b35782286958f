import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { WmsSettings } from '@/domain/backgrounds/types';
import type { AttributeColumn } from '@/domain/features/types';
import { GEOMETRY_TYPES } from '@/domain/geometry/types';
import { LAYER_KINDS, LAYER_SOURCE_TYPES } from '@/domain/layers/types';
import type { RasterSummary } from '@/domain/rasters/types';
import type { Symbology } from '@/domain/symbology/types';

import { projects } from './projects';
import { templates } from './templates';

export const layers = sqliteTable(
  'layers',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    kind: text({ enum: LAYER_KINDS }).notNull(),
    geometryType: text({ enum: GEOMETRY_TYPES }),
    templateId: text().references(() => templates.id, { onDelete: 'set null' }),
    sourceType: text({ enum: LAYER_SOURCE_TYPES }),
    sourceUri: text(),
    wmsLayer: text(),
    visible: integer({ mode: 'boolean' }).notNull().default(true),
    order: integer().notNull(),
    opacity: real().notNull().default(1),
    color: text().notNull(),
    editable: integer({ mode: 'boolean' }).notNull(),
    columns: text({ mode: 'json' }).$type<AttributeColumn[]>().notNull().default([]),
    symbology: text({ mode: 'json' }).$type<Partial<Symbology>>(),
    wmsSettings: text({ mode: 'json' }).$type<WmsSettings>(),
    rasterSummary: text({ mode: 'json' }).$type<RasterSummary>(),
    accuracyClassSettings: text({ mode: 'json' }).$type<AccuracyClassSettings>(),
    /** False while an import fills the layer. Start-up deletes such layers. */
    isPublished: integer({ mode: 'boolean' }).notNull().default(true),
  },
  (table) => [index('layers_project').on(table.projectId)],
);
