import { useEffect } from 'react';

import type { Project } from '@/domain/projects/types';
import { useServices } from '@/hooks/useServices';

/** Sends the readings of locators and gas trackers to the open project. */
export function useInstrumentProject({ id, crsCode }: Project): void {
  const { detector, gas } = useServices();
  useEffect(() => {
    detector.setProject({ id, crsCode });
    gas.setProject({ id, crsCode });
    return () => {
      detector.setProject(null);
      gas.setProject(null);
    };
  }, [detector, gas, id, crsCode]);
}
