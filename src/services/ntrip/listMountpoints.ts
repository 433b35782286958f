import { type CasterLogin, type RankedMountpoint, rankMountpoints } from '@/domain/devices/ntrip';
import { getCoarseCoordinate } from '@/services/positioning/getCoarseCoordinate';
import type { Services } from '@/services/Services';

import { fetchSourceTable } from './casterClient';

/** Returns the caster's streams, the nearest first. */
export async function listMountpoints(
  services: Services,
  login: CasterLogin,
): Promise<RankedMountpoint[]> {
  const mountpoints = await fetchSourceTable(services.platform, login);
  return rankMountpoints(mountpoints, await getCoarseCoordinate(services));
}
