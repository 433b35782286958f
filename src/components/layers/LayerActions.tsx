import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from '@/components/shared/NameDialog';
import { Row } from '@/components/shared/Row';
import { ToolButton } from '@/components/shared/ToolButton';
import { canHoldFeatures } from '@/domain/layers/canHoldFeatures';
import { useEditLayer, useFindLayerBounds } from '@/hooks/layers/useLayerMutations';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { useNotifications } from '@/hooks/useNotifications';

import type { LayerProps } from './types';

export function LayerActions({ layer }: LayerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useNotifications();
  const { id: layerId, projectId } = layer;
  const returnToMap = useReturnToMap(projectId);
  const boundsSearch = useFindLayerBounds();
  const edit = useEditLayer(layerId);
  const [isRenaming, setIsRenaming] = useState(false);
  const hasFeatures = canHoldFeatures(layer);

  function handleZoom(): void {
    boundsSearch.run(layer, (bounds) =>
      bounds
        ? returnToMap({ type: 'fitBounds', bounds })
        : showToast(t('layers.nothingToZoomTo'), 'info'),
    );
  }

  return (
    <Row>
      {(hasFeatures || layer.rasterSummary) && (
        <ToolButton icon="fit-to-screen-outline" label={t('layers.zoomTo')} onPress={handleZoom} />
      )}
      {hasFeatures && (
        <>
          <ToolButton
            icon="format-list-bulleted"
            label={t('layers.features')}
            onPress={() => navigation.navigate('FeatureList', { layerId })}
          />
          <ToolButton
            icon="filter-outline"
            label={t('map.query')}
            onPress={() => navigation.navigate('Query', { projectId, layerId })}
          />
        </>
      )}
      {layer.sourceType === 'wms' && (
        <ToolButton
          icon="server-network"
          label={t('layers.server')}
          onPress={() => navigation.navigate('WmsEditor', { projectId, layerId })}
        />
      )}
      <ToolButton
        icon="pencil-outline"
        label={t('common.rename')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <NameDialog
          title={t('layers.rename')}
          initialName={layer.name}
          isBusy={edit.isPending}
          onSubmit={(name) => edit.run({ name }, () => setIsRenaming(false))}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Row>
  );
}
