import deburr from 'lodash/deburr';
import mapKeys from 'lodash/mapKeys';
import round from 'lodash/round';

import type { Crs, Datum, Projection, ProjectionMethod, ProjectionParameter } from './types';

type Dialect = 'esri' | 'ogc';

const METHOD_NAMES: Record<ProjectionMethod, Record<Dialect, string>> = {
  tmerc: { esri: 'Transverse_Mercator', ogc: 'Transverse_Mercator' },
  lcc: { esri: 'Lambert_Conformal_Conic', ogc: 'Lambert_Conformal_Conic_2SP' },
  sterea: { esri: 'Double_Stereographic', ogc: 'Oblique_Stereographic' },
  somerc: {
    esri: 'Hotine_Oblique_Mercator_Azimuth_Center',
    ogc: 'Hotine_Oblique_Mercator_Azimuth_Center',
  },
  laea: { esri: 'Lambert_Azimuthal_Equal_Area', ogc: 'Lambert_Azimuthal_Equal_Area' },
  aea: { esri: 'Albers', ogc: 'Albers_Conic_Equal_Area' },
  cass: { esri: 'Cassini', ogc: 'Cassini_Soldner' },
  // WKT 1 has no standard name for it, and GDAL reads ESRI's.
  webmerc: { esri: 'Mercator_Auxiliary_Sphere', ogc: 'Mercator_Auxiliary_Sphere' },
};

const ESRI_PARAMETER_NAMES: Record<ProjectionParameter, string> = {
  x_0: 'False_Easting',
  y_0: 'False_Northing',
  lon_0: 'Central_Meridian',
  lat_1: 'Standard_Parallel_1',
  lat_2: 'Standard_Parallel_2',
  k_0: 'Scale_Factor',
  lat_0: 'Latitude_Of_Origin',
};

const CENTER_PARAMETER_NAMES = { lon_0: 'Longitude_Of_Center', lat_0: 'Latitude_Of_Center' };

const CENTERED_METHODS: Record<Dialect, ProjectionMethod[]> = {
  esri: ['somerc'],
  ogc: ['somerc', 'laea', 'aea'],
};

const SCALED_METHODS: ProjectionMethod[] = ['tmerc', 'sterea', 'somerc'];

const FIXED_PARAMETERS: Partial<Record<ProjectionMethod, Record<string, number>>> = {
  somerc: { Azimuth: 90, Rectified_Grid_Angle: 90 },
  webmerc: { Standard_Parallel_1: 0, Auxiliary_Sphere_Type: 0 },
};

function formatNode(keyword: string, name: string, ...children: (string | number)[]): string {
  return `${keyword}[${[`"${name.replace(/"/g, "'")}"`, ...children].join(',')}]`;
}

function toEsriName(name: string): string {
  return deburr(name).replace(/\W+/g, '_');
}

function formatGeographicNode(datum: Datum, dialect: Dialect, authority: string[] = []): string {
  const isEsri = dialect === 'esri';
  const { name, semiMajorAxisM, inverseFlattening } = datum.ellipsoid;
  return formatNode(
    'GEOGCS',
    isEsri ? datum.esriGeographicName : datum.name,
    formatNode(
      'DATUM',
      isEsri ? datum.esriName : datum.ogcName,
      formatNode('SPHEROID', isEsri ? toEsriName(name) : name, semiMajorAxisM, inverseFlattening),
      ...(datum.shift.type === 'helmert' ? [`TOWGS84[${datum.shift.parameters.join(',')}]`] : []),
    ),
    formatNode('PRIMEM', getPrimeMeridianName(datum), datum.primeMeridianDeg),
    formatNode('UNIT', isEsri ? 'Degree' : 'degree', 0.0174532925199433),
    ...authority,
  );
}

function getPrimeMeridianName({ primeMeridianDeg, shift }: Datum): string {
  if (shift.type === 'ntfGrid') return 'Paris';
  return primeMeridianDeg === 0 ? 'Greenwich' : 'Reference_Meridian';
}

function listProjectionNodes(
  { method, parameters }: Projection,
  metresPerUnit: number,
  dialect: Dialect,
): string[] {
  const isTangentCone = method === 'lcc' && parameters.lat_2 === undefined;
  const isOgcTangentCone = isTangentCone && dialect === 'ogc';
  const values: Projection['parameters'] = {
    ...parameters,
    k_0: parameters.k_0 ?? (isTangentCone || SCALED_METHODS.includes(method) ? 1 : undefined),
    lat_1: isOgcTangentCone ? undefined : parameters.lat_1,
    x_0: round((parameters.x_0 ?? 0) / metresPerUnit, 6),
    y_0: round((parameters.y_0 ?? 0) / metresPerUnit, 6),
  };
  const names = CENTERED_METHODS[dialect].includes(method)
    ? { ...ESRI_PARAMETER_NAMES, ...CENTER_PARAMETER_NAMES }
    : ESRI_PARAMETER_NAMES;
  const valuesByName = {
    ...mapKeys(values, (_, parameter) => names[parameter as ProjectionParameter]),
    ...FIXED_PARAMETERS[method],
  };
  return [
    formatNode(
      'PROJECTION',
      isOgcTangentCone ? 'Lambert_Conformal_Conic_1SP' : METHOD_NAMES[method][dialect],
    ),
    ...Object.entries(valuesByName).flatMap(([name, value]) =>
      value === undefined
        ? []
        : formatNode('PARAMETER', dialect === 'esri' ? name : name.toLowerCase(), value),
    ),
  ];
}

/** GDAL and ArcGIS identify a `.prj` file's EPSG code more surely under ESRI's own name for it. */
function getEsriCrsName(crs: Crs): string {
  const esriDatumPrefix = crs.datum.esriGeographicName.replace(/^GCS_/, '');
  return toEsriName(
    crs.name.replace(`${crs.datum.name} /`, esriDatumPrefix).replace(' zone ', ' Zone '),
  );
}

function formatCrsWkt(crs: Crs, dialect: Dialect): string {
  const isEsri = dialect === 'esri';
  const authority = !isEsri && crs.epsgCode ? [`AUTHORITY["EPSG","${crs.epsgCode}"]`] : [];
  if (!crs.projection) {
    return formatGeographicNode(crs.datum, dialect, authority);
  }
  return formatNode(
    'PROJCS',
    isEsri ? getEsriCrsName(crs) : crs.name,
    formatGeographicNode(crs.datum, dialect),
    ...listProjectionNodes(crs.projection, crs.metresPerUnit, dialect),
    formatNode('UNIT', crs.metresPerUnit === 1 ? 'Meter' : 'Unknown', crs.metresPerUnit),
    ...authority,
  );
}

/** Returns the content of a shapefile's `.prj`. */
export function formatEsriWkt(crs: Crs): string {
  return formatCrsWkt(crs, 'esri');
}

/** Returns OGC WKT 1, as a GeoPackage stores it. */
export function formatOgcWkt(crs: Crs): string {
  return formatCrsWkt(crs, 'ogc');
}
