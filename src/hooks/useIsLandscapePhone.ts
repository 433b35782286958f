import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { sizes } from '@/theme/metrics';

/** True when the screen is so low that headers, footers and the tab bar must be compact. */
export function useIsLandscapePhone(): boolean {
  return useSafeAreaFrame().height < sizes.landscapePhoneHeight;
}
