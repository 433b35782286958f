import type { Attributes } from '@/domain/features/types';
import { WGS84_CRS_CODE } from '@/domain/geodesy/crsCatalogue';
import type { Geometry } from '@/domain/geometry/types';
import { MAX_TEXT_FILE_BYTES } from '@/formats/limits';
import { getBaseName } from '@/formats/shared/fileNames';
import { normalizeGeometry } from '@/formats/shared/normalizeGeometry';
import type { FileFeature, FormatReader } from '@/formats/types';
import { addAttribute } from '@/formats/xml/addAttribute';
import {
  getChildText,
  listChildren,
  readXmlRecords,
  type XmlElement,
} from '@/formats/xml/readXmlRecords';

const LAYER_SUFFIX_BY_RECORD_NAME = { wpt: 'waypoints', rte: 'routes', trk: 'tracks' };
const GPX_STRUCTURE = { rootNames: ['gpx'], recordNames: Object.keys(LAYER_SUFFIX_BY_RECORD_NAME) };
const GEOMETRY_NAMES = ['ele', 'rtept', 'trkseg'];

function readPosition(point: XmlElement): string[] {
  return [point.attributes.lon ?? '', point.attributes.lat ?? '', getChildText(point, 'ele')];
}

function readGeometry(record: XmlElement, onSkippedSegment: () => void): Geometry | null {
  if (record.name === 'wpt') return normalizeGeometry('Point', readPosition(record));
  const segments =
    record.name === 'rte'
      ? [listChildren(record, 'rtept')]
      : listChildren(record, 'trkseg').map((segment) => listChildren(segment, 'trkpt'));
  // A logger that is switched on and off again leaves a segment of one point.
  const lines = segments
    .filter((points) => points.length > 1)
    .map((points) => points.map(readPosition));
  if (lines.length > 0) segments.filter((points) => points.length === 1).forEach(onSkippedSegment);
  return lines.length === 1
    ? normalizeGeometry('LineString', lines[0])
    : normalizeGeometry('MultiLineString', lines);
}

/** Adds the text of each leaf element, in `extensions` too. */
function collectAttributes(element: XmlElement, attributes: Attributes): Attributes {
  for (const child of element.children) {
    if (GEOMETRY_NAMES.includes(child.name) && element.name !== 'extensions') continue;
    const text = child.attributes.href ?? child.text.trim();
    if (text === '') collectAttributes(child, attributes);
    else addAttribute(attributes, child.name, text);
  }
  return attributes;
}

export const gpxReader: FormatReader = {
  name: 'GPX',
  extensions: ['gpx'],
  maxSizeBytes: MAX_TEXT_FILE_BYTES,
  featurePattern: /<wpt\s/,
  async read(request) {
    const targets = Object.entries(LAYER_SUFFIX_BY_RECORD_NAME).map(([recordName, suffix]) => ({
      recordName,
      layer: { name: `${getBaseName(request.path)}_${suffix}`, declaredCrs: WGS84_CRS_CODE },
    }));

    function readRecord(record: XmlElement): FileFeature[] {
      const reportSkipped = (): void =>
        request.warnings.addNotice('invalidGeometry', {
          text: getChildText(record, 'name') || record.name,
        });
      const geometry = readGeometry(record, reportSkipped);
      if (!geometry) reportSkipped();
      return geometry ? [{ geometry, attributes: collectAttributes(record, {}) }] : [];
    }

    await readXmlRecords(request, GPX_STRUCTURE, async (records, fraction) => {
      for (const { recordName, layer } of targets) {
        const features = records.filter((record) => record.name === recordName).flatMap(readRecord);
        await request.onBatch(layer, features, fraction);
      }
    });
    return {};
  },
};
