import sumBy from 'lodash/sumBy';

import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';

import type { ProjectSnapshot } from './ProjectSnapshot';

/** An estimate that only paces the progress bar. */
const BYTES_PER_FEATURE = 4000;

export interface SnapshotProgress {
  addFeatures(featureCount: number): Promise<void>;
  addBytes(byteCount: number): Promise<void>;
}

/** Each call reports progress, yields to the event loop and throws on cancellation. */
export function createSnapshotProgress(
  { header, layerFiles }: ProjectSnapshot,
  control: TaskControl,
): SnapshotProgress {
  const totalBytes = header.featureCount * BYTES_PER_FEATURE + sumBy(layerFiles, 'sizeBytes');
  let doneBytes = 0;

  function addBytes(byteCount: number): Promise<void> {
    doneBytes += byteCount;
    return reportProgress(control, doneBytes / Math.max(1, totalBytes, doneBytes));
  }

  return { addBytes, addFeatures: (featureCount) => addBytes(featureCount * BYTES_PER_FEATURE) };
}
