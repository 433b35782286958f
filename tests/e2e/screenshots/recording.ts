import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { digitizeFeature, recordVertices, tapMap, type MapOffset } from '../support/recordingSteps';

const LINE: SitePoint[] = [
  [2, -18],
  [2, -10],
  [2.2, -2],
  [13, -2],
];
const CROSSED_OUTLINE: SitePoint[] = [
  [0, -6],
  [9, -16],
  [9, -6],
  [0, -16],
];
const OUTLINE: MapOffset[] = [
  [-60, 60],
  [-150, 50],
  [-160, -70],
  [-70, -80],
];

async function startPoint({ t, openProject, press, waitForText }: PreviewDriver): Promise<void> {
  await openProject();
  await press(t('recording.start.point'));
  await waitForText(t('recording.average.samples'));
}

async function recordLine(preview: PreviewDriver): Promise<void> {
  await preview.openProject();
  await preview.press(preview.t('recording.start.line'));
  await recordVertices(preview, LINE);
  await preview.emitEpochs(1, { coordinate: convertSitePointToWgs84([26, -2]) });
}

async function chooseLineOption(preview: PreviewDriver, label?: string): Promise<void> {
  await recordLine(preview);
  await preview.press(preview.t('recording.actions.options'));
  if (label) {
    await preview.press(label);
  }
}

async function selectWaterMain(preview: PreviewDriver): Promise<void> {
  await preview.openProject();
  await tapMap(preview, [-8, -55]);
}

async function editLine(preview: PreviewDriver): Promise<void> {
  await selectWaterMain(preview);
  await preview.press(preview.t('editing.actionLabel'));
  await preview.press(preview.t('editing.vertex.next'));
}

defineScreenshots('recording', {
  async point(preview) {
    await startPoint(preview);
    await preview.emitEpochs(12);
  },
  async 'point-rejected'(preview) {
    await startPoint(preview);
    await preview.emitEpochs(9, { fixType: 'autonomous', horizontalAccuracyM: 3.04 });
  },
  async 'point-stopped'(preview) {
    await startPoint(preview);
    await preview.press(preview.t('recording.average.stop'));
  },
  line: recordLine,
  async 'line-receiver-lost'(preview) {
    await recordLine(preview);
    await preview.page.evaluate(() => window.simulator.receiver.setPowered(false));
  },
  'line-options': (preview) => chooseLineOption(preview),
  async 'line-automatic'(preview) {
    await chooseLineOption(preview, preview.t('recording.options.automatic'));
    await preview.press(preview.t('recording.automatic.start'));
  },
  'line-paused': (preview) => chooseLineOption(preview, preview.t('recording.options.pause')),
  async extend(preview) {
    await recordLine(preview);
    await preview.press(preview.t('recording.actions.extend'));
    await preview.fill(preview.t('recording.extend.distance'), '12000');
    await preview.press(preview.t('common.add'));
  },
  async 'surface-crossed'(preview) {
    await preview.openProject();
    await preview.press(preview.t('recording.start.polygon'));
    await recordVertices(preview, CROSSED_OUTLINE);
  },
  async digitize(preview) {
    await preview.openProject();
    await digitizeFeature(preview, 'polygon', OUTLINE);
  },
  async 'digitize-start'({ t, openProject, press }) {
    await openProject();
    await press(t('recording.digitize.title'));
  },
  async coordinates({ t, openProject, press, fill }) {
    await openProject();
    await press(t('recording.digitize.title'));
    await press(t('recording.coordinates.title'));
    await fill(/^X$/, '6862035.26');
    await fill(/^Y$/, '652469.02');
    await press(t('common.apply'));
  },
  async measure(preview) {
    await preview.openProject();
    await preview.press(preview.t('common.more'));
    await preview.press(preview.t('recording.measure.title'));
    for (const offset of OUTLINE.slice(0, 3)) {
      await tapMap(preview, offset);
    }
  },
  async 'continue-line'(preview) {
    await selectWaterMain(preview);
    await preview.press(preview.t('editing.continueLine.title'));
  },
  edit: editLine,
  async 'edit-move'(preview) {
    await editLine(preview);
    await preview.press(preview.t('editing.actions.move'));
  },
});
