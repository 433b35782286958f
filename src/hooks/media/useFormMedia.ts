import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Feature, FeatureId } from '@/domain/features/types';
import type { Media } from '@/domain/media/types';
import { useNotifications } from '@/hooks/useNotifications';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import {
  addSketch,
  capturePhotos,
  type MediaTarget,
  type PhotoSource,
  removeFormMedia,
  type SketchDrawing,
} from '@/services/media/formMedia';
import { attachMediaUris, type DisplayedMedia } from '@/services/media/mediaUris';
import { listFormMedia } from '@/storage/media/mediaRepository';

export function useFormMedia({ id, layerId }: Pick<Feature, 'id' | 'layerId'>): DisplayedMedia[] {
  const query = useServiceQuery({
    queryKey: ['formMedia', id],
    topics: ['media'],
    async loadData(services) {
      const media = await services.database.read((session) => listFormMedia(session, id));
      return attachMediaUris(services, layerId, media);
    },
  });
  return query.data ?? [];
}

export interface MediaActions {
  /** The key of the field that waits for a photo. */
  busyFieldKey: string | null;
  isSavingSketch: boolean;
  addPhotos: (fieldKey: string, source: PhotoSource) => void;
  saveSketch: (fieldKey: string, drawing: SketchDrawing, onSaved: () => void) => void;
  removeMedia: (media: Media, onRemoved: () => void) => void;
}

export function useMediaActions(featureId: FeatureId, onChange: () => void): MediaActions {
  const { t } = useTranslation();
  const { requestConfirmation } = useNotifications();
  const [photoFieldKey, setPhotoFieldKey] = useState<string | null>(null);
  const capturing = useServiceMutation((services, input: MediaTarget & { source: PhotoSource }) =>
    capturePhotos(services, input, input.source),
  );
  const sketching = useServiceMutation(
    (services, input: MediaTarget & { drawing: SketchDrawing }) =>
      addSketch(services, input, input.drawing),
  );
  const removing = useServiceMutation(removeFormMedia);

  return {
    busyFieldKey: capturing.isPending ? photoFieldKey : null,
    isSavingSketch: sketching.isPending,
    addPhotos(fieldKey, source) {
      onChange();
      setPhotoFieldKey(fieldKey);
      capturing.run({ featureId, fieldKey, source });
    },
    saveSketch(fieldKey, drawing, onSaved) {
      onChange();
      sketching.run({ featureId, fieldKey, drawing }, onSaved);
    },
    async removeMedia(media, onRemoved) {
      const isConfirmed = await requestConfirmation({
        title: t(`forms.media.removeQuestion.${media.kind}`),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      });
      if (isConfirmed) {
        onChange();
        removing.run(media, onRemoved);
      }
    },
  };
}
