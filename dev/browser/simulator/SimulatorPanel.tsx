import type { ReactElement, ReactNode } from 'react';

import type { SectionProps } from './SimulatorSection';
import { SystemSection } from './SystemSection';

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
      <SystemSection platform={platform} />
    </aside>
  );
}
