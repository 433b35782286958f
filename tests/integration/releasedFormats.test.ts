import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createNodePlatform } from '@dev/fakes/createNodePlatform';
import { createTemporaryDirectory } from '@tests/support/cleanup';
import { createTestContext, openTestContext } from '@tests/support/createTestContext';
import { dumpStorage } from '@tests/support/dumpStorage';
import { pickTestFiles } from '@tests/support/pickTestFiles';
import { readDrafts, readSavedFeatures } from '@tests/support/surveyFixture';

import { openArchive } from '@/services/archive/openArchive';
import { listLayers } from '@/storage/layers/layerRepository';
import { projects } from '@/storage/schema/projects';

// Version 1.0.0 wrote both fixtures from the same project. Never regenerate them.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version-1');

function openStorageFixture() {
  const rootDirectory = createTemporaryDirectory();
  cpSync(join(FIXTURE_DIRECTORY, 'storage'), rootDirectory, { recursive: true });
  return openTestContext(createNodePlatform(rootDirectory), rootDirectory);
}

async function openArchiveFixture() {
  const context = await createTestContext();
  const content = readFileSync(join(FIXTURE_DIRECTORY, 'project.jalon'));
  const [pickedFile] = await pickTestFiles(context, { 'project.jalon': content });
  await openArchive(context, pickedFile);
  return context;
}

function findLayer({ database }, layerName) {
  return database.read(async (session) => {
    const [project] = await session.orm.select().from(projects);
    const layers = await listLayers(session, project.id);
    return layers.find((layer) => layer.name === layerName);
  });
}

describe.each([
  ['database', openStorageFixture],
  ['archive', openArchiveFixture],
])('a version 1 %s', (_formatName, openFixture) => {
  test('keeps the attributes of a feature', async () => {
    const context = await openFixture();
    const layer = await findLayer(context, 'Valves');

    expect(await readSavedFeatures(context, layer.id)).toMatchObject([
      { attributes: { name: "Cœur d'îlot n° 3 €", depth: -1.25, isOpen: true, tags: ['a', 'b'] } },
    ]);
  });

  test('keeps the vertices of a draft, with their metadata', async () => {
    const context = await openFixture();
    const layer = await findLayer(context, 'Câbles');

    const [draft] = await readDrafts(context, layer.projectId);

    expect(draft.vertices).toMatchObject([
      { coordinate: [3, 46.5, 231.123], ellipsoidalHeightM: 278.9, reading: { depthM: 0.8 } },
      { coordinate: [3.000123456789, 46.5], origin: 'digitized' },
    ]);
  });

  test('keeps the rows of the other tables', async () => {
    const { tables } = await dumpStorage(await openFixture());

    expect(tables).toMatchObject({
      projects: [{ name: 'Réseau / eau', crs_code: 'EPSG:2154', geoid_id: 'RAF20' }],
      templates: [{ name: 'Valve', fields: [{ key: 'name' }, { key: 'photo' }] }],
      form_drafts: [{ input_values: { name: 'Cœur d' } }],
      last_field_values: [{ field_key: 'name' }],
      media: [{ file_path: 'photo.jpg' }],
      saved_queries: [{ name: 'Courtyards' }],
      stake_targets: [{ name: '007', x: 700010, residual_m: 0.05 }],
      tracks: [{ name: 'Track 1' }],
      track_points: [{ longitude_deg: 3, latitude_deg: 46.5 }],
    });
  });

  test('keeps its photos and its raster', async () => {
    const { files } = await dumpStorage(await openFixture());

    expect(Object.values(files).sort()).toEqual([
      'content of ortho.mbtiles',
      'content of photo-thumbnail.jpg',
      'content of photo.jpg',
    ]);
  });
});
