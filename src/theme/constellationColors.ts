import type { Constellation } from '@/domain/position/types';

import { colors } from './colors';

/** For a navy background. */
export const constellationColors: Record<Constellation, string> = {
  GPS: colors.successOnBrand,
  GLONASS: colors.highlight,
  Galileo: colors.actionOnBrand,
  BeiDou: '#F5A3C7',
  QZSS: '#C3B1F5',
  NavIC: colors.accent,
  SBAS: colors.textOnBrand,
};
