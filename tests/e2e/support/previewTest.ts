import { isLoopbackUrl } from '@dev/fakes/fetchFromLoopback';
import { test as baseTest, expect, type Route } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Language } from '@/domain/settings/types';

import { createPreviewDriver, type PreviewDriver } from './createPreviewDriver';

/** A `{z}/{x}/{y}` URL or a WMTS GetTile request. */
const TILE_URL_PATTERN = /\/\d+\/\d+\/\d+\.\w+$|TILEMATRIX=/;

function createPlainTile(): Buffer {
  const image = new PNG({ width: 1, height: 1 });
  image.data.set([243, 240, 233, 255]);
  return PNG.sync.write(image);
}

/** No request leaves the machine: a tile is a plain image, and anything else fails. */
function answerRemoteRequest(route: Route): Promise<void> {
  return TILE_URL_PATTERN.test(route.request().url())
    ? route.fulfill({
        body: createPlainTile(),
        contentType: 'image/png',
        headers: { 'access-control-allow-origin': '*' },
      })
    : route.abort();
}

export const test = baseTest.extend<{ language: Language; preview: PreviewDriver }>({
  language: ['en', { option: true }],
  context: async ({ context }, provide) => {
    await context.route(
      (url) => url.protocol.startsWith('http') && !isLoopbackUrl(url),
      answerRemoteRequest,
    );
    await provide(context);
  },
  preview: async ({ page, language }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(createPreviewDriver(page, language));
    expect(uncaughtErrors).toEqual([]);
  },
});
