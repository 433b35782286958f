import deburr from 'lodash/deburr';

import { getGeometryType, listPaths } from '@/domain/geometry/coordinates';
import type { Coordinate, Geometry } from '@/domain/geometry/types';
import type { NoticeLog } from '@/formats/notices';
import { formatAttributeText, getLabel } from '@/formats/shared/attributeValues';
import { writeText } from '@/formats/shared/bytes';
import { createColumnNamer } from '@/formats/shared/uniqueNames';
import type { FileFeature, FormatWriter, OutputLayer } from '@/formats/types';
import { formatTextElement, XML_DECLARATION } from '@/formats/xml/xmlText';

// Attributes use the extension namespace that GDAL and QGIS write.
const ROOT_START_TAG =
  '<gpx version="1.1" creator="Jalon" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ogr="http://osgeo.org/gdal">\n';

/** GPX decimals allow no exponent, which `String` gives near the Greenwich meridian. */
function formatPoint(name: string, position: Coordinate, content = ''): string {
  const elevation = position.length === 3 ? `<ele>${position[2]}</ele>` : '';
  return `<${name} lat="${position[1].toFixed(9)}" lon="${position[0].toFixed(9)}">${elevation}${content}</${name}>\n`;
}

function formatSegment(path: Coordinate[], times: string[] = []): string {
  const points = path.map((position, index) =>
    formatPoint('trkpt', position, formatTextElement('time', times[index] ?? '')),
  );
  return `<trkseg>${points.join('')}</trkseg>`;
}

function createFeatureFormatter(
  layer: OutputLayer,
  losses: NoticeLog,
): (feature: FileFeature) => string {
  const nameColumn = createColumnNamer(
    losses,
    (name, suffix) => deburr(name).replace(/\W|^(?=\d|$)/g, '_') + suffix,
  );
  const fields = layer.columns.map(({ name }) => ({
    name,
    elementName: `ogr:${nameColumn(name)}`,
  }));

  return (feature) => {
    const extensions = fields.map((field) =>
      formatTextElement(field.elementName, formatAttributeText(feature.attributes[field.name])),
    );
    const getText = (name: string): string => formatAttributeText(feature.attributes[name]);
    // In the order of the schema. A handheld shows these elements, and ignores the extensions.
    const content =
      formatTextElement('name', getLabel(layer, feature)) +
      formatTextElement('cmt', getText('cmt')) +
      formatTextElement('desc', getText('desc')) +
      formatTextElement('src', getText('src') || layer.name) +
      formatTextElement('sym', getText('sym')) +
      `<extensions>${extensions.join('')}</extensions>`;
    const geometryType = getGeometryType(feature.geometry);
    const paths = listPaths(feature.geometry);
    if (geometryType === 'point') {
      return paths
        .flat()
        .map((position) => formatPoint('wpt', position, content))
        .join('');
    }
    if (geometryType === 'polygon') losses.addNotice('surfaceAsLine', { text: layer.name });
    const segments = paths.map((path, index) => formatSegment(path, feature.vertexTimes?.[index]));
    return `<trk>${content}${segments.join('')}</trk>\n`;
  };
}

export const gpxWriter: FormatWriter = {
  name: 'GPX',
  extension: 'gpx',
  mimeType: 'application/gpx+xml',
  crsChoices: ['wgs84'],
  canMergeLayers: false,
  async write({ files, outputDirectory, baseName, layers, losses }) {
    const path = `${outputDirectory}/${baseName}.gpx`;
    const targets = layers.map((layer) => ({
      layer,
      formatFeature: createFeatureFormatter(layer, losses),
    }));
    await files.writeFile(path, async (sink) => {
      await writeText(sink, XML_DECLARATION + ROOT_START_TAG);
      // The schema puts every waypoint before the first track.
      for (const isWaypointPass of [true, false]) {
        const isInPass = (type: Geometry['type']): boolean =>
          (getGeometryType({ type }) === 'point') === isWaypointPass;
        for (const { layer, formatFeature } of targets) {
          if (!layer.geometryTypes.some(isInPass)) continue;
          await layer.visitBatches((features) =>
            writeText(
              sink,
              features
                .filter((feature) => isInPass(feature.geometry.type))
                .map(formatFeature)
                .join(''),
            ),
          );
        }
      }
      await writeText(sink, '</gpx>\n');
    });
    return [path];
  },
};
