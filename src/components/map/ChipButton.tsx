import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Touchable } from '@/components/shared/Touchable';
import { sizes } from '@/theme/metrics';

interface ChipButtonProps extends ComponentProps<typeof Badge> {
  onPress: () => void;
}

/** A badge over the map, inside a full-size touch target. */
export function ChipButton({ onPress, ...badgeProps }: ChipButtonProps): ReactElement {
  return (
    <Touchable aria-label={badgeProps.label} onPress={onPress} style={styles.target}>
      <Badge {...badgeProps} isFloating />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, maxWidth: '100%', justifyContent: 'center' },
});
