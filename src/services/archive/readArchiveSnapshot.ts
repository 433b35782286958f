import { canHoldFeatures } from '@/domain/layers/canHoldFeatures';
import { createDamagedFileError } from '@/formats/errors';
import { readGeoJsonDocument } from '@/formats/geojson/geojsonDocument';
import {
  getFeaturesEntryName,
  getFilesDirectoryName,
  getTableEntryName,
} from '@/formats/jalon/archiveLayout';
import { parseArchiveContent } from '@/formats/jalon/readManifest';
import { visitTextChunks } from '@/formats/shared/textChunks';
import type { ByteSource, FileStore } from '@/platform/files';
import { PROJECT_TABLES } from '@/storage/snapshot/snapshotTables';

import { createRowSchema, featureSchema, type Manifest } from './archiveSchemas';
import type { ProjectSnapshot, SnapshotFile } from './ProjectSnapshot';

interface UnpackedArchive {
  /** Names the archive in errors. */
  archivePath: string;
  directory: string;
  manifest: Manifest;
}

export async function readArchiveSnapshot(
  files: FileStore,
  { archivePath, directory, manifest }: UnpackedArchive,
): Promise<ProjectSnapshot> {
  const baseNamesByLayerId = new Map(manifest.layers.map((layer) => [layer.id, layer.baseName]));
  const layerFiles: SnapshotFile[] = [];
  for (const [layerId, baseName] of baseNamesByLayerId) {
    const entries = await files.listDirectory(`${directory}/${getFilesDirectoryName(baseName)}`);
    entries.forEach((entry) => layerFiles.push({ ...entry, layerId }));
  }

  async function readEntry(
    entryName: string,
    read: (source: ByteSource) => Promise<unknown>,
  ): Promise<void> {
    const entry = await files.getEntry(`${directory}/${entryName}`);
    if (!entry) {
      throw createDamagedFileError(archivePath, `entryName=${entryName} is missing`);
    }
    await files.readFile(entry.path, read);
  }

  return {
    header: manifest,
    layerFiles,
    async visitFeatures(layer, status, visitPage) {
      if (!canHoldFeatures(layer)) {
        return;
      }
      await readEntry(
        getFeaturesEntryName(baseNamesByLayerId.get(layer.id) ?? '', status),
        (source) =>
          readGeoJsonDocument(source, archivePath, (elements) =>
            visitPage(
              parseArchiveContent(archivePath, () =>
                elements.map((element) => featureSchema.parse(element)),
              ),
            ),
          ),
      );
    },
    visitRows(tableName, visitPage) {
      const rowSchema = createRowSchema(PROJECT_TABLES[tableName]);
      let partialLine = '';
      return readEntry(getTableEntryName(tableName), (source) =>
        visitTextChunks(source, (text, fraction) => {
          const lines = (partialLine + text).split('\n');
          partialLine = fraction < 1 ? (lines.pop() ?? '') : '';
          const rowLines = lines.filter((line) => line.trim() !== '');
          return visitPage(
            parseArchiveContent(archivePath, () =>
              rowLines.map((line) => rowSchema.parse(JSON.parse(line))),
            ),
          );
        }),
      );
    },
  };
}
