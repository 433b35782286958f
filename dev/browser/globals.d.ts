declare module '*.css';

interface Window {
  /** The preview's stand-ins, for Playwright and the browser console. */
  simulator: import('./createBrowserPlatform').BrowserPlatform;
}
