import { useEffect, useMemo, useState } from 'react';

import type { Project } from '@/domain/projects/types';
import { useCoarseCoordinate } from '@/hooks/position/usePosition';
import { type LongTask, useLongTask } from '@/hooks/useLongTask';
import { checkPlacement, type Placement } from '@/services/import/checkPlacement';
import { type FileImport, importFile } from '@/services/import/importFile';
import { previewFile } from '@/services/import/previewFile';
import {
  DEFAULT_IMPORT_CHOICES,
  type ImportChoices,
  type ImportPreview,
  type ImportResult,
} from '@/services/import/types';

interface FileImportState {
  reading: Pick<LongTask<unknown>, 'isPending' | 'progressFraction' | 'error'>;
  /** The previous preview stays while a change of options reads the file again. */
  preview: ImportPreview | null;
  placement: Placement | null;
  choices: ImportChoices;
  updateChoices: (changes: Partial<ImportChoices>) => void;
  importing: LongTask<FileImport, ImportResult>;
}

export function useFileImport(project: Project, path: string): FileImportState {
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const reading = useLongTask(previewFile, { showsErrorToast: false });
  const importing = useLongTask(importFile, { showsErrorToast: false });
  const position = useCoarseCoordinate();

  const readPreview = reading.run;
  useEffect(() => {
    readPreview({ path, options: choices.readOptions }, setPreview);
  }, [readPreview, path, choices.readOptions]);

  const placement = useMemo(
    () =>
      checkPlacement(preview?.layers ?? [], choices, { projectCrsCode: project.crsCode, position }),
    [preview, choices, project.crsCode, position],
  );

  return {
    reading,
    preview,
    placement,
    choices,
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    importing,
  };
}
