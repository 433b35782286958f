import type { BrowserPlatform } from './createBrowserPlatform';

declare global {
  interface Window {
    /** The preview's stand-ins, for Playwright and the browser console. */
    simulator: BrowserPlatform;
  }
}
