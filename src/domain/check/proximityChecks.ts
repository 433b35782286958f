// These checks compare the features of one layer with each other, as its pages are read.
import { convertToShape } from '@/domain/features/shape';
import type { FeatureWithVertices, Vertex } from '@/domain/features/types';
import { getGeometryType, listVertexCoordinates } from '@/domain/geometry/coordinates';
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
  /** False when it was snapped, another end joins it, or its gap was reported from the other side. */
  isDangling: boolean;
  /** False when the whole line lies near this end: its two ends are then close without a gap. */
  canFormLoop: boolean;
}

interface LineEndCheck {
  lineEnds: LineEndpoint[];
  addLineEnds(reference: FeatureReference, feature: FeatureWithVertices): void;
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

  function addLineEnd(reference: FeatureReference, path: Vertex[], endIndex: 0 | -1): void {
    const endVertex = path.at(endIndex);
    if (!endVertex) return;
    const { coordinate, origin } = endVertex;
    const nearest = index.findNearest(coordinate);
    if (nearest && nearest.distanceM <= JOIN_DISTANCE_M) {
      nearest.item.isDangling = false;
      return;
    }
    const canFormLoop = path.some(
      (vertex) => estimateDistanceM(coordinate, vertex.coordinate) > MAX_GAP_M,
    );
    const lineEnd = { coordinate, reference, isDangling: origin !== 'snapped', canFormLoop };
    index.insertItem(lineEnd);
    lineEnds.push(lineEnd);
  }

  return {
    lineEnds,
    addLineEnds(reference, { geometry, vertices }) {
      if (getGeometryType(geometry) !== 'line') return;
      for (const path of convertToShape(geometry, vertices).paths) {
        addLineEnd(reference, path.vertices, 0);
        addLineEnd(reference, path.vertices, -1);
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
