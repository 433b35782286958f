import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { fieldDefinitionSchema, templateContentSchema } from '@/domain/forms/templateSchema';
import { getCrs } from '@/domain/geodesy/crs';
import { listPaths } from '@/domain/geometry/coordinates';
import type { Geometry } from '@/domain/geometry/types';
import { baseNameSchema } from '@/formats/jalon/readManifest';
import { features } from '@/storage/schema/features';
import { layers } from '@/storage/schema/layers';
import { projects } from '@/storage/schema/projects';
import { FEATURE_TABLES } from '@/storage/snapshot/snapshotTables';
import type { FeatureRecord, Row } from '@/storage/snapshot/types';

const timeSchema = z.iso.datetime();

const projectSchema = createSelectSchema(projects, {
  crsCode: z.string().refine(getCrs),
  createdAt: timeSchema,
  updatedAt: timeSchema,
}).omit({ isPublished: true });

const layerSchema = createSelectSchema(layers)
  .omit({ isPublished: true })
  .extend({ baseName: baseNameSchema })
  .refine((layer) => layer.sourceType !== 'raster' || isFileName(layer.sourceUri));

/** A form that was derived from an imported file keeps its names, which may be empty. */
const templateSchema = templateContentSchema.extend({
  id: z.string(),
  name: z.string(),
  fields: z.array(fieldDefinitionSchema.extend({ key: z.string(), label: z.string() })),
});

export const manifestSchema = z.object({
  createdAt: timeSchema,
  featureCount: z.int(),
  project: projectSchema,
  layers: z.array(layerSchema),
  templates: z.array(templateSchema),
});

export type Manifest = z.output<typeof manifestSchema>;

function isFileName(value: unknown): boolean {
  return baseNameSchema.safeParse(value).success;
}

/** Deleting a row deletes the files that it names, so they must stay inside the layer directory. */
function hasSafePaths(row: Row): boolean {
  return Object.entries(row).every(
    ([key, value]) => !key.endsWith('Path') || value === null || isFileName(value),
  );
}

/** It sets no minimum vertex count, because a draft may have a single vertex. */
function hasFiniteCoordinates(geometry: unknown): boolean {
  const coordinates = listPaths(geometry as Geometry).flat();
  return (
    coordinates.length > 0 &&
    coordinates.every((coordinate) => coordinate.length >= 2 && coordinate.every(Number.isFinite))
  );
}

export function createRowSchema(table: SQLiteTable): z.ZodType<Row> {
  return createSelectSchema(table).refine(hasSafePaths);
}

const relatedSchema = z.object(
  mapValues(FEATURE_TABLES, (table: SQLiteTable) =>
    z.array(createSelectSchema(table).omit({ featureId: true }).refine(hasSafePaths)).default([]),
  ),
);

/** A GeoJSON feature. Its foreign member `jalon` holds what a GIS has no use for. */
export const featureSchema: z.ZodType<FeatureRecord> = z
  .object({
    id: z.int(),
    geometry: z.custom<Geometry>(hasFiniteCoordinates),
    properties: z.record(
      z.string(),
      z.union([z.string(), z.number(), z.boolean(), z.null(), z.array(z.string())]),
    ),
    jalon: createSelectSchema(features, { createdAt: timeSchema, updatedAt: timeSchema })
      .pick({
        status: true,
        meanAccuracyM: true,
        fixType: true,
        color: true,
        createdAt: true,
        updatedAt: true,
      })
      .extend({ related: relatedSchema }),
  })
  .transform(({ id, geometry, properties, jalon }) => ({
    id,
    geometry,
    attributes: properties,
    ...jalon,
  }));

export function toArchiveFeature({ id, geometry, attributes, ...jalon }: FeatureRecord): object {
  return { type: 'Feature', id, properties: attributes, geometry, jalon };
}
