import { COMMON_CODES } from './groupCodes';
import { type DxfRecord, getNumber, type Vector } from './records';

export type Transform = (point: Vector) => Vector;

export const ORIGIN: Vector = [0, 0, 0];

/** Returns `first` × `firstFactor` + `second` × `secondFactor`. */
export function combineVectors(
  first: Vector,
  firstFactor: number,
  second: Vector,
  secondFactor: number,
): Vector {
  return [
    first[0] * firstFactor + second[0] * secondFactor,
    first[1] * firstFactor + second[1] * secondFactor,
    first[2] * firstFactor + second[2] * secondFactor,
  ];
}

export function addVectors(first: Vector, second: Vector): Vector {
  return combineVectors(first, 1, second, 1);
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return combineVectors(first, 1, second, -1);
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function computeNorm(vector: Vector): number {
  return Math.hypot(vector[0], vector[1], vector[2]);
}

export function normalizeVector(vector: Vector): Vector {
  return scaleVector(vector, 1 / computeNorm(vector));
}

export function computeCrossProduct([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

/** Returns the normal of the entity's plane. */
export function getExtrusion(entity: DxfRecord): Vector {
  return normalizeVector([
    getNumber(entity, COMMON_CODES.extrusionX),
    getNumber(entity, COMMON_CODES.extrusionY),
    getNumber(entity, COMMON_CODES.extrusionZ, 1),
  ]);
}

/** From object to world coordinates, by the "arbitrary axis algorithm" of the DXF reference. */
export function createObjectTransform(entity: DxfRecord): Transform {
  const zAxis = getExtrusion(entity);
  if (zAxis[2] === 1) {
    return (point) => point;
  }
  const isNearWorldZ = Math.abs(zAxis[0]) < 1 / 64 && Math.abs(zAxis[1]) < 1 / 64;
  const xAxis = normalizeVector(computeCrossProduct(isNearWorldZ ? [0, 1, 0] : [0, 0, 1], zAxis));
  const yAxis = computeCrossProduct(zAxis, xAxis);
  return ([x, y, z]) => combineVectors(combineVectors(xAxis, x, yAxis, y), 1, zAxis, z);
}
