import { normalizeSearchText } from '@/domain/text/searchText';

import type { CsvColumnMapping, CsvLayout } from './types';

const FIRST_ROW_COUNT = 4;

// Each list is in order of preference, in the form that `normalizeHeader` returns.
const NAME_HEADERS =
  'name nom matricule point pointname nompoint pointid pt numero num no n id code label'.split(' ');
const X_HEADERS = ['x', 'est', 'east', 'easting', 'e', 'abscisse'];
const Y_HEADERS = ['y', 'nord', 'north', 'northing', 'n', 'ordonnee'];
const LONGITUDE_HEADERS = ['longitude', 'lon', 'lng', 'long'];
const LATITUDE_HEADERS = ['latitude', 'lat'];
const Z_HEADERS = ['z', 'ztn', 'altitude', 'alt', 'alti', 'elevation', 'elev', 'ele', 'h'];
const WKT_PATTERN = /^\s*(SRID=\d+;)?(MULTI)?(POINT|LINESTRING|POLYGON)[\sZM]*\(/i;
const DIGIT_PATTERN = /\d/;
const LATITUDE_LONGITUDE_PATTERN = /^\s*-?\d{1,2}\.\d+\s*,\s*-?\d{1,3}\.\d+\s*$/;

/** Units and CRS names that qualify a header, as in `Coord_X`, `X (m)` and `y_l93`. */
const QUALIFIER_PATTERN =
  /^(coord\w*|en|m|met(re|er)s?|deg\w*|dd|dms|gps|l93|lamb(ert)?\d*|cc\d+|utm\w*|wgs\d*|rgf\d*|ngf|ign\d*|69|84|93|2154)$/;
/** A qualifier without a separator, as in `CoordX`, `xcoord` and `XL93`. */
const JOINED_QUALIFIER_PATTERN = /^coord(?=[xyz])|^[xyz](?=coord|l?93|lamb|cc\d|wgs|ngf)/;
/** A column in one of these units stays an attribute, unless the user maps it. */
const OTHER_UNIT_PATTERN = /\b(ft(us)?|feet|foot|pieds?|km|cm|mm|gr|grade?s?|gons?|rad)\b/;

function normalizeHeader(header: string): string {
  return normalizeSearchText(header)
    .replace(/^n\s*[°º]/, 'no ')
    .replace(/^point[ _](?=[xyz]$)/, '')
    .replace(/\(.*\)|\[.*\]/g, (remark) => (OTHER_UNIT_PATTERN.test(remark) ? remark : ''))
    .replace(JOINED_QUALIFIER_PATTERN, '$& ')
    .split(/[^a-z0-9]+/)
    .filter((word) => !QUALIFIER_PATTERN.test(word))
    .join('');
}

/** Returns the indexes of the columns that have one of `headers`, the preferred header first. */
export function findColumns(columnNames: string[], headers: string[]): number[] {
  const normalizedNames = columnNames.map(normalizeHeader);
  return headers.flatMap((header) =>
    normalizedNames.flatMap((name, index) => (name === header ? index : [])),
  );
}

function hasColumn(columnNames: string[], headers: string[]): boolean {
  return findColumns(columnNames, headers).length > 0;
}

/** Tells whether the cells of a row name coordinate columns, which marks it as the header. */
export function hasCoordinateHeaders(cells: string[]): boolean {
  return (
    (cells.length > 1 && hasColumn(cells, ['wkt'])) ||
    (hasColumn(cells, X_HEADERS) && hasColumn(cells, Y_HEADERS)) ||
    (hasColumn(cells, LONGITUDE_HEADERS) && hasColumn(cells, LATITUDE_HEADERS))
  );
}

/** Tells whether the mapped columns say that they hold longitudes and latitudes. */
export function isGeographicMapping(columnNames: string[], mapping: CsvColumnMapping): boolean {
  const longitudeIndexes = findColumns(columnNames, LONGITUDE_HEADERS);
  return (
    mapping.latitudeLongitude !== undefined ||
    longitudeIndexes.some((index) => index === mapping.x || index === mapping.y)
  );
}

export function isCompleteMapping({ x, y, wkt, latitudeLongitude }: CsvColumnMapping): boolean {
  const hasPair = x !== undefined && y !== undefined && x !== y;
  return hasPair || wkt !== undefined || latitudeLongitude !== undefined;
}

/** Finds the coordinate columns by their headers, and WKT and "lat,lon" columns by their values. */
export function detectCsvLayout(columnNames: string[], sampleRows: string[][]): CsvLayout {
  function findColumnsByValue(pattern: RegExp): number[] {
    return columnNames.flatMap((_, index) =>
      sampleRows.some((cells) => pattern.test(cells[index] ?? '')) ? index : [],
    );
  }
  const [z] = findColumns(columnNames, Z_HEADERS);
  function listPairs(xHeaders: string[], yHeaders: string[]): CsvColumnMapping[] {
    const yIndexes = findColumns(columnNames, yHeaders);
    return findColumns(columnNames, xHeaders).flatMap((x) => yIndexes.map((y) => ({ x, y, z })));
  }

  const candidates: CsvColumnMapping[] = [
    ...findColumnsByValue(WKT_PATTERN).map((wkt) => ({ wkt })),
    ...listPairs(X_HEADERS, Y_HEADERS),
    ...listPairs(LONGITUDE_HEADERS, LATITUDE_HEADERS),
    ...findColumnsByValue(LATITUDE_LONGITUDE_PATTERN).map((index) => ({
      latitudeLongitude: index,
      z,
    })),
  ];
  // Some receivers write both grid and geographic columns, and leave one pair empty.
  const filledIndexes = findColumnsByValue(DIGIT_PATTERN);
  const filledCandidates = candidates.filter(
    ({ x }) => x === undefined || filledIndexes.includes(x),
  );
  const mapping = filledCandidates[0] ?? candidates[0] ?? {};
  const name = findColumns(columnNames, NAME_HEADERS).find(
    (index) => !Object.values(mapping).includes(index),
  );
  return {
    columnNames,
    firstRows: sampleRows.slice(0, FIRST_ROW_COUNT),
    mapping: { ...mapping, name },
    isAmbiguous: filledCandidates.length > 1,
  };
}
