import { isLoopbackUrl } from '@dev/fakes/fetchFromLoopback';
import { test as baseTest, expect, type Route } from '@playwright/test';
import memoize from 'lodash/memoize';

import type { Language } from '@/domain/settings/types';

import { createPreviewDriver, type PreviewDriver } from './createPreviewDriver';
import { parseTileAddress, renderStreetTile } from './streetTiles';

const getTileImage = memoize((url: string) => {
  const tileAddress = parseTileAddress(url);
  return tileAddress && renderStreetTile(tileAddress);
});

/** No request leaves the machine: a tile is drawn here, and anything else fails. */
function answerRemoteRequest(route: Route): Promise<void> {
  const body = getTileImage(route.request().url());
  return body
    ? route.fulfill({
        body,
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
