import sumBy from 'lodash/sumBy';

import { removeWmsCredentials } from '@/domain/backgrounds/wmsRequests';
import { toWriteError } from '@/domain/errors/writeError';
import { canHoldFeatures } from '@/domain/layers/canHoldFeatures';
import { assertFreeSpace } from '@/formats/errors';
import { writeFeatureCollection } from '@/formats/geojson/geojsonWriter';
import {
  ARCHIVE_EXTENSION,
  ARCHIVE_FORMAT_NAME,
  ARCHIVE_VERSION,
  GEOID_ENTRY_NAME,
  getFeaturesEntryName,
  getFilesDirectoryName,
  getTableEntryName,
  MANIFEST_ENTRY_NAME,
} from '@/formats/jalon/archiveLayout';
import { writeText } from '@/formats/shared/bytes';
import { toSafeBaseName } from '@/formats/shared/fileNames';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import { assertZipLimits, writeZip, type ZipWriter } from '@/formats/zip/writeZip';
import type { FileStore } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import { getFileSizeBytes } from '@/services/files/getFileSizeBytes';
import { GEOIDS_DIRECTORY } from '@/services/geodesy/loadGeoid';
import type { ServiceContext } from '@/services/ServiceContext';
import type { TaskControl } from '@/services/tasks/taskControl';
import { TEMPORARY_DIRECTORY } from '@/storage/paths';
import { PROJECT_TABLE_NAMES } from '@/storage/snapshot/snapshotTables';

import { type Manifest, toArchiveFeature } from './archiveSchemas';
import { FEATURE_STATUSES, type ProjectSnapshot } from './ProjectSnapshot';
import { readStoredSnapshot } from './readStoredSnapshot';
import { createSnapshotProgress, type SnapshotProgress } from './snapshotProgress';

export interface ArchiveRequest {
  projectId: string;
  includesRasters: boolean;
}

export interface WrittenArchive {
  projectId: string;
  path: string;
  sizeBytes: number;
  featureCount: number;
  createdAt: string;
}

interface ArchiveJob {
  zip: ZipWriter;
  snapshot: ProjectSnapshot;
  manifest: Manifest;
  progress: SnapshotProgress;
}

function createManifest({ header }: ProjectSnapshot): Manifest {
  const allocateName = createNameAllocator();
  const layers = header.layers.map((layer) => ({
    ...removeWmsCredentials(layer),
    baseName: allocateName(toSafeBaseName(layer.name)),
  }));
  return { createdAt: new Date().toISOString(), ...header, layers };
}

async function addFeatureEntries({ zip, snapshot, manifest, progress }: ArchiveJob): Promise<void> {
  for (const layer of manifest.layers.filter(canHoldFeatures)) {
    for (const status of FEATURE_STATUSES) {
      await zip.addEntry(getFeaturesEntryName(layer.baseName, status), (sink) =>
        writeFeatureCollection(sink, { name: layer.name }, (writeFeatures) =>
          snapshot.visitFeatures(layer, status, async (records) => {
            await writeFeatures(records.map(toArchiveFeature));
            await progress.addFeatures(records.length);
          }),
        ),
      );
    }
  }
}

async function addTableEntries({ zip, snapshot, progress }: ArchiveJob): Promise<void> {
  for (const tableName of PROJECT_TABLE_NAMES) {
    await zip.addEntry(getTableEntryName(tableName), (sink) =>
      snapshot.visitRows(tableName, async (rows) => {
        await writeText(sink, rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
        await progress.addBytes(0);
      }),
    );
  }
}

async function addFileEntries(
  { zip, snapshot, manifest, progress }: ArchiveJob,
  files: FileStore,
): Promise<void> {
  function addFile(entryName: string, path: string): Promise<void> {
    return files.readFile(path, (source) => zip.addFile(entryName, source, progress.addBytes));
  }

  for (const layer of manifest.layers) {
    for (const file of snapshot.layerFiles.filter(({ layerId }) => layerId === layer.id)) {
      await addFile(`${getFilesDirectoryName(layer.baseName)}/${file.name}`, file.path);
    }
  }
  const importedGeoids = await files.listDirectory(GEOIDS_DIRECTORY);
  const geoidFile = importedGeoids.find(({ name }) => name === manifest.project.geoidId);
  if (geoidFile) {
    await addFile(GEOID_ENTRY_NAME, geoidFile.path);
  }
}

/** Writes the whole project to a temporary `.jalon` file, which replaces its previous one. */
export async function writeArchive(
  context: ServiceContext,
  request: ArchiveRequest,
  control: TaskControl = {},
): Promise<WrittenArchive> {
  const { files } = context.platform;
  const outputDirectory = `${TEMPORARY_DIRECTORY}/archives/${request.projectId}`;
  await deleteUnusedFiles(context, [outputDirectory]);
  const snapshot = await readStoredSnapshot(context, request.projectId, request);
  const fileBytes = sumBy(snapshot.layerFiles, 'sizeBytes');
  assertZipLimits(snapshot.layerFiles.length, fileBytes);
  assertFreeSpace(fileBytes, await files.getFreeBytes());

  const manifest = createManifest(snapshot);
  const manifestText = JSON.stringify(
    { format: ARCHIVE_FORMAT_NAME, version: ARCHIVE_VERSION, ...manifest },
    null,
    2,
  );
  const path = `${outputDirectory}/${toSafeBaseName(manifest.project.name)}.${ARCHIVE_EXTENSION}`;

  async function addEntries(zip: ZipWriter): Promise<void> {
    const job = { zip, snapshot, manifest, progress: createSnapshotProgress(snapshot, control) };
    await zip.addEntry(MANIFEST_ENTRY_NAME, (sink) => writeText(sink, manifestText));
    await addFeatureEntries(job);
    await addTableEntries(job);
    await addFileEntries(job, files);
  }

  try {
    await files.writeFile(path, (sink) => writeZip(sink, addEntries));
  } catch (error) {
    throw toWriteError(error);
  }
  const { featureCount, createdAt } = manifest;
  const sizeBytes = await getFileSizeBytes(files, path);
  return { projectId: request.projectId, path, sizeBytes, featureCount, createdAt };
}
