import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CrsPicker } from '@/components/crs/CrsPicker';
import { CrsSuggestions } from '@/components/import/CrsSuggestions';
import { Notice } from '@/components/shared/Notice';
import { getCrs } from '@/domain/geodesy/crs';
import { checkBoundsInCrs, suggestCrsForBounds } from '@/domain/geodesy/crsSuggestions';
import { computeCrsBounds } from '@/domain/rasters/footprint';
import { useCoarseCoordinate } from '@/hooks/position/usePosition';
import { useProjectQuery } from '@/hooks/projects/useProjectQueries';
import { describeError } from '@/i18n/describeError';
import type { StagedImage } from '@/services/rasters/types';

interface RasterCrsFieldProps {
  projectId: string;
  image: StagedImage;
  isCrsDeclared: boolean;
  isOnEarth: boolean;
  onChange: (crsCode: string) => void;
}

export function RasterCrsField({
  projectId,
  image,
  isCrsDeclared,
  isOnEarth,
  onChange,
}: RasterCrsFieldProps): ReactElement {
  const { t } = useTranslation();
  const projectCrsCode = useProjectQuery(projectId).data?.crsCode;
  const position = useCoarseCoordinate();
  const { crsCode, crsError } = image;
  const bounds = useMemo(() => computeCrsBounds(image), [image]);
  const suggestedCrsCodes = useMemo(
    () => suggestCrsForBounds(bounds, { projectCrsCode, position }),
    [bounds, projectCrsCode, position],
  );
  return (
    <>
      {crsCode === null && (
        <Notice
          intent="warning"
          message={crsError ? describeError(t, crsError) : t('rasters.crs.missing')}
        />
      )}
      <CrsPicker
        label={t('rasters.crs.label')}
        crsCode={crsCode}
        suggestedCrsCodes={suggestedCrsCodes}
        purpose="import"
        onChange={onChange}
      />
      {!isCrsDeclared && (
        <CrsSuggestions
          suggestedCrsCodes={suggestedCrsCodes}
          crsCode={crsCode}
          onChange={onChange}
        />
      )}
      {crsCode !== null && !isOnEarth && (
        <Notice intent="danger" message={t('rasters.errors.offEarth')} />
      )}
      {crsCode !== null && isOnEarth && checkBoundsInCrs(bounds, crsCode) !== 'inside' && (
        <Notice
          intent="warning"
          message={t('rasters.crs.outside', { crsName: getCrs(crsCode).shortName })}
        />
      )}
    </>
  );
}
