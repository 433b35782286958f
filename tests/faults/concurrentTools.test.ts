import { buildProjectSettings } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { insertSurvey, readDrafts, readSavedFeatures } from '@tests/support/surveyFixture';

import type { GeometryType } from '@/domain/geometry/types';
import type { ProjectSettings } from '@/domain/projects/types';
import { loadFeatureForm, saveFeatureForm } from '@/services/forms/featureForm';
import { deleteLayer } from '@/services/layers/deleteLayer';
import { deleteProject } from '@/services/projects/deleteProject';
import { updateProjectSettings } from '@/services/projects/updateProjectSettings';

import { listOrphans } from './support/inspectStorage';
import {
  buildVertexWithHeight,
  formatPointCollection,
  importGeoJson,
  walkOneEpoch,
  waitForQueuedWork,
} from './support/surveyActions';

const [FIRST, SECOND, THIRD] = [0, 10, 20].map(buildVertexWithHeight);

/** Leaves a line of two vertices open. */
async function startLine() {
  const context = await createTestContext();
  const survey = await insertSurvey(context);
  const { recording } = context;
  const startDraft = (geometryType: GeometryType, projectId = survey.projectId) =>
    recording.startDraft({ projectId, geometryType, inputMode: 'gnss' });
  await startDraft('line');
  await recording.appendVertex(FIRST);
  await recording.appendVertex(SECOND);
  const [{ id: lineId }] = await readDrafts(context, survey.projectId);
  return {
    ...survey,
    context,
    recording,
    lineId,
    startDraft,
    writeFaults: context.platform.writeFaults,
    async saveLine() {
      await recording.finishDraft();
      await saveFeatureForm(context, await loadFeatureForm(context, lineId), {});
    },
    changeSettings: (changes: Partial<ProjectSettings>) =>
      updateProjectSettings(context, survey.projectId, buildProjectSettings(changes)),
    readDraftVertices: async (projectId = survey.projectId) =>
      (await readDrafts(context, projectId)).flatMap((draft) => draft.vertices),
  };
}

describe('a double tap', () => {
  test('on Finish and Save stores one feature', async () => {
    const { context, pipes, saveLine } = await startLine();

    await Promise.all([saveLine(), saveLine()]);

    expect(await readSavedFeatures(context, pipes.id)).toMatchObject([
      { vertices: [FIRST, SECOND] },
    ]);
  });

  test('on Accept stores one point, even when the position has moved', async () => {
    const { recording, startDraft, readDraftVertices } = await startLine();
    await recording.discardDraft();
    await startDraft('point');

    await Promise.all([recording.appendVertex(FIRST), recording.appendVertex(SECOND)]);

    expect(await readDraftVertices()).toEqual([FIRST]);
  });

  test('on Save of a split stores two lines', async () => {
    const { context, recording, pipes, lineId, saveLine } = await startLine();
    const { editing } = context;
    await recording.appendVertex(THIRD);
    await saveLine();
    await editing.startEdit(lineId);
    await editing.applyAction({ type: 'select', vertexIndex: 1 });
    await editing.applyAction({ type: 'split' });

    await Promise.all([editing.saveEdit(), editing.saveEdit()]);

    expect(await readSavedFeatures(context, pipes.id)).toHaveLength(2);
  });
});

test('a feature saved between two chunks of an import survives the failure of the import', async () => {
  const { context, projectId, pipes, writeFaults, saveLine } = await startLine();
  const truncatedContent = formatPointCollection(3000, 'x'.repeat(1000)).slice(0, -100);
  let saving: Promise<void> | undefined;
  writeFaults.failWrites(({ target }) => {
    if (/^\s*insert into "?features/i.test(target)) {
      saving ??= saveLine();
    }
    return false;
  });

  await expect(importGeoJson(context, projectId, truncatedContent)).rejects.toMatchObject({
    code: 'formats.errors.damaged',
  });

  await saving;
  expect(await readSavedFeatures(context, pipes.id)).toHaveLength(1);
  expect(await listOrphans(context)).toEqual([]);
});

describe('switching projects', () => {
  test('leaves a queued vertex in the project where it was measured', async () => {
    const { context, recording, startDraft, readDraftVertices } = await startLine();
    const otherSurvey = await insertSurvey(context, { name: 'Other' });

    await Promise.all([recording.appendVertex(THIRD), startDraft('line', otherSurvey.projectId)]);

    expect(await readDraftVertices()).toEqual([FIRST, SECOND, THIRD]);
    expect(await readDraftVertices(otherSurvey.projectId)).toEqual([]);
  });

  test('on a full disk adds no automatic vertex from the other project', async () => {
    const { context, recording, writeFaults, readDraftVertices } = await startLine();
    recording.optionStore.setState({ automaticInterval: { type: 'distance', distanceM: 1 } });
    writeFaults.failWrites();
    await recording.appendVertex(THIRD);
    await expect(recording.pauseDraft()).rejects.toMatchObject({
      code: 'common.errors.storageFull',
    });
    writeFaults.restoreWrites();

    context.positioning.acquirePositions();
    await context.positioning.setProject(buildProjectSettings({ precisionThresholdM: 100 }));
    await waitForQueuedWork();
    await walkOneEpoch(context);
    await recording.retryWrite();

    expect(await readDraftVertices()).toEqual([FIRST, SECOND, THIRD]);
  });
});

describe('a new geoid', () => {
  // RAF20 is about 48 m above the ellipsoid at the origin of Lambert 93.
  const RAF20_VERTEX = {
    heightReference: 'RAF20',
    coordinate: [expect.any(Number), expect.any(Number), expect.closeTo(300 - 48, -1)],
  };

  test('applies to a vertex whose write was queued after the change', async () => {
    const { recording, changeSettings, readDraftVertices } = await startLine();

    await Promise.all([changeSettings({ geoidId: 'RAF20' }), recording.appendVertex(THIRD)]);

    expect(await readDraftVertices()).toMatchObject(Array(3).fill(RAF20_VERTEX));
  });

  test('keeps a vertex that a full disk had refused', async () => {
    const { recording, writeFaults, changeSettings, readDraftVertices } = await startLine();
    writeFaults.failWrites();
    await recording.appendVertex(THIRD);
    writeFaults.restoreWrites();

    await changeSettings({ geoidId: 'RAF20' });
    await waitForQueuedWork();

    expect(await readDraftVertices()).toMatchObject(Array(3).fill(RAF20_VERTEX));
  });
});

test('a new CRS moves no vertex of an open line', async () => {
  const { recording, changeSettings, readDraftVertices } = await startLine();

  await Promise.all([changeSettings({ crsCode: 'EPSG:3946' }), recording.appendVertex(THIRD)]);

  expect(await readDraftVertices()).toEqual([FIRST, SECOND, THIRD]);
});

test('a point finishes when the layer of the line that it interrupted has been deleted', async () => {
  const { context, recording, pipes, startDraft, readDraftVertices } = await startLine();
  await startDraft('point');
  await deleteLayer(context, pipes.id);

  await recording.appendVertex(THIRD);

  expect(recording.store.getState().session).toBeNull();
  expect(await readDraftVertices()).toEqual([THIRD]);
});

test('deleting a project closes its tool, despite a queued vertex', async () => {
  const { context, recording, projectId } = await startLine();

  await Promise.all([deleteProject(context, projectId), recording.appendVertex(THIRD)]);
  await waitForQueuedWork();

  expect(recording.store.getState()).toEqual({ session: null, failedWrite: null });
});
