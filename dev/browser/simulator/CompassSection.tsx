import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NumberControl } from './NumberControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function CompassSection({ platform: { compass } }: SectionProps): ReactElement {
  const { magneticHeadingDeg, needsCalibration } = useStore(compass.store);
  return (
    <SimulatorSection title="Compass">
      <NumberControl
        label="Magnetic heading (°)"
        value={magneticHeadingDeg}
        onChange={(value) => compass.store.setState({ magneticHeadingDeg: value })}
      />
      <ToggleControl
        label="Needs calibration"
        value={needsCalibration}
        onChange={(value) => compass.store.setState({ needsCalibration: value })}
      />
    </SimulatorSection>
  );
}
