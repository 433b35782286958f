import type { FakeCamera } from '@dev/fakes/createFakeCamera';
import type { FakeInstruments } from '@dev/fakes/createFakeInstruments';
import { createFakeMapTiles, type FakeMapTiles } from '@dev/fakes/createFakeMap';
import { createFakeNetwork, type FakeNetwork } from '@dev/fakes/createFakeNetwork';
import { createFakeSecretStore } from '@dev/fakes/createFakeSecretStore';
import { createFakeSystem, type FakeSystem } from '@dev/fakes/createFakeSystem';
import {
  createWriteFaults,
  injectFileFaults,
  injectSqlFaults,
  type WriteFaults,
} from '@dev/fakes/writeFaults';
import { createSampleInstruments } from '@dev/scenarios/createSampleInstruments';

import type { Platform } from '@/platform/Platform';

import { type BrowserFeedback, createBrowserFeedback } from './createBrowserFeedback';
import { type BrowserFileDialogs, createBrowserFileDialogs } from './createBrowserFileDialogs';
import { type BrowserFileStore, createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserGeoidAssets } from './createBrowserGeoidAssets';
import { createBrowserPrinter } from './createBrowserPrinter';
import { createBrowserSqlEngine } from './createBrowserSqlEngine';
import { createBrowserTiler } from './createBrowserTiler';
import { createBrowserMapViews } from './map/createBrowserMapViews';
import { createBrowserCamera } from './media/createBrowserCamera';
import { createBrowserFormViews } from './media/createBrowserFormViews';
import { createBrowserImages } from './media/createBrowserImages';
import type { PreviewOptions } from './previewOptions';

/** Narrows each member to its stand-in, so that the simulator panel and Playwright can drive it. */
export interface BrowserPlatform extends Omit<Platform, keyof FakeInstruments>, FakeInstruments {
  writeFaults: WriteFaults;
  files: BrowserFileStore;
  fileDialogs: BrowserFileDialogs;
  camera: FakeCamera;
  mapTiles: FakeMapTiles;
  feedback: BrowserFeedback;
  network: FakeNetwork;
  system: FakeSystem;
}

export async function createBrowserPlatform({
  scenario,
  language,
}: PreviewOptions): Promise<BrowserPlatform> {
  const storageName = `jalon-${scenario}`;
  const writeFaults = createWriteFaults();
  const files = injectFileFaults(await createBrowserFileStore(storageName), writeFaults);
  const sql = injectSqlFaults(createBrowserSqlEngine(files, storageName), writeFaults);
  const fileDialogs = createBrowserFileDialogs(files);
  const network = createFakeNetwork((url, options) => fetch(url, options));
  network.setOnline(navigator.onLine);
  const mapTiles = createFakeMapTiles();
  const instruments = createSampleInstruments();
  return {
    ...instruments,
    writeFaults,
    sql,
    files,
    fileDialogs,
    geoidAssets: createBrowserGeoidAssets(),
    camera: createBrowserCamera(fileDialogs),
    images: createBrowserImages(files),
    formViews: createBrowserFormViews(),
    tiler: createBrowserTiler(),
    mapViews: createBrowserMapViews(sql, mapTiles, instruments.operator),
    mapTiles,
    printer: createBrowserPrinter(files),
    feedback: createBrowserFeedback(),
    network,
    secrets: createFakeSecretStore(),
    system: createFakeSystem({ languageTags: language ? [language] : [...navigator.languages] }),
  };
}
