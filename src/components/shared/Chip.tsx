import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii, sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A second line. Such chips share the width of their `Row`. */
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  detail,
  isSelected,
  onPress,
  role = 'radio',
}: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? palette.background : palette.text;
  const chipColors = isSelected
    ? { backgroundColor: palette.action, borderColor: palette.action }
    : { backgroundColor: palette.card, borderColor: palette.borderStrong };
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label} ${detail}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, chipColors, detail !== undefined && styles.twoLineChip]}
    >
      <View style={styles.firstLine}>
        {isSelected && <Icon name="check" size={18} color={color} />}
        <AppText variant="bodyStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="caption" color={color}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  twoLineChip: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  firstLine: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
