import { concatenateBytes, createMemorySource } from '@/formats/raster/byteViews';
import type { FileStore } from '@/platform/files';

function rejectUnsupportedCall(): never {
  throw new Error('The memory file store implements only what readers and writers call');
}

/** Files for the format readers and writers on the standalone VM, which has no file system. */
export function createMemoryFileStore(): FileStore {
  const bytesByPath = new Map<string, Uint8Array>();

  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = bytesByPath.get(path);
    if (!bytes) {
      throw new Error(`No file has path=${path}`);
    }
    return bytes;
  }

  return {
    readBytes,
    listDirectory: async (directoryPath) =>
      [...bytesByPath]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directoryPath)
        .map(([path, bytes]) => ({
          name: path.slice(directoryPath.length + 1),
          path,
          isDirectory: false,
          sizeBytes: bytes.length,
          modifiedAtMs: 0,
        })),
    readFile: async (path, read) => read(createMemorySource(await readBytes(path))),
    async writeFile(path, write) {
      const chunks: Uint8Array[] = [];
      const result = await write({ writeBytes: async (bytes) => void chunks.push(bytes.slice()) });
      bytesByPath.set(path, concatenateBytes(chunks));
      return result;
    },
    deleteEntry: async (path) => void bytesByPath.delete(path),
    getFreeBytes: async () => Infinity,
    getEntry: rejectUnsupportedCall,
    copyFile: rejectUnsupportedCall,
    moveFile: rejectUnsupportedCall,
    copyFromUri: rejectUnsupportedCall,
    getUri: rejectUnsupportedCall,
  };
}
