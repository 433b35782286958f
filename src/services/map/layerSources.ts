import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import pLimit from 'p-limit';
import { v5 as createNameUuid } from 'uuid';

import type { FeatureId } from '@/domain/features/types';
import { COLLECTION_PREFIX, COLLECTION_SUFFIX, wrapFeatureList } from '@/domain/map/geojsonText';
import { toWriteError } from '@/domain/errors/writeError';
import { writeText } from '@/formats/shared/bytes';
import type { ByteSink } from '@/platform/files';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import { visitFeaturePages } from '@/services/features/visitFeaturePages';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress } from '@/services/tasks/taskControl';
import { listFeaturePage } from '@/storage/features/featurePages';
import { listFeaturesById } from '@/storage/features/featureQueries';
import {
  hasMoreFeaturesThan,
  listChangedFeatureIds,
  readLayerRevision,
} from '@/storage/map/layerSourceRepository';
import { getLayerCacheDirectory } from '@/storage/paths';

import { formatMapFeatures, type LayerSourceKey } from './formatMapFeatures';

/** The most features that cross to the map as text. More go into a file. */
export const MAX_INLINE_FEATURE_COUNT = 250;

const FILE_NAME_PATTERN = /^map-(\d+)-(.+)\.geojson$/;

/** Holds every change up to `revision`, and possibly some later ones. */
export interface LayerFile {
  path: string;
  revision: number;
}

export interface LayerSources {
  fileUri: string | null;
  /** The features of the file that were edited or deleted since, and that the map must hide. */
  outdatedIds: FeatureId[];
  /** A GeoJSON collection of the features that the file lacks. */
  inlineText: string;
}

const getLayerQueue = memoize((_layerId: string) => pLimit(1));

async function writeFeatures(
  context: ServiceContext,
  sourceKey: LayerSourceKey,
  sink: ByteSink,
): Promise<void> {
  await writeText(sink, COLLECTION_PREFIX);
  let separator = '';
  await visitFeaturePages(context, sourceKey, async (page) => {
    const featureList = await context.database.read((session) =>
      formatMapFeatures(session, page, sourceKey),
    );
    await writeText(sink, separator + featureList);
    separator = ',';
    await reportProgress({}, 0);
  });
  await writeText(sink, COLLECTION_SUFFIX);
}

async function findOrWriteFile(
  context: ServiceContext,
  sourceKey: LayerSourceKey,
): Promise<LayerFile> {
  const { layerId, labelFieldKey, colorFieldKey, classSettings } = sourceKey;
  const { database, platform } = context;
  const { revision, baseRevision } = await database.read((session) =>
    readLayerRevision(session, layerId),
  );
  const fieldHash = createNameUuid(
    JSON.stringify([labelFieldKey, colorFieldKey, classSettings]),
    createNameUuid.URL,
  );
  const directory = getLayerCacheDirectory(layerId);
  const files = (await platform.files.listDirectory(directory)).flatMap(({ name, path }) => {
    const match = FILE_NAME_PATTERN.exec(name);
    return match ? { path, revision: Number(match[1]), fieldHash: match[2] } : [];
  });
  const minRevision = Math.max(baseRevision, revision - MAX_INLINE_FEATURE_COUNT);
  const usableFile = files.find(
    (file) =>
      file.fieldHash === fieldHash && file.revision >= minRevision && file.revision <= revision,
  );
  if (usableFile) {
    return { path: usableFile.path, revision: usableFile.revision };
  }

  // The map may still be reading the newest file.
  const newestFile = maxBy(files, (file) => file.revision);
  await deleteUnusedFiles(
    context,
    files.filter((file) => file !== newestFile).map((file) => file.path),
  );
  const path = `${directory}/map-${revision}-${fieldHash}.geojson`;
  try {
    await platform.files.writeFile(path, (sink) => writeFeatures(context, sourceKey, sink));
  } catch (error) {
    throw toWriteError(error);
  }
  return { path, revision };
}

/** Returns `null` for a small layer. A file serves until too many edits follow it, across launches. */
export async function prepareLayerFile(
  context: ServiceContext,
  sourceKey: LayerSourceKey,
): Promise<LayerFile | null> {
  const isLarge = await context.database.read((session) =>
    hasMoreFeaturesThan(session, sourceKey.layerId, MAX_INLINE_FEATURE_COUNT),
  );
  const enqueue = getLayerQueue(sourceKey.layerId);
  return isLarge ? enqueue(() => findOrWriteFile(context, sourceKey)) : null;
}

/** Its cost depends on the edits since `file`, and not on the size of the layer. */
export function loadLayerSources(
  { database, platform }: ServiceContext,
  sourceKey: LayerSourceKey,
  file: LayerFile | null,
): Promise<LayerSources> {
  const { layerId } = sourceKey;
  return database.read(async (session) => {
    const outdatedIds = file ? await listChangedFeatureIds(session, layerId, file.revision) : [];
    const features = file
      ? await listFeaturesById(session, outdatedIds)
      : await listFeaturePage(session, layerId, { afterId: 0, pageSize: MAX_INLINE_FEATURE_COUNT });
    return {
      fileUri: file && platform.files.getUri(file.path),
      outdatedIds,
      inlineText: wrapFeatureList(await formatMapFeatures(session, features, sourceKey)),
    };
  });
}
