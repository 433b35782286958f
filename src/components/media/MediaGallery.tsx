import clamp from 'lodash/clamp';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { FullScreenLayer } from '@/components/shared/FullScreenLayer';
import { IconButton } from '@/components/shared/IconButton';
import { Row } from '@/components/shared/Row';
import type { MediaActions } from '@/hooks/media/useFormMedia';
import { useFormatters } from '@/hooks/useFormatters';
import type { DisplayedMedia } from '@/services/media/mediaUris';

import { MediaThumbnail } from './MediaThumbnail';
import { ZoomableImage } from './ZoomableImage';

interface MediaGalleryProps {
  media: DisplayedMedia[];
  /** Adds a Remove button to the viewer. */
  onRemove?: MediaActions['removeMedia'];
  /** Tiles after the thumbnails. */
  children?: ReactNode;
}

/** Thumbnails that open in a full-screen viewer. */
export function MediaGallery({ media, onRemove, children }: MediaGalleryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [openIndex, setOpenIndex] = useState(-1);
  const openMedia = media[openIndex];
  const handleClose = (): void => setOpenIndex(-1);

  return (
    <Row>
      {media.map((item, index) => (
        <MediaThumbnail
          key={item.id}
          media={item}
          index={index}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      {children}
      {openMedia && (
        <FullScreenLayer
          isFullWidth
          title={t(`forms.media.name.${openMedia.kind}`, { number: openIndex + 1 })}
          subtitle={formatDateTime(openMedia.takenAt)}
          onClose={handleClose}
          headerActions={
            onRemove && (
              <IconButton
                icon="trash-can-outline"
                label={t(`forms.media.remove.${openMedia.kind}`)}
                onPress={() => onRemove(openMedia, handleClose)}
              />
            )
          }
          footer={
            media.length > 1 && (
              <Row style={styles.pager}>
                <IconButton
                  icon="chevron-left"
                  label={t('forms.media.previous')}
                  isDisabled={openIndex === 0}
                  onPress={() => setOpenIndex(openIndex - 1)}
                />
                <AppText variant="bodyStrong">{`${openIndex + 1} / ${media.length}`}</AppText>
                <IconButton
                  icon="chevron-right"
                  label={t('forms.media.next')}
                  isDisabled={openIndex === media.length - 1}
                  onPress={() => setOpenIndex(openIndex + 1)}
                />
              </Row>
            )
          }
        >
          <ZoomableImage
            key={openMedia.id}
            uri={openMedia.uri}
            onSwipe={(step) => setOpenIndex(clamp(openIndex + step, 0, media.length - 1))}
          />
        </FullScreenLayer>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: 'center', justifyContent: 'space-between' },
});
