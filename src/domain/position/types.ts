import type { Coordinate } from '@/domain/geometry/types';

/** From worst to best. */
export const FIX_TYPES = ['none', 'autonomous', 'dgnss', 'rtkFloat', 'rtkFixed'] as const;

export type FixType = (typeof FIX_TYPES)[number];

/** Epochs are not exactly 1 s apart. Without this margin, a 1 s interval would skip some. */
export const EPOCH_JITTER_MS = 50;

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

export type Constellation = 'GPS' | 'GLONASS' | 'Galileo' | 'BeiDou' | 'QZSS' | 'NavIC' | 'SBAS';

export interface Satellite {
  constellation: Constellation;
  id: number;
  elevationDeg: number | null;
  azimuthDeg: number | null;
  /** Carrier-to-noise density of its strongest signal. */
  signalDbHz: number | null;
  isUsed: boolean;
}

/** What a receiver reports besides the position. The phone's GPS reports none of it. */
export interface SignalReport {
  satellites: Satellite[];
  hdop: number | null;
  vdop: number | null;
  pdop: number | null;
  correctionAgeS: number | null;
  baseStationId: string | null;
}

export interface GnssEpoch {
  /** `null` without a fix. */
  sample: PositionSample | null;
  signal: SignalReport | null;
  /** True when another app supplies the phone's location. */
  isMocked?: boolean;
}

export const PHONE_SOURCE_ID = 'phone';

export interface PositionSource {
  /** `PHONE_SOURCE_ID`, or the id of a device. */
  id: string;
  name: string;
  isReceiver: boolean;
  isMocked: boolean;
  /** The height that the app subtracts: 0 for a receiver that subtracts it itself. */
  antennaHeightM: number;
}

/** Why there is no position to record. */
export type PositionProblem =
  | 'permissionNeeded'
  | 'locationDenied'
  | 'locationApproximate'
  | 'locationServicesOff'
  | 'noFix'
  | 'stale'
  | 'receiverConnecting'
  | 'receiverDisconnected'
  | 'receiverLost';
