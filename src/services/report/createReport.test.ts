import { encodeLocatorFrame, formatLocatorSentence } from '@dev/fakes/createSimulatedLocator';
import {
  buildMeasurement,
  buildVertex,
  insertTestFeature,
  insertTestLayer,
  insertTestProject,
} from '@tests/support/builders';
import { decodeMessages } from '@tests/support/byteStreams';
import { createTestContext } from '@tests/support/createTestContext';
import { convertFromGridOffset } from '@tests/support/lambertGrid';
import range from 'lodash/range';

import { DEFAULT_CLASS_SETTINGS } from '@/domain/accuracyClass/classify';
import { applyTypedDepth } from '@/domain/detector/depths';
import type { FeatureId, Vertex } from '@/domain/features/types';
import type { Layer } from '@/domain/layers/types';
import type { ProjectSettings } from '@/domain/projects/types';
import { createLocatorDecoder } from '@/protocols/radiodetection/locatorDecoder';
import type { ServiceContext } from '@/services/ServiceContext';
import { insertMedia } from '@/storage/media/mediaRepository';
import { getLayerFilePath } from '@/storage/paths';
import { getProject, updateProject } from '@/storage/projects/projectRepository';
import { insertStakeTarget, updateStakeTarget } from '@/storage/stakeOut/stakeTargetRepository';

import { createReport } from './createReport';
import type { ReportRequest } from './types';

const JOB_DETAILS = { operator: 'C. Martin', client: 'Ville de Brest', reference: '2027-014' };
const MARKUP = '</style></title><script>alert("1")</script>';

let context: ServiceContext;
let layer: Layer;

async function startProject(
  settings: Partial<ProjectSettings> = {},
  layerOverrides: Partial<Layer> = {},
): Promise<void> {
  const project = await insertTestProject(context, { geoidId: 'RAF20', ...settings });
  layer = await insertTestLayer(context, project.id, layerOverrides);
}

beforeEach(async () => {
  context = await createTestContext();
  await startProject();
});

function insertPoint(overrides: Partial<Vertex> = {}): Promise<FeatureId> {
  const coordinates = convertFromGridOffset(12.345, 6.789, 30);
  return insertTestFeature(context, layer.id, {
    geometry: { type: 'Point', coordinates },
    vertices: [buildVertex(coordinates, { heightReference: 'RAF20', ...overrides })],
    attributes: { name: 'V1' },
  });
}

function insertLine(eastingsM: number[]): Promise<FeatureId> {
  const coordinates = eastingsM.map((eastM) => convertFromGridOffset(eastM, 0));
  return insertTestFeature(context, layer.id, { geometry: { type: 'LineString', coordinates } });
}

/** `null` leaves the thumbnail without a file. */
async function insertPhoto(bytes: Uint8Array | null): Promise<void> {
  const featureId = await insertPoint();
  const paths = { filePath: 'photo.jpg', thumbnailPath: 'small.jpg', backgroundPath: null };
  const image = { widthPx: 4, heightPx: 3, strokes: null, takenAt: '2027-01-05T09:30:00.000Z' };
  const photo = { id: 'photo', featureId, fieldKey: 'photo', kind: 'photo' } as const;
  await context.database.write((transaction) =>
    insertMedia(transaction, { ...photo, ...paths, ...image }, 'saved'),
  );
  if (bytes) {
    const path = getLayerFilePath(layer.id, paths.thumbnailPath);
    await context.platform.files.writeFile(path, (sink) => sink.writeBytes(bytes));
  }
}

async function printReport(overrides: Partial<ReportRequest> = {}) {
  const file = await createReport(context, {
    projectId: layer.projectId,
    layerIds: [layer.id],
    jobDetails: JOB_DETAILS,
    includesVertices: true,
    includesStakeOut: true,
    includesPhotos: true,
    ...overrides,
  });
  const html = Buffer.from(await context.platform.files.readBytes(file.path))
    .toString()
    .replace(/@font-face [^}]*}/g, '');
  return { file, html, text: html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
}

test('heads the report with the job, the CRS, the geoid and the instrument', async () => {
  await insertPoint();

  const { text } = await printReport();

  expect(text).toContain('Client Ville de Brest Job reference 2027-014 Operator C. Martin');
  expect(text).toMatch(/Lambert.93 \(EPSG:2154\) Heights \S*IGN69, from the RAF20 geoid grid/);
  expect(text).toContain('Test receiver RTK fixed 2.000 m 1 0.020 m');
});

test('keeps the job details for the next report', async () => {
  await insertPoint();

  await printReport();

  const project = await context.database.read((session) => getProject(session, layer.projectId));
  expect(project.jobDetails).toEqual(JOB_DETAILS);
});

test('a second report with the same job details does not count as an edit', async () => {
  await insertPoint();
  await printReport();
  const updatedAt = '2027-01-04T08:00:00.000Z';
  await context.database.write((transaction) =>
    updateProject(transaction, layer.projectId, { updatedAt }),
  );

  await printReport();

  const project = await context.database.read((session) => getProject(session, layer.projectId));
  expect(project.updatedAt).toBe(updatedAt);
});

test('lists a vertex with its coordinates, depth, network Z, accuracies and class', async () => {
  await startProject({}, { accuracyClassSettings: DEFAULT_CLASS_SETTINGS });
  await insertPoint({ reading: { depthM: 1.2, currentMA: null, frequencyHz: null, raw: null } });

  const { text } = await printReport();

  expect(text).toContain('V1 700 012.345 6 600 006.789 30.000 1.20 28.800 0.020 0.030 RTK fixed A');
});

test('marks an ellipsoidal height in a project that has a geoid', async () => {
  await insertPoint({ heightReference: 'ellipsoid' });

  expect((await printReport()).text).toMatch(/30\.000 ellips/i);
});

test('marks an estimated accuracy', async () => {
  await insertPoint({ measurement: buildMeasurement({ isAccuracyEstimated: true }) });

  expect((await printReport()).text).not.toMatch(/[^≈]0\.020/);
});

test('shows markup typed in an attribute as text', async () => {
  await insertTestFeature(context, layer.id, { attributes: { comment: '<b>Leak</b> & rust' } });

  expect((await printReport()).html).toContain('>&lt;b&gt;Leak&lt;/b&gt; &amp; rust</td>');
});

test('lets no typed name or value open an element', async () => {
  await startProject({ name: MARKUP }, { name: MARKUP, color: `">${MARKUP}` });
  await insertTestFeature(context, layer.id, { attributes: { name: MARKUP, [MARKUP]: 1 } });
  await insertPoint({ measurement: buildMeasurement({ instrumentName: MARKUP }) });

  const { html } = await printReport({ jobDetails: { ...JOB_DETAILS, client: MARKUP } });

  expect(html).not.toContain('<script');
});

test('draws the scale bar at the scale of the plan', async () => {
  await insertLine([0, 100]);

  const { html } = await printReport();

  const [, startX, endX] = /<path d="M([\d.]+),[\d.]+ ([\d.]+),/.exec(html) ?? [];
  const [, barWidth, barLengthM] = /id="scale-bar" width="([\d.]+)".*?>(\d+) m</s.exec(html) ?? [];
  const metresPerUnit = Number(barLengthM) / Number(barWidth);
  expect((Number(endX) - Number(startX)) * metresPerUnit).toBeCloseTo(100, 1);
});

test('draws the plan at the round scale that it states', async () => {
  await insertLine([0, 100]);

  const { html, text } = await printReport();

  const [, startX, endX] = /<path d="M([\d.]+),[\d.]+ ([\d.]+),/.exec(html) ?? [];
  expect(text).toContain('Scale 1:750');
  // 100 m at 1:750 are 133.3 mm, or 378 pt.
  expect(Number(endX) - Number(startX)).toBeCloseTo(378, 0);
});

test.each([
  [true, 'draws'],
  [false, 'leaves out'],
])('an imported layer with visible=%s: the plan %s its outlines', async (visible) => {
  await insertPoint();
  const drawing = await insertTestLayer(context, layer.projectId, { kind: 'imported', visible });
  const coordinates = [convertFromGridOffset(10, 0), convertFromGridOffset(10, 20)];
  await insertTestFeature(context, drawing.id, { geometry: { type: 'LineString', coordinates } });

  expect((await printReport()).html.includes('<path class="base"')).toBe(visible);
});

test.each([
  ['ASCII', formatLocatorSentence(1.2)],
  ['PPP', encodeLocatorFrame(1.2)],
])(
  'counts a depth received in %s apart from those typed alone or over it',
  async (_protocol, message) => {
    const [reading] = decodeMessages(createLocatorDecoder, [message]);
    await insertPoint({ reading });
    await insertPoint({ reading: applyTypedDepth(reading, 0.9) });
    await insertPoint({ reading: applyTypedDepth(null, 0.9) });

    expect((await printReport()).text).toContain(
      'Depths 1 from a cable detector, 2 entered by hand',
    );
  },
);

test('draws a single point of a WGS84 project', async () => {
  await startProject({ crsCode: 'EPSG:4326' });
  await insertTestFeature(context, layer.id);

  const { html, text } = await printReport();

  expect(text).toContain('3.00000000 46.50000000');
  expect(html).not.toMatch(/NaN|Infinity/);
});

test('gives a stake-out residual as measured minus design', async () => {
  await context.database.write(async (transaction) => {
    const design = { name: 'T1', x: 700_000, y: 6_600_000, z: 30, heightReference: 'RAF20' };
    await updateStakeTarget(transaction, {
      ...(await insertStakeTarget(transaction, layer.projectId, design)),
      staked: true,
      measuredX: 700_000.3,
      measuredY: 6_599_999.6,
      measuredZ: 30.02,
      measuredHeightReference: 'RAF20',
    });
  });

  expect((await printReport()).text).toContain('30.000 0.300 -0.400 0.020 0.500 Exceeded');
});

test('embeds the thumbnail of a photo', async () => {
  await insertPhoto(Buffer.from('JPEG'));

  expect((await printReport()).html).toContain('src="data:image/jpeg;base64,SlBFRw=="');
});

test('halves the side of thumbnails that total four times the budget', async () => {
  await insertPhoto(new Uint8Array(20_000_000));
  const convertImage = jest.spyOn(context.platform.images, 'convertImage');

  await printReport();

  expect(convertImage.mock.calls[0]?.[2]).toEqual({ format: 'jpeg', maxSidePx: 200 });
});

test('counts a photo whose file is missing, and prints without it', async () => {
  await insertPhoto(null);

  expect((await printReport()).file.missingPhotoCount).toBe(1);
});

test('gives each block of 20 rows a header when the printer repeats none', async () => {
  await insertLine(range(41));
  context.platform.printer.repeatsTableHeaders = false;

  expect((await printReport()).text.match(/No\. X \(m\)/g)).toHaveLength(3);
});

test("follows the app's language", async () => {
  await insertPoint();
  await context.preferences.updatePreferences({ language: 'fr' });

  expect((await printReport()).text).toMatch(/Rapport de levé.*700 012,345/);
});

test('refuses more than 10,000 vertices', async () => {
  await insertLine(range(10_001));

  await expect(printReport()).rejects.toMatchObject({ code: 'report.errors.tooManyVertices' });
});

test('draws a polygon symbol on the plan', async () => {
  await startProject({}, { symbology: { pointSymbol: 'square' } });
  await insertPoint();

  const { html } = await printReport();

  expect(html).toContain('<polygon points="-7,-7 7,-7 7,7 -7,7"');
});
