import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type BrowserFileDialogs, downloadFile } from '../createBrowserFileDialogs';

interface ShareSheetProps {
  fileDialogs: BrowserFileDialogs;
}

/** Stands in for the system's share sheet. */
export function ShareSheet({ fileDialogs }: ShareSheetProps): ReactElement | null {
  const { shareRequest } = useStore(fileDialogs.store);
  if (!shareRequest) {
    return null;
  }
  const { file, close } = shareRequest;

  function handleDownload(): void {
    downloadFile(file);
    close();
  }

  return (
    <div className="system-backdrop">
      <section className="system-sheet controls" role="dialog" aria-label="Share sheet">
        <p>Share · {Math.ceil((file.sizeBytes ?? 0) / 1000)} kB</p>
        <h2>{file.name}</h2>
        <div className="control-row">
          <button onClick={() => close()}>Dismiss</button>
          <button className="primary" onClick={handleDownload}>
            Download
          </button>
        </div>
      </section>
    </div>
  );
}
