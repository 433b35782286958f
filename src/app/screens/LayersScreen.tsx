import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddLayerSheet } from '@/components/layers/AddLayerSheet';
import { LayerSections } from '@/components/layers/LayerSections';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { Screen } from '@/components/shared/Screen';
import { useLayersQuery } from '@/hooks/layers/useLayersQuery';

export function LayersScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId } = route.params;
  const layersQuery = useLayersQuery(projectId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title={t('layers.title')}
      headerActions={
        <IconButton
          icon="filter-outline"
          label={t('map.query')}
          onPress={() => navigation.navigate('Query', { projectId })}
        />
      }
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t('layers.add.title')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryBoundary query={layersQuery}>
        {(layers) => <LayerSections projectId={projectId} layers={layers} />}
      </QueryBoundary>
      {isAdding && <AddLayerSheet projectId={projectId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
