import { v4 as createUuid } from 'uuid';

import { toWriteError } from '@/domain/errors/writeError';
import type { FeatureId } from '@/domain/features/types';
import type { ImageSize, Media, SketchStroke } from '@/domain/media/types';
import type { ImageConversion, SvgView } from '@/platform/media';
import { deleteUnusedFiles } from '@/services/cleanup/deleteUnusedFiles';
import type { ServiceContext } from '@/services/ServiceContext';
import type { Transaction } from '@/storage/Database';
import { getFeature } from '@/storage/features/featureQueries';
import {
  findFormDraftWithPendingPhoto,
  setPendingPhotoField,
  upsertFormDraft,
} from '@/storage/forms/formDraftRepository';
import { insertMedia, removeFormMediaRow } from '@/storage/media/mediaRepository';
import { getLayerFilePath } from '@/storage/paths';

/** Tells media files from the rasters in the same layer directory. */
export const MEDIA_FILE_NAME_PATTERN = /^(photo|sketch)-[0-9a-f-]{36}/;

const PHOTO_CONVERSION: ImageConversion = { format: 'jpeg', maxSidePx: 2560 };
const SKETCH_CONVERSION: ImageConversion = { format: 'png', maxSidePx: 1600 };
export const THUMBNAIL_CONVERSION: ImageConversion = { format: 'jpeg', maxSidePx: 400 };

export interface MediaTarget {
  featureId: FeatureId;
  fieldKey: string;
}

export interface SketchDrawing {
  svgView: SvgView;
  strokes: SketchStroke[];
  /** A file in the layer directory. The sketch keeps a copy, so that the photo can be deleted. */
  backgroundPath: string | null;
  /** The sketch of which this drawing is a new version. */
  replacedMediaId: string | null;
}

/** Writes the files, and then the row. The media stays an unsaved change of the form until Save. */
async function addFormMedia(
  context: ServiceContext,
  { featureId, fieldKey }: MediaTarget,
  sourceUri: string,
  sketch: SketchDrawing | null,
): Promise<void> {
  const { files, images } = context.platform;
  const { layerId } = await context.database.read((session) => getFeature(session, featureId));
  const id = createUuid();
  const kind = sketch ? 'sketch' : 'photo';
  const fileNames = {
    filePath: `${kind}-${id}.${sketch ? 'png' : 'jpg'}`,
    thumbnailPath: `${kind}-${id}-thumbnail.jpg`,
    backgroundPath: sketch?.backgroundPath ? `${kind}-${id}-background.jpg` : null,
  };
  const getPath = (fileName: string): string => getLayerFilePath(layerId, fileName);

  async function writeFiles(): Promise<ImageSize> {
    const imagePath = getPath(fileNames.filePath);
    const size = await images.convertImage(
      sourceUri,
      imagePath,
      sketch ? SKETCH_CONVERSION : PHOTO_CONVERSION,
    );
    await images.convertImage(
      files.getUri(imagePath),
      getPath(fileNames.thumbnailPath),
      THUMBNAIL_CONVERSION,
    );
    if (sketch?.backgroundPath && fileNames.backgroundPath) {
      await files.copyFile(getPath(sketch.backgroundPath), getPath(fileNames.backgroundPath));
    }
    return size;
  }

  try {
    const size = await writeFiles();
    const details = { strokes: sketch?.strokes ?? null, takenAt: new Date().toISOString() };
    const media: Media = { id, featureId, fieldKey, kind, ...fileNames, ...size, ...details };
    await changeFormMedia(context, featureId, async (transaction) => {
      await insertMedia(transaction, media, 'added');
      return sketch?.replacedMediaId ? removeFormMediaRow(transaction, sketch.replacedMediaId) : [];
    });
  } catch (error) {
    const writtenNames = Object.values(fileNames).filter((fileName) => fileName !== null);
    await deleteUnusedFiles(context, writtenNames.map(getPath));
    throw toWriteError(error);
  }
}

/** Marks the form as unsaved. `change` returns the paths of the files that it leaves unused. */
async function changeFormMedia(
  context: ServiceContext,
  featureId: FeatureId,
  change: (transaction: Transaction) => Promise<string[]>,
): Promise<void> {
  const unusedPaths = await context.database.write(async (transaction) => {
    await upsertFormDraft(transaction, { featureId });
    return change(transaction);
  });
  await deleteUnusedFiles(context, unusedPaths);
}

async function addPhotos(
  context: ServiceContext,
  target: MediaTarget,
  uris: string[],
): Promise<void> {
  for (const uri of uris) {
    await addFormMedia(context, target, uri, null);
  }
}

export type PhotoSource = 'camera' | 'gallery';

/** The camera needs its permission first. */
export async function capturePhotos(
  context: ServiceContext,
  target: MediaTarget,
  source: PhotoSource,
): Promise<void> {
  const { camera } = context.platform;
  // The queue commits every value that was typed before it commits this.
  await context.database.write((transaction) => setPendingPhotoField(transaction, target));
  const uris = await (source === 'camera' ? camera.takePhoto() : camera.pickFromGallery());
  await addPhotos(context, target, uris);
}

/** Adds to its form the photo during which Android killed the app. */
export async function recoverPendingPhotos(context: ServiceContext): Promise<void> {
  const draft = await context.database.read(findFormDraftWithPendingPhoto);
  if (draft?.pendingPhotoFieldKey) {
    const target = { featureId: draft.featureId, fieldKey: draft.pendingPhotoFieldKey };
    await addPhotos(context, target, await context.platform.camera.getPendingPhotos());
  }
}

export async function addSketch(
  context: ServiceContext,
  target: MediaTarget,
  drawing: SketchDrawing,
): Promise<void> {
  const imageUri = await context.platform.images.rasterizeSvg(drawing.svgView);
  await addFormMedia(context, target, imageUri, drawing);
}

export function removeFormMedia(context: ServiceContext, { id, featureId }: Media): Promise<void> {
  return changeFormMedia(context, featureId, (transaction) => removeFormMediaRow(transaction, id));
}
