import { expect } from '@playwright/test';

import type { PreviewDriver } from './support/createPreviewDriver';
import { test } from './support/previewTest';
import {
  digitizeFeature,
  dragOnMap,
  type MapOffset,
  tapMap,
  waitForVertexCount,
} from './support/recordingSteps';

/** A square of 100 points, away from the features of the sample project. */
const SQUARE: MapOffset[] = [
  [-170, -130],
  [-70, -130],
  [-70, -30],
  [-170, -30],
];
const SQUARE_CENTER: MapOffset = [-120, -80];

async function readAreaM2({ page }: PreviewDriver): Promise<number> {
  const label = await page.getByLabel(/^Area: /).getAttribute('aria-label');
  return Number(label?.replace(/[^\d.]/g, ''));
}

test('a surveyor digitizes a surface, and then reshapes it with the pointer', async ({
  preview,
}) => {
  const { press, fill, waitForText } = preview;
  await preview.open();
  await preview.openProject();
  await digitizeFeature(preview, 'polygon', SQUARE);
  const squareAreaM2 = await readAreaM2(preview);
  const expectAreaRatio = (expectedRatio: number) =>
    expect
      .poll(async () => (await readAreaM2(preview)) / squareAreaM2)
      .toBeCloseTo(expectedRatio, 1);
  await press('Finish');
  await fill('Reference', 'Spoil heap');
  await press('Save');
  await waitForText('Digitize');

  // The map centres on the tap, so the corners are then at ±50 points.
  await tapMap(preview, SQUARE_CENTER);
  await press('Edit geometry');
  await waitForText('Vertex 1 of 4');

  await test.step('insert a midpoint and drag it inwards, which removes a triangle', async () => {
    await tapMap(preview, [0, -50]);
    await waitForText('Vertex 2 of 5');
    await dragOnMap(preview, [0, -50], [0, -30]);
    await expectAreaRatio(0.9);
  });

  await test.step('delete a corner and undo it', async () => {
    await tapMap(preview, [50, 50]);
    await waitForText('Vertex 4 of 5');
    await press('Delete vertex');
    await expectAreaRatio(0.4);
    await press('Undo');
    await waitForVertexCount(preview, 5);
  });

  await press('Save');
  await waitForText('Geometry saved');
  await tapMap(preview, [0, 0]);
  await waitForText('Spoil heap');
  await expectAreaRatio(0.9);
});
