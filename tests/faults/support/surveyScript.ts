import { buildProjectSettings } from '@tests/support/builders';

import type { FeatureId } from '@/domain/features/types';
import type { GeometryType } from '@/domain/geometry/types';
import { openArchive } from '@/services/archive/openArchive';
import { writeArchive } from '@/services/archive/writeArchive';
import { exportLayers } from '@/services/export/exportLayers';
import { DEFAULT_EXPORT_SETTINGS } from '@/services/export/types';
import { deleteFeature } from '@/services/features/deleteFeature';
import { loadFeatureForm, saveFeatureForm, storeFormInputs } from '@/services/forms/featureForm';
import { deleteLayer } from '@/services/layers/deleteLayer';
import { capturePhotos, removeFormMedia } from '@/services/media/formMedia';
import { createProject } from '@/services/projects/createProject';
import { deleteProject } from '@/services/projects/deleteProject';
import { duplicateProject } from '@/services/projects/duplicateProject';
import { updateProjectSettings } from '@/services/projects/updateProjectSettings';
import { listFormMedia } from '@/storage/media/mediaRepository';

import {
  buildVertexWithHeight,
  formatPointCollection,
  importGeoJson,
  walkOneEpoch,
  type NodeServices,
  startTrack,
} from './surveyActions';

/** One action of the user. It resolves when the app confirms it, and can be run again after a failure. */
export type SurveyStep = [name: string, runStep: () => Promise<unknown>];

/** The ids that earlier steps produced. */
interface Survey {
  services: NodeServices;
  projectId: string;
  featureIds: Record<GeometryType, FeatureId>;
}

/** A tool keeps a change that it could not store, so the user presses Retry and does not repeat it. */
async function commitToolChange(
  tool: NodeServices['recording' | 'editing'],
  applyChange: () => Promise<void>,
) {
  await (tool.store.getState().failedWrite ? tool.retryWrite() : applyChange());
  const { failedWrite } = tool.store.getState();
  if (failedWrite) {
    throw failedWrite.error;
  }
}

function listRecordingSteps(
  survey: Survey,
  geometryType: GeometryType,
  eastingsM: number[],
): SurveyStep[] {
  const { recording } = survey.services;
  return [
    [
      `start a ${geometryType}`,
      () => recording.startDraft({ projectId: survey.projectId, geometryType, inputMode: 'gnss' }),
    ],
    ...eastingsM.map((eastM): SurveyStep => [
      `add a vertex at ${eastM} m`,
      () => commitToolChange(recording, () => recording.appendVertex(buildVertexWithHeight(eastM))),
    ]),
  ];
}

function listFormSteps({ services, featureIds }: Survey, geometryType: GeometryType): SurveyStep[] {
  const loadForm = () => loadFeatureForm(services, featureIds[geometryType]);
  const name = `New ${geometryType}`;

  async function typeName() {
    const form = await loadForm();
    await storeFormInputs(services, form, [name, ...form.initialInputs.slice(1)]);
  }

  return [
    ['type a name', typeName],
    [
      'take a photo',
      () =>
        capturePhotos(
          services,
          { featureId: featureIds[geometryType], fieldKey: 'photos' },
          'camera',
        ),
    ],
    [`save the ${geometryType}`, async () => saveFeatureForm(services, await loadForm(), { name })],
  ];
}

function listEditingSteps(survey: Survey): SurveyStep[] {
  const { services, featureIds } = survey;
  const { editing, database } = services;
  const applyAction: typeof editing.applyAction = (action) =>
    commitToolChange(editing, () => editing.applyAction(action));

  async function removePhoto() {
    const [photo] = await database.read((session) => listFormMedia(session, featureIds.line));
    await removeFormMedia(services, photo);
  }

  return [
    ['start an edit', () => editing.startEdit(featureIds.line)],
    [
      'insert a vertex',
      () => applyAction({ type: 'insertAfter', vertexIndex: 0, vertex: buildVertexWithHeight(5) }),
    ],
    ['select a vertex', () => applyAction({ type: 'select', vertexIndex: 0 })],
    ['delete the vertex', () => applyAction({ type: 'delete' })],
    ['save the edit', editing.saveEdit],
    ['remove a photo', removePhoto],
    ...listFormSteps(survey, 'line'),
  ];
}

function listFileSteps(survey: Survey): SurveyStep[] {
  const { services } = survey;
  let layerId = '';
  let archiveUri = '';
  let copyId = '';

  async function importLayer() {
    [layerId] = (
      await importGeoJson(services, survey.projectId, formatPointCollection(20))
    ).layerIds;
  }

  async function backUpProject() {
    const { path } = await writeArchive(services, {
      projectId: survey.projectId,
      includesRasters: true,
    });
    archiveUri = services.platform.files.getUri(path);
  }

  return [
    ['import a layer', importLayer],
    [
      'export the layer',
      () =>
        exportLayers(services, {
          projectId: survey.projectId,
          scopes: [{ layerId }],
          settings: DEFAULT_EXPORT_SETTINGS,
        }),
    ],
    ['back up the project', backUpProject],
    [
      'restore the backup',
      () => openArchive(services, { name: 'Test.jalon', sizeBytes: null, uri: archiveUri }),
    ],
    [
      'duplicate the project',
      async () => (copyId = await duplicateProject(services, survey.projectId)),
    ],
    ['delete the layer', () => deleteLayer(services, layerId)],
    ['delete the duplicate', () => deleteProject(services, copyId)],
  ];
}

/** `trackSteps` follow `steps`. They cannot be run again: a failed point is stored with the next. */
export function createSurveyScript(services: NodeServices) {
  const { recording, tracks } = services;
  const survey: Survey = { services, projectId: '', featureIds: { point: 0, line: 0, polygon: 0 } };
  recording.subscribeToFinishedDrafts((featureId) => {
    survey.featureIds[recording.store.getState().session.layer.geometryType] = featureId;
  });

  const steps: SurveyStep[] = [
    [
      'create a project',
      async () => (survey.projectId = (await createProject(services, buildProjectSettings())).id),
    ],
    ...listRecordingSteps(survey, 'point', [50]),
    ...listFormSteps(survey, 'point'),
    ...listRecordingSteps(survey, 'line', [0, 10, 20, 30]),
    ['undo a vertex', () => commitToolChange(recording, recording.undoVertex)],
    ['finish the line', recording.finishDraft],
    ...listFormSteps(survey, 'line'),
    ...listEditingSteps(survey),
    [
      'change the geoid',
      () =>
        updateProjectSettings(
          services,
          survey.projectId,
          buildProjectSettings({ geoidId: 'RAF20' }),
        ),
    ],
    ...listFileSteps(survey),
    ['delete the point', () => deleteFeature(services, survey.featureIds.point)],
  ];
  const trackSteps: SurveyStep[] = [
    ['start a track', () => startTrack(services, survey.projectId)],
    ['log a track point', () => walkOneEpoch(services)],
    ['log a second track point', () => walkOneEpoch(services)],
    ['end the track', () => tracks.endTrack(tracks.store.getState().session.track.id)],
  ];
  return { steps, trackSteps };
}
