import { SAMPLE_PROJECT } from '@dev/scenarios/sampleProject';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';

async function pressInProjectMenu({ t, press }: PreviewDriver, ...labels: string[]): Promise<void> {
  for (const label of [t('projects.menu', { name: SAMPLE_PROJECT.name }), ...labels]) {
    await press(label);
  }
}

defineScreenshots('home', { empty: async () => undefined }, { scenario: 'empty' });

defineScreenshots('home', {
  projects: async () => undefined,
  duplicated: async (preview) => {
    await pressInProjectMenu(preview, preview.t('common.duplicate'));
    await preview.waitForText(preview.t('projects.duplicated'));
  },
  'no-match': async ({ t, press, fill }) => {
    await press(t('common.search'));
    await fill(t('projects.search'), 'Brière');
  },
  menu: (preview) => pressInProjectMenu(preview),
  rename: (preview) => pressInProjectMenu(preview, preview.t('common.rename')),
  delete: (preview) => pressInProjectMenu(preview, preview.t('common.delete')),
  backup: (preview) => pressInProjectMenu(preview, preview.t('archive.backUp')),
  'backup-ready': async (preview) => {
    await pressInProjectMenu(preview, preview.t('archive.backUp'), preview.t('archive.write'));
    await preview.waitForText(preview.t('archive.ready'));
  },
  'open-damaged': async ({ t, pickFiles, waitForText }) => {
    await pickFiles(t('archive.open'), [{ name: 'lilas.jalon', content: 'truncated' }]);
    await waitForText('lilas.jalon');
  },
  settings: ({ t, press }) => press(t('common.tabs.settings')),
  about: async ({ t, press }) => {
    await press(t('common.tabs.settings'));
    await press(t('settings.about.title'));
  },
});
