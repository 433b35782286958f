import range from 'lodash/range';

import type { PositionSample, PositionSource } from '@/domain/position/types';
import { buildGroundPosition } from '@tests/support/lambertGrid';

import {
  appendToChunks,
  buildTrackLine,
  CHUNK_POINT_COUNT,
  EMPTY_TRACK_CHUNKS,
  toTrackVertex,
} from './trackGeometry';
import { createTrackSampler, type TrackSampler } from './trackSampler';
import type { TrackPoint, TrackSettings } from './types';

const SOURCE: PositionSource = {
  id: 'receiver',
  name: 'Receiver',
  isReceiver: true,
  isMocked: false,
  antennaHeightM: 2,
};
/** One degree of the equator of WGS84 is 111,319.4908 m. */
const DEGREES_PER_METRE = 1 / 111_319.4908;

/** The operator walks east along the equator at 1 m/s. */
function buildSample(timeS: number, overrides: Partial<PositionSample> = {}): PositionSample {
  return buildGroundPosition(
    [timeS * DEGREES_PER_METRE, 0],
    {},
    { timeMs: timeS * 1000, ...overrides },
  ).sample;
}

function createSampler(settings: Partial<TrackSettings> = {}): TrackSampler {
  return createTrackSampler({
    intervalSec: 1,
    intervalM: null,
    accuracyThresholdM: 5,
    pointCount: 0,
    lengthM: 0,
    durationMs: 0,
    ...settings,
  });
}

function logSamples(sampler: TrackSampler, timesS: number[]): TrackPoint[] {
  return timesS.flatMap((timeS) => sampler.addSample(buildSample(timeS), SOURCE) ?? []);
}

function listTimesS(points: TrackPoint[]): number[] {
  return points.map((point) => Date.parse(point.measuredAt) / 1000);
}

test('logs a point for each time interval', () => {
  expect(listTimesS(logSamples(createSampler({ intervalSec: 5 }), range(12)))).toEqual([0, 5, 10]);
});

test('logs a point for each distance interval', () => {
  const sampler = createSampler({ intervalSec: null, intervalM: 14.5 });

  expect(listTimesS(logSamples(sampler, range(32)))).toEqual([0, 15, 30]);
});

test('skips a sample whose accuracy exceeds the threshold', () => {
  expect(createSampler().addSample(buildSample(0, { horizontalAccuracyM: 6 }), SOURCE)).toBeNull();
});

test('subtracts the antenna height', () => {
  const point = createSampler().addSample(buildSample(0, { ellipsoidalHeightM: 100 }), SOURCE);

  expect(point?.ellipsoidalHeightM).toBe(98);
});

test('draws no line across a gap', () => {
  const points = logSamples(createSampler(), [0, 1, 60, 61, 62]);

  expect(buildTrackLine(points.map(toTrackVertex))?.coordinates).toHaveLength(2);
});

test('counts neither the length nor the duration of a gap', () => {
  const sampler = createSampler();

  logSamples(sampler, [0, 1, 60, 61, 62]);

  expect(sampler.getTotals()).toEqual({
    pointCount: 5,
    lengthM: expect.closeTo(3, 4),
    durationMs: 3000,
  });
});

test('starts a segment when the source changes', () => {
  const sampler = createSampler();
  logSamples(sampler, [0]);

  expect(sampler.addSample(buildSample(1), { ...SOURCE, id: 'phone' })?.startsSegment).toBe(true);
});

test('a new chunk starts at the last vertex of the full one', () => {
  const points = logSamples(createSampler(), range(CHUNK_POINT_COUNT + 1));

  const { fullChunks, lastChunk } = points.reduce(appendToChunks, EMPTY_TRACK_CHUNKS);

  expect(lastChunk).toHaveLength(2);
  expect(lastChunk[0]).toBe(fullChunks[0]?.at(-1));
});
