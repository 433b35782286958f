import { DEVICE_SIZES } from '@dev/browser/frame/screenMetrics';
import type { PreviewOptions } from '@dev/browser/previewOptions';
import type { Page } from '@playwright/test';

import type { Language } from '@/domain/settings/types';
import { maxFontScales } from '@/theme/typography';

import type { PreviewDriver } from './createPreviewDriver';
import { test } from './previewTest';

const OUTPUT_DIRECTORY = 'build/screenshots';
/** Longer than a sheet's animation and the fade-in of a map tile. */
const QUIET_PERIOD_MS = 600;

const VARIANTS = [
  ...Object.entries(DEVICE_SIZES).map(([name, viewport]) => ({ name, viewport, textScale: 1 })),
  { name: 'large-text', viewport: DEVICE_SIZES.small, textScale: 1.3 },
];
const LANGUAGES: Language[] = ['en', 'fr'];

type PrepareState = (preview: PreviewDriver) => Promise<unknown>;

/** `filter` is a comma-separated list. Without one, everything is selected. */
function isSelected(name: string, filter: string | undefined): boolean {
  return filter?.split(',').includes(name) ?? true;
}

/** As on a phone, icons keep their size and the position bar grows less than other text. */
function formatTextScaleCss(textScale: number): string {
  const scalesBySelector = {
    '*': textScale,
    '[data-testid=position-status-bar] *': Math.min(textScale, maxFontScales.statusBar),
    '[style*=material-community]': 1,
  };
  return Object.entries(scalesBySelector)
    .map(([selector, scale]) => `${selector} { text-size-adjust: ${100 * scale}% !important; }`)
    .join('\n');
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
  for (const { name, viewport, textScale } of variants) {
    await page.setViewportSize(viewport);
    await page.addStyleTag({ content: formatTextScaleCss(textScale) });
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
