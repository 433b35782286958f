// Parameters and areas of use derive from the EPSG dataset, owned by IOGP.
import range from 'lodash/range';

import type { Bounds } from '@/domain/geometry/types';

import * as datums from './datums';
import type { Crs, Datum, Projection } from './types';

export const WGS84_CRS_CODE = 'EPSG:4326';
export const LAMBERT_93_CRS_CODE = 'EPSG:2154';

export type CrsRegion =
  | 'france'
  | 'antilles'
  | 'guiana'
  | 'reunion'
  | 'mayotte'
  | 'saintPierre'
  | 'newCaledonia'
  | 'polynesia'
  | 'wallis'
  | 'europe'
  | 'world';

export interface BundledCrs extends Crs {
  areaOfUse: Bounds;
  region: CrsRegion;
}

function createCrs(
  epsgCode: number,
  shortName: string,
  datum: Datum,
  projection: Projection | null,
  region: CrsRegion,
  areaOfUse: Bounds,
): BundledCrs {
  return {
    code: `EPSG:${epsgCode}`,
    epsgCode,
    shortName,
    name: projection ? `${datum.name} / ${shortName}` : datum.name,
    isGeographic: projection === null,
    datum,
    projection,
    metresPerUnit: 1,
    region,
    areaOfUse,
  };
}

function createUtmCrs(
  epsgCode: number,
  datum: Datum,
  zone: number,
  hemisphere: 'N' | 'S',
  region: CrsRegion,
  areaOfUse: Bounds,
): BundledCrs {
  const parameters = {
    lat_0: 0,
    lon_0: zone * 6 - 183,
    k_0: 0.9996,
    x_0: 500_000,
    y_0: hemisphere === 'N' ? 0 : 10_000_000,
  };
  const zoneName = `UTM ${zone}${hemisphere}`;
  const shortName = datum === datums.WGS84 ? zoneName : `${datum.name} ${zoneName}`;
  return {
    ...createCrs(epsgCode, shortName, datum, { method: 'tmerc', parameters }, region, areaOfUse),
    name: `${datum.name} / UTM zone ${zone}${hemisphere}`,
  };
}

function getUtmZoneArea(zone: number, southDeg: number, northDeg: number): Bounds {
  return [zone * 6 - 186, southDeg, zone * 6 - 180, northDeg];
}

const lambert93 = createCrs(
  2154,
  'Lambert 93',
  datums.RGF93,
  {
    method: 'lcc',
    parameters: { lat_0: 46.5, lon_0: 3, lat_1: 49, lat_2: 44, x_0: 700_000, y_0: 6_600_000 },
  },
  'france',
  [-9.86, 41.15, 10.38, 51.56],
);

const CONIC_ZONE_AREAS: Bounds[] = [
  [-1.06, 41.31, 9.63, 43.07],
  // EPSG stops CC43 at 7.65° E, but the zone also serves the north of Corsica.
  [-1.79, 42, 9.63, 44.01],
  [-1.79, 42.92, 7.71, 45],
  [-1.46, 44, 7.71, 46],
  [-2.21, 45, 7.16, 47],
  [-4.77, 46, 7.63, 48],
  [-4.87, 47, 8.23, 49],
  [-4.87, 48, 8.23, 50],
  [-2.03, 49, 8.08, 51.14],
];

const conicZones = CONIC_ZONE_AREAS.map((areaOfUse, zoneIndex) => {
  const zone = 42 + zoneIndex;
  const parameters = {
    lat_0: zone,
    lon_0: 3,
    lat_1: zone - 0.75,
    lat_2: zone + 0.75,
    x_0: 1_700_000,
    y_0: 1_200_000 + zoneIndex * 1_000_000,
  };
  const projection: Projection = { method: 'lcc', parameters };
  return createCrs(3900 + zone, `CC${zone}`, datums.RGF93, projection, 'france', areaOfUse);
});

const overseasSystems = [
  createUtmCrs(5490, datums.RGAF09, 20, 'N', 'antilles', [-63.66, 14.08, -60, 18.32]),
  createUtmCrs(2972, datums.RGFG95, 22, 'N', 'guiana', [-54.61, 2.11, -49.45, 8.88]),
  createUtmCrs(2975, datums.RGR92, 40, 'S', 'reunion', [54, -24.72, 58.24, -18.28]),
  createUtmCrs(4471, datums.RGM04, 38, 'S', 'mayotte', [43.68, -14.49, 46.7, -11.33]),
  createUtmCrs(4467, datums.RGSPM06, 21, 'N', 'saintPierre', [-57.1, 43.41, -55.9, 47.37]),
  createCrs(
    3163,
    'Lambert NC',
    datums.RGNC,
    {
      method: 'lcc',
      parameters: {
        lat_0: -21.5,
        lon_0: 166,
        lat_1: -(20 + 40 / 60),
        lat_2: -(22 + 20 / 60),
        x_0: 400_000,
        y_0: 300_000,
      },
    },
    'newCaledonia',
    [163.54, -22.73, 168.19, -19.5],
  ),
  createUtmCrs(3296, datums.RGPF, 5, 'S', 'polynesia', [-158.13, -26.7, -150, -12.5]),
  createUtmCrs(3297, datums.RGPF, 6, 'S', 'polynesia', [-150, -31.2, -144, -7.29]),
  createUtmCrs(3298, datums.RGPF, 7, 'S', 'polynesia', [-144, -31.24, -138, -4.52]),
  createUtmCrs(3299, datums.RGPF, 8, 'S', 'polynesia', [-138, -26.58, -131.97, -5.52]),
  createUtmCrs(8903, datums.RGWF96, 1, 'S', 'wallis', [179.49, -15.94, -174.27, -9.84]),
];

const worldUtmZones = range(1, 61).flatMap((zone) => [
  createUtmCrs(32600 + zone, datums.WGS84, zone, 'N', 'world', getUtmZoneArea(zone, 0, 84)),
  createUtmCrs(32700 + zone, datums.WGS84, zone, 'S', 'world', getUtmZoneArea(zone, -80, 0)),
]);

const europeanUtmZones = range(28, 38).map((zone) =>
  createUtmCrs(25800 + zone, datums.ETRS89, zone, 'N', 'europe', getUtmZoneArea(zone, 34, 84)),
);

interface NtfZone {
  numeral: string;
  parameters: { lat_0: number; k_0: number; x_0: number; y_0: number };
  areaOfUse: Bounds;
}

const NTF_ZONES: NtfZone[] = [
  {
    numeral: 'I',
    parameters: { lat_0: 49.5, k_0: 0.999877341, x_0: 600_000, y_0: 200_000 },
    areaOfUse: [-4.87, 48.14, 8.23, 51.14],
  },
  {
    numeral: 'II',
    parameters: { lat_0: 46.8, k_0: 0.99987742, x_0: 600_000, y_0: 200_000 },
    areaOfUse: [-4.8, 45.44, 7.63, 48.15],
  },
  {
    numeral: 'III',
    parameters: { lat_0: 44.1, k_0: 0.999877499, x_0: 600_000, y_0: 200_000 },
    areaOfUse: [-1.79, 42.33, 7.71, 45.46],
  },
  {
    numeral: 'IV',
    parameters: { lat_0: 42.165, k_0: 0.99994471, x_0: 234.358, y_0: 185_861.369 },
    areaOfUse: [8.5, 41.31, 9.63, 43.07],
  },
];

const LAMBERT_II_EXTENDED_AREA: Bounds = [-4.87, 41.31, 9.63, 51.14];

function createNtfCrs(
  epsgCode: number,
  shortName: string,
  zoneParameters: NtfZone['parameters'],
  areaOfUse: Bounds,
): BundledCrs {
  const parameters = { ...zoneParameters, lon_0: 0, lat_1: zoneParameters.lat_0 };
  const projection: Projection = { method: 'lcc', parameters };
  return createCrs(epsgCode, shortName, datums.NTF, projection, 'france', areaOfUse);
}

// The "carto" variant of a zone prefixes its northings with the zone number.
const ntfZones = NTF_ZONES.flatMap(({ numeral, parameters, areaOfUse }, zoneIndex) => {
  const zone = zoneIndex + 1;
  const cartoParameters = { ...parameters, y_0: parameters.y_0 + zone * 1_000_000 };
  return [
    numeral === 'II'
      ? createNtfCrs(27572, 'Lambert II étendu', cartoParameters, LAMBERT_II_EXTENDED_AREA)
      : createNtfCrs(27570 + zone, `Lambert ${numeral} carto`, cartoParameters, areaOfUse),
    createNtfCrs(27560 + zone, `Lambert ${numeral}`, parameters, areaOfUse),
  ];
});

const webMercator = createCrs(
  3857,
  'Pseudo-Mercator',
  datums.WGS84,
  { method: 'webmerc', parameters: { lon_0: 0, x_0: 0, y_0: 0 } },
  'world',
  [-180, -85.06, 180, 85.06],
);

/** The systems that a project can use, the most common first. */
export const PROJECT_CRS_LIST: BundledCrs[] = [
  lambert93,
  ...conicZones,
  createCrs(4326, 'WGS84', datums.WGS84, null, 'world', [-180, -90, 180, 90]),
  ...overseasSystems,
  ...worldUtmZones,
  ...europeanUtmZones,
];

/** The systems that an imported file can use. NTF is superseded, and Mercator distorts lengths. */
export const IMPORT_CRS_LIST: BundledCrs[] = [...PROJECT_CRS_LIST, ...ntfZones, webMercator];
