import { createNodePlatform } from '@dev/fakes/createNodePlatform';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';

import type { AttributeColumn } from '@/domain/features/types';
import { COMMA_DIALECT } from '@/formats/csv/csvText';
import { createNoticeLog } from '@/formats/notices';
import { getReader } from '@/formats/registry';
import { getFileName } from '@/formats/shared/fileNames';
import type {
  FileFeature,
  FormatWriter,
  ReadOptions,
  SourceLayer,
  WriteRequest,
} from '@/formats/types';
import type { FileStore } from '@/platform/files';
import { importFile } from '@/services/import/importFile';
import { stageFiles } from '@/services/import/stageFiles';
import { DEFAULT_IMPORT_CHOICES, type ImportChoices } from '@/services/import/types';

import { createTemporaryDirectory } from './cleanup';
import type { TestContext } from './createTestContext';
import { pickTestFiles } from './pickTestFiles';

/** File contents by name. The first file is the main one. */
export type FileContents = Record<string, string | Uint8Array>;

export const ACCENTED_TEXT = "Cœur d'îlot n° 3 €";

export async function storeFiles(files: FileStore, contents: FileContents) {
  for (const [path, content] of Object.entries(contents)) {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    await files.writeFile(path, (sink) => sink.writeBytes(bytes));
  }
}

/** Runs the reader that the extension of the first file selects. */
export async function readWithReader(contents: FileContents, options: ReadOptions = {}) {
  const { files, sql } = createNodePlatform(createTemporaryDirectory());
  await storeFiles(files, contents);
  const [path] = Object.keys(contents);
  const warnings = createNoticeLog();
  const layers = new Set<SourceLayer>();
  const features: FileFeature[] = [];
  const questions = await getReader(path).read({
    files,
    sql,
    path,
    options,
    warnings,
    async onBatch(layer, batch) {
      layers.add(layer);
      features.push(...batch);
    },
  });
  return { layers: [...layers], features, questions, warnings: warnings.listNotices() };
}

/** Writes one layer called `layer`, in Lambert 93, with one feature in each batch. */
export async function writeWithWriter(
  writer: FormatWriter,
  features: FileFeature[],
  columns: AttributeColumn[] = [],
  overrides: Partial<WriteRequest> = {},
) {
  const { files, sql } = createNodePlatform(createTemporaryDirectory());
  const losses = createNoticeLog();
  const paths = await writer.write({
    files,
    sql,
    losses,
    outputDirectory: 'output',
    baseName: 'layer',
    crsCode: 'EPSG:2154',
    options: { csvDialect: COMMA_DIALECT },
    onChunk: async () => undefined,
    layers: [
      {
        name: 'layer',
        color: '#219DBB',
        columns,
        labelColumnName: columns[0]?.name ?? null,
        geometryTypes: uniq(features.map((feature) => feature.geometry.type)),
        async visitBatches(visitBatch) {
          for (const feature of features) await visitBatch([feature]);
        },
      },
    ],
    ...overrides,
  });
  const contents: Record<string, Uint8Array> = {};
  for (const path of paths) contents[getFileName(path)] = await files.readBytes(path);
  return { contents, losses: losses.listNotices() };
}

export async function stageTestFiles(context: TestContext, contents: FileContents) {
  return stageFiles(context, await pickTestFiles(context, contents));
}

export async function importTestFile(
  context: TestContext,
  projectId: string,
  contents: FileContents,
  choices: Partial<ImportChoices> = {},
) {
  const { paths } = await stageTestFiles(context, contents);
  return importFile(context, {
    projectId,
    path: paths[0],
    choices: { ...DEFAULT_IMPORT_CHOICES, ...choices },
  });
}

export function formatFeatureCollection(features: { geometry: unknown; properties?: object }[]) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  });
}

export function unzipTexts(archive: Uint8Array): Record<string, string> {
  return mapValues(unzipSync(archive), (bytes) => strFromU8(bytes));
}
