import type { CrsDefinition, Datum } from './types';

const WEB_MERCATOR_PROJ_STRING = '+proj=merc +a=6378137 +b=6378137 +nadgrids=@null';

function listDatumTerms({ ellipsoid, primeMeridianDeg, shift }: Datum): string[] {
  const terms = [`+a=${ellipsoid.semiMajorAxisM}`, `+rf=${ellipsoid.inverseFlattening}`];
  if (primeMeridianDeg !== 0) terms.push(`+pm=${primeMeridianDeg}`);
  if (shift.type === 'helmert') terms.push(`+towgs84=${shift.parameters.join(',')}`);
  return terms;
}

/** The string omits the NTF grid shift, which `getCrsTransform` applies itself. */
export function formatProjString({ datum, projection, metresPerUnit }: CrsDefinition): string {
  if (projection?.method === 'webmerc') {
    return WEB_MERCATOR_PROJ_STRING;
  }
  return [
    `+proj=${projection?.method ?? 'longlat'}`,
    ...Object.entries(projection?.parameters ?? {}).map(([name, value]) => `+${name}=${value}`),
    ...listDatumTerms(datum),
    ...(metresPerUnit === 1 ? [] : [`+to_meter=${metresPerUnit}`]),
  ].join(' ');
}

/** Returns the self-contained `crsCode` of a CRS that is not bundled. */
export function formatCustomCrsCode(definition: CrsDefinition, title: string): string {
  const gridTerm = definition.datum.shift.type === 'ntfGrid' ? ' +nadgrids=ntf_r93.gsb' : '';
  // `+` and `=` delimit the terms of a PROJ string.
  return `${formatProjString(definition)}${gridTerm} +title=${title.replace(/[+=\s]+/g, ' ').trim()}`;
}
