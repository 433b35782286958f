import { DEVICE_SIZES } from '@dev/browser/frame/screenMetrics';
import type { PreviewOptions } from '@dev/browser/previewOptions';
import type { Page } from '@playwright/test';

import type { Language } from '@/domain/settings/types';

import type { PreviewDriver } from './createPreviewDriver';
import { test } from './previewTest';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than a sheet's animation and the fade-in of a map tile. */
const QUIET_PERIOD_MS = 600;

const VARIANTS = [
  ...Object.entries(DEVICE_SIZES).map(([name, viewport]) => ({ name, viewport, textSize: '100%' })),
  { name: 'large-text', viewport: DEVICE_SIZES.small, textSize: '130%' },
];
const LANGUAGES: Language[] = ['en', 'fr'];

type PrepareState = (preview: PreviewDriver) => Promise<unknown>;

/** `filter` is a comma-separated list. Without one, everything is selected. */
function isSelected(name: string, filter: string | undefined): boolean {
  return filter?.split(',').includes(name) ?? true;
}

async function waitUntilRequestsStop(page: Page): Promise<void> {
  const waitForRequest = () =>
    page.waitForEvent('requestfinished', { timeout: QUIET_PERIOD_MS }).catch(() => null);
  while (await waitForRequest()) {
    // Each finished request starts the quiet period again.
  }
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  const variants = VARIANTS.filter(({ name }) => isSelected(name, process.env.SIZES));
  for (const { name, viewport, textSize } of variants) {
    await page.setViewportSize(viewport);
    // Icons are glyphs of a font, but a phone's text size setting does not apply to them.
    await page.addStyleTag({
      content: `* { text-size-adjust: ${textSize} !important; }
        [style*='material-community'] { text-size-adjust: 100% !important; }`,
    });
    await waitUntilRequestsStop(page);
    await page.locator('[data-map-busy]').waitFor({ state: 'hidden' });
    await page.screenshot({ path: `${pathPrefix}.${name}.png` });
  }
}

/** Reaches each state once in each language, from the project list, and captures it at each size. */
export function defineScreenshots(
  topic: string,
  states: Record<string, PrepareState>,
  { scenario }: Pick<PreviewOptions, 'scenario'> = { scenario: 'sample' },
): void {
  for (const language of LANGUAGES.filter((name) => isSelected(name, process.env.LANGUAGES))) {
    test.describe(() => {
      // Chromium applies `text-size-adjust` only when it emulates a phone.
      test.use({
        language,
        isMobile: true,
        deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
      });
      for (const [stateName, prepareState] of Object.entries(states)) {
        test(`${topic}/${stateName}.${language}`, async ({ preview }) => {
          await preview.open({ scenario, frame: 'screen' });
          await prepareState(preview);
          await captureVariants(
            preview.page,
            `${OUTPUT_DIRECTORY}/${topic}/${stateName}.${language}`,
          );
        });
      }
    });
  }
}
