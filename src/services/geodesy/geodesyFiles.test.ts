import { createTestContext, type TestContext } from '@tests/support/createTestContext';

import { computeGroundHeight } from '@/domain/geodesy/heights';

import { importGeoid } from './geodesyFiles';
import { loadGeoid } from './loadGeoid';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** Returns one cell from 46° to 47° N and from 358° to 359° E. */
function buildGtx(undulationsM: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(40 + undulationsM.length * 4));
  [46, 358, 1, 1].forEach((value, index) => view.setFloat64(index * 8, value));
  view.setInt32(32, 2);
  view.setInt32(36, 2);
  undulationsM.forEach((value, index) => view.setFloat32(40 + index * 4, value));
  return new Uint8Array(view.buffer);
}

function importGrid(undulationsM: number[]): Promise<string | null> {
  context.platform.fileDialogs.setNextPickedFiles([
    { name: 'site.gtx', content: buildGtx(undulationsM) },
  ]);
  return importGeoid(context);
}

test('Z is the ellipsoidal height less the antenna height and the interpolated undulation', async () => {
  const geoid = await loadGeoid(context, await importGrid([40, 44, 50, 54]));

  expect(computeGroundHeight([-1.75, 46.5], 102, 2, geoid)).toEqual({
    coordinate: [-1.75, 46.5, 54],
    heightReference: 'site.gtx',
    ellipsoidalHeightM: 100,
  });
});

test('Z is ellipsoidal in a cell without data', async () => {
  const geoid = await loadGeoid(context, await importGrid([40, 44, 50, -88.8888]));

  expect(computeGroundHeight([-1.75, 46.5], 102, 2, geoid).heightReference).toBe('ellipsoid');
});

test('a different grid with the same file name gets its own id', async () => {
  await importGrid([40, 44, 50, 54]);

  expect(await importGrid([1, 2, 3, 4])).toBe('site-2.gtx');
});

test('a truncated grid is refused', async () => {
  await expect(importGrid([40, 44, 50])).rejects.toMatchObject({
    code: 'geodesy.errors.invalidGtx',
  });
});

test('a grid that is not on the device loads as no geoid', async () => {
  expect(await loadGeoid(context, 'other.gtx')).toBeNull();
});
