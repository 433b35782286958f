import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function openCrsList({ t, press }: PreviewDriver): Promise<void> {
  await press(t('projects.newProject'));
  await press(t('crs.title'));
}

defineScreenshots('project-editor', {
  new: ({ t, press }) => press(t('projects.newProject')),
  'invalid-number': async ({ t, press, fill }) => {
    await press(t('projects.newProject'));
    await fill(t('common.name'), 'Quai Saint-Vincent');
    await fill(t('geodesy.editor.minSamples'), '0');
    await press(t('common.save'));
  },
  'crs-list': openCrsList,
  'outside-area': async (preview) => {
    await openCrsList(preview);
    await preview.press('CC42');
  },
  'unknown-datum': async (preview) => {
    const { t, press, fill } = preview;
    await openCrsList(preview);
    await press(t('crs.add.title'));
    await fill(t('crs.add.definition'), '+proj=tmerc +lat_0=49 +lon_0=-2 +datum=OSGB36');
    await press(t('common.add'));
  },
  'geoid-list': async ({ t, press }) => {
    await press(t('projects.newProject'));
    await press(t('geodesy.geoid.title'));
  },
});
