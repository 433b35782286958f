import { insertTestProject } from '@tests/support/builders';
import { registerCleanup } from '@tests/support/cleanup';
import { createTestContext } from '@tests/support/createTestContext';
import { dumpStorage } from '@tests/support/dumpStorage';
import { unzipTexts } from '@tests/support/formatFiles';
import { startLoopbackWms } from '@tests/support/loopbackWms';

import { writeArchive } from '@/services/archive/writeArchive';
import { deleteLayer } from '@/services/layers/deleteLayer';
import { createMapController } from '@/services/map/mapController';
import { duplicateProject } from '@/services/projects/duplicateProject';
import { listLayers } from '@/storage/layers/layerRepository';

import { fetchCapabilities, saveWmsLayer } from './editBackgrounds';
import { fetchBytes } from './fetchBytes';
import { readWmsLogin } from './wmsLogins';

const CAMERA = { center: [2.25, 48.75], zoom: 10, bearingDeg: 0 };
const EXCEPTION_XML =
  '<ServiceExceptionReport><ServiceException code="x">Layer not defined</ServiceException></ServiceExceptionReport>';

async function addWmsLayer(answer, settings = {}) {
  const wms = await startLoopbackWms(answer);
  const context = await createTestContext();
  const { id: projectId } = await insertTestProject(context);
  const source = {
    serviceUrl: wms.serviceUrl,
    layerName: 'water',
    version: '1.3.0',
    format: 'image/png',
    crsCode: 'EPSG:3857',
    username: null,
    attribution: '',
    ...settings,
  };
  await saveWmsLayer(context, { projectId, name: 'City', source, password: 's3cret' });
  const [layer] = await context.database.read((session) => listLayers(session, projectId));
  return { wms, context, layer, source };
}

function showLayer({ context, layer }) {
  const map = createMapController({
    camera: CAMERA,
    isFollowing: false,
    size: { widthPt: 400, heightPt: 400 },
  });
  map.store.setState({ viewport: { ...CAMERA, bounds: [2, 48.5, 2.5, 49] } });
  registerCleanup(context.backgrounds.watchLayer(layer, map.store));
}

function waitForStatusValue({ context, layer }, key) {
  return new Promise((resolve) => {
    context.backgrounds.store.subscribe(({ statusByLayerId }) => {
      if (statusByLayerId[layer.id]?.[key]) resolve(statusByLayerId[layer.id][key]);
    });
  });
}

test('lists the named layers of a service, each with its best inherited CRS', async () => {
  const { serviceUrl } = await startLoopbackWms();

  const { layers } = await fetchCapabilities(await createTestContext(), {
    serviceUrl,
    login: null,
  });

  expect(layers).toMatchObject([
    { name: 'city:water', title: "Réseau d'eau", crsCode: 'EPSG:2154' },
    { name: '007', title: 'Trees', crsCode: 'EPSG:3857' },
  ]);
});

test.each([
  ['HTTP 401', { status: 401 }, { code: 'backgrounds.errors.loginRefused' }],
  ['HTTP 503', { status: 503 }, { code: 'backgrounds.errors.httpStatus', values: { status: 503 } }],
  [
    'an exception sent as HTTP 200',
    { body: EXCEPTION_XML },
    { values: { reason: 'Layer not defined' } },
  ],
  [
    'an HTML page sent as HTTP 200',
    { body: '<html><p>Sign in' },
    { code: 'backgrounds.errors.notImage' },
  ],
])('reports the cause of %s', async (_description, answer, expectedError) => {
  const fixture = await addWmsLayer(answer);

  showLayer(fixture);

  expect(await waitForStatusValue(fixture, 'error')).toMatchObject(expectedError);
});

test('reports a server that does not answer as a timeout', async () => {
  const { wms, context } = await addWmsLayer({ status: null });

  await expect(
    fetchBytes(context.platform, wms.serviceUrl, { timeoutMs: 20 }),
  ).rejects.toMatchObject({ code: 'backgrounds.errors.timeout' });
});

test.each([
  ['1.3.0', 'EPSG:4326', '48.5,2,49,2.5'],
  ['1.3.0', 'CRS:84', '2,48.5,2.5,49'],
  ['1.1.1', 'EPSG:4326', '2,48.5,2.5,49'],
])(
  'requests the viewport from WMS %s in %s with BBOX=%s',
  async (version, crsCode, expectedBbox) => {
    const fixture = await addWmsLayer({}, { version, crsCode });

    showLayer(fixture);
    await waitForStatusValue(fixture, 'source');

    expect(new URLSearchParams(fixture.wms.requests[0].url).get('BBOX')).toBe(expectedBbox);
  },
);

test('places the image of a server without Web Mercator at the corners of the viewport', async () => {
  const fixture = await addWmsLayer({}, { crsCode: 'EPSG:4326' });

  showLayer(fixture);

  expect((await waitForStatusValue(fixture, 'source')).data.corners).toEqual([
    [2, 49],
    [2.5, 49],
    [2.5, 48.5],
    [2, 48.5],
  ]);
});

test("sends the login and the app's User-Agent", async () => {
  const fixture = await addWmsLayer({ status: 503 }, { username: 'agent' });

  showLayer(fixture);
  await waitForStatusValue(fixture, 'error');

  expect(fixture.wms.requests[0].headers).toMatchObject({
    authorization: 'Basic YWdlbnQ6czNjcmV0',
    'user-agent': expect.stringMatching(/^Jalon\//),
  });
});

test('mounts a new source when the network returns', async () => {
  const fixture = await addWmsLayer({});
  fixture.context.platform.network.setOnline(false);
  showLayer(fixture);
  const offlineSource = await waitForStatusValue(fixture, 'source');

  fixture.context.platform.network.setOnline(true);

  expect((await waitForStatusValue(fixture, 'source')).id).not.toBe(offlineSource.id);
});

test('keeps the password out of the database', async () => {
  const { context } = await addWmsLayer({}, { username: 'agent' });

  expect(JSON.stringify(await dumpStorage(context))).not.toContain('s3cret');
});

test('keeps the login and the API key out of a project archive', async () => {
  const serviceUrl = 'https://wms.test/ows?map=water&apikey=k3y&auth=k3y&sig=k3y';
  const { context, layer } = await addWmsLayer({}, { serviceUrl, username: 'agent' });

  const { path } = await writeArchive(context, {
    projectId: layer.projectId,
    includesRasters: true,
  });

  const archiveText = Object.values(
    unzipTexts(await context.platform.files.readBytes(path)),
  ).join();
  expect(archiveText).toContain('"https://wms.test/ows?map=water"');
  expect(archiveText).not.toMatch(/agent|s3cret|k3y/);
});

test('deletes the password with the last layer that uses it', async () => {
  const { context, layer, source } = await addWmsLayer({}, { username: 'agent' });

  await deleteLayer(context, layer.id);

  expect(await readWmsLogin(context, source)).toEqual({ username: 'agent', password: '' });
});

test('keeps the password while a copy of the layer uses it', async () => {
  const { context, layer, source } = await addWmsLayer({}, { username: 'agent' });
  await duplicateProject(context, layer.projectId);

  await deleteLayer(context, layer.id);

  expect(await readWmsLogin(context, source)).toEqual({ username: 'agent', password: 's3cret' });
});
