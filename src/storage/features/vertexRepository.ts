import { and, eq, gte, inArray } from 'drizzle-orm';

import type {
  Feature,
  FeatureId,
  FeatureWithVertices,
  VertexMetadata,
} from '@/domain/features/types';
import { createUnmeasuredVertex } from '@/domain/features/vertices';
import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { SqlSession, Transaction } from '@/storage/Database';
import { insertRows } from '@/storage/insertRows';
import { detectorReadings, vertexMetadata } from '@/storage/schema/features';

/** Replaces the stored metadata and readings from `firstVertexIndex` to the end of `vertices`. */
export async function replaceVertexMetadata(
  transaction: Transaction,
  featureId: FeatureId,
  vertices: VertexMetadata[],
  firstVertexIndex = 0,
): Promise<void> {
  for (const table of [vertexMetadata, detectorReadings]) {
    await transaction.orm
      .delete(table)
      .where(and(eq(table.featureId, featureId), gte(table.vertexIndex, firstVertexIndex)));
  }
  const metadataRows = vertices
    .slice(firstVertexIndex)
    .map((vertex, index) => ({ ...vertex, featureId, vertexIndex: firstVertexIndex + index }));
  const readingRows = metadataRows.flatMap(({ reading, vertexIndex }) =>
    reading ? { ...reading, featureId, vertexIndex } : [],
  );
  await insertRows(transaction, vertexMetadata, metadataRows);
  await insertRows(transaction, detectorReadings, readingRows);
}

/** Loads the vertex metadata and readings of one page of features. */
export async function attachVertices(
  session: SqlSession,
  features: Feature[],
): Promise<FeatureWithVertices[]> {
  const featuresWithVertices = features.map((feature) => ({
    ...feature,
    vertices: listVertexCoordinates(feature.geometry).map((coordinate) =>
      createUnmeasuredVertex(coordinate, 'imported'),
    ),
  }));
  const verticesById = new Map(featuresWithVertices.map(({ id, vertices }) => [id, vertices]));
  const featureIds = [...verticesById.keys()];

  const metadataRows = await session.orm
    .select()
    .from(vertexMetadata)
    .where(inArray(vertexMetadata.featureId, featureIds));
  for (const { featureId, vertexIndex, ...metadata } of metadataRows) {
    const vertex = verticesById.get(featureId)?.[vertexIndex];
    if (vertex) Object.assign(vertex, metadata);
  }

  const readingRows = await session.orm
    .select()
    .from(detectorReadings)
    .where(inArray(detectorReadings.featureId, featureIds));
  for (const { featureId, vertexIndex, ...reading } of readingRows) {
    const vertex = verticesById.get(featureId)?.[vertexIndex];
    if (vertex) vertex.reading = reading;
  }

  return featuresWithVertices;
}
