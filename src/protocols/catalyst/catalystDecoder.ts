import { ensureString } from 'ensure-string';
import { z } from 'zod';

import { keepPositive, resolveHorizontalAccuracy } from '@/domain/position/accuracy';
import { shiftItrfSample } from '@/domain/position/shiftItrfSample';
import type { GnssEpoch, PositionSample } from '@/domain/position/types';
import type { GnssDecoder } from '@/protocols/GnssDecoder';
import { getFixTypeOfQuality } from '@/protocols/nmea/positionSentences';

const YEAR_MS = 365.25 * 86_400_000;

const optionalNumber = z.number().nullable().catch(null);
const optionalText = z.string().nullable().catch(null);

/** The keys of Trimble Mobile Manager's WebSocket messages, from trimble-oss/tmm-api-samples. */
const messageSchema = z.object({
  latitude: z.number().min(-90).max(90).nullable(),
  longitude: z.number().min(-180).max(180).nullable(),
  altitude: optionalNumber,
  mslHeight: optionalNumber,
  undulation: optionalNumber,
  hrms: optionalNumber,
  vrms: optionalNumber,
  hdop: optionalNumber,
  vdop: optionalNumber,
  pdop: optionalNumber,
  diffStatus: optionalNumber,
  diffAge: optionalNumber,
  diffID: optionalText,
  satellites: optionalNumber,
  totalSatInUse: optionalNumber,
  bearing: optionalNumber,
  utcTimeStamp: optionalText,
  targetReferenceFrameName: optionalText,
  targetReferenceFrameEpoch: optionalNumber,
});

type CatalystMessage = z.infer<typeof messageSchema>;

function parseMessage(bytes: Uint8Array): CatalystMessage | null {
  try {
    return messageSchema.parse(JSON.parse(ensureString(bytes)));
  } catch {
    return null;
  }
}

/** JavaScript reads a timestamp without a zone as local time, and this one is in UTC. */
function parseTimeMs(timestamp: string | null): number {
  const utcText = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3})?/.exec(timestamp ?? '')?.[0];
  return Date.parse(`${utcText}Z`) || Date.now();
}

function buildSample(message: CatalystMessage): PositionSample | null {
  const { latitude, longitude, mslHeight, undulation } = message;
  const diffStatus = keepPositive(message.diffStatus);
  if (latitude === null || longitude === null || diffStatus === null) {
    return null;
  }
  // The documented codes are GGA qualities. That of Trimble RTX is unpublished: `hrms` judges it.
  const fixType = getFixTypeOfQuality(diffStatus) ?? 'autonomous';
  return {
    timeMs: parseTimeMs(message.utcTimeStamp),
    longitudeDeg: longitude,
    latitudeDeg: latitude,
    ellipsoidalHeightM:
      mslHeight !== null && undulation !== null ? mslHeight + undulation : message.altitude,
    fixType,
    ...resolveHorizontalAccuracy(keepPositive(message.hrms), keepPositive(message.hdop), fixType),
    verticalAccuracyM: keepPositive(message.vrms),
    satelliteCount: keepPositive(message.totalSatInUse ?? message.satellites),
    courseDeg: message.bearing,
  };
}

/** A V2 message names its reference frame, which then overrides `isItrfByDefault`. */
function applyReferenceFrame(
  sample: PositionSample,
  message: CatalystMessage,
  isItrfByDefault: boolean,
): PositionSample {
  const frameName = message.targetReferenceFrameName;
  const isItrf = frameName ? /^(ITRF|WGS ?84)/i.test(frameName) : isItrfByDefault;
  if (!isItrf) {
    return sample;
  }
  const epochYear = keepPositive(message.targetReferenceFrameEpoch);
  return shiftItrfSample(sample, epochYear ? (epochYear - 1970) * YEAR_MS : sample.timeMs);
}

/** Each chunk is one JSON message. A message that is not a position is skipped. */
export function createCatalystDecoder(
  onEpoch: (epoch: GnssEpoch) => void,
  isItrfByDefault: () => boolean,
): GnssDecoder {
  return {
    pushBytes(bytes) {
      const message = parseMessage(bytes);
      if (!message) {
        return;
      }
      const sample = buildSample(message);
      onEpoch({
        sample: sample && applyReferenceFrame(sample, message, isItrfByDefault()),
        signal: {
          satellites: [],
          hdop: keepPositive(message.hdop),
          vdop: keepPositive(message.vdop),
          pdop: keepPositive(message.pdop),
          correctionAgeS: keepPositive(message.diffAge),
          baseStationId: message.diffID,
        },
      });
    },
    flush: () => undefined,
  };
}
