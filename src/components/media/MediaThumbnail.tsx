import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Touchable } from '@/components/shared/Touchable';
import type { DisplayedMedia } from '@/services/media/mediaUris';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

interface MediaThumbnailProps {
  media: DisplayedMedia;
  index: number;
  onPress: () => void;
}

export const THUMBNAIL_SIZE = 88;

export function MediaThumbnail({ media, index, onPress }: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(`forms.media.name.${media.kind}`, { number: index + 1 })}
      onPress={onPress}
    >
      <Image source={{ uri: media.thumbnailUri }} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
});
