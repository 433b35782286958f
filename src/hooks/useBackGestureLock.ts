import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

type ScreenNavigation = { setOptions(options: { gestureEnabled: boolean }): void };

const lockCounts = new WeakMap<ScreenNavigation, number>();

function changeLockCount(navigation: ScreenNavigation, delta: number): void {
  const lockCount = (lockCounts.get(navigation) ?? 0) + delta;
  lockCounts.set(navigation, lockCount);
  navigation.setOptions({ gestureEnabled: lockCount === 0 });
}

/** Disables the iOS back gesture of the surrounding screen, if any, while the component is mounted. */
export function useBackGestureLock(): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!navigation) {
      return undefined;
    }
    changeLockCount(navigation, 1);
    return () => changeLockCount(navigation, -1);
  }, [navigation]);
}
