import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { FeatureId } from '@/domain/features/types';
import { useServices } from '@/hooks/useServices';

/** Automatic vertices pause until the map has the focus again. */
export function useOpenDraftForm(): (params: {
  featureId: FeatureId;
  keepsDraft?: boolean;
}) => void {
  const navigation = useNavigation();
  const { optionStore } = useServices().recording;
  return useCallback(
    (params) => {
      optionStore.setState({ isFormOpen: true });
      navigation.navigate('FeatureForm', params);
    },
    [navigation, optionStore],
  );
}
