import type { PreviewDriver } from '@tests/e2e/support/createPreviewDriver';
import { defineScreenshots } from '@tests/e2e/support/defineScreenshots';
import { digitizeFeature, recordVertices } from '@tests/e2e/support/recordingSteps';

async function openFromMenu({ t, press }: PreviewDriver, name: string): Promise<void> {
  await press(t('common.more'));
  await press(name);
}

/** Draws a pipe that crosses itself and has no heights, and checks the project. */
async function checkFaultyPipe(preview: PreviewDriver): Promise<void> {
  const { t, press } = preview;
  await preview.openProject();
  await digitizeFeature(preview, 'line', [
    [40, -60],
    [90, -10],
    [90, -60],
    [40, -10],
  ]);
  await press(t('recording.actions.finish'));
  await preview.fill('Reference', 'P-05');
  await press(t('common.save'));
  await openFromMenu(preview, t('check.title'));
  await preview.waitForText(t('check.findingHint'));
}

async function enableClasses({ t, openProject, press, waitForText }: PreviewDriver): Promise<void> {
  await openProject();
  await press(t('layers.title'));
  await press('Pipes');
  await press(t('accuracyClass.settings.enable'));
  await press(t('accuracyClass.settings.colorsLines'));
  await waitForText(t('accuracyClass.name.unclassified'));
}

async function openReport(preview: PreviewDriver): Promise<void> {
  await preview.openProject();
  await openFromMenu(preview, preview.t('report.link'));
  await preview.fill(preview.t('report.job.client'), 'Syndicat des eaux du Val');
}

defineScreenshots('deliver', {
  async 'check-passed'(preview) {
    await preview.openProject();
    await openFromMenu(preview, preview.t('check.title'));
    await preview.waitForText(preview.t('check.noFindings'));
  },
  'check-findings': checkFaultyPipe,
  async 'check-on-map'(preview) {
    await checkFaultyPipe(preview);
    await preview.page.getByRole('button', { name: /^P-05/ }).first().click();
    await preview.waitForText(preview.t('features.sheet.length'));
  },
  async 'class-settings'(preview) {
    await enableClasses(preview);
    await preview.page.getByText(preview.t('accuracyClass.disclaimer')).scrollIntoViewIfNeeded();
  },
  async 'class-live'(preview) {
    await enableClasses(preview);
    await preview.press(preview.t('common.back'));
    await preview.press(preview.t('common.back'));
    await preview.press(preview.t('recording.start.line'));
    await recordVertices(preview, [[2, 2]]);
  },
  async 'class-feature'(preview) {
    await enableClasses(preview);
    await preview.press(preview.t('layers.features'));
    await preview.press('P-01');
    await preview.waitForText(preview.t('features.sheet.length'));
  },
  report: openReport,
  async 'report-ready'(preview) {
    await openReport(preview);
    await preview.press(preview.t('report.create'));
    await preview.downloadSharedFile();
  },
});
