import {
  buildVertex,
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
} from '@tests/support/builders';
import { insertCompleteProject } from '@tests/support/completeProject';
import { createTestContext } from '@tests/support/createTestContext';
import { dumpStorage } from '@tests/support/dumpStorage';
import { formatFeatureCollection, importTestFile } from '@tests/support/formatFiles';
import { pickTestFiles } from '@tests/support/pickTestFiles';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { writeText } from '@/formats/shared/bytes';
import { checkProject } from '@/services/check/checkProject';
import { convertToEditable } from '@/services/import/convertToEditable';
import { deleteProject } from '@/services/projects/deleteProject';
import { getProject, listProjectSummaries } from '@/storage/projects/projectRepository';

import { deliverArchive } from './deliverArchive';
import { openArchive } from './openArchive';
import { writeArchive } from './writeArchive';

async function exportProject(context, projectId, includesRasters = true) {
  const archive = await writeArchive(context, { projectId, includesRasters });
  return context.platform.files.readBytes(archive.path);
}

async function exportCompleteProject(includesRasters = true) {
  const context = await createTestContext();
  const project = await insertCompleteProject(context);
  return { context, bytes: await exportProject(context, project.id, includesRasters) };
}

async function openBytes(context, content) {
  const [pickedFile] = await pickTestFiles(context, { 'survey.jalon': content });
  return openArchive(context, pickedFile);
}

function replaceInEntry(bytes, entryName, searchText, replacementText) {
  const entries = unzipSync(bytes);
  const text = strFromU8(entries[entryName]).replace(searchText, replacementText);
  return zipSync({ ...entries, [entryName]: strToU8(text) });
}

test('a project opened on another device compares equal', async () => {
  const { context, bytes } = await exportCompleteProject();
  const otherDevice = await createTestContext();

  await openBytes(otherDevice, bytes);

  expect(await dumpStorage(otherDevice, ['last_backup_at'])).toEqual(
    await dumpStorage(context, ['last_backup_at']),
  );
});

test('opening an archive changes nothing in the project that it came from', async () => {
  const { context, bytes } = await exportCompleteProject();
  const expectedDump = await dumpStorage(context);

  await deleteProject(context, await openBytes(context, bytes));

  expect(await dumpStorage(context)).toEqual(expectedDump);
});

test('the GeoJSON of a layer holds its saved features and not its drafts', async () => {
  const { bytes } = await exportCompleteProject();

  const collection = JSON.parse(strFromU8(unzipSync(bytes)['layers/Câbles.geojson']));

  expect(collection.features.map((feature) => feature.geometry.coordinates)).toEqual([
    [
      [3, 46.5, 231.123],
      [3.000123456789, 46.5],
    ],
  ]);
});

test('leaves out rasters on request', async () => {
  const { bytes } = await exportCompleteProject(false);

  expect(Object.keys(unzipSync(bytes)).filter((name) => name.startsWith('files/'))).toEqual([
    'files/Valves/photo-thumbnail.jpg',
    'files/Valves/photo.jpg',
  ]);
});

test('carries the geoid grid that the user imported', async () => {
  const context = await createTestContext();
  const otherDevice = await createTestContext();
  await context.platform.files.writeFile('geoids/alps.gtx', (sink) => writeText(sink, 'grid'));
  const project = await insertTestProject(context, { geoidId: 'alps.gtx' });

  await openBytes(otherDevice, await exportProject(context, project.id));

  expect(strFromU8(await otherDevice.platform.files.readBytes('geoids/alps.gtx'))).toBe('grid');
});

test('keeps its own geoid grid on a device that has another of the same name', async () => {
  const context = await createTestContext();
  const otherDevice = await createTestContext();
  const { files } = otherDevice.platform;
  await context.platform.files.writeFile('geoids/alps.gtx', (sink) => writeText(sink, 'grid'));
  await files.writeFile('geoids/alps.gtx', (sink) => writeText(sink, 'other grid'));
  const project = await insertTestProject(context, { geoidId: 'alps.gtx' });

  const projectId = await openBytes(otherDevice, await exportProject(context, project.id));

  const { geoidId } = await otherDevice.database.read((session) => getProject(session, projectId));
  expect(strFromU8(await files.readBytes(`geoids/${geoidId}`))).toBe('grid');
});

test('its heights still refer to its geoid when the grid is renamed', async () => {
  const context = await createTestContext();
  const { files } = context.platform;
  await files.writeFile('geoids/alps.gtx', (sink) => writeText(sink, 'grid'));
  const project = await insertTestProject(context, { geoidId: 'alps.gtx' });
  await insertTestFeature(context, (await insertTestLayer(context, project.id)).id, {
    geometry: { type: 'Point', coordinates: [3, 46.5, 100] },
    vertices: [buildVertex([3, 46.5, 100], { heightReference: 'alps.gtx' })],
  });
  const bytes = await exportProject(context, project.id);
  await files.writeFile('geoids/alps.gtx', (sink) => writeText(sink, 'other grid'));

  const { groups } = await checkProject(context, await openBytes(context, bytes));

  expect(groups.flatMap((group) => group.findings)).toEqual([]);
});

test.each([
  ['a column without a name', { '': 1 }],
  ['a text of many brackets', { comment: '['.repeat(100) }],
])('opens its own archive of a converted layer that has %s', async (_name, properties) => {
  const context = await createTestContext();
  const project = await insertTestProject(context);
  const geometry = { type: 'Point', coordinates: [3, 46.5] };
  const { layerIds } = await importTestFile(context, project.id, {
    'trees.geojson': formatFeatureCollection([{ geometry, properties }]),
  });
  await convertToEditable(context, layerIds[0]);

  const projectId = await openBytes(context, await exportProject(context, project.id));

  expect((await checkProject(context, projectId)).featureCount).toBe(1);
});

test('sharing an archive records the backup time and not an edit', async () => {
  const context = await createTestContext();
  const project = await insertTestProject(context);
  const archive = await writeArchive(context, { projectId: project.id, includesRasters: true });

  await deliverArchive(context, { archive, destination: 'shareSheet' });

  expect(await context.database.read((session) => getProject(session, project.id))).toEqual({
    ...project,
    lastBackupAt: archive.createdAt,
  });
});

test('a later draft counts as an edit, which outdates the backup', async () => {
  const context = await createTestContext();
  const layer = await insertTestLayer(context, (await insertTestProject(context)).id);
  const createdAt = '2100-01-01T00:00:00.000Z';

  await insertTestFeature(context, layer.id, { status: 'draft', createdAt });

  expect(await context.database.read(listProjectSummaries)).toMatchObject([
    { updatedAt: createdAt },
  ]);
});

test('refuses a ZIP file that has no manifest', async () => {
  const context = await createTestContext();

  await expect(openBytes(context, zipSync({ 'a.txt': strToU8('a') }))).rejects.toMatchObject({
    code: 'archive.errors.notArchive',
  });
});

test('refuses an archive of a newer version', async () => {
  const { context, bytes } = await exportCompleteProject();
  const newerBytes = replaceInEntry(bytes, 'manifest.json', '"version": 1', '"version": 2');

  await expect(openBytes(context, newerBytes)).rejects.toMatchObject({
    code: 'archive.errors.newerVersion',
  });
});

test.each([
  ['a media path outside its layer', 'layers/Valves.geojson', '"photo.jpg"', '"../../jalon.db"'],
  ['a raster path outside its layer', 'manifest.json', '"ortho.mbtiles"', '"../x.mbtiles"'],
  ['an unknown CRS', 'manifest.json', 'EPSG:2154', 'EPSG:1'],
  ['a coordinate that is not a number', 'layers/Câbles.geojson', '231.123', '"high"'],
])(
  'refuses an archive with %s and stores nothing',
  async (_defect, entryName, searchText, replacementText) => {
    const { bytes } = await exportCompleteProject();
    const otherDevice = await createTestContext();
    const emptyDump = await dumpStorage(otherDevice);

    await expect(
      openBytes(otherDevice, replaceInEntry(bytes, entryName, searchText, replacementText)),
    ).rejects.toMatchObject({ code: 'formats.errors.damaged' });

    expect(await dumpStorage(otherDevice)).toEqual(emptyDump);
  },
);

test('reports any truncated archive as damaged', async () => {
  const { context, bytes } = await exportCompleteProject();

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (byteCount) => {
      await expect(openBytes(context, bytes.subarray(0, byteCount))).rejects.toMatchObject({
        code: 'formats.errors.damaged',
        values: { fileName: 'survey.jalon' },
      });
    }),
    { seed: 1, numRuns: 30 },
  );
});
