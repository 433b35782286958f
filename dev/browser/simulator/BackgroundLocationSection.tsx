import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NumberControl } from './NumberControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function BackgroundLocationSection({ platform }: SectionProps): ReactElement {
  const { store } = platform.backgroundLocation;
  const { isAllowed, batchSize } = useStore(store);
  return (
    <SimulatorSection title="Background location">
      <ToggleControl
        label="Allowed by the system"
        value={isAllowed}
        onChange={(value) => store.setState({ isAllowed: value })}
      />
      <NumberControl
        label="Locations in a batch"
        value={batchSize}
        onChange={(value) => store.setState({ batchSize: value })}
      />
    </SimulatorSection>
  );
}
