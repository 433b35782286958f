import type { BackgroundPreset } from '@/domain/backgrounds/presets';
import type { NtripAccount } from '@/domain/devices/ntrip';
import { PHONE_SOURCE_ID } from '@/domain/position/types';
import type { DialOrientation } from '@/domain/stakeOut/types';
import { DEFAULT_TRACK_SETTINGS, type TrackSettings } from '@/domain/tracks/types';

export type Language = 'en' | 'fr';

export type LengthUnit = 'metres' | 'feet';

export type AngleUnit = 'degrees' | 'grads';

export interface Preferences {
  lengthUnit: LengthUnit;
  angleUnit: AngleUnit;
  isSoundEnabled: boolean;
  defaultPrecisionThresholdM: number;
  defaultBackgroundId: BackgroundPreset['id'];
  tileCacheLimitBytes: number;
  /** `null` follows the language of the device. */
  language: Language | null;
  /** The phone's GPS, or the id of a receiver. Only the user changes it. */
  positionSourceId: string;
  phoneAntennaHeightM: number;
  dialOrientation: DialOrientation;
  trackSettings: TrackSettings;
  ntripAccount: NtripAccount | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  lengthUnit: 'metres',
  angleUnit: 'degrees',
  isSoundEnabled: true,
  defaultPrecisionThresholdM: 10,
  defaultBackgroundId: 'osm',
  tileCacheLimitBytes: 200e6,
  language: null,
  positionSourceId: PHONE_SOURCE_ID,
  phoneAntennaHeightM: 0,
  dialOrientation: 'north',
  trackSettings: DEFAULT_TRACK_SETTINGS,
  ntripAccount: null,
};
