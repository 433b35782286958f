import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { useBackButton } from './useBackButton';
import { useBackGestureLock } from './useBackGestureLock';

type Routes = { Lower: undefined; Upper: undefined };

const Stack = createNativeStackNavigator<Routes>();
const navigationRef = createNavigationContainerRef<Routes>();
const handleBack = jest.fn();

function Overlay(): null {
  useBackButton(handleBack);
  useBackGestureLock();
  return null;
}

function createStack(overlays: ReactNode): ReactElement {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Lower">{() => overlays}</Stack.Screen>
        <Stack.Screen name="Upper">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Mounts an overlay after the navigator, and returns a function that calls its Back listener. */
function openOverlay(): () => unknown {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  render(createStack(null)).rerender(createStack(<Overlay />));
  const listener = addListenerSpy.mock.lastCall?.[1];
  return () => listener?.({ type: 'hardwareBackPress', timeStamp: 0 });
}

beforeEach(() => handleBack.mockClear());

test('an overlay of the top screen handles Android Back', () => {
  const pressBack = openOverlay();

  pressBack();

  expect(handleBack).toHaveBeenCalledTimes(1);
});

test('an overlay of a covered screen passes Android Back on', () => {
  const pressBack = openOverlay();

  act(() => navigationRef.navigate('Upper'));

  expect(pressBack()).toBe(false);
});

test('the back gesture stays disabled while one of two overlays remains', () => {
  const { rerender } = render(createStack([<Overlay key="page" />, <Overlay key="dialog" />]));

  rerender(createStack([<Overlay key="page" />]));

  expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
});

test('the back gesture is enabled again after the last overlay closes', () => {
  const { rerender } = render(createStack(<Overlay />));

  rerender(createStack(null));

  expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: true });
});
