import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileEntry, FileStore } from '@/platform/files';
import { createTemporaryPath } from '@/storage/paths';

/** Real files under `rootDirectory`. The calls are synchronous, so they work under fake timers. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  function resolvePath(path: string): string {
    return join(rootDirectory, path);
  }

  function prepareTargetPath(path: string): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function readEntry(path: string): FileEntry {
    const stats = fs.statSync(resolvePath(path));
    return {
      name: basename(path),
      path,
      isDirectory: stats.isDirectory(),
      sizeBytes: stats.size,
      modifiedAtMs: stats.mtimeMs,
    };
  }

  return {
    getEntry: async (path) => (fs.existsSync(resolvePath(path)) ? readEntry(path) : null),
    async listDirectory(path) {
      const names = fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [];
      return names.map((name) => readEntry(join(path, name)));
    },
    readBytes: async (path) => new Uint8Array(fs.readFileSync(resolvePath(path))),
    async readFile(path, read) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      const sizeBytes = fs.fstatSync(descriptor).size;
      try {
        return await read({
          sizeBytes,
          async readBytes(byteOffset, byteCount) {
            const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, sizeBytes - byteOffset)));
            fs.readSync(descriptor, bytes, 0, bytes.length, byteOffset);
            return bytes;
          },
        });
      } finally {
        fs.closeSync(descriptor);
      }
    },
    async writeFile(path, write) {
      const temporaryPath = prepareTargetPath(createTemporaryPath());
      const descriptor = fs.openSync(temporaryPath, 'w');
      try {
        const result = await write({
          writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
        });
        fs.renameSync(temporaryPath, prepareTargetPath(path));
        return result;
      } finally {
        fs.closeSync(descriptor);
        fs.rmSync(temporaryPath, { force: true });
      }
    },
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(resolvePath(sourcePath), prepareTargetPath(targetPath)),
    moveFile: async (sourcePath, targetPath) =>
      fs.renameSync(resolvePath(sourcePath), prepareTargetPath(targetPath)),
    copyFromUri: async (sourceUri, targetPath) =>
      fs.copyFileSync(fileURLToPath(sourceUri), prepareTargetPath(targetPath)),
    deleteEntry: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    async getFreeBytes() {
      const stats = fs.statfsSync(rootDirectory);
      return stats.bavail * stats.bsize;
    },
  };
}
