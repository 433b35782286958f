import chunk from 'lodash/chunk';

import {
  formatPositionFields,
  formatTimeField,
  QUALITY_BY_FIX_TYPE,
} from '@/protocols/nmea/formatFields';
import { formatSentence } from '@/protocols/nmea/sentences';

import type { SimulatedEpoch } from './createSimulatedOperator';

const GEOID_SEPARATION_M = 48.5;
const ELEVATION_MASK_DEG = 15;

/** Four constellations, spread over the sky by multiples of the satellite ids. */
const SKY = [
  { talker: 'GP', ids: [2, 5, 7, 13, 15, 18, 24, 30] },
  { talker: 'GL', ids: [66, 67, 73, 75, 82, 84] },
  { talker: 'GA', ids: [3, 8, 12, 21, 26, 33] },
  { talker: 'GB', ids: [6, 11, 19, 22, 29, 36] },
].map(({ talker, ids }, index) => ({
  talker,
  systemId: index + 1,
  satellites: ids.map((id) => {
    const elevationDeg = 6 + ((id * 29 + index * 17) % 72);
    const azimuthDeg = (id * 137 + index * 71) % 360;
    const signalDbHz = Math.round(27 + elevationDeg * 0.28 + (id % 4));
    const fields = `${String(id).padStart(2, '0')},${elevationDeg},${azimuthDeg},${signalDbHz}`;
    return { id, fields, isUsed: elevationDeg >= ELEVATION_MASK_DEG };
  }),
}));

const USED_SATELLITE_COUNT = SKY.flatMap(({ satellites }) => satellites).filter(
  ({ isUsed }) => isUsed,
).length;

const GSA_BODIES = SKY.map(({ systemId, satellites }) => {
  const usedIds = satellites.filter(({ isUsed }) => isUsed).map(({ id }) => id);
  const idFields = Array.from({ length: 12 }, (_, index) => usedIds[index] ?? '');
  return `GNGSA,A,3,${idFields.join(',')},1.2,0.6,1.0,${systemId}`;
});

const GSV_BODIES = SKY.flatMap(({ talker, satellites }) =>
  chunk(satellites, 4).map((group, index, groups) => {
    const satelliteFields = group.map(({ fields }) => fields).join(',');
    return `${talker}GSV,${groups.length},${index + 1},${satellites.length},${satelliteFields},1`;
  }),
);

function listSentenceBodies(epoch: SimulatedEpoch): string[] {
  const time = formatTimeField(epoch.timeMs);
  if (epoch.fixType === 'none') {
    return [...GSV_BODIES, `GNGGA,${time},,,,,0,00,,,,,,,`];
  }
  const date = new Date(epoch.timeMs).toISOString().slice(2, 10).split('-').reverse().join('');
  const position = formatPositionFields(epoch.coordinate[0], epoch.coordinate[1], 8);
  const quality = QUALITY_BY_FIX_TYPE[epoch.fixType];
  const altitude = (epoch.ellipsoidalHeightM - GEOID_SEPARATION_M).toFixed(4);
  const corrections = epoch.fixType === 'autonomous' ? ',' : '1.0,0412';
  // The first two factors are the legs of a right triangle whose hypotenuse is 1.
  const sigmas = [0.8, 0.6, 1.5].map((factor) => (epoch.horizontalAccuracyM * factor).toFixed(4));
  return [
    `GNRMC,${time},A,${position},,${epoch.courseDeg?.toFixed(1) ?? ''},${date},,,A`,
    `GNGGA,${time},${position},${quality},${USED_SATELLITE_COUNT},0.6,${altitude},M,${GEOID_SEPARATION_M},M,${corrections}`,
    ...GSA_BODIES,
    ...GSV_BODIES,
    `GNGST,${time},,,,,${sigmas.join(',')}`,
  ];
}

/** Returns the RMC, GGA, GSA, GSV and GST sentences that a receiver sends for `epoch`. */
export function formatNmeaEpoch(epoch: SimulatedEpoch): string {
  return listSentenceBodies(epoch).map(formatSentence).join('');
}
