import { StackActions, useNavigation } from '@react-navigation/native';

import type { MapRequest } from '@/domain/map/types';

/** Returns a function that closes the screens above the map and hands it a request. */
export function useReturnToMap(projectId: string): (request?: MapRequest) => void {
  const navigation = useNavigation();
  return (request) => navigation.dispatch(StackActions.popTo('Map', { projectId, request }));
}
