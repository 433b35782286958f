import type { Vertex } from '@/domain/features/types';

import {
  ACCURACY_CLASSES,
  type AccuracyClass,
  type AccuracyClassSettings,
  type Uncertainty,
} from './types';

/** The limits come from article 1 of the French arrêté du 15 février 2012. */
export const CLASS_A_LIMITS_M = { rigid: 0.4, flexible: 0.5 } as const;

export const DEFAULT_CLASS_SETTINGS: AccuracyClassSettings = {
  detectionUncertaintyM: 0.2,
  classALimitM: CLASS_A_LIMITS_M.rigid,
  classBLimitM: 1.5,
  colorsLines: false,
};

/** Twice √(σlat² + σlon²) covers 95 % to 98 %, depending on the shape of the error ellipse. */
const PLAN_COVERAGE_FACTOR = 2;
const HEIGHT_COVERAGE_FACTOR = 1.96;

/** Rounds, so that a class always agrees with the figure shown beside it. */
function combineUncertainties(gnssM: number, detectionM: number): number {
  return Math.round(Math.hypot(gnssM, detectionM) * 1000) / 1000;
}

/** Returns `null` unless the vertex has a Z and its receiver reported both accuracies. */
export function computeUncertainty(
  { coordinate, measurement }: Vertex,
  { detectionUncertaintyM }: AccuracyClassSettings,
): Uncertainty | null {
  if (!measurement || measurement.isAccuracyEstimated) return null;
  if (measurement.verticalAccuracyM === null || coordinate[2] === undefined) return null;
  const gnssPlanM = PLAN_COVERAGE_FACTOR * measurement.horizontalAccuracyM;
  const gnssHeightM = HEIGHT_COVERAGE_FACTOR * measurement.verticalAccuracyM;
  return {
    planM: combineUncertainties(gnssPlanM, detectionUncertaintyM),
    heightM: combineUncertainties(gnssHeightM, detectionUncertaintyM),
  };
}

export function classifyVertex(vertex: Vertex, settings: AccuracyClassSettings): AccuracyClass {
  const uncertainty = computeUncertainty(vertex, settings);
  if (!uncertainty) return 'unclassified';
  const uncertaintyM = Math.max(uncertainty.planM, uncertainty.heightM);
  if (uncertaintyM <= settings.classALimitM) return 'A';
  return uncertaintyM <= settings.classBLimitM ? 'B' : 'C';
}

export function getWorseClass(first: AccuracyClass, second: AccuracyClass): AccuracyClass {
  return ACCURACY_CLASSES.indexOf(first) > ACCURACY_CLASSES.indexOf(second) ? first : second;
}

/** A feature has the class of its worst vertex. */
export function classifyFeature(
  vertices: Vertex[],
  settings: AccuracyClassSettings,
): AccuracyClass {
  return vertices.map((vertex) => classifyVertex(vertex, settings)).reduce(getWorseClass, 'A');
}
