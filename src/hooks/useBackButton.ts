import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Handles Android Back while the component is mounted, unless another screen covers its own. The
 * latest handler wins.
 */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const navigation = useContext(NavigationContext);
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) {
        return false;
      }
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
