import { useContext } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/Services';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
