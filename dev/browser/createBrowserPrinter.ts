import { createFakePrinter } from '@dev/fakes/createFakePrinter';
import { Asset } from 'expo-asset';

import type { FileStore } from '@/platform/files';
import type { Printer } from '@/platform/printer';
import { fontAssets } from '@/theme/fontAssets';

import { fetchAssetBytes } from './fetchAssetBytes';

export function createBrowserPrinter(files: FileStore): Printer {
  return createFakePrinter(files, (name) => fetchAssetBytes(Asset.fromModule(fontAssets[name])));
}
