import type { FeatureWithVertices } from '@/domain/features/types';

import type { StakeDesign } from './guidance';
import { createLineDesign, createPointDesign, getTargetCoordinate } from './targets';
import type { StakeTarget } from './types';

/** What the user chose to stake out. */
export type StakeSelection =
  | { type: 'target'; targetId: string }
  /** A line keeps `vertexIndex` for the return to its vertices. */
  | { type: 'vertex' | 'line'; title: string; feature: FeatureWithVertices; vertexIndex: number };

export interface StakeGoal {
  selection: StakeSelection;
  title: string;
  design: StakeDesign;
  /** The position among the targets of the list, or among the vertices of the feature. */
  index: number;
  count: number;
}

/** Returns `null` when the selected target is no longer among `targets`. */
export function resolveGoal(
  selection: StakeSelection,
  targets: StakeTarget[],
  crsCode: string,
): StakeGoal | null {
  if (selection.type === 'target') {
    const index = targets.findIndex(({ id }) => id === selection.targetId);
    const target = targets[index];
    if (!target) {
      return null;
    }
    const design = createPointDesign({
      ...target,
      coordinate: getTargetCoordinate(target, crsCode),
    });
    return { selection, title: target.name, design, index, count: targets.length };
  }
  const { title, feature, vertexIndex } = selection;
  if (selection.type === 'line') {
    return { selection, title, design: createLineDesign(feature), index: 0, count: 1 };
  }
  const vertex = feature.vertices[vertexIndex];
  const count = feature.vertices.length;
  return vertex
    ? { selection, title, design: createPointDesign(vertex), index: vertexIndex, count }
    : null;
}

/** Selects the previous or next target or vertex. It wraps around at both ends. */
export function stepSelection(
  { selection, index, count }: StakeGoal,
  targets: StakeTarget[],
  step: 1 | -1,
): StakeSelection {
  const nextIndex = (index + step + count) % count;
  return selection.type === 'target'
    ? { type: 'target', targetId: targets[nextIndex]?.id ?? selection.targetId }
    : { ...selection, vertexIndex: nextIndex };
}
