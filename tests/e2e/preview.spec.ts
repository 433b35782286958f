import { SAMPLE_PROJECT } from '@dev/scenarios/sampleProject';
import { expect } from '@playwright/test';

import { test } from './support/previewTest';

test('the app fills a phone-sized window', async ({ preview, page }) => {
  await preview.open();

  expect(await page.getByTestId('device-screen').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
});

test('a SQLite file in the file store survives a reload', async ({ preview, page }) => {
  await preview.open({ scenario: 'empty' });
  await page.evaluate(async () => {
    const connection = await window.simulator.sql.openDatabase('test/plan.mbtiles');
    await connection.execute("CREATE TABLE metadata (name); INSERT INTO metadata VALUES ('plan')");
    await connection.close();
  });

  await preview.open({ scenario: 'empty' });

  const rows = await page.evaluate(async () => {
    const connection = await window.simulator.sql.openDatabase('test/plan.mbtiles');
    await connection.query('INSERT INTO metadata VALUES (zeroblob(?))', [100_000]);
    return connection.query('SELECT length(name) FROM metadata', []);
  });
  expect(rows).toEqual([[4], [100_000]]);
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the preview opens with the sample project', async ({ preview, page }) => {
    await preview.open();

    await expect(page.getByText(SAMPLE_PROJECT.name)).toBeVisible();
  });

  test('the simulator resets the app to a new install', async ({ preview, page }) => {
    await preview.open();

    await page.getByRole('button', { name: 'Reset to empty' }).click();

    await expect(page.getByText('No project yet')).toBeVisible();
  });
});
