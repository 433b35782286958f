import type { Metrics } from 'react-native-safe-area-context';

export const DEVICE_SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 768 },
} as const;

export type DeviceSizeName = keyof typeof DEVICE_SIZES;

export interface ScreenSize {
  width: number;
  height: number;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the insets of a typical device of that size. */
function estimateInsets({ width, height }: ScreenSize): Metrics['insets'] {
  if (height < 500) {
    return { top: 24, right: 44, bottom: 16, left: 44 };
  }
  const hasDisplayCutout = height / width > 2;
  return { ...NO_INSETS, top: hasDisplayCutout ? 44 : 24, bottom: hasDisplayCutout ? 24 : 16 };
}

export function computeScreenMetrics(size: ScreenSize, hasSystemBars: boolean): Metrics {
  return {
    frame: { x: 0, y: 0, ...size },
    insets: hasSystemBars ? estimateInsets(size) : NO_INSETS,
  };
}
