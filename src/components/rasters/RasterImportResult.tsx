import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Row } from '@/components/shared/Row';
import { Screen } from '@/components/shared/Screen';
import type { Bounds } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';

interface RasterImportResultProps {
  layer: Layer;
  onShow: (bounds: Bounds) => void;
  onDone: () => void;
}

export function RasterImportResult({
  layer: { name, rasterSummary },
  onShow,
  onDone,
}: RasterImportResultProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <Row isSingleLine>
      <Button variant="outline" label={t('common.done')} onPress={onDone} />
      {rasterSummary && (
        <Button
          variant="accent"
          icon="map-outline"
          isWide
          label={t('rasters.done.showOnMap')}
          onPress={() => onShow(rasterSummary.bounds)}
        />
      )}
    </Row>
  );
  return (
    <Screen title={t('rasters.title')} footer={footer}>
      <EmptyState
        icon="check"
        intent="success"
        title={t('rasters.done.title')}
        message={t('rasters.done.message', { name })}
      />
    </Screen>
  );
}
