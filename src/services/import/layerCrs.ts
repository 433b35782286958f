import { AppError } from '@/domain/errors/AppError';
import { identifyCrs } from '@/domain/geodesy/identifyCrs';
import { getFileName } from '@/formats/shared/fileNames';
import type { SourceLayer } from '@/formats/types';

import type { ImportChoices, LayerPreview } from './types';

export function identifyDeclaredCrs({
  declaredCrs,
}: SourceLayer): Pick<LayerPreview, 'declaredCrsCode' | 'declaredCrsError'> {
  try {
    const declaredCrsCode = declaredCrs === null ? null : identifyCrs(declaredCrs).code;
    return { declaredCrsCode, declaredCrsError: null };
  } catch (error) {
    return { declaredCrsCode: null, declaredCrsError: error };
  }
}

export function chooseCrsCode(
  declaredCrsCode: string | null,
  choices: ImportChoices,
): string | null {
  return choices.overridesDeclaredCrs
    ? (choices.crsCode ?? declaredCrsCode)
    : (declaredCrsCode ?? choices.crsCode);
}

export function requireCrsCode(layer: SourceLayer, choices: ImportChoices, path: string): string {
  const { declaredCrsCode, declaredCrsError } = identifyDeclaredCrs(layer);
  const crsCode = chooseCrsCode(declaredCrsCode, choices);
  if (crsCode !== null) return crsCode;
  const message = `Layer name=${layer.name} declares no CRS, and choices.crsCode=null`;
  throw (
    declaredCrsError ??
    new AppError('import.errors.crsRequired', message, { fileName: getFileName(path) })
  );
}
