import sumBy from 'lodash/sumBy';

import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import {
  computePointBounds,
  getBoundsCenter,
  getGeometryType,
  listVertexCoordinates,
} from '@/domain/geometry/coordinates';
import { computeSearchBounds, createSearchArea } from '@/domain/geometry/searchArea';
import type { Bounds, Geometry } from '@/domain/geometry/types';
import { getTargetCoordinate } from '@/domain/stakeOut/targets';
import type { ServiceContext } from '@/services/ServiceContext';
import { listFeaturesInBounds } from '@/storage/features/featureQueries';
import { listLayers } from '@/storage/layers/layerRepository';

import type { Report } from './types';

/** Beyond either limit, the outlines would make the plan unreadable. */
const MAX_FEATURE_COUNT = 10_000;
const MAX_VERTEX_COUNT = 100_000;
/** Half the diagonal of the plan at its largest scale. */
const MIN_RADIUS_M = 15;

type Survey = Pick<Report, 'project' | 'layers' | 'stakeTargets'>;

/** Returns bounds that contain the plan's frame, whatever the shape of the survey. */
function computeSurroundings({ project, layers, stakeTargets }: Survey): Bounds {
  const bounds = computePointBounds([
    ...layers
      .flatMap(({ features }) => features)
      .flatMap(({ geometry }) => listVertexCoordinates(geometry)),
    ...stakeTargets
      .filter(({ staked }) => staked)
      .map((target) => getTargetCoordinate(target, project.crsCode)),
  ]);
  const [west, south, east, north] = bounds;
  const diagonalM = solveGeodesicInverse([west, south], [east, north]).distanceM;
  return computeSearchBounds(
    createSearchArea(getBoundsCenter(bounds), 1.1 * diagonalM + MIN_RADIUS_M),
  );
}

/** Returns the lines and surfaces around the survey, from the visible imported layers that it leaves out. */
export function loadBaseGeometries(
  { database }: ServiceContext,
  survey: Survey,
): Promise<Geometry[]> {
  const reportedIds = survey.layers.map(({ layer }) => layer.id);
  return database.read(async (session) => {
    const layerIds = (await listLayers(session, survey.project.id))
      .filter(
        ({ id, kind, visible }) => kind === 'imported' && visible && !reportedIds.includes(id),
      )
      .map(({ id }) => id);
    const features = await listFeaturesInBounds(
      session,
      layerIds,
      computeSurroundings(survey),
      MAX_FEATURE_COUNT + 1,
    );
    const geometries = features
      .map(({ geometry }) => geometry)
      .filter((geometry) => getGeometryType(geometry) !== 'point');
    const vertexCount = sumBy(geometries, (geometry) => listVertexCoordinates(geometry).length);
    return features.length > MAX_FEATURE_COUNT || vertexCount > MAX_VERTEX_COUNT ? [] : geometries;
  });
}
