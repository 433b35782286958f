import type { Media } from '@/domain/media/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { getLayerFilePath } from '@/storage/paths';

export interface DisplayedMedia extends Media {
  uri: string;
  thumbnailUri: string;
  backgroundUri: string | null;
}

export function attachMediaUris(
  { platform }: ServiceContext,
  layerId: string,
  media: Media[],
): DisplayedMedia[] {
  const getUri = (fileName: string): string =>
    platform.files.getUri(getLayerFilePath(layerId, fileName));
  return media.map((item) => ({
    ...item,
    uri: getUri(item.filePath),
    thumbnailUri: getUri(item.thumbnailPath),
    backgroundUri: item.backgroundPath === null ? null : getUri(item.backgroundPath),
  }));
}
