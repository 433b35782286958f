import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { RasterImportJob } from '@/services/rasters/rasterImportService';

export function useRasterImportJobs(projectId: string): RasterImportJob[] {
  const jobs = useStore(useServices().rasterImport.store, (state) => state.jobs);
  return jobs.filter((job) => job.projectId === projectId);
}
