import chunk from 'lodash/chunk';

import type { FeatureWithVertices } from '@/domain/features/types';
import { recomputeVertexHeight } from '@/domain/geodesy/heights';
import type { GeoidGrid } from '@/domain/geodesy/types';
import { mapVertices } from '@/domain/geometry/coordinates';
import type { ProjectSettings } from '@/domain/projects/types';
import { convertTargetCrs, convertTargetGeoid } from '@/domain/stakeOut/convertTarget';
import { loadGeoid } from '@/services/geodesy/loadGeoid';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Transaction } from '@/storage/Database';
import { listFeaturesById } from '@/storage/features/featureQueries';
import {
  listFeatureIdsWithMeasuredHeight,
  updateFeatureHeights,
} from '@/storage/features/measuredHeights';
import { attachVertices } from '@/storage/features/vertexRepository';
import { listLayers } from '@/storage/layers/layerRepository';
import { getProject, updateProject } from '@/storage/projects/projectRepository';
import { listStakeTargets, updateStakeTarget } from '@/storage/stakeOut/stakeTargetRepository';

const PAGE_SIZE = 500;

function recomputeFeatureHeights(
  feature: FeatureWithVertices,
  geoid: GeoidGrid | null,
): FeatureWithVertices {
  const vertices = feature.vertices.map((vertex) => recomputeVertexHeight(vertex, geoid));
  const geometry = mapVertices(
    feature.geometry,
    (coordinate, vertexIndex) => vertices[vertexIndex]?.coordinate ?? coordinate,
  );
  return { ...feature, geometry, vertices };
}

async function recomputeProjectHeights(
  transaction: Transaction,
  projectId: string,
  geoid: GeoidGrid | null,
): Promise<void> {
  for (const layer of await listLayers(transaction, projectId)) {
    const featureIds = await listFeatureIdsWithMeasuredHeight(transaction, layer.id);
    for (const pageIds of chunk(featureIds, PAGE_SIZE)) {
      const page = await attachVertices(transaction, await listFeaturesById(transaction, pageIds));
      await updateFeatureHeights(
        transaction,
        page.map((feature) => recomputeFeatureHeights(feature, geoid)),
      );
    }
  }
}

/** In one transaction, a new geoid recomputes measured heights and a new CRS converts stake targets. */
export function updateProjectSettings(
  context: ServiceContext,
  projectId: string,
  settings: ProjectSettings,
): Promise<void> {
  return context.database.write(async (transaction) => {
    const project = await getProject(transaction, projectId);
    if (settings.geoidId !== project.geoidId) {
      const oldGeoid = await loadGeoid(context, project.geoidId);
      const newGeoid = await loadGeoid(context, settings.geoidId);
      await recomputeProjectHeights(transaction, projectId, newGeoid);
      for (const target of await listStakeTargets(transaction, projectId)) {
        await updateStakeTarget(
          transaction,
          convertTargetGeoid(target, project.crsCode, oldGeoid, newGeoid),
        );
      }
    }
    if (settings.crsCode !== project.crsCode) {
      for (const target of await listStakeTargets(transaction, projectId)) {
        await updateStakeTarget(
          transaction,
          convertTargetCrs(target, project.crsCode, settings.crsCode),
        );
      }
    }
    await updateProject(transaction, projectId, settings);
  });
}
