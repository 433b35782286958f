import { expect } from '@playwright/test';
import Papa from 'papaparse';

import type { PreviewDriver } from '@tests/e2e/support/createPreviewDriver';
import {
  getTargetPosition,
  importTargetFile,
  measureStake,
  type TargetName,
} from '@tests/e2e/support/stakeTargets';

import { test } from './support/previewTest';

async function walkAndStake(preview: PreviewDriver, name: TargetName): Promise<void> {
  await preview.waitForText(/Tolerance 0.10/);
  await preview.emitEpochs(40, {
    hasNoise: false,
    destination: getTargetPosition(name, 0.03, 0.04),
  });
  await preview.waitForText(/Within 0.10/);
  await measureStake(preview);
  await preview.waitForText(`${name} staked`);
}

test('a surveyor stakes out a CSV list and exports the residuals', async ({ preview }) => {
  await preview.open({ scenario: 'sample' });
  await importTargetFile(preview);

  await preview.press('Stake out the nearest');
  await walkAndStake(preview, 'Borne 11');
  await preview.press('Nearest: Borne 13');
  await walkAndStake(preview, 'Borne 13');
  await preview.press('Nearest: Borne 12');
  await walkAndStake(preview, 'Borne 12');
  await preview.press('Show the targets');
  await preview.waitForText('3 of 3 staked');
  await preview.press('Export residuals');
  await preview.press('Share');

  const { content } = await preview.downloadSharedFile();
  expect(Papa.parse(content.toString().trim(), { header: true }).data).toMatchObject([
    { name: 'Borne 11', measured_x: '652470.03', measured_y: '6862036.04', residual_m: '0.05' },
    { name: 'Borne 12', measured_x: '652462.03', measured_y: '6862064.04', residual_m: '0.05' },
    { name: 'Borne 13', measured_x: '652472.03', measured_y: '6862046.04', residual_m: '0.05' },
  ]);
});
