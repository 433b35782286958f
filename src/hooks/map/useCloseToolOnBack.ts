import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { useMap } from './useMap';

/** It subscribes once, before any panel mounts, so that a panel's own Back handler wins. */
export function useCloseToolOnBack(): void {
  const map = useMap();
  const navigation = useNavigation();
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const hasOpenTool = navigation.isFocused() && map.store.getState().activeToolId !== null;
      if (hasOpenTool) {
        map.closeTool();
      }
      return hasOpenTool;
    });
    return () => subscription.remove();
  }, [map, navigation]);
}
