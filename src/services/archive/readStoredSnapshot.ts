import chunk from 'lodash/chunk';

import { AppError } from '@/domain/errors/AppError';
import type { Project } from '@/domain/projects/types';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SqlSession } from '@/storage/Database';
import { getLayerDirectory } from '@/storage/paths';
import { getProject } from '@/storage/projects/projectRepository';
import {
  getSnapshotHeader,
  listFeatureRecords,
  listProjectRowIds,
  listRowsById,
  SNAPSHOT_PAGE_SIZE,
} from '@/storage/snapshot/snapshotQueries';
import {
  PROJECT_TABLE_NAMES,
  PROJECT_TABLES,
  type ProjectTableName,
} from '@/storage/snapshot/snapshotTables';
import type { FeatureRecord, Row, SnapshotHeader } from '@/storage/snapshot/types';

import type { SnapshotFile, ProjectSnapshot } from './ProjectSnapshot';

interface SnapshotIndex {
  header: SnapshotHeader;
  rowIdsByTableName: Map<ProjectTableName, number[]>;
  /** Read with the row ids, so that the totals of a running track match its listed points. */
  trackRows: Row[];
}

async function readSnapshotIndex(session: SqlSession, projectId: string): Promise<SnapshotIndex> {
  const rowIdsByTableName = new Map<ProjectTableName, number[]>();
  for (const tableName of PROJECT_TABLE_NAMES) {
    const rowIds = await listProjectRowIds(session, PROJECT_TABLES[tableName], projectId);
    rowIdsByTableName.set(tableName, rowIds);
  }
  const trackRowIds = rowIdsByTableName.get('tracks') ?? [];
  return {
    header: await getSnapshotHeader(session, projectId),
    rowIdsByTableName,
    trackRows: await listRowsById(session, PROJECT_TABLES.tracks, trackRowIds),
  };
}

/** A draft that is saved between two pages would be listed neither as saved nor as a draft. */
async function assertProjectUnchanged(session: SqlSession, project: Project): Promise<void> {
  const { updatedAt } = await getProject(session, project.id);
  if (updatedAt !== project.updatedAt) {
    const message = `updatedAt=${updatedAt} differs from ${project.updatedAt}`;
    throw new AppError('archive.errors.projectChanged', message);
  }
}

export async function readStoredSnapshot(
  { database, platform }: ServiceContext,
  projectId: string,
  { includesRasters }: { includesRasters: boolean },
): Promise<ProjectSnapshot> {
  const { header, rowIdsByTableName, trackRows } = await database.read((session) =>
    readSnapshotIndex(session, projectId),
  );
  const layers = header.layers.filter((layer) => includesRasters || layer.sourceType !== 'raster');

  const layerFiles: SnapshotFile[] = [];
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
        records = await database.read(async (session) => {
          await assertProjectUnchanged(session, header.project);
          return listFeatureRecords(session, layer.id, status, afterId);
        });
        await visitPage(records);
      } while (records.length === SNAPSHOT_PAGE_SIZE);
    },
    async visitRows(tableName, visitPage) {
      if (tableName === 'tracks') {
        return visitPage(trackRows);
      }
      const table = PROJECT_TABLES[tableName];
      for (const pageRowIds of chunk(rowIdsByTableName.get(tableName), SNAPSHOT_PAGE_SIZE)) {
        await visitPage(await database.read((session) => listRowsById(session, table, pageRowIds)));
      }
    },
  };
}
