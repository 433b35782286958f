import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii, sizes, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps extends Omit<FieldFrameProps, 'children'> {
  /** `null` shows `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: SelectFieldProps): ReactElement {
  const palette = usePalette();
  const borderColor = frameProps.error === undefined ? palette.borderStrong : palette.danger;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={valueText ?? placeholder}
        onPress={() => onPress()}
        style={[styles.box, { backgroundColor: palette.card, borderColor }]}
      >
        <AppText isMuted={valueText === null} numberOfLines={2} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
