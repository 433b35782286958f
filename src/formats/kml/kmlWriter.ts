import type { AttributeColumn } from '@/domain/features/types';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import { formatAttributeText, getLabel } from '@/formats/shared/attributeValues';
import { writeText } from '@/formats/shared/bytes';
import { isMultipart, listSingleGeometries } from '@/domain/geometry/geometryParts';
import { resolveHasZ } from '@/formats/shared/heights';
import { orientRings } from '@/formats/shared/rings';
import type { FileFeature, FormatWriter, OutputLayer, WriteRequest } from '@/formats/types';
import { escapeXml, formatTextElement, XML_DECLARATION } from '@/formats/xml/xmlText';

const FIELD_TYPES: Record<AttributeColumn['type'], string> = {
  text: 'string',
  // KML's int has only 32 bits.
  integer: 'double',
  real: 'double',
  boolean: 'bool',
  date: 'string',
};

const PHOTO_PATH_PATTERN = /^photos\/.+\.(jpg|png)$/;

function formatGeometry(geometry: Geometry, hasZ: boolean): string {
  const formatPosition = (position: Coordinate): string =>
    hasZ ? `${position[0]},${position[1]},${position[2] ?? 0}` : position.join(',');
  const formatPath = (name: string, path: Coordinate[]): string =>
    `<${name}><coordinates>${path.map(formatPosition).join(' ')}</coordinates></${name}>`;

  const parts = listSingleGeometries(geometry).map((part) => {
    if (part.type === 'Point') return formatPath(part.type, [part.coordinates]);
    if (part.type === 'LineString') return formatPath(part.type, part.coordinates);
    const boundaries = orientRings(part.coordinates, 'counterClockwise').map((ring, ringIndex) => {
      const name = ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
      return `<${name}>${formatPath('LinearRing', ring)}</${name}>`;
    });
    return `<Polygon>${boundaries.join('')}</Polygon>`;
  });
  return isMultipart(geometry.type)
    ? `<MultiGeometry>${parts.join('')}</MultiGeometry>`
    : parts.join('');
}

function formatStyle({ color }: OutputLayer, layerIndex: number): string {
  const blueGreenRed = color.slice(5, 7) + color.slice(3, 5) + color.slice(1, 3);
  const formatColor = (alpha: string): string => formatTextElement('color', alpha + blueGreenRed);
  return (
    `<Style id="style${layerIndex}"><IconStyle>${formatColor('ff')}</IconStyle>` +
    `<LineStyle>${formatColor('ff')}<width>3</width></LineStyle>` +
    `<PolyStyle>${formatColor('55')}</PolyStyle></Style>\n`
  );
}

function formatSchema({ name, columns }: OutputLayer, layerIndex: number): string {
  const fields = columns.map(
    (column) =>
      `<SimpleField name="${escapeXml(column.name)}" type="${FIELD_TYPES[column.type]}"/>`,
  );
  return `<Schema name="${escapeXml(name)}" id="schema${layerIndex}">${fields.join('')}</Schema>\n`;
}

/** GDAL, and so QGIS, ignores typed `SchemaData` inside a KMZ, but reads untyped `Data`. */
function formatValue(name: string, escapedText: string, isKmz: boolean): string {
  return isKmz
    ? `<Data name="${escapeXml(name)}"><value>${escapedText}</value></Data>`
    : `<SimpleData name="${escapeXml(name)}">${escapedText}</SimpleData>`;
}

function formatPlacemark(
  feature: FileFeature,
  layer: OutputLayer,
  layerIndex: number,
  { losses, hasAttachments: isKmz = false }: WriteRequest,
): string {
  let data = '';
  let photosHtml = '';
  for (const column of layer.columns) {
    const value = feature.attributes[column.name];
    // GDAL reads `true` in a typed field as 0.
    const isTypedBoolean = !isKmz && column.type === 'boolean' && typeof value === 'boolean';
    const text = escapeXml(formatAttributeText(isTypedBoolean ? Number(value) : value));
    if (text !== '') data += formatValue(column.name, text, isKmz);
    if (PHOTO_PATH_PATTERN.test(text)) photosHtml += `<img src="${text}" width="400"/>`;
  }
  if (!isKmz) data = `<SchemaData schemaUrl="#schema${layerIndex}">${data}</SchemaData>`;
  return (
    `<Placemark>${formatTextElement('name', getLabel(layer, feature))}` +
    `${formatTextElement('description', photosHtml)}<styleUrl>#style${layerIndex}</styleUrl>` +
    `<ExtendedData>${data}</ExtendedData>` +
    `${formatGeometry(feature.geometry, resolveHasZ(feature.geometry, layer, losses))}</Placemark>\n`
  );
}

export const kmlWriter: FormatWriter = {
  name: 'KML',
  extension: 'kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  archiveType: { extension: 'kmz', mimeType: 'application/vnd.google-earth.kmz' },
  crsChoices: ['wgs84'],
  canMergeLayers: false,
  async write(request) {
    const { files, outputDirectory, baseName, layers } = request;
    const path = `${outputDirectory}/${baseName}.kml`;
    await files.writeFile(path, async (sink) => {
      await writeText(sink, `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">\n`);
      await writeText(sink, `<Document>${formatTextElement('name', baseName)}\n`);
      await writeText(sink, [...layers.map(formatStyle), ...layers.map(formatSchema)].join(''));
      for (const [layerIndex, layer] of layers.entries()) {
        await writeText(sink, `<Folder>${formatTextElement('name', layer.name)}\n`);
        await layer.visitBatches((features) =>
          writeText(
            sink,
            features
              .map((feature) => formatPlacemark(feature, layer, layerIndex, request))
              .join(''),
          ),
        );
        await writeText(sink, '</Folder>\n');
      }
      await writeText(sink, '</Document>\n</kml>\n');
    });
    return [path];
  },
};
