import floor from 'lodash/floor';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/domain/errors/AppError';
import type { Layer } from '@/domain/layers/types';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import { getProject } from '@/storage/projects/projectRepository';

import { importRaster } from './importRaster';
import type { RasterImportRequest, StagedFile } from './types';

export interface RasterImportJob {
  /** The path of the staged raster, which identifies the job. */
  path: string;
  projectId: string;
  fileName: string;
  progressFraction: number;
  cancel(): void;
}

export interface RasterImportService {
  store: StoreApi<{ jobs: RasterImportJob[] }>;
  /** Queues an import, which continues when its screen closes. A repeated call joins the first. */
  startImport(request: RasterImportRequest): Promise<Layer>;
  /** Deletes a staged raster, unless an import is using it. */
  discardRaster(raster: StagedFile): Promise<void>;
  dispose(): Promise<void>;
}

export function createRasterImportService(context: ServiceContext): RasterImportService {
  const store = createStore<{ jobs: RasterImportJob[] }>(() => ({ jobs: [] }));
  // One import may use most of the memory that the system allows.
  const enqueue = pLimit(1);

  function setProgress(path: string, fraction: number): void {
    const progressFraction = floor(fraction, 2);
    const { jobs } = store.getState();
    if (jobs.some((job) => job.path === path && job.progressFraction !== progressFraction)) {
      store.setState({
        jobs: jobs.map((job) => (job.path === path ? { ...job, progressFraction } : job)),
      });
    }
  }

  async function startImport(request: RasterImportRequest): Promise<Layer> {
    const { path, fileName } = request.raster;
    const abortController = new AbortController();
    const cancel = (): void => abortController.abort();
    const job = { path, projectId: request.projectId, fileName, progressFraction: 0, cancel };
    store.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
    // Both systems suspend a web view once the screen turns off.
    const releaseScreen = context.platform.system.keepScreenAwake();
    try {
      return await enqueue(() =>
        importRaster(context, request, {
          signal: abortController.signal,
          onProgress: (fraction) => setProgress(path, fraction),
        }),
      );
    } finally {
      releaseScreen();
      store.setState(({ jobs }) => ({ jobs: jobs.filter((other) => other.path !== path) }));
    }
  }

  async function cancelJobOfDeletedProject({ projectId, cancel }: RasterImportJob): Promise<void> {
    try {
      await context.database.read((session) => getProject(session, projectId));
    } catch (error) {
      if (hasErrorCode(error, 'common.errors.notFound')) {
        cancel();
      }
    }
  }

  const unsubscribe = context.database.subscribeToChanges((topics) => {
    if (topics.has('projects')) {
      store.getState().jobs.forEach((job) => void cancelJobOfDeletedProject(job));
    }
  });

  return {
    store,
    startImport: memoize(startImport, ({ raster }) => raster.path),
    async discardRaster({ path }) {
      if (!store.getState().jobs.some((job) => job.path === path)) {
        await deleteUnusedFiles(context, [path]);
      }
    },
    async dispose() {
      unsubscribe();
      store.getState().jobs.forEach((job) => job.cancel());
      await enqueue(noop);
    },
  };
}
