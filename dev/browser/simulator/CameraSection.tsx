import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function CameraSection({ platform: { camera } }: SectionProps): ReactElement {
  const { isAccessGranted } = useStore(camera.store);
  return (
    <SimulatorSection title="Camera">
      <ToggleControl
        label="Camera permission"
        value={isAccessGranted}
        onChange={(isGranted) => camera.store.setState({ isAccessGranted: isGranted })}
      />
    </SimulatorSection>
  );
}
