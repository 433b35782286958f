import { defineConfig } from '@playwright/test';

import { findChromiumPath } from '@dev/scripts/findChromiumPath';

const EXPORT_PORT = 8090;

const baseURL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${EXPORT_PORT}`;

export default defineConfig({
  workers: 1,
  // The journeys run in real time, so a position can go stale on an overloaded machine.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    timezoneId: 'Europe/Paris',
    launchOptions: {
      executablePath: findChromiumPath(),
      // The map needs WebGL, which a machine without a GPU emulates. The rest of the page draws
      // faster without that emulation.
      args: [
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
      ],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'tests/e2e/screenshots', testMatch: '*.ts' },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run preview:export && http-server dev/browser/dist -a 127.0.0.1 -p ${EXPORT_PORT} --silent`,
        url: baseURL,
        timeout: 600_000,
      },
});
