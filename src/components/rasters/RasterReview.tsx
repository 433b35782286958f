import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollBody } from '@/components/shared/ScrollBody';
import type { Coordinate } from '@/domain/geometry/types';
import { listCorners } from '@/domain/rasters/affine';
import { computeFootprint } from '@/domain/rasters/footprint';
import type { PlacedRaster, StagedRaster } from '@/services/rasters/types';

import { FootprintPreview } from './FootprintPreview';
import { RasterCrsField } from './RasterCrsField';
import { RasterProperties } from './RasterProperties';

interface RasterReviewProps {
  projectId: string;
  stagedRaster: StagedRaster;
  onPick: () => void;
  onImport: (raster: PlacedRaster) => void;
}

function isPlaced(raster: StagedRaster): raster is PlacedRaster {
  return raster.format === 'mbtiles' || raster.crsCode !== null;
}

function findFootprint(raster: StagedRaster): Coordinate[] | null {
  if (!isPlaced(raster)) {
    return null;
  }
  return raster.format === 'mbtiles'
    ? listCorners(raster.pyramid.bounds)
    : computeFootprint(raster);
}

export function RasterReview({
  projectId,
  stagedRaster,
  onPick,
  onImport,
}: RasterReviewProps): ReactElement {
  const { t } = useTranslation();
  const [raster, setRaster] = useState(stagedRaster);
  const image = raster.format === 'mbtiles' ? null : raster;
  const footprint = findFootprint(raster);
  const divisor = 2 ** (image?.reductionLevel ?? 0);
  const footer = (
    <Button
      variant="accent"
      icon="import"
      label={divisor > 1 ? t('rasters.reduced.action', { divisor }) : t('rasters.action')}
      isDisabled={!footprint}
      onPress={() => isPlaced(raster) && onImport(raster)}
    />
  );
  return (
    <Screen title={t('rasters.title')} subtitle={raster.fileName} footer={footer}>
      <ScrollBody>
        {footprint && <FootprintPreview footprint={footprint} />}
        {image && (
          <RasterCrsField
            projectId={projectId}
            image={image}
            isCrsDeclared={isPlaced(stagedRaster)}
            isOnEarth={footprint !== null}
            onChange={(crsCode) => setRaster({ ...image, crsCode })}
          />
        )}
        {image && divisor > 1 && (
          <Notice
            intent="warning"
            title={t('rasters.reduced.title')}
            message={t('rasters.reduced.message', {
              divisor,
              width: Math.ceil(image.widthPx / divisor),
              height: Math.ceil(image.heightPx / divisor),
            })}
          />
        )}
        <RasterProperties raster={raster} />
        <Button
          variant="outline"
          icon="folder-open-outline"
          label={t('rasters.choose.again')}
          onPress={onPick}
        />
      </ScrollBody>
    </Screen>
  );
}
