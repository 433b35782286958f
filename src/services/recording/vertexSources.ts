import compact from 'lodash/compact';

import { averagePositions } from '@/domain/averaging/averagePositions';
import { AppError } from '@/domain/errors/AppError';
import { getGeometryType } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import { getLastVertex } from '@/domain/recording/draft';
import { createExtendedVertex } from '@/domain/recording/extend';
import type { Services } from '@/services/Services';
import { createUserFormatters } from '@/services/settings/createUserFormatters';

import { findSnapVertex } from './findSnapVertex';
import type { RecordingSession } from './recordingSession';

const SNAP_END_RADIUS_M = 5;

/** A new sample may arrive between the two taps of a user who is walking. */
const DOUBLE_TAP_DISTANCE_M = 2;

/** Returns the open session, with the vertices that a failed write has not stored yet. */
function getLatestSession({ recording }: Services): RecordingSession {
  const { session, failedWrite } = recording.store.getState();
  if (!session) {
    throw new Error('No recording session is open');
  }
  return failedWrite ? { ...session, value: failedWrite.value } : session;
}

/** Starts the average of the next vertex or, with averaging off, appends the current position. */
export async function measureVertex(services: Services): Promise<void> {
  const { recording, averaging, positioning } = services;
  const { project } = getLatestSession(services);
  const position = positioning.getFreshPosition();
  const toleranceM = Math.max(DOUBLE_TAP_DISTANCE_M, position?.sample.horizontalAccuracyM ?? 0);
  if (position && recording.isDoubleTap(position.coordinate, toleranceM)) {
    return;
  }
  if (recording.optionStore.getState().averagesVertices) {
    averaging.startAverage(project);
    return;
  }
  if (!position?.validation.isAccepted) {
    throw new AppError('recording.errors.noPosition', 'The position is stale or rejected');
  }
  await recording.appendVertex(averagePositions([position], project.crsCode));
}

export async function appendAveragedVertex({ recording, averaging }: Services): Promise<void> {
  const vertex = averaging.acceptAverage();
  if (vertex) {
    await recording.appendVertex(vertex).finally(averaging.clearAverage);
  }
}

/** Appends the nearest point within 5 m of `liveEnd`, or else of the last vertex. */
export async function snapDraftEnd(services: Services, liveEnd: Coordinate | null): Promise<void> {
  const { project, value } = getLatestSession(services);
  const centers = [liveEnd, getLastVertex(value.draft)?.coordinate];
  for (const center of compact(centers)) {
    const vertex = await findSnapVertex(services, {
      projectId: project.id,
      center,
      radiusM: SNAP_END_RADIUS_M,
      isCandidate: (feature) => getGeometryType(feature.geometry) === 'point',
    });
    if (vertex) {
      await services.recording.appendVertex(vertex);
      return;
    }
  }
  const message = `No point is within radiusM=${SNAP_END_RADIUS_M}`;
  const radius = createUserFormatters(services).formatLength(SNAP_END_RADIUS_M, 0);
  throw new AppError('recording.errors.noPointNearby', message, { radius });
}

export async function extendDraft(services: Services, distanceM: number): Promise<void> {
  const { project, value } = getLatestSession(services);
  const vertex = createExtendedVertex(value.draft, distanceM, project.crsCode);
  await services.recording.appendVertex(vertex);
}
