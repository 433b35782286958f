import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileDialogs, FileStore } from '@/platform/files';
import { createTemporaryPath } from '@/storage/paths';

import { getDocumentFile } from './documentPaths';

// The codes of Android and iOS.
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) {
      return null;
    }
    throw error;
  }
}

/** Returns `fileName`, else `name (2).extension`, and so on. */
function findUnusedFileName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  let candidateName = fileName;
  for (let copyNumber = 2; usedNames.has(candidateName.toLowerCase()); copyNumber++) {
    candidateName = fileName.replace(/(\.[a-z]+)*$/i, ` (${copyNumber})$&`);
  }
  return candidateName;
}

export function createNativeFileDialogs(files: FileStore): FileDialogs {
  return {
    async pickFiles({ allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        // Most GIS formats have no registered MIME type.
        type: '*/*',
        multiple: allowsMultiple,
        // Android would copy on the main thread, which freezes the app for a large raster.
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      return (assets ?? []).map(({ name, size, uri }) => ({ name, sizeBytes: size ?? null, uri }));
    },
    shareFile: (path, mimeType) => shareAsync(files.getUri(path), { mimeType }),
    async saveToDirectory(path) {
      const directory = await pickDirectory();
      if (!directory) {
        return 'cancelled';
      }
      const sourceFile = getDocumentFile(path);
      const fileName = findUnusedFileName(directory, sourceFile.name);
      if (fileName === sourceFile.name) {
        await sourceFile.copy(directory);
        return 'saved';
      }
      // A copy into an Android document tree always takes the name of its source.
      const stagingDirectory = createTemporaryPath();
      try {
        await files.copyFile(path, `${stagingDirectory}/${fileName}`);
        await getDocumentFile(`${stagingDirectory}/${fileName}`).copy(directory);
        return 'saved';
      } finally {
        await files.deleteEntry(stagingDirectory);
      }
    },
  };
}
