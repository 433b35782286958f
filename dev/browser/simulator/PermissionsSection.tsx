import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ChoiceControl } from './ChoiceControl';
import { type SectionProps, SimulatorSection } from './SimulatorSection';

const LOCATION_LABELS = {
  granted: 'Precise',
  approximate: 'Approximate',
  denied: 'Denied',
  servicesOff: 'Off',
  undetermined: 'Ask',
};
const BLUETOOTH_LABELS = { on: 'On', denied: 'Denied', off: 'Off', unsupported: 'Absent' };

export function PermissionsSection({ platform }: SectionProps): ReactElement {
  const { location, bluetooth, system } = platform;
  const { access } = useStore(location.store);
  const { state: bluetoothState } = useStore(bluetooth.store);

  // On a phone, the user leaves the app to change a permission, and the app checks on returning.
  function changeInSystemSettings(applyChange: () => void): void {
    system.setInForeground(false);
    applyChange();
    system.setInForeground(true);
  }

  return (
    <SimulatorSection title="Permissions">
      <ChoiceControl
        label="Location"
        labels={LOCATION_LABELS}
        value={access}
        onChange={(value) => changeInSystemSettings(() => location.setAccess(value))}
      />
      <ChoiceControl
        label="Bluetooth"
        labels={BLUETOOTH_LABELS}
        value={bluetoothState}
        onChange={(value) => changeInSystemSettings(() => bluetooth.setState(value))}
      />
    </SimulatorSection>
  );
}
