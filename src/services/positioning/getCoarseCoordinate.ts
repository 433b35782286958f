import type { Coordinate } from '@/domain/geometry/types';
import type { PhoneGps, PhoneLocation } from '@/platform/location';
import type { Services } from '@/services/Services';

async function readCachedLocation(location: PhoneGps): Promise<PhoneLocation | null> {
  const access = await location.getAccess();
  return access === 'granted' || access === 'approximate' ? location.getLastKnownLocation() : null;
}

/** Returns roughly where the user is, without a prompt and without starting the GPS. */
export async function getCoarseCoordinate({
  positioning,
  platform,
}: Services): Promise<Coordinate | null> {
  const location = positioning.getState().sample ?? (await readCachedLocation(platform.location));
  return location && [location.longitudeDeg, location.latitudeDeg];
}
