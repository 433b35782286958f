import { keepPositive, resolveHorizontalAccuracy } from '@/domain/position/accuracy';
import type { FixType, GnssEpoch, PositionSample } from '@/domain/position/types';
import type { GnssDecoder } from '@/protocols/GnssDecoder';

import {
  type GgaFix,
  type GstAccuracy,
  parseDateMs,
  parseGga,
  parseGst,
  parseTimeOfDayMs,
} from './positionSentences';
import { createSentenceReader, parseNumberField } from './sentences';
import { createSkyTracker, type Sky } from './skyTracker';

const DAY_MS = 86_400_000;

/** Some receivers send GST less often than GGA. */
const GST_LIFETIME_MS = 2000;

/** u-blox receivers cap the GGA count at this value, while GSA lists every satellite. */
const GGA_SATELLITE_LIMIT = 12;

/** The sentences received so far for one UTC time. */
interface OpenEpoch {
  timeOfDayMs: number;
  fix: GgaFix | null;
  accuracy: GstAccuracy | null;
  isEmitted: boolean;
}

/** Returns the signed time from `referenceMs` to the nearest instant with that time of day. */
function computeOffsetMs(referenceMs: number, timeOfDayMs: number): number {
  const differenceMs = timeOfDayMs - referenceMs;
  return differenceMs - Math.round(differenceMs / DAY_MS) * DAY_MS;
}

/**
 * Groups sentences by UTC time and emits one epoch for each GGA: as soon as its GST has arrived,
 * or else when the time changes or on `flush`.
 */
export function createNmeaDecoder(onEpoch: (epoch: GnssEpoch) => void): GnssDecoder {
  const skyTracker = createSkyTracker();
  let openEpoch: OpenEpoch | null = null;
  let lastEpochWithAccuracy: OpenEpoch | null = null;
  let lastFixType: FixType = 'none';
  let courseDeg: number | null = null;
  /** Gives GGA its date. It comes from RMC, or from the phone's clock for a stream without one. */
  let referenceTimeMs: number | null = null;

  function findAccuracy(epoch: OpenEpoch): GstAccuracy | null {
    if (epoch.accuracy || !lastEpochWithAccuracy) {
      return epoch.accuracy;
    }
    const ageMs = computeOffsetMs(lastEpochWithAccuracy.timeOfDayMs, epoch.timeOfDayMs);
    return Math.abs(ageMs) <= GST_LIFETIME_MS ? lastEpochWithAccuracy.accuracy : null;
  }

  function buildSample(epoch: OpenEpoch, fix: GgaFix, sky: Sky): PositionSample {
    referenceTimeMs ??= Date.now();
    referenceTimeMs += computeOffsetMs(referenceTimeMs, epoch.timeOfDayMs);
    const accuracy = findAccuracy(epoch);
    return {
      timeMs: referenceTimeMs,
      longitudeDeg: fix.longitudeDeg,
      latitudeDeg: fix.latitudeDeg,
      ellipsoidalHeightM: fix.ellipsoidalHeightM,
      fixType: fix.fixType,
      ...resolveHorizontalAccuracy(accuracy?.horizontalAccuracyM ?? null, fix.hdop, fix.fixType),
      verticalAccuracyM: accuracy?.verticalAccuracyM ?? null,
      satelliteCount:
        fix.satelliteCount === GGA_SATELLITE_LIMIT
          ? Math.max(GGA_SATELLITE_LIMIT, sky.usedSatelliteCount)
          : keepPositive(fix.satelliteCount),
      courseDeg,
    };
  }

  function emitEpoch(epoch: OpenEpoch | null): void {
    const fix = epoch?.fix;
    const fixType = fix?.fixType ?? 'none';
    if (fixType !== lastFixType) {
      // The accuracy of an RTK fixed epoch says nothing about the float epoch after it.
      lastEpochWithAccuracy = null;
      lastFixType = fixType;
    }
    const sky = skyTracker.getSky();
    onEpoch({
      sample: fix ? buildSample(epoch, fix, sky) : null,
      signal: {
        satellites: sky.satellites,
        hdop: fix?.hdop ?? null,
        vdop: fix ? sky.vdop : null,
        pdop: fix ? sky.pdop : null,
        correctionAgeS: fix?.correctionAgeS ?? null,
        baseStationId: fix?.baseStationId ?? null,
      },
    });
  }

  function flush(): void {
    if (openEpoch?.fix && !openEpoch.isEmitted) {
      openEpoch.isEmitted = true;
      emitEpoch(openEpoch);
    }
  }

  function enterEpoch(timeOfDayMs: number): OpenEpoch {
    if (openEpoch?.timeOfDayMs === timeOfDayMs) {
      return openEpoch;
    }
    if (openEpoch) {
      flush();
      lastEpochWithAccuracy = openEpoch.accuracy ? openEpoch : lastEpochWithAccuracy;
      skyTracker.startEpoch(Math.abs(computeOffsetMs(openEpoch.timeOfDayMs, timeOfDayMs)));
    }
    openEpoch = { timeOfDayMs, fix: null, accuracy: null, isEmitted: false };
    return openEpoch;
  }

  function readTimedSentence(type: 'GGA' | 'GST' | 'RMC', fields: string[]): void {
    const timeOfDayMs = parseTimeOfDayMs(fields[1]);
    const epoch = timeOfDayMs === null ? null : enterEpoch(timeOfDayMs);
    if (type === 'GGA') {
      const fix = parseGga(fields);
      if (epoch && fix) {
        epoch.fix = fix;
      } else {
        flush();
        emitEpoch(null);
      }
    } else if (epoch && type === 'GST') {
      epoch.accuracy = parseGst(fields) ?? epoch.accuracy;
    } else if (epoch && fields[2] === 'A') {
      const dateMs = parseDateMs(fields[9]);
      referenceTimeMs = dateMs === null ? referenceTimeMs : dateMs + epoch.timeOfDayMs;
      courseDeg = parseNumberField(fields[8]);
    }
    // Without a date, the first epoch stays open for an RMC that may follow its GST.
    if (epoch?.accuracy && referenceTimeMs !== null) {
      flush();
    }
  }

  function readSentence(body: string): void {
    // Proprietary sentences start with P: Garmin's PGRMC is not an RMC.
    const type = body[0] === 'P' || body[5] !== ',' ? null : body.slice(2, 5);
    if (type === 'GSV') {
      skyTracker.readGsv(body.slice(0, 2), body.split(','));
    } else if (type === 'GSA') {
      skyTracker.readGsa(body.slice(0, 2), body.split(','));
    } else if (type === 'GGA' || type === 'GST' || type === 'RMC') {
      readTimedSentence(type, body.split(','));
    }
  }

  return { pushBytes: createSentenceReader(readSentence), flush };
}
