import type { ReactElement, ReactNode } from 'react';

import type { BrowserPlatform } from '../createBrowserPlatform';

/** The props of each topic's section. */
export interface SectionProps {
  platform: BrowserPlatform;
}

interface SimulatorSectionProps {
  title: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export function SimulatorSection({
  title,
  isInitiallyOpen = true,
  children,
}: SimulatorSectionProps): ReactElement {
  return (
    <details open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div className="section-body">{children}</div>
    </details>
  );
}
