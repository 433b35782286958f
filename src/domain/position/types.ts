import type { Coordinate } from '@/domain/geometry/types';

/** From worst to best. */
export const FIX_TYPES = ['none', 'autonomous', 'dgnss', 'rtkFloat', 'rtkFixed'] as const;

export type FixType = (typeof FIX_TYPES)[number];

/** One GNSS epoch with a fix. An unknown value is `null`. */
export interface PositionSample {
  /** UTC time of the epoch, in milliseconds since 1970. */
  timeMs: number;
  longitudeDeg: number;
  latitudeDeg: number;
  /** Height of the antenna, unless the receiver subtracts the antenna height itself. */
  ellipsoidalHeightM: number | null;
  fixType: FixType;
  horizontalAccuracyM: number | null;
  verticalAccuracyM: number | null;
  isAccuracyEstimated: boolean;
  satelliteCount: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
}

export type RejectionReason = 'accuracyAboveThreshold' | 'accuracyUnknown' | 'rtkFixedRequired';

export type SampleValidation =
  { isAccepted: true } | { isAccepted: false; reason: RejectionReason };

/** A sample reduced to the ground mark and filtered with the settings of a project. */
export interface GroundPosition {
  sample: PositionSample;
  /** WGS84, with Z in `heightReference`. */
  coordinate: Coordinate;
  heightReference: string | null;
  /** Height of the ground mark, without the antenna height. */
  ellipsoidalHeightM: number | null;
  /** The height that the app subtracted. */
  antennaHeightM: number;
  /** Identifies the phone's GPS or the receiver. */
  sourceId: string;
  instrumentName: string;
  validation: SampleValidation;
}
