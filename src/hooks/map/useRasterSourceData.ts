import type { Layer } from '@/domain/layers/types';
import type { SourceData } from '@/domain/map/types';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { getLayerFilePath } from '@/storage/paths';

/** Returns `null` unless the file exists: the phone's map does not catch a failure to open it. */
export function useRasterSourceData({ id, sourceUri, rasterSummary }: Layer): SourceData | null {
  const { data: entry } = useServiceQuery({
    queryKey: ['rasterFile', id, sourceUri],
    topics: [],
    loadData: async ({ platform }) =>
      sourceUri === null ? null : platform.files.getEntry(getLayerFilePath(id, sourceUri)),
  });
  return entry && rasterSummary
    ? { type: 'mbtiles', path: entry.path, tileSizePx: rasterSummary.tileSizePx }
    : null;
}
