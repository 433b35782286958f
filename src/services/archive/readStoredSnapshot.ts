import chunk from 'lodash/chunk';

import type { ServiceContext } from '@/services/ServiceContext';
import { getLayerDirectory } from '@/storage/paths';
import {
  getSnapshotHeader,
  listFeatureRecords,
  listProjectRowIds,
  listRowsById,
  SNAPSHOT_PAGE_SIZE,
} from '@/storage/snapshot/snapshotQueries';
import { PROJECT_TABLES } from '@/storage/snapshot/snapshotTables';
import type { FeatureRecord } from '@/storage/snapshot/types';

import type { LayerFile, ProjectSnapshot } from './ProjectSnapshot';

export async function readStoredSnapshot(
  { database, platform }: ServiceContext,
  projectId: string,
  { includesRasters }: { includesRasters: boolean },
): Promise<ProjectSnapshot> {
  const header = await database.read((session) => getSnapshotHeader(session, projectId));
  const layers = header.layers.filter((layer) => includesRasters || layer.sourceType !== 'raster');

  const layerFiles: LayerFile[] = [];
  for (const { id: layerId } of layers) {
    const entries = await platform.files.listDirectory(getLayerDirectory(layerId));
    entries.forEach((entry) => layerFiles.push({ ...entry, layerId }));
  }

  return {
    header: { ...header, layers },
    layerFiles,
    async visitFeatures(layer, status, visitPage) {
      let records: FeatureRecord[] = [];
      do {
        const afterId = records.at(-1)?.id ?? 0;
        records = await database.read((session) =>
          listFeatureRecords(session, layer.id, status, afterId),
        );
        await visitPage(records);
      } while (records.length === SNAPSHOT_PAGE_SIZE);
    },
    async visitRows(tableName, visitPage) {
      const table = PROJECT_TABLES[tableName];
      const rowIds = await database.read((session) => listProjectRowIds(session, table, projectId));
      for (const pageRowIds of chunk(rowIds, SNAPSHOT_PAGE_SIZE)) {
        await visitPage(await database.read((session) => listRowsById(session, table, pageRowIds)));
      }
    },
  };
}
