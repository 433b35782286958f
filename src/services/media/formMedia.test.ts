import noop from 'lodash/noop';
import { utimesSync } from 'node:fs';
import { join } from 'node:path';

import type { Feature, FeatureId } from '@/domain/features/types';
import type { Media } from '@/domain/media/types';
import { writeText } from '@/formats/shared/bytes';
import { deleteFeature } from '@/services/features/deleteFeature';
import { discardFormChanges } from '@/services/forms/discardFormChanges';
import { loadFeatureForm, saveFeatureForm } from '@/services/forms/featureForm';
import { deleteLayer } from '@/services/layers/deleteLayer';
import { deleteProject } from '@/services/projects/deleteProject';
import type { ServiceContext } from '@/services/ServiceContext';
import { setPendingPhotoField } from '@/storage/forms/formDraftRepository';
import { listFormMedia, listSavedMedia } from '@/storage/media/mediaRepository';
import { getLayerDirectory, getLayerFilePath } from '@/storage/paths';
import { insertTestFeature } from '@tests/support/builders';
import { createTestContext } from '@tests/support/createTestContext';
import { buildField, insertLayerWithForm } from '@tests/support/formBuilders';

import { addSketch, capturePhotos, removeFormMedia, type SketchDrawing } from './formMedia';
import { repairMediaFiles } from './repairMediaFiles';

/** Inserts a feature with one photo. The photo of a saved feature is saved too. */
async function createFixture(status: Feature['status'] = 'saved') {
  const context = await createTestContext();
  const layer = await insertLayerWithForm(context, [buildField('Photo', 'photo')]);
  const featureId = await insertTestFeature(context, layer.id, { status });
  const target = { featureId, fieldKey: 'photo' };
  const saveForm = async () =>
    saveFeatureForm(context, await loadFeatureForm(context, featureId), {});
  await capturePhotos(context, target, 'camera');
  if (status === 'saved') await saveForm();
  const [photo] = (await readFormMedia(context, featureId)) as [Media];

  async function listFileNames() {
    const entries = await context.platform.files.listDirectory(getLayerDirectory(layer.id));
    return new Set(entries.map((entry) => entry.name));
  }

  return { context, layer, featureId, target, photo, saveForm, listFileNames };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

function readFormMedia({ database }: ServiceContext, featureId: FeatureId) {
  return database.read((session) => listFormMedia(session, featureId));
}

function buildDrawing(overrides: Partial<SketchDrawing>): SketchDrawing {
  return {
    svgView: { toDataURL: noop },
    strokes: [],
    backgroundPath: null,
    replacedMediaId: null,
    ...overrides,
  };
}

test.each<[string, Feature['status'], (fixture: Fixture) => Promise<void>]>([
  ['deleting a feature', 'saved', ({ context, featureId }) => deleteFeature(context, featureId)],
  ['discarding a draft', 'draft', ({ context, featureId }) => deleteFeature(context, featureId)],
  ['deleting a layer', 'saved', ({ context, layer }) => deleteLayer(context, layer.id)],
  ['deleting a project', 'saved', ({ context, layer }) => deleteProject(context, layer.projectId)],
])('%s leaves no media file', async (_name, status, deleteData) => {
  const fixture = await createFixture(status);
  expect((await fixture.listFileNames()).size).toBe(2);

  await deleteData(fixture);

  expect((await fixture.listFileNames()).size).toBe(0);
});

test('a saved feature keeps its media while its form changes them', async () => {
  const { context, featureId, target, photo } = await createFixture();

  await removeFormMedia(context, photo);
  await capturePhotos(context, target, 'gallery');

  expect(await context.database.read((session) => listSavedMedia(session, [featureId]))).toEqual([
    photo,
  ]);
});

test('discarding a form leaves exactly the files of the saved media', async () => {
  const { context, featureId, target, photo, listFileNames } = await createFixture();
  await removeFormMedia(context, photo);
  await capturePhotos(context, target, 'gallery');

  await discardFormChanges(context, featureId);

  expect(await listFileNames()).toEqual(new Set([photo.filePath, photo.thumbnailPath]));
});

test('saving a form deletes the files of a removed photo', async () => {
  const { context, photo, saveForm, listFileNames } = await createFixture();
  await removeFormMedia(context, photo);

  await saveForm();

  expect((await listFileNames()).size).toBe(0);
});

test('a sketch over a deleted photo can be edited again, and replaces its files', async () => {
  const { context, featureId, target, photo, saveForm, listFileNames } = await createFixture();
  await addSketch(context, target, buildDrawing({ backgroundPath: photo.filePath }));
  await removeFormMedia(context, photo);
  await saveForm();
  const [{ id, backgroundPath }] = (await readFormMedia(context, featureId)) as [Media];

  await addSketch(context, target, buildDrawing({ backgroundPath, replacedMediaId: id }));
  await saveForm();

  const [sketch] = (await readFormMedia(context, featureId)) as [Media];
  expect(await listFileNames()).toEqual(
    new Set([sketch.filePath, sketch.thumbnailPath, sketch.backgroundPath]),
  );
});

test('a photo taken while Android killed the app reaches its field', async () => {
  const { context, featureId, target } = await createFixture();
  await context.database.write((transaction) => setPendingPhotoField(transaction, target));
  context.platform.camera.store.setState({ pendingUris: ['camera://pending'] });

  const reopenedContext = await context.reopen();
  await loadFeatureForm(reopenedContext, featureId);

  expect(await readFormMedia(reopenedContext, featureId)).toMatchObject([target, target]);
});

test('start-up deletes a media file that no row names, and no other file', async () => {
  const { context, layer, photo, listFileNames } = await createFixture();
  for (const fileName of ['photo-00000000-0000-4000-8000-000000000000.jpg', 'tiles.mbtiles']) {
    await context.platform.files.writeFile(getLayerFilePath(layer.id, fileName), (sink) =>
      writeText(sink, ''),
    );
  }
  for (const fileName of await listFileNames()) {
    utimesSync(join(context.rootDirectory, getLayerFilePath(layer.id, fileName)), 1, 1);
  }

  await repairMediaFiles(context);

  expect(await listFileNames()).toEqual(
    new Set([photo.filePath, photo.thumbnailPath, 'tiles.mbtiles']),
  );
});
