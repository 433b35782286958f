import { and, eq, gte, lt, sql } from 'drizzle-orm';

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
import { isInList } from '@/storage/isInList';
import { detectorReadings, vertexMetadata } from '@/storage/schema/features';

interface VertexSplice {
  startIndex: number;
  deleteCount: number;
  insertedVertices: VertexMetadata[];
}

const VERTEX_TABLES = [vertexMetadata, detectorReadings];

async function insertVertexRows(
  transaction: Transaction,
  featureId: FeatureId,
  vertices: VertexMetadata[],
  startIndex: number,
): Promise<void> {
  const metadataRows = vertices.map((vertex, index) => ({
    featureId,
    vertexIndex: startIndex + index,
    origin: vertex.origin,
    heightReference: vertex.heightReference,
    ellipsoidalHeightM: vertex.ellipsoidalHeightM,
    measurement: vertex.measurement,
  }));
  const readingRows = vertices.flatMap(({ reading }, index) =>
    reading ? { ...reading, featureId, vertexIndex: startIndex + index } : [],
  );
  await insertRows(transaction, vertexMetadata, metadataRows);
  await insertRows(transaction, detectorReadings, readingRows);
}

/** Replaces all the stored metadata and readings of the feature. */
export async function replaceVertexMetadata(
  transaction: Transaction,
  featureId: FeatureId,
  vertices: VertexMetadata[],
): Promise<void> {
  for (const table of VERTEX_TABLES) {
    await transaction.orm.delete(table).where(eq(table.featureId, featureId));
  }
  await insertVertexRows(transaction, featureId, vertices, 0);
}

/** Returns what is left after the common prefix and suffix. Vertices are compared by identity. */
function computeSplice(previous: VertexMetadata[], next: VertexMetadata[]): VertexSplice {
  const maxCommonCount = Math.min(previous.length, next.length);
  let prefixCount = 0;
  while (prefixCount < maxCommonCount && previous[prefixCount] === next[prefixCount]) {
    prefixCount++;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCommonCount &&
    previous.at(-1 - suffixCount) === next.at(-1 - suffixCount)
  ) {
    suffixCount++;
  }
  return {
    startIndex: prefixCount,
    deleteCount: previous.length - prefixCount - suffixCount,
    insertedVertices: next.slice(prefixCount, next.length - suffixCount),
  };
}

/** Writes only the range in which `vertices` differs from `storedVertices`. */
export async function spliceVertexMetadata(
  transaction: Transaction,
  featureId: FeatureId,
  vertices: VertexMetadata[],
  storedVertices: VertexMetadata[],
): Promise<void> {
  const { startIndex, deleteCount, insertedVertices } = computeSplice(storedVertices, vertices);
  const indexShift = insertedVertices.length - deleteCount;
  const hasSuffix = startIndex + deleteCount < storedVertices.length;
  for (const table of VERTEX_TABLES) {
    const isFromStart = and(eq(table.featureId, featureId), gte(table.vertexIndex, startIndex));
    if (deleteCount > 0) {
      await transaction.orm
        .delete(table)
        .where(and(isFromStart, lt(table.vertexIndex, startIndex + deleteCount)));
    }
    if (hasSuffix && indexShift !== 0) {
      // SQLite checks the primary key row by row, so the new indexes pass through negative values.
      await transaction.orm
        .update(table)
        .set({ vertexIndex: sql`-1 - (${table.vertexIndex} + ${indexShift})` })
        .where(isFromStart);
      await transaction.orm
        .update(table)
        .set({ vertexIndex: sql`-1 - ${table.vertexIndex}` })
        .where(and(eq(table.featureId, featureId), lt(table.vertexIndex, 0)));
    }
  }
  await insertVertexRows(transaction, featureId, insertedVertices, startIndex);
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
    .where(isInList(vertexMetadata.featureId, featureIds));
  for (const { featureId, vertexIndex, ...metadata } of metadataRows) {
    const vertex = verticesById.get(featureId)?.[vertexIndex];
    if (vertex) Object.assign(vertex, metadata);
  }

  const readingRows = await session.orm
    .select()
    .from(detectorReadings)
    .where(isInList(detectorReadings.featureId, featureIds));
  for (const { featureId, vertexIndex, ...reading } of readingRows) {
    const vertex = verticesById.get(featureId)?.[vertexIndex];
    if (vertex) vertex.reading = reading;
  }

  return featuresWithVertices;
}
