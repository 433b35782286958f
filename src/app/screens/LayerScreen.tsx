import { type StaticScreenProps, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LayerDetails } from '@/components/layers/LayerDetails';
import { QueryBoundary } from '@/components/shared/QueryBoundary';
import { useLayersQuery } from '@/hooks/layers/useLayersQuery';

type LayerScreenProps = StaticScreenProps<{ projectId: string; layerId: string }>;

export function LayerScreen({ route }: LayerScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const layersQuery = useLayersQuery(route.params.projectId);
  const layer = layersQuery.data?.find(({ id }) => id === route.params.layerId);
  const isDeleted = layersQuery.isSuccess && !layer;

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return (
    <QueryBoundary query={layersQuery} screenTitle={t('layers.title')}>
      {() => layer && <LayerDetails layer={layer} />}
    </QueryBoundary>
  );
}
