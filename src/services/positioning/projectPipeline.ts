import type { GeoidGrid } from '@/domain/geodesy/types';
import { computeGroundPosition, type PrecisionFilter } from '@/domain/position/groundPosition';
import type { GroundPosition, PositionSample, PositionSource } from '@/domain/position/types';
import type { ProjectSettings } from '@/domain/projects/types';
import { loadGeoid } from '@/services/geodesy/loadGeoid';
import type { ServiceContext } from '@/services/ServiceContext';

import { createAccuracyAlert } from './accuracyAlert';

export type PositioningProject = PrecisionFilter & Pick<ProjectSettings, 'geoidId'>;

/** Turns samples into ground positions with the settings of the open project. */
interface ProjectPipeline {
  setProject(project: PositioningProject | null): Promise<void>;
  getFilter(): PrecisionFilter | null;
  getGeoid(): GeoidGrid | null;
  /** Returns `null` without a project, and while its geoid loads. */
  computePosition(sample: PositionSample, source: PositionSource): GroundPosition | null;
  pushSample(sample: PositionSample, source: PositionSource): void;
}

export function createProjectPipeline(
  context: ServiceContext,
  onPosition: (position: GroundPosition) => void,
): ProjectPipeline {
  const announceValidation = createAccuracyAlert(context);
  let project: PositioningProject | null = null;
  let loadedGeoid: { id: string | null; grid: GeoidGrid | null } = { id: null, grid: null };
  /** Samples wait here while the geoid loads, so that none gets an ellipsoidal Z for that reason. */
  const pendingSamples: { sample: PositionSample; source: PositionSource }[] = [];

  function computePosition(sample: PositionSample, source: PositionSource): GroundPosition | null {
    return project?.geoidId === loadedGeoid.id
      ? computeGroundPosition(sample, source, project, loadedGeoid.grid)
      : null;
  }

  function pushSample(sample: PositionSample, source: PositionSource): void {
    const position = computePosition(sample, source);
    if (position) {
      announceValidation(position.validation.isAccepted);
      onPosition(position);
    } else if (project) {
      pendingSamples.push({ sample, source });
    }
  }

  return {
    computePosition,
    pushSample,
    getFilter: () => project,
    getGeoid: () => loadedGeoid.grid,
    async setProject(nextProject) {
      project = nextProject;
      if (!nextProject) {
        pendingSamples.length = 0;
        return;
      }
      const grid = await loadGeoid(context, nextProject.geoidId);
      if (project === nextProject) {
        loadedGeoid = { id: nextProject.geoidId, grid };
        pendingSamples.splice(0).forEach(({ sample, source }) => pushSample(sample, source));
      }
    },
  };
}
