import type { Feature } from '@/domain/features/types';
import type { Layer } from '@/domain/layers/types';
import type { FileEntry } from '@/platform/files';
import type { ProjectTableName } from '@/storage/snapshot/snapshotTables';
import type { FeatureRecord, Row, SnapshotHeader } from '@/storage/snapshot/types';

/** Saved features come first, because a draft may be the working copy of one. */
export const FEATURE_STATUSES = ['saved', 'draft'] as const;

/** A photo, a sketch or a raster. */
export interface SnapshotFile extends FileEntry {
  layerId: string;
}

/** A whole project, read page by page from the database or from an unpacked archive. */
export interface ProjectSnapshot {
  header: SnapshotHeader;
  layerFiles: SnapshotFile[];
  visitFeatures(
    layer: Layer,
    status: Feature['status'],
    visitPage: (records: FeatureRecord[]) => Promise<void>,
  ): Promise<void>;
  visitRows(tableName: ProjectTableName, visitPage: (rows: Row[]) => Promise<void>): Promise<void>;
}
