import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { openLoadedProject } from '../support/projectSteps';

async function openDetails({ page }: PreviewDriver): Promise<void> {
  await page.getByTestId('position-status-bar').getByRole('button').click();
}

defineScreenshots('position', {
  async details(preview) {
    await preview.openProject();
    await preview.emitEpochs(1);
    await openDetails(preview);
  },
  async rejected(preview) {
    const { emitEpochs } = preview;
    await openLoadedProject(preview);
    await emitEpochs(1, { fixType: 'autonomous', horizontalAccuracyM: 9.04 });
  },
  async 'no-fix'(preview) {
    const { t, emitEpochs, waitForText } = preview;
    await openLoadedProject(preview);
    await emitEpochs(1);
    await emitEpochs(1, { fixType: 'none' });
    await waitForText(t('position.problems.noFix.hint'));
  },
  async 'outside-area'(preview) {
    const { emitEpochs } = preview;
    await openLoadedProject(preview);
    await emitEpochs(1, { coordinate: [13.4, 52.52], fixType: 'rtkFloat' });
  },
  async 'receiver-lost'(preview) {
    const { page, emitEpochs } = preview;
    await openLoadedProject(preview);
    await emitEpochs(1);
    await page.evaluate(() => window.simulator.receiver.setPowered(false));
  },
  async 'location-denied'(preview) {
    await preview.page.evaluate(() => window.simulator.location.setAccess('denied'));
    await preview.openProject();
    await openDetails(preview);
    await preview.press(preview.t('position.source.phone'));
  },
});

defineScreenshots(
  'position',
  {
    async 'recording-denied'({ t, page, press, fill }) {
      await page.evaluate(() => window.simulator.location.setAccess('denied'));
      await press(t('common.create'));
      await fill(t('common.name'), 'Quai Saint-Vincent');
      await press(t('common.save'));
      await press(t('recording.start.point'));
    },
  },
  { scenario: 'empty' },
);
