import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { sizes } from '@/theme/metrics';

/** True on a small phone and on a phone in landscape. */
export function useIsShortLayout(): boolean {
  return useSafeAreaFrame().height < sizes.shortLayoutHeight;
}
