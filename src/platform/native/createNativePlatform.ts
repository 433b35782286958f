import type { Platform } from '@/platform/Platform';
import { TILER_PAGE_HTML } from '@/tiler/tilerPage.generated';

import { createNativeCamera } from './createNativeCamera';
import { createNativeFeedback } from './createNativeFeedback';
import { createNativeFileDialogs } from './createNativeFileDialogs';
import { createNativeFileStore } from './createNativeFileStore';
import { createNativeFormViews } from './createNativeFormViews';
import { createNativeGeoidAssets } from './createNativeGeoidAssets';
import { createNativeImages } from './createNativeImages';
import { createNativeLocation } from './createNativeLocation';
import { createNativeNetwork } from './createNativeNetwork';
import { createNativePrinter } from './createNativePrinter';
import { createNativeSecretStore } from './createNativeSecretStore';
import { createNativeSqlEngine } from './createNativeSqlEngine';
import { createNativeSystem } from './createNativeSystem';
import { createNativeTiler } from './createNativeTiler';
import { createNativeMapTiles } from './map/createNativeMapTiles';
import { nativeMapViews } from './map/nativeMapViews';
import { nativeBackgroundLocation } from './nativeBackgroundLocation';
import { nativeCompass } from './nativeCompass';
import { createNativeBluetooth } from './transports/createNativeBluetooth';
import { createNativeTransports } from './transports/createNativeTransports';

export function createNativePlatform(): Platform {
  const files = createNativeFileStore();
  return {
    sql: createNativeSqlEngine(),
    files,
    fileDialogs: createNativeFileDialogs(files),
    geoidAssets: createNativeGeoidAssets(),
    location: createNativeLocation(),
    backgroundLocation: nativeBackgroundLocation,
    compass: nativeCompass,
    transports: createNativeTransports(),
    bluetooth: createNativeBluetooth(),
    camera: createNativeCamera(),
    images: createNativeImages(files),
    formViews: createNativeFormViews(),
    mapViews: nativeMapViews,
    mapTiles: createNativeMapTiles(),
    tiler: createNativeTiler(TILER_PAGE_HTML),
    printer: createNativePrinter(files),
    feedback: createNativeFeedback(),
    network: createNativeNetwork(),
    secrets: createNativeSecretStore(),
    system: createNativeSystem(),
  };
}
