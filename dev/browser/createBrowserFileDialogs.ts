import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileDialogs, FileStore, PickedFile } from '@/platform/files';

interface ShareRequest {
  file: PickedFile;
  close(): void;
}

export interface BrowserFileDialogs extends FileDialogs {
  /** What the stand-in share sheet shows. */
  store: StoreApi<{ shareRequest: ShareRequest | null }>;
}

export function downloadFile({ name, uri }: PickedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

function pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = allowsMultiple;
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          name: file.name,
          sizeBytes: file.size,
          uri: URL.createObjectURL(file),
        })),
      ),
    );
    input.click();
  });
}

export function createBrowserFileDialogs(files: FileStore): BrowserFileDialogs {
  const store: BrowserFileDialogs['store'] = createStore(() => ({
    shareRequest: null as ShareRequest | null,
  }));

  async function describeFile(path: string): Promise<PickedFile> {
    const entry = await files.getEntry(path);
    if (!entry) {
      throw new Error(`No file has path=${path}`);
    }
    return { name: entry.name, sizeBytes: entry.sizeBytes, uri: files.getUri(path) };
  }

  return {
    store,
    pickFiles,
    async shareFile(path) {
      const file = await describeFile(path);
      await new Promise<void>((close) => store.setState({ shareRequest: { file, close } }));
      store.setState({ shareRequest: null });
    },
    async saveToDirectory(path) {
      downloadFile(await describeFile(path));
      return 'saved';
    },
  };
}
