import noop from 'lodash/noop';

import { toWriteError } from '@/domain/errors/writeError';
import { deleteProject } from '@/services/projects/deleteProject';
import type { ServiceContext } from '@/services/ServiceContext';
import type { TaskControl } from '@/services/tasks/taskControl';
import { getLayerFilePath } from '@/storage/paths';
import { SNAPSHOT_PAGE_SIZE } from '@/storage/snapshot/snapshotQueries';
import { PROJECT_TABLE_NAMES, PROJECT_TABLES } from '@/storage/snapshot/snapshotTables';
import { createSnapshotWriter, type SnapshotWriter } from '@/storage/snapshot/snapshotWriter';
import type { FeatureRecord } from '@/storage/snapshot/types';

import { createSnapshotProgress } from './snapshotProgress';
import { FEATURE_STATUSES, type ProjectSnapshot } from './ProjectSnapshot';

interface InsertOptions {
  control: TaskControl;
  /** Copies or moves one of the snapshot's files. */
  transferFile(sourcePath: string, targetPath: string): Promise<void>;
}

async function insertContent(
  { database }: ServiceContext,
  snapshot: ProjectSnapshot,
  writer: SnapshotWriter,
  options: InsertOptions,
): Promise<void> {
  const progress = createSnapshotProgress(snapshot, options.control);
  for (const status of FEATURE_STATUSES) {
    for (const layer of snapshot.header.layers) {
      // An archive gives a few records at a time, and each commit waits for the disk.
      const pendingRecords: FeatureRecord[] = [];
      const commitRecords = (): Promise<void> =>
        database.write((transaction) =>
          writer.insertFeatures(transaction, layer.id, pendingRecords.splice(0)),
        );
      await snapshot.visitFeatures(layer, status, async (records) => {
        pendingRecords.push(...records);
        if (pendingRecords.length >= SNAPSHOT_PAGE_SIZE) await commitRecords();
        await progress.addFeatures(records.length);
      });
      if (pendingRecords.length > 0) await commitRecords();
    }
  }
  for (const tableName of PROJECT_TABLE_NAMES) {
    await snapshot.visitRows(tableName, async (rows) => {
      await database.write((transaction) =>
        writer.insertTableRows(transaction, PROJECT_TABLES[tableName], rows),
      );
      await progress.addBytes(0);
    });
  }
  for (const file of snapshot.layerFiles) {
    await options.transferFile(
      file.path,
      getLayerFilePath(writer.getNewId(file.layerId), file.name),
    );
    await progress.addBytes(file.sizeBytes);
  }
}

/**
 * Adds the snapshot as a new project, which is hidden until it is complete. Returns the function
 * that gives the new id of the project or of a layer.
 */
export async function insertSnapshot(
  context: ServiceContext,
  snapshot: ProjectSnapshot,
  options: InsertOptions,
): Promise<SnapshotWriter['getNewId']> {
  const writer = createSnapshotWriter(snapshot.header);
  await context.database.write(writer.insertHeader);
  try {
    await insertContent(context, snapshot, writer, options);
    await context.database.write(writer.publishProject);
    return writer.getNewId;
  } catch (error) {
    // If this fails too, as on a full disk, the project stays hidden and start-up deletes it.
    await deleteProject(context, writer.getNewId(snapshot.header.project.id)).catch(noop);
    throw toWriteError(error);
  }
}
