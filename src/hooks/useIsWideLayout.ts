import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { sizes } from '@/theme/metrics';

/** True on a tablet and on a phone in landscape, where sheets become side panels. */
export function useIsWideLayout(): boolean {
  return useSafeAreaFrame().width >= sizes.wideLayoutWidth;
}
