import { StackActions, useNavigation } from '@react-navigation/native';

import type { Feature } from '@/domain/features/types';
import type { Layer } from '@/domain/layers/types';
import type { FeatureDetails } from '@/services/features/featureDetails';
import type { FeatureMatches } from '@/storage/query/featureMatches';

interface MapRequests {
  showFeature: (details: FeatureDetails<Feature>) => void;
  showMatches: (layer: Layer, matches: FeatureMatches) => void;
}

export function useShowOnMap(): MapRequests {
  const navigation = useNavigation();
  const openMap = ({ projectId }: Layer): void =>
    navigation.dispatch(StackActions.popTo('Map', { projectId }));
  return { showFeature: ({ layer }) => openMap(layer), showMatches: openMap };
}
