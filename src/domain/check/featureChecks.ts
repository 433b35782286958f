import max from 'lodash/max';

import { getAttribute, isEmptyValue } from '@/domain/features/attributes';
import {
  type Attributes,
  ELLIPSOID_HEIGHT_REFERENCE,
  type FeatureWithVertices,
  type Vertex,
} from '@/domain/features/types';
import { isFieldVisible } from '@/domain/forms/evaluateForm';
import { isMediaField } from '@/domain/forms/fields';
import { listFieldMedia } from '@/domain/forms/formFields';
import { toInputValue } from '@/domain/forms/inputValues';
import type { FieldDefinition } from '@/domain/forms/types';
import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import { estimateDistanceM } from '@/domain/geometry/groundDistance';
import { findLineCrossing, findSelfIntersection } from '@/domain/geometry/selfIntersection';
import type { Geometry } from '@/domain/geometry/types';
import type { Media } from '@/domain/media/types';
import type { ProjectSettings } from '@/domain/projects/types';

import { DUPLICATE_DISTANCE_M } from './tolerances';
import type { Finding, FindingKind } from './types';

function findFaultyVertices(
  kind: FindingKind,
  vertices: Vertex[],
  isFaulty: (vertex: Vertex, vertexIndex: number) => boolean,
): Finding | null {
  const firstIndex = vertices.findIndex(isFaulty);
  const coordinate = vertices[firstIndex]?.coordinate;
  if (!coordinate) return null;
  return vertices.length === 1
    ? { kind, coordinate }
    : { kind, coordinate, vertices: { firstIndex, count: vertices.filter(isFaulty).length } };
}

function isFieldEmpty(field: FieldDefinition, attributes: Attributes, media: Media[]): boolean {
  return isMediaField(field)
    ? listFieldMedia(field, media).length === 0
    : isEmptyValue(getAttribute(attributes, field.key));
}

/** A field that its condition hides is not required. */
function findEmptyRequiredFields(
  { attributes, vertices }: FeatureWithVertices,
  fields: FieldDefinition[],
  media: Media[],
): Finding | null {
  const emptyFields = fields.filter(
    (field) => field.required && isFieldEmpty(field, attributes, media),
  );
  const coordinate = vertices[0]?.coordinate;
  if (emptyFields.length === 0 || !coordinate) return null;
  const inputs = fields.map((field) => toInputValue(getAttribute(attributes, field.key), 'en'));
  const fieldLabels = emptyFields
    .filter((field) => isFieldVisible(field, { fields, inputs, media }))
    .map((field) => field.label);
  return fieldLabels.length > 0 ? { kind: 'emptyRequiredField', coordinate, fieldLabels } : null;
}

function findCrossing(geometry: Geometry): Finding | null {
  const coordinate = findSelfIntersection(geometry) ?? findLineCrossing(geometry);
  return coordinate && { kind: 'selfIntersection', coordinate };
}

/** The last vertex of a ring is also compared with its first. */
function findRepeatedVertices({ geometry, vertices }: FeatureWithVertices): Finding | null {
  const geometryType = getGeometryType(geometry);
  if (geometryType === 'point') return null;
  const isRing = geometryType === 'polygon';
  const isRepeatedByIndex = listPaths(geometry).flatMap((path) =>
    (isRing ? path.slice(0, -1) : path).map((coordinate, index, coordinates) => {
      const previous = isRing ? coordinates.at(index - 1) : coordinates[index - 1];
      return !!previous && estimateDistanceM(previous, coordinate) <= DUPLICATE_DISTANCE_M;
    }),
  );
  return findFaultyVertices(
    'repeatedVertex',
    vertices,
    (_vertex, vertexIndex) => isRepeatedByIndex[vertexIndex] === true,
  );
}

/** A typed or imported Z has no known reference, which is a fault only beside a measured Z. */
function findMixedHeightReferences(vertices: Vertex[], geoidId: string | null): Finding | null {
  if (vertices.every((vertex) => vertex.heightReference === null)) return null;
  const projectReference = geoidId ?? ELLIPSOID_HEIGHT_REFERENCE;
  return findFaultyVertices(
    'mixedHeightReference',
    vertices,
    (vertex) => vertex.coordinate.length === 3 && vertex.heightReference !== projectReference,
  );
}

function getAccuracyM(vertex: Vertex): number {
  return vertex.measurement?.horizontalAccuracyM ?? 0;
}

function findAccuracyOverThreshold(vertices: Vertex[], thresholdM: number): Finding | null {
  const finding = findFaultyVertices(
    'accuracyOverThreshold',
    vertices,
    (vertex) => getAccuracyM(vertex) > thresholdM,
  );
  return finding && { ...finding, lengthM: max(vertices.map(getAccuracyM)) };
}

/** Returns the faults that `feature` has by itself, at most one of each kind. */
export function checkFeature(
  feature: FeatureWithVertices,
  media: Media[],
  fields: FieldDefinition[],
  project: Pick<ProjectSettings, 'geoidId' | 'precisionThresholdM'>,
): Finding[] {
  const vertices = feature.vertices;
  return [
    findEmptyRequiredFields(feature, fields, media),
    findCrossing(feature.geometry),
    findRepeatedVertices(feature),
    findFaultyVertices('missingZ', vertices, (vertex) => vertex.coordinate.length === 2),
    findMixedHeightReferences(vertices, project.geoidId),
    findAccuracyOverThreshold(vertices, project.precisionThresholdM),
  ].filter((finding) => finding !== null);
}
