import { expect } from '@playwright/test';

import type { PreviewDriver } from './support/createPreviewDriver';
import { test } from './support/previewTest';
import { digitizeFeature, dragOnMap, type MapOffset, tapMap, waitForVertexCount } from './support/recordingSteps';

/** A square of 100 points, away from the features of the sample project. */
const SQUARE: MapOffset[] = [[-170, -130], [-70, -130], [-70, -30], [-170, -30]];
const INSIDE_SQUARE: MapOffset = [-110, -55];

async function readAreaM2({ page }: PreviewDriver): Promise<number> {
  const label = await page.getByLabel(/^Area: /).getAttribute('aria-label');
  return Number(label?.replace(/[^\d.]/g, ''));
}

test('a surveyor digitizes a surface, and then reshapes it with the pointer', async ({ preview }) => {
  const { press, fill, waitForText } = preview;
  await preview.open();
  await preview.openProject();
  await digitizeFeature(preview, 'polygon', SQUARE);
  const squareAreaM2 = await readAreaM2(preview);
  const expectAreaRatio = (expectedRatio: number) =>
    expect.poll(async () => (await readAreaM2(preview)) / squareAreaM2).toBeCloseTo(expectedRatio, 1);
  await press('Finish');
  await fill('Reference', 'Spoil heap');
  await press('Save');
  await waitForText('Digitize');

  await tapMap(preview, INSIDE_SQUARE);
  await press('Edit geometry');
  await waitForText('Vertex 1 of 4');

  await test.step('insert a midpoint and drag it inwards, which removes a triangle', async () => {
    await tapMap(preview, [-120, -130]);
    await waitForText('Vertex 2 of 5');
    await dragOnMap(preview, [-120, -130], [-120, -110]);
    await expectAreaRatio(0.9);
  });

  await test.step('delete a corner and undo it', async () => {
    await tapMap(preview, [-70, -30]);
    await waitForText('Vertex 4 of 5');
    await press('Delete vertex');
    await expectAreaRatio(0.4);
    await press('Undo');
    await waitForVertexCount(preview, 5);
  });

  await press('Save');
  await waitForText('Geometry saved');
  await tapMap(preview, INSIDE_SQUARE);
  await waitForText('Spoil heap');
  await expectAreaRatio(0.9);
});
