import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import type { NoticeLog } from '@/formats/notices';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import { getZCoverage } from '@/formats/shared/heights';
import { formatPlainNumber } from '@/formats/shared/precision';
import type { FileFeature } from '@/formats/types';

import { findNearestColorIndex } from './dxfColors';
import { encodeLabel } from './dxfText';
import { POLYLINE_FLAGS } from './entityShapes';
import { formatAttributes, formatRole } from './extendedData';

const THREE_DIMENSIONAL_VERTEX_FLAG = 32;
const MAX_LABEL_LENGTH = 80;

interface EncoderOptions {
  /** The handle of the model space. */
  ownerHandle: string;
  firstHandleNumber: number;
  /** In drawing units. */
  labelHeight: number;
  losses: NoticeLog;
}

export interface TargetLayer {
  encodedName: string;
  labelColumnName: string | null;
}

function formatXy(coordinate: Coordinate): string {
  return `10\n${formatPlainNumber(coordinate[0])}\n20\n${formatPlainNumber(coordinate[1])}\n`;
}

function formatPoint(coordinate: Coordinate): string {
  return `${formatXy(coordinate)}30\n${formatPlainNumber(coordinate[2] ?? 0)}\n`;
}

/** Returns the paths of each part of a line or a surface. */
function listParts(geometry: Geometry): Coordinate[][][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates;
  return geometry.type === 'Polygon'
    ? [geometry.coordinates]
    : listPaths(geometry).map((path) => [path]);
}

/** Returns a function that formats a feature as DXF entities, each with a new handle. */
export function createEntityEncoder({
  ownerHandle,
  firstHandleNumber,
  labelHeight,
  losses,
}: EncoderOptions): (feature: FileFeature, layer: TargetLayer) => string {
  let nextHandleNumber = firstHandleNumber;

  function formatHandle(handleNumber: number): string {
    return handleNumber.toString(16).toUpperCase();
  }

  /** `style` holds the layer and colour groups. */
  function startEntity(type: string, style: string, parentHandle = ownerHandle): string {
    return `0\n${type}\n5\n${formatHandle(nextHandleNumber++)}\n330\n${parentHandle}\n100\nAcDbEntity\n${style}`;
  }

  function formatFlatPolyline(
    vertices: Coordinate[],
    flags: number,
    style: string,
    data: string,
  ): string {
    const points = vertices.map(formatXy).join('');
    return `${startEntity('LWPOLYLINE', style)}100\nAcDbPolyline\n90\n${vertices.length}\n70\n${flags}\n${points}${data}`;
  }

  function formatSpatialPolyline(
    vertices: Coordinate[],
    flags: number,
    style: string,
    data: string,
  ): string {
    const handle = formatHandle(nextHandleNumber);
    let text = `${startEntity('POLYLINE', style)}100\nAcDb3dPolyline\n66\n1\n${formatPoint([0, 0])}`;
    text += `70\n${flags | POLYLINE_FLAGS.threeDimensional}\n${data}`;
    for (const vertex of vertices) {
      text += `${startEntity('VERTEX', style, handle)}100\nAcDbVertex\n100\nAcDb3dPolylineVertex\n`;
      text += `${formatPoint(vertex)}70\n${THREE_DIMENSIONAL_VERTEX_FLAG}\n`;
    }
    return text + startEntity('SEQEND', style, handle);
  }

  function formatPolylines(geometry: Geometry, style: string, featureData: string): string {
    const isClosed = getGeometryType(geometry) === 'polygon';
    const flags = isClosed ? POLYLINE_FLAGS.closed : 0;
    const formatPolyline =
      getZCoverage(geometry) === 'none' ? formatFlatPolyline : formatSpatialPolyline;
    const entities = listParts(geometry).flatMap((paths, partIndex) =>
      paths.map((path, pathIndex) => {
        const partData = partIndex === 0 ? featureData : formatRole('Part');
        const data = pathIndex === 0 ? partData : formatRole('Hole');
        return formatPolyline(isClosed ? path.slice(0, -1) : path, flags, style, data);
      }),
    );
    return entities.join('');
  }

  function formatLabel(point: Coordinate, label: string, style: string): string {
    const text = encodeLabel(label.slice(0, MAX_LABEL_LENGTH));
    return `${startEntity('TEXT', style)}100\nAcDbText\n${formatPoint(point)}40\n${labelHeight}\n1\n${text}\n100\nAcDbText\n${formatRole('Label')}`;
  }

  function formatPoints(
    geometry: Geometry,
    style: string,
    featureData: string,
    label: string,
  ): string {
    const entities = listPaths(geometry)
      .flat()
      .map((point, partIndex) => {
        const data = partIndex === 0 ? featureData : formatRole('Part');
        const pointEntity = `${startEntity('POINT', style)}100\nAcDbPoint\n${formatPoint(point)}${data}`;
        return label === '' ? pointEntity : pointEntity + formatLabel(point, label, style);
      });
    return entities.join('');
  }

  function reportOmittedAttribute(name: string): void {
    losses.addNotice('attributeOmitted', { text: name });
  }

  return ({ geometry, attributes, color }, { encodedName, labelColumnName }) => {
    const isPoint = getGeometryType(geometry) === 'point';
    const zCoverage = getZCoverage(geometry);
    if (zCoverage === 'partial' || (isPoint && zCoverage === 'none')) {
      losses.addNotice('missingZ');
    }
    const style = `8\n${encodedName}\n${color ? `62\n${findNearestColorIndex(color)}\n` : ''}`;
    const data = formatRole(geometry.type) + formatAttributes(attributes, reportOmittedAttribute);
    const label = labelColumnName === null ? '' : formatAttributeText(attributes[labelColumnName]);
    return isPoint
      ? formatPoints(geometry, style, data, label)
      : formatPolylines(geometry, style, data);
  };
}
