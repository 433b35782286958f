import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileDialogs, FileStore, PickedFile } from '@/platform/files';

/** A file that left the app, with its content at that moment. */
export interface DeliveredFile {
  name: string;
  path: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface NodeFileDialogs extends FileDialogs {
  sharedFiles: DeliveredFile[];
  savedFiles: DeliveredFile[];
  /** Sets the result of the next `pickFiles`. Without it, the user cancels. */
  setNextPickedFiles(files: { name: string; content: string | Uint8Array }[]): void;
}

/** Picked files are written under `cacheDirectory`, as the system picker does. */
export function createNodeFileDialogs(files: FileStore, cacheDirectory: string): NodeFileDialogs {
  const sharedFiles: DeliveredFile[] = [];
  const savedFiles: DeliveredFile[] = [];
  let nextPickedFiles: PickedFile[] = [];

  async function readDeliveredFile(path: string, mimeType: string): Promise<DeliveredFile> {
    return { name: basename(path), path, mimeType, bytes: await files.readBytes(path) };
  }

  return {
    sharedFiles,
    savedFiles,
    setNextPickedFiles(pickedFiles) {
      mkdirSync(cacheDirectory, { recursive: true });
      const pickDirectory = mkdtempSync(join(cacheDirectory, 'pick-'));
      nextPickedFiles = pickedFiles.map(({ name, content }, fileIndex) => {
        // On a phone, the name in the URI is generated too.
        const absolutePath = join(pickDirectory, String(fileIndex));
        writeFileSync(absolutePath, content);
        const uri = pathToFileURL(absolutePath).href;
        return { name, sizeBytes: Buffer.byteLength(content), uri };
      });
    },
    pickFiles: async () => nextPickedFiles.splice(0),
    async shareFile(path, mimeType) {
      sharedFiles.push(await readDeliveredFile(path, mimeType));
    },
    async saveToDirectory(path, mimeType) {
      savedFiles.push(await readDeliveredFile(path, mimeType));
      return 'saved';
    },
  };
}
