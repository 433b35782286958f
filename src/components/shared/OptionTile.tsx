import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface OptionTileProps {
  icon: IconName;
  title: string;
  description?: string;
  /** Makes the tile one of a set of exclusive options. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A large choice. In a `Row`, tiles form a grid of two columns on a phone. */
export function OptionTile({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: OptionTileProps): ReactElement {
  const palette = usePalette();
  const tileColors = isSelected
    ? { backgroundColor: palette.intents.info.background, borderColor: palette.action }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[styles.tile, tileColors]}
    >
      <View style={styles.icons}>
        <Icon name={icon} size={26} color={palette.action} />
        {isSelected && <Icon name="check-circle" size={20} color={palette.action} />}
      </View>
      <AppText variant="bodyStrong">{title}</AppText>
      {description !== undefined && (
        <AppText variant="caption" isMuted>
          {description}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
});
