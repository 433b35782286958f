import { toBase64 } from '@exodus/bytes/base64.js';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { THUMBNAIL_CONVERSION } from '@/services/media/formMedia';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { listSavedMedia } from '@/storage/media/mediaRepository';
import { createTemporaryPath, getLayerFilePath } from '@/storage/paths';

import type { ReportLayer, ReportPhoto } from './types';

/** Thumbnails that total more are reduced, so that the HTML stays within what a web view loads. */
const PHOTO_BUDGET_BYTES = 5_000_000;
const MIN_SIDE_PX = 120;

interface PhotoFile extends Omit<ReportPhoto, 'jpegBase64'> {
  path: string;
  /** `null` when the file does not exist. */
  sizeBytes: number | null;
}

async function listPhotoFiles(
  { database, platform }: ServiceContext,
  { layer, features }: ReportLayer,
  control: TaskControl,
): Promise<PhotoFile[]> {
  const featureIds = features.map((feature) => feature.id);
  const media = await database.read((session) => listSavedMedia(session, featureIds));
  const mediaByFeatureId = groupBy(media, 'featureId');
  const photoFiles: PhotoFile[] = [];
  for (const { id, title } of features) {
    for (const { thumbnailPath, takenAt } of mediaByFeatureId[id] ?? []) {
      const path = getLayerFilePath(layer.id, thumbnailPath);
      const sizeBytes = (await platform.files.getEntry(path))?.sizeBytes ?? null;
      photoFiles.push({ featureTitle: title, layerName: layer.name, takenAt, path, sizeBytes });
      await reportProgress(control, 0);
    }
  }
  return photoFiles;
}

async function readJpeg(
  { platform: { files, images } }: ServiceContext,
  path: string,
  maxSidePx: number,
): Promise<Uint8Array> {
  if (maxSidePx >= THUMBNAIL_CONVERSION.maxSidePx) {
    return files.readBytes(path);
  }
  const reducedPath = createTemporaryPath();
  try {
    await images.convertImage(files.getUri(path), reducedPath, { format: 'jpeg', maxSidePx });
    return await files.readBytes(reducedPath);
  } finally {
    await files.deleteEntry(reducedPath);
  }
}

export async function loadReportPhotos(
  context: ServiceContext,
  layers: ReportLayer[],
  control: TaskControl,
): Promise<{ photos: ReportPhoto[]; missingPhotoCount: number }> {
  const photoFiles: PhotoFile[] = [];
  for (const layer of layers) {
    photoFiles.push(...(await listPhotoFiles(context, layer, control)));
  }
  const totalBytes = sumBy(photoFiles, (photoFile) => photoFile.sizeBytes ?? 0);
  // The size of a JPEG is roughly proportional to its area.
  const sideScale = Math.sqrt(PHOTO_BUDGET_BYTES / totalBytes);
  const maxSidePx = Math.max(MIN_SIDE_PX, Math.floor(THUMBNAIL_CONVERSION.maxSidePx * sideScale));

  const photos: ReportPhoto[] = [];
  for (const { path, sizeBytes, ...caption } of photoFiles) {
    if (sizeBytes === null) continue;
    photos.push({ ...caption, jpegBase64: toBase64(await readJpeg(context, path, maxSidePx)) });
    await reportProgress(control, photos.length / photoFiles.length);
  }
  return { photos, missingPhotoCount: photoFiles.length - photos.length };
}
