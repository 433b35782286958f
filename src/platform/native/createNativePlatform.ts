import type { Platform } from '@/platform/Platform';

import { createNativeFeedback } from './createNativeFeedback';
import { createNativeFileDialogs } from './createNativeFileDialogs';
import { createNativeFileStore } from './createNativeFileStore';
import { createNativeGeoidAssets } from './createNativeGeoidAssets';
import { createNativeLocation } from './createNativeLocation';
import { createNativeNetwork } from './createNativeNetwork';
import { createNativeSecretStore } from './createNativeSecretStore';
import { createNativeSqlEngine } from './createNativeSqlEngine';
import { createNativeSystem } from './createNativeSystem';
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
    transports: createNativeTransports(),
    bluetooth: createNativeBluetooth(),
    feedback: createNativeFeedback(),
    network: createNativeNetwork(),
    secrets: createNativeSecretStore(),
    system: createNativeSystem(),
  };
}
