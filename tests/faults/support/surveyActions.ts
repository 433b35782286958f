import { setImmediate } from 'node:timers/promises';

import type { NodePlatform } from '@dev/fakes/createNodePlatform';
import { walkInDirection } from '@dev/fakes/operatorCommands';
import { convertFromGridOffset } from '@tests/support/lambertGrid';
import { pickTestFiles } from '@tests/support/pickTestFiles';
import { buildGridVertex } from '@tests/support/surveyFixture';
import times from 'lodash/times';

import { ELLIPSOID_HEIGHT_REFERENCE, type Vertex } from '@/domain/features/types';
import { DEFAULT_TRACK_SETTINGS } from '@/domain/tracks/types';
import { importFile } from '@/services/import/importFile';
import { discardSource, stageFiles } from '@/services/import/stageFiles';
import { DEFAULT_IMPORT_CHOICES } from '@/services/import/types';
import type { Services } from '@/services/Services';

export type NodeServices = Services & { platform: NodePlatform };

export function buildVertexWithHeight(eastM: number): Vertex {
  return {
    ...buildGridVertex(eastM),
    coordinate: convertFromGridOffset(eastM, 0, 300),
    heightReference: ELLIPSOID_HEIGHT_REFERENCE,
    ellipsoidalHeightM: 300,
  };
}

export function formatPointCollection(pointCount: number, note = ''): string {
  const features = times(pointCount, (index) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [3 + index / 1e5, 46.5] },
    properties: { index, note },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export async function importGeoJson(services: NodeServices, projectId: string, content: string) {
  const pickedFiles = await pickTestFiles(services, { 'hydrants.geojson': content });
  const source = await stageFiles(services, pickedFiles);
  const request = { projectId, path: source.paths[0], choices: DEFAULT_IMPORT_CHOICES };
  return importFile(services, request).finally(() => discardSource(services, source));
}

export async function startTrack({ preferences, tracks }: Services, projectId: string) {
  await preferences.updatePreferences({
    trackSettings: { ...DEFAULT_TRACK_SETTINGS, intervalSec: 1 },
  });
  await tracks.startTrack(projectId);
}

/** The Node platform is synchronous, so queued storage work completes before the next macrotask. */
export function waitForQueuedWork(): Promise<void> {
  return setImmediate();
}

export function walkOneEpoch({ platform: { operator } }: NodeServices): Promise<void> {
  walkInDirection(operator, 90, 100);
  operator.emitEpochs(1);
  return waitForQueuedWork();
}
