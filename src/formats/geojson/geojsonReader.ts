import { AppError } from '@/domain/errors/AppError';
import type { Attributes } from '@/domain/features/types';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { createNestingError } from '@/formats/errors';
import { MAX_NESTING_DEPTH, MAX_TEXT_FILE_BYTES } from '@/formats/limits';
import { getBaseName, getFileName } from '@/formats/shared/fileNames';
import { normalizeGeometry } from '@/formats/shared/normalizeGeometry';
import { readTextChunk, readTextTail } from '@/formats/shared/textChunks';
import type { FileFeature, FormatReader, ReadRequest } from '@/formats/types';
import type { ByteSource } from '@/platform/files';

import { readGeoJsonDocument } from './geojsonDocument';

type JsonObject = Record<string, unknown>;

const CRS_PROPERTIES_PATTERN = /"crs"\s*:\s*\{[^{}]*"properties"\s*:\s*\{([^{}]*)\}/;
const CRS_NAME_PATTERN = /"(?:name|code|urn|href)"\s*:\s*(?:"?(\d+)|"([^"]*)")/;
const CRS_TAIL_BYTES = 4096;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Reads the legacy `crs` member, which may precede or follow the features. */
async function readDeclaredCrs(source: ByteSource): Promise<string> {
  const { text: headText } = await readTextChunk(source, 0);
  const tailText = await readTextTail(source, CRS_TAIL_BYTES);
  const properties = CRS_PROPERTIES_PATTERN.exec(headText) ?? CRS_PROPERTIES_PATTERN.exec(tailText);
  const nameMatch = CRS_NAME_PATTERN.exec(properties?.[1] ?? '');
  return nameMatch ? (nameMatch[2] ?? `EPSG:${nameMatch[1]}`) : WGS84_CRS_CODE;
}

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    remainingDepth === 0 ||
    Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1))
  );
}

/** Nested values other than lists of strings become their JSON text. */
function toAttributes(properties: unknown, path: string): Attributes {
  if (!isJsonObject(properties)) return {};
  for (const name in properties) {
    const value = properties[name];
    if (typeof value !== 'object' || value === null) continue;
    if (exceedsDepth(value, MAX_NESTING_DEPTH)) throw createNestingError(path);
    if (!Array.isArray(value) || value.some((item) => typeof item !== 'string')) {
      properties[name] = JSON.stringify(value);
    }
  }
  return properties as Attributes;
}

function flattenGeometry(geometry: unknown): JsonObject[] {
  if (!isJsonObject(geometry)) return [];
  const members = geometry.type === 'GeometryCollection' ? geometry.geometries : null;
  return Array.isArray(members) ? members.flatMap(flattenGeometry) : [geometry];
}

/** Converts a Feature or a bare geometry. Each member of a collection becomes a feature. */
function appendFeatures(
  features: FileFeature[],
  element: unknown,
  featureNumber: number,
  { path, warnings }: ReadRequest,
): void {
  const object = isJsonObject(element) ? element : {};
  const isBareGeometry = 'coordinates' in object || 'geometries' in object;
  const members = flattenGeometry(object.geometry ?? (isBareGeometry ? object : null));
  if (members.length !== 1) {
    warnings.addNotice(members.length === 0 ? 'noGeometry' : 'collectionSplit', { featureNumber });
  }
  const attributes = toAttributes(object.properties, path);
  if (typeof object.id === 'string' || typeof object.id === 'number') {
    attributes.id ??= object.id;
  }
  for (const member of members) {
    const geometry = normalizeGeometry(member.type, member.coordinates);
    if (geometry) features.push({ geometry, attributes });
    else warnings.addNotice('invalidGeometry', { featureNumber });
  }
}

async function readFeatures(source: ByteSource, request: ReadRequest): Promise<void> {
  const { path } = request;
  const layer = { name: getBaseName(path), declaredCrs: await readDeclaredCrs(source) };
  let featureNumber = 0;

  function emitElements(elements: unknown[], fraction: number): Promise<void> {
    const features: FileFeature[] = [];
    for (const element of elements) {
      featureNumber += 1;
      appendFeatures(features, element, featureNumber, request);
    }
    return request.onBatch(layer, features, fraction);
  }

  const document = await readGeoJsonDocument(source, path, emitElements);
  const root = isJsonObject(document) ? document : {};
  const isEsriJson = 'spatialReference' in root && root.type !== 'FeatureCollection';
  if (Array.isArray(root.features) && !isEsriJson) return;
  if (!('geometry' in root || 'coordinates' in root || 'geometries' in root)) {
    const message = `The root of path=${path} is neither a collection, a feature nor a geometry`;
    throw new AppError('formats.errors.notGeoJson', message, { fileName: getFileName(path) });
  }
  await emitElements([root], 1);
}

export const geojsonReader: FormatReader = {
  name: 'GeoJSON',
  extensions: ['geojson', 'json'],
  maxSizeBytes: MAX_TEXT_FILE_BYTES,
  featurePattern: /"coordinates"/,
  async read(request) {
    await request.files.readFile(request.path, (source) => readFeatures(source, request));
    return {};
  },
};
