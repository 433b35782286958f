import { SAMPLE_PROJECT } from '@dev/scenarios/sampleProject';
import { convertSitePointToWgs84, type SitePoint } from '@dev/scenarios/sampleSite';
import times from 'lodash/times';

import type { Geometry } from '@/domain/geometry/types';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';

const PLOTS = times(9, (index): Geometry => {
  const x = 34 * (index % 3);
  const y = 32 * Math.floor(index / 3);
  const ring: SitePoint[] = [
    [x, y],
    [x + 27, y],
    [x + 27 - (index % 4), y + 25],
    [x, y + 22],
    [x, y],
  ];
  return { type: 'Polygon', coordinates: [ring.map(convertSitePointToWgs84)] };
});

/** Each line is a length of the main, then a branch to one side. */
const GAS_PIPES = times(7, (index): Geometry => {
  const branchLengthM = (index % 2 === 0 ? 1 : -1) * (24 + 9 * (index % 3));
  const line: SitePoint[] = [
    [14 * index, 0],
    [14 * index + 14, 0],
    [14 * index + 14, branchLengthM],
  ];
  return { type: 'LineString', coordinates: line.map(convertSitePointToWgs84) };
});

async function createProject(
  { t, press, fill, pickFiles, waitForText }: PreviewDriver,
  name: string,
  geometries: Geometry[],
): Promise<void> {
  const features = geometries.map((geometry) => ({ type: 'Feature', properties: {}, geometry }));
  const content = JSON.stringify({ type: 'FeatureCollection', features });
  await press(t('projects.newProject'));
  await fill(t('common.name'), name);
  for (const label of [
    t('crs.title'),
    'CC49',
    t('common.save'),
    t('common.more'),
    t('map.importFile'),
  ]) {
    await press(label);
  }
  await pickFiles(t('import.files.pick'), [{ name: 'Survey.geojson', content }]);
  await press(/^Import(er)? \d/);
  await waitForText(t('import.result.readOnly'));
  await press(t('common.back'));
  await press(t('common.back'));
}

async function pressInProjectMenu({ t, press }: PreviewDriver, ...labels: string[]): Promise<void> {
  for (const label of [t('projects.menu', { name: SAMPLE_PROJECT.name }), ...labels]) {
    await press(label);
  }
}

defineScreenshots('home', { empty: async () => undefined }, { scenario: 'empty' });

defineScreenshots('home', {
  projects: async () => undefined,
  several: async (preview) => {
    await createProject(preview, 'Gas network, quai de Seine', GAS_PIPES);
    await createProject(preview, 'Allotment plots', PLOTS);
    await preview.waitForText(SAMPLE_PROJECT.name);
  },
  'long-name': async (preview) => {
    const { t, fill, press } = preview;
    await pressInProjectMenu(preview, t('common.rename'));
    await fill(
      t('common.name'),
      'Renouvellement du réseau d’eau potable, avenue du Maréchal-de-Lattre, tranche 2',
    );
    await press(t('common.save'));
  },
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
  'settings-map': async ({ t, press }) => {
    await press(t('common.tabs.settings'));
    await press(t('backgrounds.presets.ignOrthophotos.title'));
  },
  about: async ({ t, press }) => {
    await press(t('common.tabs.settings'));
    await press(t('settings.about.title'));
  },
});
