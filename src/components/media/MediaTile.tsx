import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

import { THUMBNAIL_SIZE } from './MediaThumbnail';

interface MediaTileProps {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button of the size of a thumbnail. */
export function MediaTile({
  icon,
  label,
  isBusy = false,
  isDisabled = false,
  onPress,
}: MediaTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? <ActivityIndicator color={colors.action} /> : <Icon name={icon} />}
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={maxFontScales.buttonLabel}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  label: { textAlign: 'center' },
});
