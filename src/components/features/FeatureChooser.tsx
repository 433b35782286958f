import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/ListCard';
import { Panel } from '@/components/shared/Panel';
import { useMap, useMapState } from '@/hooks/map/useMap';

import { FeatureRow } from './FeatureRow';

/** The panel that opens when a press on the map hits several features. */
export function FeatureChooser(): ReactElement {
  const { t } = useTranslation();
  const { closeTool, selectFeature } = useMap();
  const featureIds = useMapState((state) => state.hitFeatureIds);

  return (
    <Panel
      title={t('features.chooser.title', { count: featureIds.length })}
      subtitle={t('features.chooser.subtitle')}
      onClose={closeTool}
    >
      <ListCard>
        {featureIds.map((featureId) => (
          <FeatureRow
            key={featureId}
            featureId={featureId}
            pageIds={featureIds}
            showsLayerName
            onPress={selectFeature}
          />
        ))}
      </ListCard>
    </Panel>
  );
}
