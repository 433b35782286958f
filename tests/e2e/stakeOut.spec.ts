import { expect } from '@playwright/test';
import times from 'lodash/times';
import Papa from 'papaparse';

import { getCrsTransform } from '@/domain/geodesy/transform';

import type { PreviewDriver } from './support/createPreviewDriver';
import { addInstrument } from './support/instrumentSteps';
import { test } from './support/previewTest';
import { createFirstProject } from './support/projectSteps';
import { measureStake } from './support/stakeTargets';

const LAMBERT_93 = getCrsTransform('EPSG:2154');
/** A row of pegs, 3 m apart. */
const TARGETS = times(20, (index) => ({
  name: `Repère ${index + 1}`,
  x: 652_470.25,
  y: 6_862_036.5 + 3 * index,
}));

/** As a French spreadsheet saves it: Windows-1252, semicolons, decimal commas and CRLF. */
function buildTargetFile(): Buffer {
  const rows = TARGETS.map(({ name, x, y }) => `${name};${x};${y}`.replaceAll('.', ','));
  return Buffer.from(['Matricule;Est;Nord', ...rows].join('\r\n'), 'latin1');
}

/** Sets the peg 3 cm east and 4 cm north of the target. */
async function walkAndStake(
  preview: PreviewDriver,
  { x, y }: (typeof TARGETS)[number],
): Promise<void> {
  await preview.waitForText(/Tolerance 0.10/);
  const destination = LAMBERT_93.toWgs84([x + 0.03, y + 0.04]);
  await preview.emitEpochs(4, { hasNoise: false, destination });
  await preview.waitForText(/Within 0.10/);
  await measureStake(preview);
}

test('a surveyor stakes out a CSV list, sends the residuals and restores the project', async ({
  preview,
}) => {
  test.slow();
  const { page, press, pickFiles, waitForText, downloadSharedFile } = preview;
  await preview.open({ scenario: 'empty' });
  await createFirstProject(preview, 'Plot 7', 'Lambert 93');
  await press('Devices');
  await addInstrument(preview, 'gnss');
  await press('Back');

  await test.step('import the list', async () => {
    await press('Stake out');
    await pickFiles('Import CSV', [{ name: 'pegs.csv', content: buildTargetFile() }]);
    await press('Import 20 targets');
    await preview.emitEpochs(1, {
      coordinate: LAMBERT_93.toWgs84([TARGETS[0].x, TARGETS[0].y - 3]),
    });
  });

  await test.step('each stake leads to the nearest remaining target', async () => {
    for (const [index, target] of TARGETS.entries()) {
      await press(index === 0 ? 'Stake out the nearest' : `Nearest: ${target.name}`);
      await walkAndStake(preview, target);
    }
    await press('Show the targets');
    await waitForText('20 of 20 staked');
  });

  await test.step('send the residuals', async () => {
    await press('Export residuals');
    const { content } = await downloadSharedFile();
    const { data } = Papa.parse(content.toString().trim(), { header: true, dynamicTyping: true });
    expect(data).toMatchObject(
      TARGETS.map((target) => ({
        ...target,
        delta_east_m: 0.03,
        delta_north_m: 0.04,
        residual_m: 0.05,
      })),
    );
  });

  await test.step('restore the project on a new install', async () => {
    await press('Close');
    await press('Back');
    await press('Export');
    await press('Back up project');
    await press('Create project file');
    await press('Share');
    const archive = await downloadSharedFile();

    await page.evaluate(() => sessionStorage.clear());
    await preview.open({ scenario: 'empty' });
    await waitForText('No project yet');
    await pickFiles('Open a project file', [archive]);
    await preview.openProject('Plot 7');
    await press('Stake out');
    await expect(page.getByText('20 of 20 staked')).toBeVisible();
  });
});
