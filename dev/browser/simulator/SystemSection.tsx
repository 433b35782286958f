import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { resetToScenario } from '../scenarioStorage';
import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function SystemSection({
  platform: { network, system, writeFaults },
}: SectionProps): ReactElement {
  const { isOnline } = useStore(network.store);
  const { isInForeground } = useStore(system.store);
  const [isStorageFull, setIsStorageFull] = useState(false);

  function handleStorageFullChange(isFull: boolean): void {
    setIsStorageFull(isFull);
    writeFaults.failWrites(() => isFull);
  }

  return (
    <SimulatorSection title="Phone">
      <ToggleControl
        label="Offline"
        value={!isOnline}
        onChange={(isOffline) => network.setOnline(!isOffline)}
      />
      <ToggleControl
        label="App in the foreground"
        value={isInForeground}
        onChange={system.setInForeground}
      />
      <ToggleControl
        label="Storage full"
        value={isStorageFull}
        onChange={handleStorageFullChange}
      />
      <div className="control-row">
        <button onClick={() => location.reload()}>Kill app</button>
        <button onClick={() => resetToScenario('empty')}>Reset to empty</button>
        <button onClick={() => resetToScenario('sample')}>Reset to sample</button>
      </div>
    </SimulatorSection>
  );
}
