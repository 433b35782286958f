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

/** Opens the sample project, and waits until its features have been read. */
export async function openLoadedProject({
  t,
  openProject,
  waitForText,
}: PreviewDriver): Promise<void> {
  await openProject();
  await waitForText(t('layers.count.point', { count: 6 }));
}
