import { getCrsTransform } from '@/domain/geodesy/transform';
import type { Coordinate } from '@/domain/geometry/types';

import type { PreviewDriver } from './createPreviewDriver';

/** Lambert 93 coordinates in the street of the sample project. */
const TARGETS = {
  'Borne 11': [652_470, 6_862_036, 35],
  'Borne 12': [652_462, 6_862_064, 35.3],
  'Borne 13': [652_472, 6_862_046, 35.2],
} satisfies Record<string, Coordinate>;

export type TargetName = keyof typeof TARGETS;

/** Returns the WGS84 position at a grid offset from a target. */
export function getTargetPosition(name: TargetName, eastM = 0, northM = 0): Coordinate {
  const [x, y] = TARGETS[name];
  return getCrsTransform('EPSG:2154').toWgs84([x + eastM, y + northM]);
}

/** From the project list, previews a file of three targets and one malformed row. */
export async function previewTargetFile(preview: PreviewDriver): Promise<void> {
  const { t } = preview;
  const rows = Object.entries(TARGETS).map(([name, coordinate]) => [name, ...coordinate].join(';'));
  const content = ['Nom;X;Y;Z', ...rows, 'Borne 14;652480;68620xx;37'].join('\n');
  await preview.openProject();
  await preview.press(t('stakeOut.action'));
  await preview.pickFiles(t('stakeOut.add.csv'), [{ name: 'bornes.csv', content }]);
  await preview.waitForText(t('stakeOut.import.found', { count: 3 }));
}

export async function importTargetFile(preview: PreviewDriver): Promise<void> {
  await previewTargetFile(preview);
  await preview.press(preview.t('stakeOut.import.action', { count: 3 }));
  await preview.page.getByText('bornes.csv').waitFor({ state: 'hidden' });
}

export async function measureStake(preview: PreviewDriver): Promise<void> {
  await preview.press(preview.t('stakeOut.actions.markStaked'));
  await preview.waitForText(preview.t('recording.average.samples'));
  await preview.emitEpochs(10);
  await preview.press(preview.t('recording.average.accept'));
  await preview.waitForText(preview.t('stakeOut.result.differences'));
}
