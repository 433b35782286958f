import '@/platform/installTextDecoder';

import { join } from 'node:path';

import type { Platform } from '@/platform/Platform';

import { createFakeCamera, type FakeCamera } from './createFakeCamera';
import { createFakeFeedback, type FakeFeedback } from './createFakeFeedback';
import { createFakeFormViews, type FakeFormViews } from './createFakeFormViews';
import { createFakeImages } from './createFakeImages';
import { createFakeInstruments, type FakeInstruments } from './createFakeInstruments';
import { createFakeMapTiles, EMPTY_MAP_VIEWS, type FakeMapTiles } from './createFakeMap';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeSecretStore, type FakeSecretStore } from './createFakeSecretStore';
import { createFakeSystem, type FakeSystem, type FakeSystemOptions } from './createFakeSystem';
import { createFakeTiler, type FakeTiler } from './createFakeTiler';
import { createNodeFileDialogs, type NodeFileDialogs } from './createNodeFileDialogs';
import { createNodeFileStore } from './createNodeFileStore';
import { createNodeGeoidAssets } from './createNodeGeoidAssets';
import { createNodePrinter } from './createNodePrinter';
import { createNodeSqlEngine } from './createNodeSqlEngine';
import { fetchFromLoopback } from './fetchFromLoopback';
import {
  createWriteFaults,
  injectFileFaults,
  injectSqlFaults,
  type WriteFaults,
} from './writeFaults';

/** Narrows each member to its fake, so that a test can drive and observe it. */
export interface NodePlatform extends Omit<Platform, keyof FakeInstruments>, FakeInstruments {
  writeFaults: WriteFaults;
  fileDialogs: NodeFileDialogs;
  camera: FakeCamera;
  formViews: FakeFormViews;
  mapTiles: FakeMapTiles;
  tiler: FakeTiler;
  feedback: FakeFeedback;
  network: FakeNetwork;
  secrets: FakeSecretStore;
  system: FakeSystem;
}

/**
 * The platform of the tests and command-line tools: real SQLite and files under `rootDirectory`,
 * and fakes for the rest. It runs under plain Node, so it must not import react-native.
 */
export function createNodePlatform(
  rootDirectory: string,
  systemOptions: FakeSystemOptions = {},
): NodePlatform {
  const writeFaults = createWriteFaults();
  const files = injectFileFaults(createNodeFileStore(rootDirectory), writeFaults);
  return {
    ...createFakeInstruments(),
    writeFaults,
    sql: injectSqlFaults(createNodeSqlEngine(rootDirectory), writeFaults),
    files,
    fileDialogs: createNodeFileDialogs(files, join(rootDirectory, 'picker-cache')),
    geoidAssets: createNodeGeoidAssets(),
    camera: createFakeCamera(),
    images: createFakeImages(files),
    formViews: createFakeFormViews(),
    mapViews: EMPTY_MAP_VIEWS,
    mapTiles: createFakeMapTiles(),
    tiler: createFakeTiler(),
    printer: createNodePrinter(files),
    feedback: createFakeFeedback(),
    network: createFakeNetwork(fetchFromLoopback),
    secrets: createFakeSecretStore(),
    system: createFakeSystem(systemOptions),
  };
}
