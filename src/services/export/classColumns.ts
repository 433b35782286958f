import {
  classifyFeature,
  classifyVertex,
  computeUncertainty,
} from '@/domain/accuracyClass/classify';
import type { AccuracyClass, AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { FeatureWithVertices, Vertex } from '@/domain/features/types';

import { type ComputedColumn, defineColumn } from './surveyColumns';

function toClassValue(accuracyClass: AccuracyClass): string | null {
  return accuracyClass === 'unclassified' ? null : accuracyClass;
}

export function listFeatureClassColumns(
  settings: AccuracyClassSettings | null,
): ComputedColumn<FeatureWithVertices>[] {
  if (!settings) return [];
  return [
    defineColumn('acc_class', 'text', ({ vertices }) =>
      toClassValue(classifyFeature(vertices, settings)),
    ),
  ];
}

export function listVertexClassColumns(
  settings: AccuracyClassSettings | null,
): ComputedColumn<Vertex>[] {
  if (!settings) return [];
  return [
    defineColumn('acc_class', 'text', (vertex) => toClassValue(classifyVertex(vertex, settings))),
    defineColumn('u95_xy_m', 'real', (vertex) => computeUncertainty(vertex, settings)?.planM),
    defineColumn('u95_z_m', 'real', (vertex) => computeUncertainty(vertex, settings)?.heightM),
  ];
}
