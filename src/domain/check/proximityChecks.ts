// These checks compare the features of one layer with each other, as its pages are read.
import { getGeometryType, listPaths, listVertexCoordinates } from '@/domain/geometry/coordinates';
import { estimateDistanceM } from '@/domain/geometry/groundDistance';
import type { Coordinate, Geometry } from '@/domain/geometry/types';

import { createPointIndex } from './pointIndex';
import { DUPLICATE_DISTANCE_M, JOIN_DISTANCE_M, MAX_GAP_M } from './tolerances';
import type { FeatureReference, Finding } from './types';

interface FeaturePoint {
  coordinate: Coordinate;
  reference: FeatureReference;
}

interface LineEndpoint extends FeaturePoint {
  /** False once another end joins it, or once its gap has been reported from the other side. */
  isDangling: boolean;
  /** False when the whole line lies near this end: its two ends are then close without a gap. */
  canFormLoop: boolean;
}

interface LineEndCheck {
  lineEnds: LineEndpoint[];
  addLineEnds(reference: FeatureReference, geometry: Geometry): void;
  /** Call it once for each of `lineEnds`, after the last `addLineEnds`. */
  findGap(lineEnd: LineEndpoint): Finding | null;
}

type DuplicatePointFinder = (reference: FeatureReference, geometry: Geometry) => Finding[];

/** The returned function reports the points that repeat one which it received before. */
export function createDuplicatePointFinder(): DuplicatePointFinder {
  const index = createPointIndex<FeaturePoint>(DUPLICATE_DISTANCE_M);
  return (reference, geometry) => {
    const findings: Finding[] = [];
    if (getGeometryType(geometry) !== 'point') return findings;
    for (const coordinate of listVertexCoordinates(geometry)) {
      const nearest = index.findNearest(coordinate);
      if (nearest) {
        findings.push({
          kind: 'duplicatePoint',
          coordinate,
          lengthM: nearest.distanceM,
          otherFeatureTitle: nearest.item.reference.featureTitle,
        });
      } else {
        // Duplicates stay out of the index, so that no cell grows without bound.
        index.insertItem({ coordinate, reference });
      }
    }
    return findings;
  };
}

export function createLineEndCheck(): LineEndCheck {
  const index = createPointIndex<LineEndpoint>(MAX_GAP_M);
  const lineEnds: LineEndpoint[] = [];

  function addLineEnd(reference: FeatureReference, path: Coordinate[], endIndex: 0 | -1): void {
    const coordinate = path.at(endIndex);
    if (!coordinate) return;
    const nearest = index.findNearest(coordinate);
    if (nearest && nearest.distanceM <= JOIN_DISTANCE_M) {
      nearest.item.isDangling = false;
      return;
    }
    const canFormLoop = path.some((vertex) => estimateDistanceM(coordinate, vertex) > MAX_GAP_M);
    const lineEnd = { coordinate, reference, isDangling: true, canFormLoop };
    index.insertItem(lineEnd);
    lineEnds.push(lineEnd);
  }

  return {
    lineEnds,
    addLineEnds(reference, geometry) {
      if (getGeometryType(geometry) !== 'line') return;
      for (const path of listPaths(geometry)) {
        addLineEnd(reference, path, 0);
        addLineEnd(reference, path, -1);
      }
    },
    findGap(lineEnd) {
      if (!lineEnd.isDangling) return null;
      const nearest = index.findNearest(lineEnd.coordinate, (other) =>
        lineEnd.canFormLoop ? other !== lineEnd : other.reference !== lineEnd.reference,
      );
      if (!nearest) return null;
      nearest.item.isDangling = false;
      return {
        kind: 'lineEndGap',
        coordinate: lineEnd.coordinate,
        lengthM: nearest.distanceM,
        otherFeatureTitle: nearest.item.reference.featureTitle,
      };
    },
  };
}
