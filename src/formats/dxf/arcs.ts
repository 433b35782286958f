import clamp from 'lodash/clamp';
import times from 'lodash/times';

import type { Vector } from './records';
import { addVectors, combineVectors, computeNorm } from './vectors';

/** The largest gap between a curve and its segments, in drawing units: 4 mm in a survey drawing. */
export const CHORD_TOLERANCE = 0.004;

export const FULL_TURN_RAD = 2 * Math.PI;

const MAX_STEP_RAD = FULL_TURN_RAD / 24;
const MAX_SEGMENT_COUNT = 1000;

interface Ellipse {
  center: Vector;
  /** From the centre to the point at angle 0. */
  firstAxis: Vector;
  /** From the centre to the point at a quarter turn. */
  secondAxis: Vector;
}

export interface BulgeVertex {
  point: Vector;
  /** The tangent of a quarter of the arc to the next vertex. Positive is counter-clockwise. */
  bulge: number;
}

export function createCircle(center: Vector, radius: number): Ellipse {
  return { center, firstAxis: [radius, 0, 0], secondAxis: [0, radius, 0] };
}

function sampleSweep(
  { center, firstAxis, secondAxis }: Ellipse,
  startRad: number,
  sweepRad: number,
): Vector[] {
  const radius = Math.max(computeNorm(firstAxis), computeNorm(secondAxis));
  // The sagitta of a chord is radius × step² / 8.
  const stepRad = Math.min(MAX_STEP_RAD, Math.sqrt((8 * CHORD_TOLERANCE) / radius));
  const segmentCount = clamp(Math.ceil(Math.abs(sweepRad) / stepRad), 1, MAX_SEGMENT_COUNT);
  return times(segmentCount + 1, (index) => {
    const angleRad = startRad + (sweepRad * index) / segmentCount;
    return addVectors(
      center,
      combineVectors(firstAxis, Math.cos(angleRad), secondAxis, Math.sin(angleRad)),
    );
  });
}

/** Samples the arc by increasing angle. Equal angles give the whole ellipse. */
export function sampleArc(ellipse: Ellipse, startRad: number, endRad: number): Vector[] {
  const sweepRad = (((endRad - startRad) % FULL_TURN_RAD) + FULL_TURN_RAD) % FULL_TURN_RAD;
  // Files round 2π, so a whole ellipse can appear to sweep almost nothing.
  return sampleSweep(ellipse, startRad, sweepRad < 1e-6 ? FULL_TURN_RAD : sweepRad);
}

/** Returns the points of the arc strictly between `start` and `end`. */
export function sampleBulge(start: Vector, end: Vector, bulge: number): Vector[] {
  const centerOffsetRatio = (1 / bulge - bulge) / 4;
  const centerX = (start[0] + end[0]) / 2 - (end[1] - start[1]) * centerOffsetRatio;
  const centerY = (start[1] + end[1]) / 2 + (end[0] - start[0]) * centerOffsetRatio;
  const circle = createCircle(
    [centerX, centerY, start[2]],
    Math.hypot(start[0] - centerX, start[1] - centerY),
  );
  const startRad = Math.atan2(start[1] - centerY, start[0] - centerX);
  return sampleSweep(circle, startRad, 4 * Math.atan(bulge)).slice(1, -1);
}

export function samplePolyline(vertices: BulgeVertex[], isClosed: boolean): Vector[] {
  const points: Vector[] = [];
  let previous: BulgeVertex | undefined;
  for (const vertex of isClosed ? vertices.concat(vertices.slice(0, 1)) : vertices) {
    if (previous && previous.bulge !== 0) {
      points.push(...sampleBulge(previous.point, vertex.point, previous.bulge));
    }
    points.push(vertex.point);
    previous = vertex;
  }
  return points;
}
