import times from 'lodash/times';

import type { PreviewDriver } from '../support/createPreviewDriver';
import { defineScreenshots } from '../support/defineScreenshots';
import { createFirstProject } from '../support/projectSteps';

const EXPORT_ACTION = /^Export(er)? \d/;
const IMPORT_ACTION = /^Import(er)? \d/;

const PARCELS = JSON.stringify({
  type: 'FeatureCollection',
  crs: { type: 'name', properties: { name: 'EPSG:2154' } },
  features: times(14, (index) => {
    const x = 842_600 + 22 * (index % 7);
    const y = 6_519_900 + 48 * Math.floor(index / 7) + 3 * (index % 7);
    return {
      type: 'Feature',
      properties: {
        section: 'AB',
        numero: `00${10 + index}`,
        commune: 'Lyon 1er',
        lieu_dit: 'Cœur d’îlot',
        contenance: 780 + index,
      },
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [x, y],
            [x + 22, y + 3],
            [x + 18, y + 38],
            [x - 4, y + 35],
          ],
        ],
      },
    };
  }),
});

/** Every fourth row has a malformed coordinate. */
function formatMarks(header: string): string {
  const rows = times(20, (index) => {
    const y = index % 4 === 3 ? '6 519 9O2' : `${6_519_900 + ((index * 37) % 60)},26`;
    return `B${index + 1};${842_600 + 9 * index},02;${y};168,4`;
  });
  return [header, ...rows].join('\n');
}

async function openExport({ t, openProject, press }: PreviewDriver) {
  await openProject();
  await press(t('map.export'));
}

async function openImport({ t, openProject, press }: PreviewDriver) {
  await openProject();
  await press(t('common.more'));
  await press(t('map.importFile'));
}

async function pickFile(preview: PreviewDriver, name: string, content: string) {
  await openImport(preview);
  await preview.pickFiles(preview.t('import.files.pick'), [{ name, content }]);
}

async function importParcels(preview: PreviewDriver) {
  await pickFile(preview, 'Parcelles AB.geojson', PARCELS);
  await preview.press(IMPORT_ACTION);
  await preview.waitForText(preview.t('import.result.readOnly'));
}

defineScreenshots(
  'export',
  {
    async empty(preview) {
      await createFirstProject(preview, 'Plot 7', 'Lambert 93');
      await preview.press(preview.t('map.export'));
      await preview.waitForText(preview.t('export.empty.title'));
    },
  },
  { scenario: 'empty' },
);

defineScreenshots('export', {
  form: openExport,
  'csv-options': async (preview) => {
    await openExport(preview);
    await preview.press('CSV');
    await preview.press(preview.t('export.options.vertexTable'));
  },
  summary: async (preview) => {
    await openExport(preview);
    await preview.press('SHP');
    await preview.press(EXPORT_ACTION);
    await preview.downloadSharedFile();
  },
  failed: async (preview) => {
    await openExport(preview);
    await preview.page.evaluate(() => window.simulator.writeFaults.failWrites());
    await preview.press(EXPORT_ACTION);
    await preview.waitForText(preview.t('export.failed'));
  },
});

defineScreenshots('import', {
  empty: openImport,
  preview: async (preview) => {
    await pickFile(preview, 'Parcelles AB.geojson', PARCELS);
    await preview.waitForText(IMPORT_ACTION);
  },
  'crs-question': async (preview) => {
    await pickFile(preview, 'Bornes.csv', formatMarks('Matricule;X;Y;Z'));
    await preview.waitForText(IMPORT_ACTION);
  },
  'swapped-axes': async (preview) => {
    await pickFile(preview, 'Bornes.csv', formatMarks('Matricule;Y;X;Z'));
    await preview.waitForText(IMPORT_ACTION);
    await preview.press('Lambert 93');
  },
  'unknown-columns': async (preview) => {
    await pickFile(preview, 'Bornes.csv', formatMarks('A;B;C;D'));
    await preview.waitForText(preview.t('import.columns.title'));
  },
  'failed-rows': async (preview) => {
    await pickFile(preview, 'Bornes.csv', formatMarks('Matricule;X;Y;Z'));
    await preview.page.getByLabel(preview.t('formats.items.showList')).scrollIntoViewIfNeeded();
  },
  damaged: async (preview) => {
    await pickFile(preview, 'Parcelles AB.geojson', PARCELS.slice(0, 900));
    await preview.waitForText(preview.t('import.files.failed'));
  },
  summary: importParcels,
  'stored-files': async (preview) => {
    await importParcels(preview);
    await preview.press(preview.t('import.result.again'));
    await preview.pickFiles(preview.t('import.files.pick'), [
      { name: 'Bornes.xlsx', content: 'PK' },
    ]);
    await preview.waitForText(preview.t('import.files.failed'));
  },
});
