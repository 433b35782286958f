import { clear, createStore, delMany, entries, set } from 'idb-keyval';

import type { FileEntry, FileStore } from '@/platform/files';

export interface BrowserFileStore extends FileStore {
  deleteAllFiles(): Promise<void>;
}

/** Files in IndexedDB, by path. A directory exists for as long as it holds a file. */
export async function createBrowserFileStore(storageName: string): Promise<BrowserFileStore> {
  const objectStore = createStore(storageName, 'files');
  const filesByPath = new Map(await entries<string, File>(objectStore));
  const objectUrls = new WeakMap<File, string>();

  function requireFile(path: string): File {
    const file = filesByPath.get(path);
    if (!file) {
      throw new Error(`No file has path=${path}`);
    }
    return file;
  }

  function listDescendantPaths(directoryPath: string): string[] {
    return [...filesByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  function readEntry(path: string): FileEntry {
    const file = filesByPath.get(path);
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      path,
      isDirectory: !file,
      sizeBytes: file?.size ?? 0,
      modifiedAtMs: file?.lastModified ?? 0,
    };
  }

  async function storeFile(path: string, parts: BlobPart[]): Promise<void> {
    const file = new File(parts, path);
    await set(path, file, objectStore);
    filesByPath.set(path, file);
  }

  async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
    await storeFile(targetPath, [requireFile(sourcePath)]);
  }

  async function deleteEntry(path: string): Promise<void> {
    const deletedPaths = [path, ...listDescendantPaths(path)];
    await delMany(deletedPaths, objectStore);
    deletedPaths.forEach((deletedPath) => filesByPath.delete(deletedPath));
  }

  return {
    getEntry: async (path) =>
      filesByPath.has(path) || listDescendantPaths(path).length > 0 ? readEntry(path) : null,
    async listDirectory(path) {
      const childDepth = path.split('/').length + 1;
      const childPaths = listDescendantPaths(path).map((descendantPath) =>
        descendantPath.split('/', childDepth).join('/'),
      );
      return [...new Set(childPaths)].map(readEntry);
    },
    readBytes: async (path) => new Uint8Array(await requireFile(path).arrayBuffer()),
    async readFile(path, read) {
      const file = requireFile(path);
      return read({
        sizeBytes: file.size,
        readBytes: async (byteOffset, byteCount) =>
          new Uint8Array(await file.slice(byteOffset, byteOffset + byteCount).arrayBuffer()),
      });
    },
    async writeFile(path, write) {
      const parts: BlobPart[] = [];
      // The writer may reuse its buffer, so each chunk is copied.
      const result = await write({ writeBytes: async (bytes) => void parts.push(bytes.slice()) });
      await storeFile(path, parts);
      return result;
    },
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await deleteEntry(sourcePath);
    },
    async copyFromUri(sourceUri, targetPath) {
      const response = await fetch(sourceUri);
      await storeFile(targetPath, [await response.blob()]);
    },
    deleteEntry,
    getUri(path) {
      // As on a phone, a missing file fails when its URI is loaded, and not here.
      const file = filesByPath.get(path) ?? new File([], path);
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(file);
      objectUrls.set(file, objectUrl);
      return objectUrl;
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async deleteAllFiles() {
      await clear(objectStore);
      filesByPath.clear();
    },
  };
}
