import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFieldMedia } from '@/domain/forms/formFields';
import type { FieldDefinition } from '@/domain/forms/types';
import { useCameraAccess } from '@/hooks/media/useCameraAccess';
import type { MediaActions } from '@/hooks/media/useFormMedia';
import type { DisplayedMedia } from '@/services/media/mediaUris';

import { CameraAccessNotice } from './CameraAccessNotice';
import { MediaGallery } from './MediaGallery';
import { MediaTile } from './MediaTile';

export interface MediaFieldProps {
  field: FieldDefinition;
  /** The media of every field of the form. */
  media: DisplayedMedia[];
  /** `null` disables the field. */
  actions: MediaActions | null;
}

export function PhotoField({ field, media, actions }: MediaFieldProps): ReactElement {
  const { t } = useTranslation();
  const cameraAccess = useCameraAccess();
  const tileProps = {
    isBusy: actions?.busyFieldKey === field.key,
    isDisabled: actions === null || actions.busyFieldKey !== null,
  };

  return (
    <>
      <MediaGallery media={listFieldMedia(field, media)} onRemove={actions?.removeMedia}>
        <MediaTile
          {...tileProps}
          icon="camera-outline"
          label={t('forms.media.camera')}
          onPress={() => cameraAccess.runWithAccess(() => actions?.addPhotos(field.key, 'camera'))}
        />
        <MediaTile
          {...tileProps}
          icon="image-outline"
          label={t('forms.media.gallery')}
          onPress={() => actions?.addPhotos(field.key, 'gallery')}
        />
      </MediaGallery>
      <CameraAccessNotice access={cameraAccess} />
    </>
  );
}
