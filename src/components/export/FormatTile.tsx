import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { maxFontScales } from '@/theme/typography';

interface FormatTileProps {
  icon: IconName;
  title: string;
  /** Read by screen readers. */
  description: string;
  /** Without it, the tile is a button and not an option. */
  isSelected?: boolean;
  onPress: () => void;
}

/** Half the gap between two tiles. */
export const TILE_MARGIN = 3;

/** One cell of a grid of four columns. */
export function FormatTile({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: FormatTileProps): ReactElement {
  return (
    <View style={styles.cell}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-label={title}
        aria-checked={isSelected}
        accessibilityHint={description}
        onPress={() => onPress()}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <Icon
          name={isSelected ? 'check-circle' : icon}
          color={isSelected ? colors.textOnBrand : colors.action}
        />
        <AppText
          variant="iconLabel"
          color={isSelected ? colors.textOnBrand : colors.text}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScales.singleLine}
        >
          {title}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '25%', padding: TILE_MARGIN },
  tile: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  selectedTile: { borderColor: colors.action, backgroundColor: colors.action },
});
