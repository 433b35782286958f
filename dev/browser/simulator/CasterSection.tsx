import { SIMULATED_CASTER_LOGIN } from '@dev/fakes/createSimulatedCaster';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { type SectionProps, SimulatorSection } from './SimulatorSection';
import { ToggleControl } from './ToggleControl';

export function CasterSection({ platform: { caster } }: SectionProps): ReactElement {
  const { isPowered } = useStore(caster.store);
  const { host, port, username, password } = SIMULATED_CASTER_LOGIN;
  return (
    <SimulatorSection title="NTRIP caster">
      <p>{`Address ${host}, port ${port}, username ${username}, password ${password}`}</p>
      <ToggleControl label="Reachable" value={isPowered} onChange={caster.setPowered} />
    </SimulatorSection>
  );
}
