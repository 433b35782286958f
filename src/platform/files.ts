export interface FileEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Random access to the bytes of a file. */
export interface ByteSource {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ByteSink {
  writeBytes(bytes: Uint8Array): Promise<void>;
}

/**
 * The app's private storage. Every path is relative to its root, uses `/` and is not URL-encoded.
 * Writing, copying and moving create the parent directories and replace an existing file.
 */
export interface FileStore {
  getEntry(path: string): Promise<FileEntry | null>;
  /** Returns the direct children, or an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<FileEntry[]>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Opens the file for the duration of `read`. */
  readFile<Result>(path: string, read: (source: ByteSource) => Promise<Result>): Promise<Result>;
  /** Writes under a temporary name and then moves the file. Nothing remains when `write` throws. */
  writeFile<Result>(path: string, write: (sink: ByteSink) => Promise<Result>): Promise<Result>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Copies a file that a picker, the camera or another native module returned. */
  copyFromUri(sourceUri: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deleteEntry(path: string): Promise<void>;
  /** Returns the URI from which the map or an image view loads the file. Never store it. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  /** Pass it to `FileStore.copyFromUri`. */
  uri: string;
}

/** The system dialogs that move files into and out of the app. */
export interface FileDialogs {
  /** Returns an empty list when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Opens the share sheet. The system does not report whether the user cancelled. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Copies the file into a directory that the user picks. */
  saveToDirectory(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}
