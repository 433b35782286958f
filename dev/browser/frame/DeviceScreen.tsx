import { type ReactElement, useMemo } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '@/app/App';

import type { BrowserPlatform } from '../createBrowserPlatform';
import { computeScreenMetrics, type ScreenSize } from './screenMetrics';
import { ShareSheet } from './ShareSheet';
import { SystemBars } from './SystemBars';

interface DeviceScreenProps extends ScreenSize {
  platform: BrowserPlatform;
  hasSystemBars: boolean;
}

export function DeviceScreen({
  platform,
  width,
  height,
  hasSystemBars,
}: DeviceScreenProps): ReactElement {
  const { frame, insets } = useMemo(
    () => computeScreenMetrics({ width, height }, hasSystemBars),
    [width, height, hasSystemBars],
  );
  return (
    <main className="device-screen" style={{ width, height }} data-testid="device-screen">
      <div className="device-app">
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            <App platform={platform} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      <ShareSheet fileDialogs={platform.fileDialogs} />
      {hasSystemBars && <SystemBars insets={insets} network={platform.network} />}
    </main>
  );
}
