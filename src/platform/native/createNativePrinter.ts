import { Asset } from 'expo-asset';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { FileStore } from '@/platform/files';
import type { Printer } from '@/platform/printer';
import { fontAssets } from '@/theme/fontAssets';

import { moveCachedFile } from './moveCachedFile';
import { readAssetBytes } from './readAssetBytes';

export function createNativePrinter(files: FileStore): Printer {
  return {
    repeatsTableHeaders: Platform.OS === 'android',
    readFontBytes: (name) => readAssetBytes(Asset.fromModule(fontAssets[name])),
    async printDocument(html, { widthPt, heightPt, marginPt }, basePath) {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android's web view otherwise applies the font size of the system settings.
        textZoom: 100,
      });
      const path = `${basePath}.pdf`;
      await moveCachedFile(files, uri, path);
      return { path, mimeType: 'application/pdf' };
    },
  };
}
