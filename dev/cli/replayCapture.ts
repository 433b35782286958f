import { createNodePlatform } from '@dev/fakes/createNodePlatform';
import { tmpdir } from 'node:os';

import { BUNDLED_GEOIDS } from '@/domain/geodesy/geoidCatalogue';
import { computeGroundHeight } from '@/domain/geodesy/heights';
import { getCrsTransform } from '@/domain/geodesy/transform';
import type { FixType } from '@/domain/position/types';
import { createNmeaDecoder } from '@/protocols/nmea/nmeaDecoder';
import { loadGeoid } from '@/services/geodesy/loadGeoid';

interface ReplayOptions {
  crsCode: string;
  geoidId: string | null;
  antennaHeightM: number;
}

export interface ReplayedEpoch {
  timeUtc: string;
  latitudeDeg: number;
  longitudeDeg: number;
  x: number;
  y: number;
  z: number | null;
  fixType: FixType;
  horizontalAccuracyM: number | null;
}

/** Runs NMEA bytes through the app's position pipeline, up to the precision filter. */
export async function replayCapture(
  bytes: Uint8Array,
  { crsCode, geoidId, antennaHeightM }: ReplayOptions,
): Promise<ReplayedEpoch[]> {
  const { fromWgs84 } = getCrsTransform(crsCode);
  const geoid = await loadGeoid({ platform: createNodePlatform(tmpdir()) }, geoidId);
  if (geoidId !== null && !geoid) {
    throw new Error(
      `Unknown geoidId=${geoidId}. Use one of ${BUNDLED_GEOIDS.map(({ id }) => id).join(', ')}`,
    );
  }

  const epochs: ReplayedEpoch[] = [];
  const decoder = createNmeaDecoder(({ sample }) => {
    if (!sample) {
      return;
    }
    const { longitudeDeg, latitudeDeg, ellipsoidalHeightM, fixType, horizontalAccuracyM } = sample;
    const ground = computeGroundHeight(
      [longitudeDeg, latitudeDeg],
      ellipsoidalHeightM,
      antennaHeightM,
      geoid,
    );
    const [x, y, z = null] = fromWgs84(ground.coordinate);
    const timeUtc = new Date(sample.timeMs).toISOString();
    epochs.push({ timeUtc, latitudeDeg, longitudeDeg, x, y, z, fixType, horizontalAccuracyM });
  });
  decoder.pushBytes(bytes);
  decoder.flush();
  return epochs;
}
