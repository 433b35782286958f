import type { FeatureId, Vertex, VertexMeasurement } from '@/domain/features/types';
import { listVertexCoordinates } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import type { Project, ProjectSettings } from '@/domain/projects/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { insertFeature, type NewFeature } from '@/storage/features/featureMutations';
import { insertLayer } from '@/storage/layers/layerRepository';
import { insertProject } from '@/storage/projects/projectRepository';

/** The origin of Lambert 93, whose grid coordinates are X 700,000 and Y 6,600,000 by definition. */
export const LAMBERT_93_ORIGIN: [number, number] = [3, 46.5];

export function buildProjectSettings(overrides: Partial<ProjectSettings> = {}): ProjectSettings {
  return {
    name: 'Test',
    crsCode: 'EPSG:2154',
    geoidId: null,
    precisionThresholdM: 1,
    requiresRtkFixed: false,
    avgMinSamples: 5,
    avgMaxSeconds: 60,
    ...overrides,
  };
}

export function buildMeasurement(overrides: Partial<VertexMeasurement> = {}): VertexMeasurement {
  return {
    measuredAt: '2027-01-05T09:30:00.000Z',
    fixType: 'rtkFixed',
    horizontalAccuracyM: 0.02,
    verticalAccuracyM: 0.03,
    isAccuracyEstimated: false,
    sampleCount: 10,
    stdDevM: 0.004,
    satelliteCount: 21,
    antennaHeightM: 2,
    instrumentName: 'Test receiver',
    ...overrides,
  };
}

/** Returns a vertex that was averaged with an RTK fix. */
export function buildVertex(coordinate: Coordinate, overrides: Partial<Vertex> = {}): Vertex {
  return {
    coordinate,
    origin: 'gnss',
    heightReference: null,
    ellipsoidalHeightM: null,
    measurement: buildMeasurement(),
    reading: null,
    ...overrides,
  };
}

/** Inserts a Lambert 93 project that has no layers. */
export function insertTestProject(
  { database }: ServiceContext,
  overrides: Partial<ProjectSettings> = {},
): Promise<Project> {
  return database.write((transaction) =>
    insertProject(transaction, buildProjectSettings(overrides)),
  );
}

/** Inserts a capture layer of points. */
export function insertTestLayer(
  { database }: ServiceContext,
  projectId: string,
  overrides: Partial<Layer> = {},
): Promise<Layer> {
  return database.write((transaction) =>
    insertLayer(transaction, {
      projectId,
      name: 'Valves',
      kind: 'capture',
      geometryType: 'point',
      color: '#1565C0',
      ...overrides,
    }),
  );
}

/** Inserts a saved feature whose vertices are all measured: by default, a point. */
export function insertTestFeature(
  { database }: ServiceContext,
  layerId: string,
  overrides: Partial<NewFeature> = {},
): Promise<FeatureId> {
  const geometry = overrides.geometry ?? { type: 'Point', coordinates: LAMBERT_93_ORIGIN };
  return database.write((transaction) =>
    insertFeature(transaction, {
      layerId,
      geometry,
      vertices: listVertexCoordinates(geometry).map((coordinate) => buildVertex(coordinate)),
      attributes: {},
      status: 'saved',
      ...overrides,
    }),
  );
}
