import { type ReactElement, useState } from 'react';

import { NumberControl } from './NumberControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';

export function LocatorSection({ platform: { locator } }: SectionProps): ReactElement {
  const [depthM, setDepthM] = useState(0.85);
  return (
    <SimulatorSection title="Cable detector">
      <NumberControl label="Cable depth (m)" value={depthM} onChange={setDepthM} />
      <div className="control-row">
        <button onClick={() => locator.sendReading(depthM, 'ascii')}>Send a sentence</button>
        <button onClick={() => locator.sendReading(depthM, 'ppp')}>Send a PPP frame</button>
      </div>
    </SimulatorSection>
  );
}
