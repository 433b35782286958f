import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { DetailRow } from '@/components/shared/DetailRow';
import { Section } from '@/components/shared/Section';
import { computePixelSizeM } from '@/domain/rasters/footprint';
import { useFormatters } from '@/hooks/useFormatters';
import type { StagedRaster } from '@/services/rasters/types';

import { RASTER_FORMAT_NAMES } from './formatNames';

interface RasterPropertiesProps {
  raster: StagedRaster;
}

export function RasterProperties({ raster }: RasterPropertiesProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatAccuracy } = useFormatters();
  return (
    <Section title={t('rasters.facts.title')}>
      <ListCard>
        <DetailRow label={t('rasters.facts.format')} value={RASTER_FORMAT_NAMES[raster.format]} />
        <DetailRow label={t('rasters.facts.fileSize')} value={formatBytes(raster.sizeBytes)} />
        {raster.format === 'mbtiles' ? (
          <DetailRow
            label={t('rasters.facts.zoomLevels')}
            value={t('rasters.facts.zoomRange', raster.pyramid)}
          />
        ) : (
          <DetailRow
            label={t('rasters.facts.dimensions')}
            value={t('rasters.facts.pixels', { width: raster.widthPx, height: raster.heightPx })}
          />
        )}
        {raster.format !== 'mbtiles' && raster.crsCode !== null && (
          <DetailRow
            label={t('rasters.facts.pixelSize')}
            value={formatAccuracy(
              computePixelSizeM({ ...raster, crsCode: raster.crsCode }) || null,
            )}
          />
        )}
      </ListCard>
    </Section>
  );
}
