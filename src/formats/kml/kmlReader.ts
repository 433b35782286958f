import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';

import type { Attributes, AttributeValue } from '@/domain/features/types';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import { assertFileSize, createDamagedFileError } from '@/formats/errors';
import { MAX_TEXT_FILE_BYTES } from '@/formats/limits';
import type { NoticeLog } from '@/formats/notices';
import { getBaseName, getExtension } from '@/formats/shared/fileNames';
import { normalizeGeometry } from '@/formats/shared/normalizeGeometry';
import type { FileFeature, FormatReader, ReadRequest, SourceLayer } from '@/formats/types';
import { addAttribute } from '@/formats/xml/addAttribute';
import {
  getChildText,
  listChildren,
  listDescendants,
  readXmlRecords,
  type XmlElement,
} from '@/formats/xml/readXmlRecords';
import { extractZip } from '@/formats/zip/extractZip';

const UNSUPPORTED_NAMES = [
  'GroundOverlay',
  'ScreenOverlay',
  'PhotoOverlay',
  'NetworkLink',
  'Model',
];
const KML_STRUCTURE = {
  rootNames: ['kml', 'Document', 'Folder'],
  recordNames: ['Placemark', 'SimpleField', ...UNSUPPORTED_NAMES],
};
const NUMERIC_FIELD_TYPES = ['int', 'uint', 'short', 'ushort', 'float', 'double'];

function readPositions(element: XmlElement, isAbsolute: boolean): number[][] {
  const tuples =
    element.name === 'Track'
      ? listChildren(element, 'coord').map((coord) => coord.text.trim().split(/\s+/))
      : getChildText(element, 'coordinates')
          .replace(/,\s+|\s,\s*/g, ',')
          .split(/\s+/)
          .map((tuple) => tuple.split(','));
  const positions = tuples.map((tuple) => tuple.map((text) => Number(text || NaN)));
  // Google Earth writes an altitude of 0 for a shape that lies on the ground.
  const hasZ = isAbsolute || positions.some((position) => position[2]);
  return hasZ ? positions : positions.map((position) => position.slice(0, 2));
}

function readCoordinates(shape: XmlElement): unknown {
  const isAbsolute = getChildText(shape, 'altitudeMode') === 'absolute';
  if (shape.name === 'Polygon') {
    return [...listChildren(shape, 'outerBoundaryIs'), ...listChildren(shape, 'innerBoundaryIs')]
      .flatMap((boundary) => listChildren(boundary, 'LinearRing'))
      .filter((ring, index) => index === 0 || getChildText(ring, 'coordinates') !== '')
      .map((ring) => readPositions(ring, isAbsolute));
  }
  const positions = readPositions(shape, isAbsolute);
  return shape.name === 'Point' ? positions[0] : positions;
}

function parseValue(text: string, fieldType = 'string'): AttributeValue {
  if (text === '') return null;
  if (fieldType === 'bool') return text === '1' || text === 'true';
  const isNumber = NUMERIC_FIELD_TYPES.includes(fieldType) && Number.isFinite(Number(text));
  return isNumber ? Number(text) : text;
}

function readAttributes(
  placemark: XmlElement,
  fieldTypes: Map<string, string | undefined>,
): Attributes {
  const attributes: Attributes = {};
  for (const name of ['name', 'description', 'address']) {
    if (getChildText(placemark, name) !== '') attributes[name] = getChildText(placemark, name);
  }
  for (const element of listDescendants(placemark, 'Data', 'SimpleData', 'TimeStamp', 'TimeSpan')) {
    const name = element.attributes.name ?? 'data';
    if (element.name === 'SimpleData') {
      const fieldType = fieldTypes.get(`${element.parent?.attributes.schemaUrl}/${name}`);
      addAttribute(attributes, name, parseValue(element.text.trim(), fieldType));
    } else if (element.name === 'Data') {
      addAttribute(attributes, name, parseValue(getChildText(element, 'value')));
    } else {
      for (const time of element.children) addAttribute(attributes, time.name, time.text.trim());
    }
  }
  return attributes;
}

/** A MultiGeometry gives one feature for each geometry type in it. */
function readPlacemark(
  placemark: XmlElement,
  attributes: Attributes,
  warnings: NoticeLog,
): FileFeature[] {
  const name = getChildText(placemark, 'name');
  const item = name === '' ? undefined : { text: name };
  const shapes = listDescendants(
    placemark,
    'Point',
    'LineString',
    'LinearRing',
    'Track',
    'Polygon',
  );
  const groups = Object.entries(
    groupBy(shapes, (shape) =>
      ['Point', 'Polygon'].includes(shape.name) ? shape.name : 'LineString',
    ),
  );
  if (groups.length !== 1) {
    warnings.addNotice(groups.length === 0 ? 'noGeometry' : 'collectionSplit', item);
  }
  return groups.flatMap(([type, members]) => {
    const parts = members.map(readCoordinates);
    const geometry =
      parts.length === 1
        ? normalizeGeometry(type, parts[0])
        : normalizeGeometry(`Multi${type}`, parts);
    if (!geometry) warnings.addNotice('invalidGeometry', item);
    return geometry ? { geometry, attributes } : [];
  });
}

/** Each folder that holds placemarks is a layer. */
function readDocument(request: ReadRequest, defaultLayerName: string): Promise<void> {
  const fieldTypes = new Map<string, string | undefined>();
  const getLayer = memoize((folder: XmlElement | undefined): SourceLayer => ({
    name: (folder && getChildText(folder, 'name')) || defaultLayerName,
    declaredCrs: WGS84_CRS_CODE,
  }));

  return readXmlRecords(request, KML_STRUCTURE, async (records, fraction) => {
    const batchByLayer = new Map<SourceLayer, FileFeature[]>([[getLayer(undefined), []]]);
    for (const record of records) {
      if (record.name === 'SimpleField') {
        fieldTypes.set(
          `#${record.parent?.attributes.id}/${record.attributes.name}`,
          record.attributes.type,
        );
      } else if (record.name === 'Placemark') {
        const layer = getLayer(record.parent);
        const batch = batchByLayer.get(layer) ?? [];
        batch.push(...readPlacemark(record, readAttributes(record, fieldTypes), request.warnings));
        batchByLayer.set(layer, batch);
      } else {
        request.warnings.addNotice('unsupportedType', { text: record.name });
      }
    }
    for (const [layer, batch] of batchByLayer) await request.onBatch(layer, batch, fraction);
  });
}

function reportSkippedPhotos({ warnings }: ReadRequest, entryNames: string[]): void {
  for (const name of entryNames) {
    if (/\.jpe?g$/i.test(name)) warnings.addNotice('photoSkipped', { text: name });
  }
}

export const kmlReader: FormatReader = {
  name: 'KML',
  extensions: ['kml'],
  maxSizeBytes: MAX_TEXT_FILE_BYTES,
  featurePattern: /<Placemark/,
  async read(request) {
    await readDocument(request, getBaseName(request.path));
    return {};
  },
};

export const kmzReader: FormatReader = {
  name: 'KMZ',
  extensions: ['kmz'],
  maxSizeBytes: null,
  async read(request) {
    const { files, path } = request;
    const outputDirectory = uniqueId(`${path}.unpacked-`);
    try {
      const { extractedNames, entryNames } = await extractZip(files, path, outputDirectory, {
        isEntryIncluded: (name) => getExtension(name) === 'kml' && !name.startsWith('__MACOSX/'),
        validateEntry: (entry) => assertFileSize(path, entry.sizeBytes, MAX_TEXT_FILE_BYTES),
        onProgress: () => request.onBatch({ name: '', declaredCrs: null }, [], 0),
      });
      if (extractedNames.length === 0) throw createDamagedFileError(path, 'no .kml entry');
      reportSkippedPhotos(request, entryNames);
      for (const name of extractedNames) {
        await readDocument({ ...request, path: `${outputDirectory}/${name}` }, getBaseName(path));
      }
      return {};
    } finally {
      await files.deleteEntry(outputDirectory);
    }
  },
};
