import uniqueId from 'lodash/uniqueId';
import type { StoreApi } from 'zustand/vanilla';

import {
  buildCenterTileUrl,
  findTileSource,
  planViewportImage,
  type TileSource,
} from '@/domain/backgrounds/onlineSources';
import type { WmsLogin, WmsSource } from '@/domain/backgrounds/types';
import { buildWmsImageUrl, findWmsCrs, findWmsSource } from '@/domain/backgrounds/wmsRequests';
import type { Layer } from '@/domain/layers/types';
import type { MapViewport, SourceDescription } from '@/domain/map/types';
import { assertImage } from '@/formats/wms/wmsDocuments';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { MapState } from '@/services/map/mapController';
import type { ServiceContext } from '@/services/ServiceContext';
import { isCancellation, throwIfCancelled } from '@/services/tasks/taskControl';
import { createTemporaryPath } from '@/storage/paths';

import { fetchBytes, getRequestHeaders } from './fetchBytes';
import { readWmsLogin } from './wmsLogins';

export interface BackgroundStatus {
  source?: Pick<SourceDescription, 'id' | 'data'>;
  error?: unknown;
}

interface LoadRequest {
  layer: Layer;
  mapStore: StoreApi<MapState>;
  /** Stops the loader. */
  signal: AbortSignal;
  onChange: (changes: BackgroundStatus) => void;
}

interface Loader extends LoadRequest {
  context: ServiceContext;
  sourceId: string;
  login: WmsLogin | null;
}

const MIN_PROBE_INTERVAL_MS = 10_000;

async function fetchImage(
  { context, login }: Loader,
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const bytes = await fetchBytes(context.platform, url, { login, signal });
  assertImage(bytes);
  return bytes;
}

function reportOutcome({ onChange }: Loader, task: Promise<unknown>): void {
  task.then(
    () => onChange({ error: null }),
    (error: unknown) => isCancellation(error) || onChange({ error }),
  );
}

/** Calls `listener` with the current viewport if there is one, and then with each new one. */
function watchViewport(
  { mapStore, signal }: Loader,
  listener: (viewport: MapViewport) => void,
): void {
  const unsubscribe = mapStore.subscribe(({ viewport }, previous) => {
    if (viewport && viewport !== previous.viewport) listener(viewport);
  });
  signal.addEventListener('abort', unsubscribe);
  const { viewport } = mapStore.getState();
  if (viewport) listener(viewport);
}

/** The map reports no readable cause, and nothing for HTTP 404, so one tile is fetched again. */
function probeTiles(loader: Loader, tileSource: TileSource): void {
  let lastProbeTimeMs = -Infinity;

  function probeCenterTile(): void {
    if (Date.now() - lastProbeTimeMs >= MIN_PROBE_INTERVAL_MS) {
      lastProbeTimeMs = Date.now();
      const url = buildCenterTileUrl(tileSource, loader.mapStore.getState().camera);
      reportOutcome(loader, fetchImage(loader, url, loader.signal));
    }
  }

  const unsubscribe = loader.context.platform.mapTiles.subscribeToSourceErrors((sourceId) => {
    if (sourceId === loader.sourceId) probeCenterTile();
  });
  loader.signal.addEventListener('abort', unsubscribe);
  if (loader.layer.sourceType === 'wms') probeCenterTile();
}

function loadTiles(loader: Loader, tileSource: TileSource): void {
  const { platform } = loader.context;
  const urlPrefix = tileSource.urlTemplate.replace(/\{.*/, '');
  for (const [name, value] of Object.entries(getRequestHeaders(platform, loader.login))) {
    const id = `${loader.sourceId}-${name}`;
    platform.mapTiles.setRequestHeader({ id, urlPrefix, name, value });
    loader.signal.addEventListener('abort', () => platform.mapTiles.removeRequestHeader(id));
  }
  loader.onChange({ source: { id: loader.sourceId, data: tileSource } });
  probeTiles(loader, tileSource);
}

/** Downloads one image for each viewport, from a server that has no Web Mercator. */
function loadImages(loader: Loader, wmsSource: WmsSource): void {
  const { context, mapStore, sourceId } = loader;
  const { files } = context.platform;
  const crs = findWmsCrs(wmsSource.crsCode);
  const imagePaths: string[] = [];
  let requestController = new AbortController();

  async function loadImage(viewport: MapViewport, signal: AbortSignal): Promise<void> {
    if (!crs) throw new Error(`Unknown crsCode=${wmsSource.crsCode}`);
    const { bounds, size, corners } = planViewportImage(
      crs,
      viewport.bounds,
      mapStore.getState().size,
    );
    const bytes = await fetchImage(loader, buildWmsImageUrl(wmsSource, bounds, size), signal);
    const path = `${createTemporaryPath()}.${wmsSource.format === 'image/jpeg' ? 'jpg' : 'png'}`;
    await files.writeFile(path, (sink) => sink.writeBytes(bytes));
    imagePaths.push(path);
    throwIfCancelled({ signal });
    loader.onChange({
      source: { id: sourceId, data: { type: 'image', uri: files.getUri(path), corners } },
    });
    // The map may still be reading the previous image.
    await deleteUnusedFiles(context, imagePaths.splice(0, imagePaths.length - 2));
  }

  loader.signal.addEventListener('abort', () => requestController.abort());
  watchViewport(loader, (viewport) => {
    requestController.abort();
    requestController = new AbortController();
    reportOutcome(loader, loadImage(viewport, requestController.signal));
  });
}

/** Supplies the map source of one online background, and the cause when it fails. */
export async function startBackgroundLoader(
  context: ServiceContext,
  request: LoadRequest,
): Promise<void> {
  const tileSource = findTileSource(request.layer);
  const wmsSource = findWmsSource(request.layer);
  const login = wmsSource ? await readWmsLogin(context, wmsSource) : null;
  throwIfCancelled(request);

  const loader = { ...request, context, login, sourceId: uniqueId('background-') };
  if (tileSource) loadTiles(loader, tileSource);
  else if (wmsSource) loadImages(loader, wmsSource);
}
