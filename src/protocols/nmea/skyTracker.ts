import { keepPositive } from '@/domain/position/accuracy';
import type { Constellation, Satellite } from '@/domain/position/types';

import { parseNumberField } from './sentences';

/** Some receivers send GSV and GSA only every 5 s. */
const SKY_LIFETIME_MS = 10_000;

const CONSTELLATION_BY_TALKER: Record<string, Constellation> = {
  GL: 'GLONASS',
  GA: 'Galileo',
  GB: 'BeiDou',
  BD: 'BeiDou',
  GQ: 'QZSS',
  GI: 'NavIC',
};

/** System 1 and the talker `GP` cover both GPS and SBAS, which the satellite id tells apart. */
const CONSTELLATION_BY_SYSTEM_ID: Record<number, Constellation> = {
  2: 'GLONASS',
  3: 'Galileo',
  4: 'BeiDou',
  5: 'QZSS',
  6: 'NavIC',
};

/** The extended satellite numbering, from gpsd's "NMEA Revealed". */
const SATELLITE_ID_RANGES: { lastId: number; constellation: Constellation }[] = [
  { lastId: 32, constellation: 'GPS' },
  { lastId: 64, constellation: 'SBAS' },
  { lastId: 99, constellation: 'GLONASS' },
  { lastId: 192, constellation: 'SBAS' },
  { lastId: 200, constellation: 'QZSS' },
  { lastId: 300, constellation: 'BeiDou' },
  { lastId: 400, constellation: 'Galileo' },
];

interface TrackedSatellite {
  satellite: Satellite;
  epochTimeMs: number;
}

export interface Sky {
  satellites: Satellite[];
  usedSatelliteCount: number;
  pdop: number | null;
  vdop: number | null;
}

/** GSA and GSV carry no time, so they belong to the epoch that is open when they arrive. */
interface SkyTracker {
  startEpoch(elapsedMs: number): void;
  readGsa(talker: string, fields: string[]): void;
  readGsv(talker: string, fields: string[]): void;
  getSky(): Sky;
}

function getConstellation(talker: string, satelliteId: number): Constellation {
  return (
    CONSTELLATION_BY_TALKER[talker] ??
    SATELLITE_ID_RANGES.find((range) => satelliteId <= range.lastId)?.constellation ??
    'BeiDou'
  );
}

export function createSkyTracker(): SkyTracker {
  const trackedByKey = new Map<string, TrackedSatellite>();
  const usedKeys = new Set<string>();
  let epochTimeMs = 0;
  let gsaTimeMs = 0;
  let gsaFields: string[] = [];

  function readGsa(talker: string, fields: string[]): void {
    if (gsaTimeMs !== epochTimeMs) {
      usedKeys.clear();
    }
    gsaTimeMs = epochTimeMs;
    gsaFields = fields;
    const statedConstellation = CONSTELLATION_BY_SYSTEM_ID[parseNumberField(fields[18]) ?? 0];
    for (let index = 3; index <= 14; index++) {
      const id = parseNumberField(fields[index]);
      if (id) {
        usedKeys.add((statedConstellation ?? getConstellation(talker, id)) + id);
      }
    }
  }

  function readGsv(talker: string, fields: string[]): void {
    for (let index = 4; index + 3 < fields.length; index += 4) {
      const id = parseNumberField(fields[index]);
      if (!id) {
        continue;
      }
      const constellation = getConstellation(talker, id);
      const key = constellation + id;
      const signalDbHz = keepPositive(parseNumberField(fields[index + 3]));
      const tracked = trackedByKey.get(key);
      // A multi-band receiver lists a satellite once for each of its signals.
      const isWeakerSignal =
        tracked?.epochTimeMs === epochTimeMs &&
        (signalDbHz ?? 0) <= (tracked.satellite.signalDbHz ?? 0);
      if (!isWeakerSignal) {
        const elevationDeg = parseNumberField(fields[index + 1]);
        const azimuthDeg = parseNumberField(fields[index + 2]);
        const satellite = { constellation, id, elevationDeg, azimuthDeg, signalDbHz, isUsed: true };
        trackedByKey.set(key, { satellite, epochTimeMs });
      }
    }
  }

  return {
    readGsa,
    readGsv,
    startEpoch(elapsedMs) {
      epochTimeMs += elapsedMs;
      trackedByKey.forEach((tracked, key) => {
        if (epochTimeMs - tracked.epochTimeMs > SKY_LIFETIME_MS) {
          trackedByKey.delete(key);
        }
      });
      if (epochTimeMs - gsaTimeMs > SKY_LIFETIME_MS) {
        usedKeys.clear();
        gsaFields = [];
      }
    },
    getSky() {
      const satellites: Satellite[] = [];
      trackedByKey.forEach(({ satellite }, key) => {
        satellites.push(usedKeys.has(key) ? satellite : { ...satellite, isUsed: false });
      });
      return {
        satellites,
        usedSatelliteCount: usedKeys.size,
        pdop: keepPositive(parseNumberField(gsaFields[15])),
        vdop: keepPositive(parseNumberField(gsaFields[17])),
      };
    },
  };
}
