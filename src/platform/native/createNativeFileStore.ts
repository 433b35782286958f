import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileEntry, FileStore } from '@/platform/files';
import { createTemporaryPath } from '@/storage/paths';

import { getDocumentFile, getDocumentUri, prepareTargetFile } from './documentPaths';

/** `exists` is false for a `File` that names a directory, and for the reverse. */
function findNativeEntry(path: string): File | Directory | undefined {
  return [getDocumentFile(path), new Directory(getDocumentUri(path))].find((entry) => entry.exists);
}

function toFileEntry(path: string, nativeEntry: File | Directory): FileEntry {
  const { size, modificationTime } = nativeEntry.info();
  return {
    name: nativeEntry.name,
    path,
    isDirectory: nativeEntry instanceof Directory,
    sizeBytes: size ?? 0,
    modifiedAtMs: modificationTime ?? 0,
  };
}

async function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  task: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await task(handle);
  } finally {
    handle.close();
  }
}

async function moveFile(sourcePath: string, targetPath: string): Promise<void> {
  await getDocumentFile(sourcePath).move(prepareTargetFile(targetPath), { overwrite: true });
}

/** A full disk or a killed process never leaves a partial file at `path`. */
async function createFileAtomically<Result>(
  path: string,
  createContent: (temporaryFile: File) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = createTemporaryPath();
  try {
    const result = await createContent(prepareTargetFile(temporaryPath));
    await moveFile(temporaryPath, path);
    return result;
  } finally {
    findNativeEntry(temporaryPath)?.delete();
  }
}

function copyFromUri(sourceUri: string, targetPath: string): Promise<void> {
  return createFileAtomically(targetPath, (temporaryFile) =>
    new File(sourceUri).copy(temporaryFile),
  );
}

export function createNativeFileStore(): FileStore {
  return {
    async getEntry(path) {
      const nativeEntry = findNativeEntry(path);
      return nativeEntry ? toFileEntry(path, nativeEntry) : null;
    },
    async listDirectory(path) {
      const directory = new Directory(getDocumentUri(path));
      const children = directory.exists ? directory.list() : [];
      return children.map((child) => toFileEntry(`${path}/${child.name}`, child));
    },
    readBytes: async (path) => getDocumentFile(path).bytes(),
    readFile: (path, read) =>
      runWithHandle(getDocumentFile(path), FileMode.ReadOnly, (handle) =>
        read({
          sizeBytes: handle.size ?? 0,
          async readBytes(byteOffset, byteCount) {
            handle.offset = byteOffset;
            return handle.readBytes(byteCount);
          },
        }),
      ),
    writeFile: (path, write) =>
      createFileAtomically(path, (temporaryFile) => {
        // iOS opens a handle only on a file that exists.
        temporaryFile.create();
        return runWithHandle(temporaryFile, FileMode.WriteOnly, (handle) =>
          write({ writeBytes: async (bytes) => handle.writeBytes(bytes) }),
        );
      }),
    copyFile: (sourcePath, targetPath) => copyFromUri(getDocumentUri(sourcePath), targetPath),
    moveFile,
    copyFromUri,
    deleteEntry: async (path) => findNativeEntry(path)?.delete(),
    getUri: getDocumentUri,
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
