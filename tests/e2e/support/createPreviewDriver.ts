import type { PreviewOptions } from '@dev/browser/previewOptions';
import type { OperatorState } from '@dev/fakes/createSimulatedOperator';
import { SAMPLE_PROJECT } from '@dev/scenarios/sampleProject';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buffer } from 'node:stream/consumers';

import type { Language } from '@/domain/settings/types';
import { createI18n } from '@/i18n/createI18n';

/** A development server compiles the app during the first request. */
const STARTUP_TIMEOUT_MS = 100_000;

export interface PreviewDriver {
  page: Page;
  /** The app's own translations, in the language of the test. */
  t: TFunction;
  open(options?: Partial<PreviewOptions>): Promise<void>;
  /** Opens the sample project by default. */
  openProject(projectName?: string): Promise<void>;
  /** Presses the topmost control that has this accessibility label or text. */
  press(name: string | RegExp): Promise<void>;
  fill(label: string | RegExp, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Applies `changes` to the simulated operator, then emits epochs without waiting for the clock. */
  emitEpochs(epochCount: number, changes?: Partial<OperatorState>): Promise<void>;
  /** Presses the control that opens the file picker, and picks `files`. */
  pickFiles(
    controlName: string | RegExp,
    files: { name: string; content: string | Uint8Array }[],
  ): Promise<void>;
  /** Takes the file that the share sheet offers. */
  downloadSharedFile(): Promise<{ name: string; content: Buffer }>;
}

export function createPreviewDriver(page: Page, language: Language): PreviewDriver {
  const deviceScreen = page.getByTestId('device-screen');

  // Sheets, dialogs and pushed screens come last in the document.
  function findTopmost(name: string | RegExp): Locator {
    return deviceScreen
      .getByLabel(name, { exact: true })
      .or(deviceScreen.getByText(name, { exact: true }))
      .filter({ visible: true })
      .last();
  }

  return {
    page,
    t: createI18n(language).t,
    async open(options = {}) {
      await page.goto(`/?${new URLSearchParams({ language, ...options })}`);
      await deviceScreen.getByRole('button').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
    },
    async openProject(projectName = SAMPLE_PROJECT.name) {
      await findTopmost(projectName).click();
      await deviceScreen.locator('canvas').first().waitFor();
    },
    press: (name) => findTopmost(name).click(),
    fill: (label, text) =>
      deviceScreen
        .getByLabel(label)
        .and(page.locator('input:visible, textarea:visible'))
        .last()
        .fill(text),
    waitForText: (text) => deviceScreen.getByText(text).filter({ visible: true }).last().waitFor(),
    emitEpochs: (epochCount, changes = {}) =>
      page.evaluate(
        (request) => {
          window.simulator.operator.update(request.changes);
          window.simulator.operator.emitEpochs(request.epochCount);
        },
        { epochCount, changes },
      ),
    async pickFiles(controlName, files) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        findTopmost(controlName).click(),
      ]);
      await fileChooser.setFiles(
        files.map(({ name, content }) => ({
          name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(content),
        })),
      );
    },
    async downloadSharedFile() {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        findTopmost('Download').click(),
      ]);
      return {
        name: download.suggestedFilename(),
        content: await buffer(await download.createReadStream()),
      };
    },
  };
}
