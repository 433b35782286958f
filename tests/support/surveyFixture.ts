import type { FeatureId, FeatureWithVertices, Vertex } from '@/domain/features/types';
import type { ProjectSettings } from '@/domain/projects/types';
import type { Services } from '@/services/Services';
import { listFeaturePage } from '@/storage/features/featurePages';
import { getFeature, listDrafts } from '@/storage/features/featureQueries';
import { attachVertices } from '@/storage/features/vertexRepository';
import { updateProject } from '@/storage/projects/projectRepository';

import { buildMeasurement, buildVertex, insertTestLayer, insertTestProject } from './builders';
import { convertFromGridOffset } from './lambertGrid';

/** Inserts a Lambert 93 project with the layers Valves (active), Pipes and Plots. */
export async function insertSurvey(services: Services, settings?: Partial<ProjectSettings>) {
  const project = await insertTestProject(services, settings);
  const plots = await insertTestLayer(services, project.id, {
    name: 'Plots',
    geometryType: 'polygon',
  });
  const pipes = await insertTestLayer(services, project.id, {
    name: 'Pipes',
    geometryType: 'line',
  });
  const valves = await insertTestLayer(services, project.id);
  await services.database.write((transaction) =>
    updateProject(transaction, project.id, { activeLayerId: valves.id }),
  );
  return { project, projectId: project.id, valves, pipes, plots };
}

/** Returns a measured vertex whose metadata differs from that of a vertex at any other `eastM`. */
export function buildGridVertex(eastM: number, northM = 0): Vertex {
  return buildVertex(convertFromGridOffset(eastM, northM), {
    measurement: buildMeasurement({ sampleCount: 100 + eastM }),
  });
}

export function readFeature(
  { database }: Services,
  featureId: FeatureId,
): Promise<FeatureWithVertices> {
  return database.read((session) => getFeature(session, featureId));
}

export function readDrafts(
  { database }: Services,
  projectId: string,
): Promise<FeatureWithVertices[]> {
  return database.read(async (session) =>
    attachVertices(session, await listDrafts(session, projectId)),
  );
}

export function readSavedFeatures(
  { database }: Services,
  layerId: string,
): Promise<FeatureWithVertices[]> {
  return database.read(async (session) =>
    attachVertices(session, await listFeaturePage(session, layerId, { afterId: 0, pageSize: 100 })),
  );
}
