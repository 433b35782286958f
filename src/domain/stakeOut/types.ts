import type { Vertex, VertexMeasurement } from '@/domain/features/types';

/** X and Y are in the project CRS. The measured values are `null` until the target is staked. */
export interface StakeTarget {
  id: string;
  projectId: string;
  name: string;
  order: number;
  x: number;
  y: number;
  z: number | null;
  /** A geoid id or `ELLIPSOID_HEIGHT_REFERENCE`. `null` for a missing, typed or imported Z. */
  heightReference: string | null;
  staked: boolean;
  measuredX: number | null;
  measuredY: number | null;
  measuredZ: number | null;
  measuredHeightReference: string | null;
  /** Height of the ground mark. A change of geoid recomputes `measuredZ` from it. */
  measuredEllipsoidalHeightM: number | null;
  measurement: VertexMeasurement | null;
  /** Horizontal distance from the target to the measured position. */
  residualM: number | null;
  stakedAt: string | null;
}

/** The design values of a target. */
export type TargetDefinition = Pick<StakeTarget, 'name' | 'x' | 'y' | 'z' | 'heightReference'>;

/** A WGS84 position to stake out. */
export type DesignPoint = Pick<Vertex, 'coordinate' | 'heightReference'>;

export const DIAL_ORIENTATIONS = ['compass', 'walking', 'north'] as const;

/** What the top of the dial points at. */
export type DialOrientation = (typeof DIAL_ORIENTATIONS)[number];

export type TargetStatus = 'remaining' | 'within' | 'outside';
