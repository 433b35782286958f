import type { Browser, Page } from '@playwright/test';
import noop from 'lodash/noop';

import type { Tiler, TilerPageListeners } from '@/platform/tiler';
import { bundleTilerPage } from '@/tiler/buildTilerPage';

/** Runs the phone's tiler page in Chromium, behind a text-only bridge like a web view's. */
export function createChromiumTiler(browser: Browser): Tiler {
  const html = bundleTilerPage();

  async function connectBridge(
    page: Page,
    { onMessage, onTerminated }: TilerPageListeners,
  ): Promise<(script: string) => Promise<unknown>> {
    const session = await page.context().newCDPSession(page);
    const runScript = (expression: string): Promise<unknown> =>
      session.send('Runtime.evaluate', { expression });
    page.on('crash', onTerminated);
    session.on('Runtime.bindingCalled', ({ payload }) => onMessage(payload));
    await session.send('Runtime.addBinding', { name: 'postToApp' });
    await runScript('window.ReactNativeWebView = { postMessage: (text) => postToApp(text) }');
    return runScript;
  }

  return {
    HostView: () => null,
    openPage(listeners) {
      const page = browser.newPage({ viewport: { width: 1, height: 1 } });
      const bridge = page.then((openedPage) => connectBridge(openedPage, listeners));
      bridge.then(async () => (await page).setContent(html)).catch(listeners.onTerminated);
      return {
        postMessage(text) {
          const script = `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`;
          bridge.then((runScript) => runScript(script)).catch(noop);
        },
        close: () => void page.then((openedPage) => openedPage.close()).catch(noop),
      };
    },
  };
}
