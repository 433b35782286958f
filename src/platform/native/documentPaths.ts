import { Directory, File, Paths } from 'expo-file-system';

/**
 * Returns the URI of a `FileStore` path. expo-file-system's own joining leaves `[`, `]` and `|`
 * unencoded, and Android's `java.net.URI` rejects them.
 */
export function getDocumentUri(path: string): string {
  const rootUri = Paths.document.uri.replace(/\/$/, '');
  return [rootUri, ...path.split('/').map(encodeURIComponent)].join('/');
}

export function getDocumentFile(path: string): File {
  return new File(getDocumentUri(path));
}

/** Creates the parent directories, and not the file itself. */
export function prepareTargetFile(path: string): File {
  const parentPath = path.split('/').slice(0, -1).join('/');
  new Directory(getDocumentUri(parentPath)).create({ intermediates: true, idempotent: true });
  return getDocumentFile(path);
}
