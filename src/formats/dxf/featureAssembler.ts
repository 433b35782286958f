import type { Attributes } from '@/domain/features/types';
import { listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import type { NoticeLog } from '@/formats/notices';
import { normalizeGeometry } from '@/formats/shared/normalizeGeometry';
import { groupRings } from '@/formats/shared/rings';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import type { FileFeature } from '@/formats/types';

import type { PlacedEntity } from './blockExpansion';
import { decodeString, readDisplayedText } from './dxfText';
import { readEntityShape } from './entityShapes';
import { readExtendedData } from './extendedData';
import { COMMON_CODES } from './groupCodes';
import { getText, type Vector } from './records';

interface OpenFeature extends Omit<FileFeature, 'geometry'> {
  entityType: string;
  /** A GeoJSON type, or `Hatch` for rings whose nesting is unknown. */
  shapeType: string;
  /** The paths of each part. */
  parts: Vector[][][];
}

const SHAPE_TYPES = { point: 'Point', line: 'LineString', polygon: 'Hatch' };

function readDrawingAttributes({ entity, layerName }: PlacedEntity): Attributes {
  const attributes: Attributes = { Layer: decodeString(layerName) };
  if (entity.type === 'TEXT' || entity.type === 'MTEXT') {
    attributes.Text = readDisplayedText(entity);
  }
  if (entity.type === 'INSERT') {
    attributes.Block = decodeString(getText(entity, COMMON_CODES.name));
    const allocateName = createNameAllocator();
    ['Layer', 'Text', 'Block'].forEach(allocateName);
    for (const attribute of entity.children) {
      attributes[allocateName(decodeString(getText(attribute, COMMON_CODES.name)))] =
        readDisplayedText(attribute);
    }
  }
  return attributes;
}

function createHatchGeometry(paths: Coordinate[][]): Geometry | null {
  const closedRings = normalizeGeometry('Polygon', paths);
  const polygons = closedRings ? groupRings(listPaths(closedRings)) : [];
  return polygons.length === 1
    ? normalizeGeometry('Polygon', polygons[0])
    : normalizeGeometry('MultiPolygon', polygons);
}

function createGeometry({ shapeType, parts: vectorParts }: OpenFeature): Geometry | null {
  // CAD has no missing Z, and draws in two dimensions at Z = 0.
  const hasZ = vectorParts.some((paths) =>
    paths.some((path) => path.some((point) => point[2] !== 0)),
  );
  const parts: Coordinate[][][] = hasZ
    ? vectorParts
    : vectorParts.map((paths) => paths.map((path) => path.map((point) => [point[0], point[1]])));
  switch (shapeType) {
    case 'Hatch':
      return createHatchGeometry(parts.flat());
    case 'Point':
      return normalizeGeometry(shapeType, parts[0]?.[0]?.[0]);
    case 'MultiPoint':
    case 'LineString':
      return normalizeGeometry(shapeType, parts.flat(2));
    case 'MultiLineString':
    case 'Polygon':
      return normalizeGeometry(shapeType, parts.flat());
    default:
      return normalizeGeometry(shapeType, parts);
  }
}

interface FeatureAssembler {
  addEntity(placedEntity: PlacedEntity): void;
  /** Returns the features completed since the last call. The last one is complete only at the end. */
  takeFeatures(isEndOfFile: boolean): FileFeature[];
}

/** Makes one feature of each entity, and joins the parts and holes that Jalon exported. */
export function createFeatureAssembler(warnings: NoticeLog): FeatureAssembler {
  const features: FileFeature[] = [];
  let openFeature: OpenFeature | null = null;

  function closeFeature(): void {
    if (!openFeature) return;
    const geometry = createGeometry(openFeature);
    if (geometry)
      features.push({ geometry, attributes: openFeature.attributes, color: openFeature.color });
    else warnings.addNotice('invalidGeometry', { text: openFeature.entityType });
    openFeature = null;
  }

  function addEntity(placedEntity: PlacedEntity): void {
    const { entity, color, transform } = placedEntity;
    const shape = readEntityShape(entity);
    if (!shape) {
      warnings.addNotice('unsupportedType', { text: entity.type });
      return;
    }
    const paths = transform ? shape.paths.map((path) => path.map(transform)) : shape.paths;
    const { role = '', attributes } = readExtendedData(entity) ?? {};

    if (role === 'Part' && openFeature?.shapeType.startsWith('Multi')) {
      openFeature.parts.push(paths);
    } else if (role === 'Hole' && openFeature?.shapeType.endsWith('Polygon')) {
      openFeature.parts.at(-1)?.push(...paths);
    } else if (role !== 'Label') {
      closeFeature();
      openFeature = {
        entityType: entity.type,
        shapeType: /^Multi|Polygon/.test(role) ? role : SHAPE_TYPES[shape.geometryType],
        parts: [paths],
        attributes: { ...readDrawingAttributes(placedEntity), ...attributes },
        color,
      };
    }
  }

  return {
    addEntity,
    takeFeatures(isEndOfFile) {
      if (isEndOfFile) closeFeature();
      return features.splice(0);
    },
  };
}
