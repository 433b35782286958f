import type { ReactElement, ReactNode } from 'react';

import { BackgroundLocationSection } from './BackgroundLocationSection';
import { CasterSection } from './CasterSection';
import { CompassSection } from './CompassSection';
import { GasTrackerSection } from './GasTrackerSection';
import { LocatorSection } from './LocatorSection';
import { PermissionsSection } from './PermissionsSection';
import { PositionSection } from './PositionSection';
import { RangefinderSection } from './RangefinderSection';
import { ReceiverSection } from './ReceiverSection';
import { CameraSection } from './CameraSection';
import type { SectionProps } from './SimulatorSection';
import { SystemSection } from './SystemSection';
import { WalkSection } from './WalkSection';

interface SimulatorPanelProps extends SectionProps {
  /** The controls of the frame itself. */
  children: ReactNode;
}

export function SimulatorPanel({ platform, children }: SimulatorPanelProps): ReactElement {
  return (
    <aside className="simulator controls" aria-label="Simulator">
      <header>
        <h2>Simulator</h2>
        <p>Stands in for the phone and its instruments. It is not part of the app.</p>
        {children}
      </header>
      <PositionSection platform={platform} />
      <WalkSection platform={platform} />
      <CompassSection platform={platform} />
      <ReceiverSection platform={platform} />
      <CasterSection platform={platform} />
      <RangefinderSection platform={platform} />
      <LocatorSection platform={platform} />
      <GasTrackerSection platform={platform} />
      <PermissionsSection platform={platform} />
      <BackgroundLocationSection platform={platform} />
      <CameraSection platform={platform} />
      <SystemSection platform={platform} />
    </aside>
  );
}
