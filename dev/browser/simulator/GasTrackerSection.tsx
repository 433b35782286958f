import { type ReactElement, useEffect, useState } from 'react';

import { NumberControl } from './NumberControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function GasTrackerSection({
  platform: { gasTracker, operator },
}: SectionProps): ReactElement {
  const [valuePpm, setValuePpm] = useState(2.1);
  const [isStreaming, setIsStreaming] = useState(true);
  useEffect(
    () =>
      isStreaming ? operator.subscribeToEpochs(() => gasTracker.sendValue(valuePpm)) : undefined,
    [gasTracker, operator, isStreaming, valuePpm],
  );
  return (
    <SimulatorSection title="Gas tracker">
      <NumberControl label="Methane (ppm)" value={valuePpm} onChange={setValuePpm} />
      <ToggleControl
        label="Sends a value each second"
        value={isStreaming}
        onChange={setIsStreaming}
      />
    </SimulatorSection>
  );
}
