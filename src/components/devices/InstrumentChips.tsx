import type { ReactElement } from 'react';

import { DetectorChips } from '@/components/detector/DetectorChips';
import { GasChip } from '@/components/gas/GasChip';
import type { Project } from '@/domain/projects/types';
import { useKnownDevices } from '@/hooks/devices/useDevices';

interface InstrumentChipsProps {
  project: Project;
}

/** The latest readings of locators and gas trackers, over the map. */
export function InstrumentChips({ project }: InstrumentChipsProps): ReactElement {
  const trackers = useKnownDevices().filter(
    ({ kind, status }) => kind === 'gasTracker' && status.state === 'connected',
  );
  return (
    <>
      <DetectorChips project={project} />
      {trackers.map((tracker) => (
        <GasChip key={tracker.id} tracker={tracker} />
      ))}
    </>
  );
}
