import { createBirpc } from 'birpc';
import noop from 'lodash/noop';

import { listTiles } from '@/domain/rasters/tileGrid';
import type { Tiler } from '@/platform/tiler';
import { CHANNEL_OPTIONS, type HostFunctions } from '@/tiler/protocol';

/** What a page does after it has written its tiles and reported half of its progress. */
type Outcome = 'completed' | 'failed' | 'terminated' | 'pending';

export interface FakeTiler extends Tiler {
  setOutcome(outcome: Outcome): void;
}

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Implements the page's protocol without decoding the image, for tests that have no browser. */
export function createFakeTiler(): FakeTiler {
  let outcome: Outcome = 'completed';

  async function runJob(host: HostFunctions, onTerminated: () => void): Promise<void> {
    const { pyramid } = await host.getJob();
    for (const address of listTiles(pyramid.bounds, pyramid.maxZoom)) {
      await host.writeTile(address, ONE_PIXEL_PNG);
    }
    host.setProgress(0.5);
    if (outcome === 'completed') host.completeJob();
    if (outcome === 'failed') host.failJob('Simulated decoding failure');
    if (outcome === 'terminated') onTerminated();
  }

  return {
    HostView: () => null,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    openPage({ onMessage, onTerminated }) {
      let receiveMessage: (text: string) => void = noop;
      const host = createBirpc<HostFunctions>(
        {},
        { ...CHANNEL_OPTIONS, post: onMessage, on: (listener) => (receiveMessage = listener) },
      );
      runJob(host, onTerminated).catch((error) => host.failJob(String(error)));
      return { postMessage: (text) => receiveMessage(text), close: () => (receiveMessage = noop) };
    },
  };
}
