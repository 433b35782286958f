import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { createBirpc } from 'birpc';
import noop from 'lodash/noop';
import pLimit from 'p-limit';

import { AppError } from '@/domain/errors/AppError';
import type { TileAddress } from '@/domain/rasters/types';
import type { ByteSource } from '@/platform/files';
import type { Tiler, TilerPage } from '@/platform/tiler';
import { type TaskControl, throwIfCancelled } from '@/services/tasks/taskControl';
import { CHANNEL_OPTIONS, type HostFunctions, type TilingJob } from '@/tiler/protocol';

import { toDamagedFileError } from './rasterErrors';

interface TilerRun {
  job: TilingJob;
  fileName: string;
  source: ByteSource;
  writeTile(address: TileAddress, image: Uint8Array): Promise<void>;
}

function connectPage(tiler: Tiler, functions: HostFunctions, onTerminated: () => void): TilerPage {
  let receiveMessage: (text: string) => void = noop;
  const page = tiler.openPage({ onMessage: (text) => receiveMessage(text), onTerminated });
  createBirpc(functions, {
    ...CHANNEL_OPTIONS,
    post: (text) => page.postMessage(text),
    on(listener) {
      receiveMessage = listener;
    },
  });
  return page;
}

/** Serves the tiler's page until it ends. No read or write runs after the promise has settled. */
export async function runTiler(
  tiler: Tiler,
  { job, fileName, source, writeTile }: TilerRun,
  control: TaskControl,
): Promise<void> {
  throwIfCancelled(control);
  const enqueue = pLimit(1);
  let isOpen = true;
  let page: TilerPage | undefined;

  const completion = new Promise<void>((resolve, reject) => {
    async function serveCall<Result>(run: () => Promise<Result>): Promise<Result> {
      try {
        return await enqueue(() =>
          isOpen ? run() : Promise.reject(new Error('The page is closed')),
        );
      } catch (error) {
        reject(error);
        throw error;
      }
    }
    const functions: HostFunctions = {
      getJob: () => Promise.resolve(job),
      readBase64: (byteOffset, byteCount) =>
        serveCall(async () => toBase64(await source.readBytes(byteOffset, byteCount))),
      writeTile: (address, imageBase64) =>
        serveCall(() => writeTile(address, fromBase64(imageBase64))),
      setProgress: (fraction) => control.onProgress?.(fraction),
      completeJob: () => resolve(),
      failJob: (message) => reject(toDamagedFileError(fileName, message)),
    };
    control.signal?.addEventListener('abort', () => resolve());
    page = connectPage(tiler, functions, () =>
      reject(new AppError('rasters.errors.terminated', 'The tiler process was terminated')),
    );
  });

  try {
    await completion;
    throwIfCancelled(control);
  } finally {
    isOpen = false;
    page?.close();
    await enqueue(noop);
  }
}
