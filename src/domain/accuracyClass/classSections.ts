import type { FeatureWithVertices } from '@/domain/features/types';
import { listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';

import { classifyVertex, getWorseClass } from './classify';
import type { AccuracyClass, AccuracyClassSettings } from './types';

/** Consecutive segments of one class. */
interface ClassSection {
  accuracyClass: AccuracyClass;
  coordinates: Coordinate[];
}

/** Returns `null` unless `layer` draws its lines in the colours of their classes. */
export function getLineColoringSettings(layer: Layer): AccuracyClassSettings | null {
  const settings = layer.accuracyClassSettings;
  return layer.geometryType === 'line' && settings?.colorsLines ? settings : null;
}

/** Splits a line where its class changes. A segment has the worse class of its two ends. */
export function listClassSections(
  { geometry, vertices }: Pick<FeatureWithVertices, 'geometry' | 'vertices'>,
  settings: AccuracyClassSettings,
): ClassSection[] {
  const sections: ClassSection[] = [];
  let startIndex = 0;
  for (const path of listPaths(geometry)) {
    let section: ClassSection | undefined;
    let previous: { coordinate: Coordinate; vertexClass: AccuracyClass } | undefined;
    for (const vertex of vertices.slice(startIndex, startIndex + path.length)) {
      const vertexClass = classifyVertex(vertex, settings);
      if (previous) {
        const accuracyClass = getWorseClass(previous.vertexClass, vertexClass);
        if (section?.accuracyClass !== accuracyClass) {
          section = { accuracyClass, coordinates: [previous.coordinate] };
          sections.push(section);
        }
        section.coordinates.push(vertex.coordinate);
      }
      previous = { coordinate: vertex.coordinate, vertexClass };
    }
    startIndex += path.length;
  }
  return sections;
}
