import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii } from '@/theme/metrics';

import { Icon } from './Icon';

interface SwitchIndicatorProps {
  isOn: boolean;
}

/** The state of a switch row. The whole row is the target, which suits a gloved thumb. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? palette.action : palette.inactiveControl },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: palette.background }]}>
        {isOn && <Icon name="check" size={16} color={palette.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
