import { useEffect, useState } from 'react';

import type { Notice } from '@/formats/notices';
import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/platform/files';
import { discardSource, type ImportSource, stageFiles } from '@/services/import/stageFiles';
import { type StoredFile, storeSourceFiles, toPickedFiles } from '@/services/import/storedFiles';
import type { ImportResult } from '@/services/import/types';

interface ImportQueue {
  source: ImportSource;
  isStored: boolean;
  fileIndex: number;
}

export interface ImportSession {
  staging: LongTask<PickedFile[], ImportSource>;
  /** The file in the preview, or `null` before the first and after the last. */
  currentFile: { path: string; number: number; total: number; sourceWarnings: Notice[] } | null;
  results: ImportResult[];
  pickFiles: () => void;
  openStoredFile: (file: StoredFile) => void;
  /** Moves on to the next file. `result` is `null` when the user skipped this one. */
  finishFile: (result: ImportResult | null) => Promise<void>;
  clearResults: () => void;
}

/** Takes the user through the files of one selection, and deletes their temporary copies. */
export function useImportSession(): ImportSession {
  const services = useServices();
  const [queue, setQueue] = useState<ImportQueue | null>(null);
  const [results, setResults] = useState<ImportResult[]>([]);
  const staging = useLongTask(stageFiles, { showsErrorToast: false });
  const picking = useServiceMutation(({ platform }) =>
    platform.fileDialogs.pickFiles({ allowsMultiple: true }),
  );

  const source = queue?.source;
  useEffect(() => {
    if (!source) {
      return undefined;
    }
    return () => void discardSource(services, source);
  }, [services, source]);

  function openFiles(pickedFiles: PickedFile[], isStored: boolean): void {
    if (pickedFiles.length > 0) {
      staging.run(pickedFiles, (staged) => setQueue({ source: staged, isStored, fileIndex: 0 }));
    }
  }

  async function finishFile(result: ImportResult | null): Promise<void> {
    if (!queue) return;
    const allResults = result ? [...results, result] : results;
    const fileIndex = queue.fileIndex + 1;
    setResults(allResults);
    setQueue({ ...queue, fileIndex });
    if (fileIndex < queue.source.paths.length) return;
    if (allResults.length > 0 && !queue.isStored) {
      // The import has committed, so a failure to keep a copy must not be reported as its failure.
      await storeSourceFiles(services, queue.source).catch(console.warn);
    }
    setQueue(null);
  }

  const path = queue?.source.paths[queue.fileIndex];
  return {
    staging,
    currentFile:
      queue && path
        ? {
            path,
            number: queue.fileIndex + 1,
            total: queue.source.paths.length,
            sourceWarnings: queue.source.warnings,
          }
        : null,
    results,
    pickFiles: () => picking.run(undefined, (pickedFiles) => openFiles(pickedFiles, false)),
    openStoredFile: (file) => openFiles(toPickedFiles(services, file), true),
    finishFile,
    clearResults: () => setResults([]),
  };
}
