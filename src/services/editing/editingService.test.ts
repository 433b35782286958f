import { insertTestFeature } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import {
  buildGridVertex,
  insertSurvey,
  readDrafts,
  readFeature,
  readSavedFeatures,
} from '@tests/support/surveyFixture';
import fc from 'fast-check';

import { AppError } from '@/domain/errors/AppError';
import { createShape, listShapeVertices } from '@/domain/features/shape';
import type { Vertex } from '@/domain/features/types';
import { deleteFeature } from '@/services/features/deleteFeature';
import { loadFeatureForm, saveFeatureForm } from '@/services/forms/featureForm';
import { capturePhotos } from '@/services/media/formMedia';
import { convertToMeasuredGeometry } from '@/storage/drafts/draftRepository';
import { listSavedMedia } from '@/storage/media/mediaRepository';

function buildVertexWithReading(eastM: number): Vertex {
  const reading = { depthM: eastM, currentMA: null, frequencyHz: null, raw: null };
  return { ...buildGridVertex(eastM), reading: eastM % 2 === 0 ? null : reading };
}

const VERTICES = [0, 1, 2, 3].map(buildVertexWithReading);

async function startLineEdit() {
  const context = await createTestContext();
  const { projectId, pipes } = await insertSurvey(context);
  const featureId = await insertTestFeature(context, pipes.id, {
    ...convertToMeasuredGeometry(createShape('line', VERTICES)),
    attributes: { material: 'PVC' },
  });
  await context.editing.startEdit(featureId);
  return { context, editing: context.editing, projectId, pipes, featureId };
}

test('leaves the saved feature untouched until Save', async () => {
  const { context, editing, featureId } = await startLineEdit();

  await editing.applyAction({ type: 'delete' });

  expect((await readFeature(context, featureId)).vertices).toEqual(VERTICES);
});

test('stores nothing for a selection', async () => {
  const { context, editing, projectId } = await startLineEdit();

  await editing.applyAction({ type: 'select', vertexIndex: 2 });

  expect(await readDrafts(context, projectId)).toEqual([]);
});

test('leaves no working copy after Cancel', async () => {
  const { context, editing, projectId } = await startLineEdit();
  await editing.applyAction({ type: 'delete' });

  await editing.discardEdit();

  expect(await readDrafts(context, projectId)).toEqual([]);
});

test('leaves no working copy after its feature is deleted', async () => {
  const { context, editing, projectId, featureId } = await startLineEdit();
  await editing.applyAction({ type: 'delete' });
  await editing.pauseEdit();

  await deleteFeature(context, featureId);

  expect(await readDrafts(context, projectId)).toEqual([]);
});

test('stays open when Save fails', async () => {
  const { context, editing } = await startLineEdit();
  await editing.applyAction({ type: 'delete' });
  context.platform.writeFaults.failWrites();

  await expect(editing.saveEdit()).rejects.toThrow('Write failed');

  expect(editing.store.getState().session).not.toBeNull();
});

test('saves a split as two lines with the same attributes, even after a kill', async () => {
  const { context, editing, pipes, featureId } = await startLineEdit();
  await editing.applyAction({ type: 'select', vertexIndex: 1 });
  await editing.applyAction({ type: 'split' });

  const restarted = await context.reopen();
  await restarted.editing.startEdit(featureId);
  await restarted.editing.saveEdit();

  const line = { geometry: { type: 'LineString' }, attributes: { material: 'PVC' } };
  expect(await readSavedFeatures(restarted, pipes.id)).toMatchObject([
    { ...line, id: featureId, vertices: VERTICES.slice(0, 2) },
    { ...line, vertices: VERTICES.slice(1) },
  ]);
});

test('a split leaves the photos with the first line', async () => {
  const { context, editing, featureId } = await startLineEdit();
  await capturePhotos(context, { featureId, fieldKey: 'photo' }, 'camera');
  await saveFeatureForm(context, await loadFeatureForm(context, featureId), {});
  await editing.applyAction({ type: 'select', vertexIndex: 1 });
  await editing.applyAction({ type: 'split' });

  await editing.saveEdit();

  const media = await context.database.read((session) => listSavedMedia(session, [featureId]));
  expect(media).toHaveLength(1);
});

test('keeps the stored metadata and readings aligned through a random sequence of edits', async () => {
  const { context, editing, projectId } = await startLineEdit();
  const listVertices = () =>
    listShapeVertices(editing.store.getState().session?.value.shape ?? createShape('line'));
  const stepArbitrary = fc.record({
    type: fc.constantFrom('select', 'move', 'insertAfter', 'delete', 'split', 'undo', 'redo'),
    number: fc.nat(500),
  });
  await editing.applyAction({ type: 'delete' });

  for (const { type, number } of fc.sample(stepArbitrary, { seed: 2154, numRuns: 150 })) {
    const vertex = buildVertexWithReading(number);
    await editing
      .applyAction({ type, vertex, target: vertex, vertexIndex: number % listVertices().length })
      .catch((error: unknown) => expect(error).toBeInstanceOf(AppError));

    expect((await readDrafts(context, projectId))[0]?.vertices).toEqual(listVertices());
  }
});
