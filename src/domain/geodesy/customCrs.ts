import { AppError } from '@/domain/errors/AppError';

import { identifyCrs } from './identifyCrs';
import { formatCustomCrsCode } from './projString';
import type { Crs } from './types';

export type CrsPurpose = 'project' | 'import';

/** A project measures lengths in its CRS, so the grid unit must be a true metre. */
function isUsableFor(purpose: CrsPurpose, crs: Crs): boolean {
  return purpose === 'import' || (crs.metresPerUnit === 1 && crs.projection?.method !== 'webmerc');
}

/** Returns the code of a bundled CRS with the same parameters, or that of a custom CRS. */
export function defineCrs(definitionText: string, title: string, purpose: CrsPurpose): string {
  const crs = identifyCrs(definitionText);
  if (!isUsableFor(purpose, crs)) {
    throw new AppError('crs.errors.notMetric', `A project cannot use crsCode=${crs.code}`);
  }
  return crs.epsgCode === null && title.trim() !== '' ? formatCustomCrsCode(crs, title) : crs.code;
}
