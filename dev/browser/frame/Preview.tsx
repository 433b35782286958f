import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { BrowserPlatform } from '../createBrowserPlatform';
import type { PreviewOptions } from '../previewOptions';
import { ChoiceControl } from '../simulator/ChoiceControl';
import { SimulatorPanel } from '../simulator/SimulatorPanel';
import { stepAfterEachMeasurement } from '../stepAfterEachMeasurement';
import { DeviceScreen } from './DeviceScreen';
import { DEVICE_SIZES, type DeviceSizeName } from './screenMetrics';

const MIN_FRAMED_WINDOW = { width: 880, height: 540 };
/** The bezel and the margin, above and below the screen. */
const FRAME_ALLOWANCE_PX = 52;

const DEVICE_SIZE_LABELS = {
  phone: 'Phone',
  small: 'Small',
  landscape: 'Landscape',
  tablet: 'Tablet',
};

interface PreviewProps {
  platform: BrowserPlatform;
  frame: PreviewOptions['frame'];
}

export function Preview({ platform, frame }: PreviewProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [sizeName, setSizeName] = useState<DeviceSizeName>('phone');
  const isFramed =
    frame === 'device' &&
    windowSize.width >= MIN_FRAMED_WINDOW.width &&
    windowSize.height >= MIN_FRAMED_WINDOW.height;
  const { width, height } = isFramed ? DEVICE_SIZES[sizeName] : windowSize;
  const isPanelHidden = frame === 'device' && !isFramed;
  useEffect(
    () => (isPanelHidden ? stepAfterEachMeasurement(platform) : undefined),
    [isPanelHidden, platform],
  );

  return (
    <div className={isFramed ? 'preview framed' : 'preview'}>
      <div className="device">
        <DeviceScreen
          platform={platform}
          width={width}
          height={isFramed ? Math.min(height, windowSize.height - FRAME_ALLOWANCE_PX) : height}
          hasSystemBars={isFramed || frame === 'screen'}
        />
      </div>
      {isFramed && (
        <SimulatorPanel platform={platform}>
          <ChoiceControl
            label="Screen"
            labels={DEVICE_SIZE_LABELS}
            value={sizeName}
            onChange={setSizeName}
          />
        </SimulatorPanel>
      )}
    </div>
  );
}
