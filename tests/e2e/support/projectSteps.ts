import type { PreviewDriver } from './createPreviewDriver';

/** Creates the first project of a new install, which opens its map. */
export async function createFirstProject(
  { page, t, press, fill }: PreviewDriver,
  name: string,
  crsName: string,
): Promise<void> {
  await press(t('common.create'));
  await fill(t('common.name'), name);
  await press(t('crs.title'));
  await fill(t('common.search'), crsName);
  await page.getByRole('radio', { name: crsName }).first().click();
  await press(t('common.save'));
}
