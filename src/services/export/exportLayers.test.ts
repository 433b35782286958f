import {
  buildVertex,
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
} from '@tests/support/builders';
import { createTestContext, type TestContext } from '@tests/support/createTestContext';
import { importTestFile, readWithReader, storeFiles, unzipTexts } from '@tests/support/formatFiles';
import { strFromU8, unzipSync } from 'fflate';

import { createField } from '@/domain/forms/fields';
import type { Coordinate } from '@/domain/geometry/types';
import { convertToEditable } from '@/services/import/convertToEditable';
import type { FeatureScope } from '@/storage/features/featureStatistics';
import { insertMedia } from '@/storage/media/mediaRepository';
import { getLayerFilePath } from '@/storage/paths';
import { insertTemplate } from '@/storage/templates/templateRepository';

import { exportLayers } from './exportLayers';
import { DEFAULT_EXPORT_SETTINGS, type ExportSettings } from './types';

let context: TestContext;
let projectId: string;
let layerId: string;

beforeEach(async () => {
  context = await createTestContext();
  projectId = (await insertTestProject(context, { name: 'Lilas: 1/2' })).id;
  const fields = [
    createField({ key: 'name', label: 'Name', type: 'text' }),
    createField({ key: 'size', label: 'Size', type: 'number' }),
  ];
  const template = await context.database.write((transaction) =>
    insertTemplate(transaction, { name: 'Valve', geometryType: null, fields }),
  );
  layerId = (await insertTestLayer(context, projectId, { templateId: template.id })).id;
});

async function runExport(
  settings: Partial<ExportSettings> = {},
  scopes: FeatureScope[] = [{ layerId }],
) {
  const result = await exportLayers(context, {
    projectId,
    scopes,
    settings: { ...DEFAULT_EXPORT_SETTINGS, ...settings },
  });
  return { ...result, bytes: await context.platform.files.readBytes(result.path) };
}

async function exportFeatures(...exportArguments: Parameters<typeof runExport>) {
  return JSON.parse(strFromU8((await runExport(...exportArguments)).bytes)).features;
}

/** The first vertex has a depth of 1.2 m, and the second has none. */
function insertPipe() {
  const coordinates: Coordinate[] = [
    [3, 46.5, 100],
    [3.001, 46.5, 101],
  ];
  const reading = { depthM: 1.2, currentMA: 15, frequencyHz: 8192, raw: null };
  return insertTestFeature(context, layerId, {
    geometry: { type: 'LineString', coordinates },
    vertices: [
      buildVertex(coordinates[0], { reading, heightReference: 'RAF20' }),
      buildVertex(coordinates[1], { heightReference: 'RAF20' }),
    ],
    createdAt: '2027-01-05T09:30:00.000Z',
  });
}

async function insertPhoto(featureId: number, filePath: string, content: string | null) {
  if (content)
    await storeFiles(context.platform.files, { [getLayerFilePath(layerId, filePath)]: content });
  await context.database.write((transaction) =>
    insertMedia(
      transaction,
      {
        id: filePath,
        featureId,
        fieldKey: 'photo',
        kind: 'photo',
        filePath,
        thumbnailPath: filePath,
        backgroundPath: null,
        strokes: null,
        widthPx: 1,
        heightPx: 1,
        takenAt: '2027-01-05T09:30:00.000Z',
      },
      'saved',
    ),
  );
}

test('carries the accuracy, fix type, height reference and time of a feature', async () => {
  await insertPipe();

  expect((await exportFeatures())[0].properties).toMatchObject({
    accuracy_m: 0.02,
    acc_estim: false,
    fix_type: 'rtkFixed',
    height_ref: 'IGN69',
    time_utc: '2027-01-05T09:30:00.000Z',
  });
});

test('writes CSV in the project CRS', async () => {
  await insertTestFeature(context, layerId, { attributes: { name: 'V-1' } });

  expect(strFromU8((await runExport({ formatId: 'csv' })).bytes)).toContain(
    '\r\n700000,6600000,,V-1,',
  );
});

test('names the project CRS in GeoJSON when asked for it', async () => {
  await insertTestFeature(context, layerId);

  expect(JSON.parse(strFromU8((await runExport({ outputCrs: 'project' })).bytes))).toMatchObject({
    crs: { properties: { name: 'urn:ogc:def:crs:EPSG::2154' } },
    features: [{ geometry: { coordinates: [700000, 6600000] } }],
  });
});

test('leaves drafts out', async () => {
  await insertTestFeature(context, layerId, { status: 'draft' });

  await expect(runExport()).rejects.toMatchObject({ code: 'export.errors.nothingToExport' });
});

test('exports only the selected features', async () => {
  await insertTestFeature(context, layerId, { attributes: { name: 'A' } });
  const featureId = await insertTestFeature(context, layerId, { attributes: { name: 'B' } });

  expect(await exportFeatures({}, [{ layerId, featureIds: [featureId] }])).toMatchObject([
    { properties: { name: 'B' } },
  ]);
});

test('keeps a stored attribute that the form no longer lists', async () => {
  await insertTestFeature(context, layerId, { attributes: { owner: 'Veolia' } });

  expect(strFromU8((await runExport({ formatId: 'csv' })).bytes)).toMatch(
    /name,size,owner,[^]*,Veolia,/,
  );
});

test("renames a quality column that has the name of a user's attribute", async () => {
  await insertTestFeature(context, layerId, { attributes: { fix_type: 'bolted' } });

  expect((await exportFeatures())[0].properties).toMatchObject({
    fix_type: 'bolted',
    fix_type_2: 'rtkFixed',
  });
});

test.each([
  [[4012, 7], 'integer'],
  [[4012, 7.5], 'real'],
])('types a number field that holds %j as %s', async (sizes, expectedType) => {
  for (const size of sizes) await insertTestFeature(context, layerId, { attributes: { size } });

  const { layers } = await readWithReader(unzipSync((await runExport({ formatId: 'shp' })).bytes));

  expect(layers[0].columns).toContainEqual({ name: 'size', type: expectedType });
});

test('reuses the quality columns of a layer that was imported from an export', async () => {
  await insertTestFeature(context, layerId, { createdAt: '2027-01-05T09:30:00.000Z' });
  const [{ properties }] = await exportFeatures();
  const { layerIds } = await importTestFile(context, projectId, {
    'valves.geojson': (await runExport()).bytes,
  });
  await convertToEditable(context, layerIds[0]);

  const [feature] = await exportFeatures({}, [{ layerId: layerIds[0] }]);

  expect(feature.properties).toEqual({ ...properties, jalon_id: 2 });
});

test('keeps an empty imported column when the vertex table is on', async () => {
  const { layerIds } = await importTestFile(context, projectId, {
    'a.csv': 'lon,lat,owner\n3,46,',
  });

  const { bytes } = await runExport({ formatId: 'csv', includesVertexTable: true }, [
    { layerId: layerIds[0] },
  ]);

  expect(unzipTexts(bytes)['Lilas_ 1_2.csv']).toContain('X,Y,Z,owner,');
});

test('names the layer of each feature in a merged file', async () => {
  const hydrants = await insertTestLayer(context, projectId, { name: 'Hydrants' });
  await insertTestFeature(context, layerId);
  await insertTestFeature(context, hydrants.id);

  expect(await exportFeatures({}, [{ layerId }, { layerId: hydrants.id }])).toMatchObject([
    { properties: { layer: 'Valves' } },
    { properties: { layer: 'Hydrants' } },
  ]);
});

test('subtracts the depth for network Z, and reports a vertex that has none', async () => {
  await insertPipe();

  const { bytes, losses } = await runExport({ zLevel: 'network' });

  expect(JSON.parse(strFromU8(bytes)).features[0].geometry.coordinates).toEqual([
    [3, 46.5, 98.8],
    [3.001, 46.5],
  ]);
  expect(losses).toMatchObject([{ code: 'missingDepth', count: 1 }]);
});

test('adds a table of vertices with their metadata and depths', async () => {
  const featureId = await insertPipe();

  const texts = unzipTexts((await runExport({ includesVertexTable: true })).bytes);

  expect(JSON.parse(texts['Lilas_ 1_2_vertices.geojson']).features).toMatchObject([
    {
      properties: { feature_id: featureId, vertex: 1, samples: 10, depth_m: 1.2, network_z: 98.8 },
    },
    { properties: { feature_id: featureId, vertex: 2, ground_z: 101, depth_m: null } },
  ]);
});

test('joins the vertex table on another name when the layer has its own feature_id', async () => {
  const featureId = await insertTestFeature(context, layerId, { attributes: { feature_id: 907 } });

  const texts = unzipTexts((await runExport({ includesVertexTable: true })).bytes);

  expect(Object.values(texts).map((text) => JSON.parse(text).features[0].properties)).toMatchObject(
    [{ feature_id: 907, jalon_id: featureId }, { jalon_id: featureId }],
  );
});

test('shows each photo of a KMZ in the description of its placemark', async () => {
  const featureId = await insertTestFeature(context, layerId, { attributes: { name: 'V-102' } });
  await insertPhoto(featureId, 'a.jpg', 'first');

  const texts = unzipTexts((await runExport({ formatId: 'kml' })).bytes);

  const [, photoPath] =
    /<description>&lt;img src=&quot;(.+?)&quot;/.exec(texts['Lilas_ 1_2.kml']) ?? [];
  expect(texts[photoPath]).toBe('first');
});

test('refers to each photo by a readable path in the archive', async () => {
  const featureId = await insertTestFeature(context, layerId, { attributes: { name: 'V/102' } });
  await insertPhoto(featureId, 'a.jpg', 'first');
  await insertPhoto(featureId, 'b.jpg', 'second');

  const texts = unzipTexts((await runExport()).bytes);

  const { photo, photo_2 } = JSON.parse(texts['Lilas_ 1_2.geojson']).features[0].properties;
  expect([photo, texts[photo], texts[photo_2]]).toEqual([
    'photos/Valves/V_102_photo.jpg',
    'first',
    'second',
  ]);
});

test('reports a photo whose file is missing', async () => {
  await insertPhoto(await insertTestFeature(context, layerId), 'a.jpg', null);

  expect((await runExport()).losses).toMatchObject([{ code: 'missingMedia', count: 1 }]);
});

test('reports a full disk', async () => {
  await insertTestFeature(context, layerId);
  context.platform.writeFaults.failWrites();

  await expect(runExport()).rejects.toMatchObject({ code: 'common.errors.storageFull' });
});
