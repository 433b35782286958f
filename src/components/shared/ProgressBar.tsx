import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { radii } from '@/theme/metrics';

interface ProgressBarProps {
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: string;
}

export function ProgressBar({ fraction, label, color }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.border }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? palette.action }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
