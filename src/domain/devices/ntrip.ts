import sortBy from 'lodash/sortBy';

import { solveGeodesicInverse } from '@/domain/geodesy/geodesic';
import type { Coordinate } from '@/domain/geometry/types';

import type { TcpAddress } from './endpoints';
import type { NewDevice } from './types';

export interface CasterLogin extends TcpAddress {
  version: 1 | 2;
  usesTls: boolean;
  /** Empty for an open caster. */
  username: string;
  password: string;
}

/** The user's correction account. Its password is in the secure store. */
export interface NtripAccount extends Omit<CasterLogin, 'password'> {
  mountpoint: string;
  sendsPosition: boolean;
  isEnabled: boolean;
}

/** A stream in a caster's source table. */
export interface Mountpoint {
  name: string;
  description: string;
  format: string;
  coordinate: Coordinate | null;
  needsPosition: boolean;
}

export interface RankedMountpoint extends Mountpoint {
  distanceM: number | null;
}

/** Returns the nearest first. Those whose distance is unknown follow, by name. */
export function rankMountpoints(
  mountpoints: Mountpoint[],
  position: Coordinate | null,
): RankedMountpoint[] {
  const ranked = mountpoints.map((mountpoint) => ({
    ...mountpoint,
    distanceM:
      position &&
      mountpoint.coordinate &&
      solveGeodesicInverse(position, mountpoint.coordinate).distanceM,
  }));
  return sortBy(ranked, ['distanceM', 'name']);
}

/** Trimble Mobile Manager fetches the corrections of a Catalyst itself. */
export function acceptsCorrections({ kind, transport }: NewDevice): boolean {
  return kind === 'gnss' && transport !== 'catalyst';
}
