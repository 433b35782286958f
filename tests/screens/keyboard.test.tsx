import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { DeviceEventEmitter, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from '@/components/shared/Screen';
import { createI18n } from '@/i18n/createI18n';

const PORTRAIT_FRAME = { x: 0, y: 0, width: 360, height: 640 };
const LANDSCAPE_FRAME = { x: 0, y: 0, width: 844, height: 390 };
const INSETS = { top: 0, right: 0, bottom: 24, left: 0 };

async function emitKeyboardEvent(eventName: string) {
  const endCoordinates = { screenX: 0, screenY: 180, width: 844, height: 210 };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

async function renderScreenWithKeyboard(frame: typeof PORTRAIT_FRAME) {
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets: INSETS }}>
      <I18nextProvider i18n={createI18n('en')}>
        <NavigationContainer>
          <Screen title="Valve" footer={<Text>Save</Text>}>
            <Text>Diameter</Text>
          </Screen>
        </NavigationContainer>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
  await emitKeyboardEvent('keyboardDidShow');
}

test('the footer stays above the keyboard in portrait', async () => {
  await renderScreenWithKeyboard(PORTRAIT_FRAME);

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('the footer is hidden while the keyboard is open in landscape', async () => {
  await renderScreenWithKeyboard(LANDSCAPE_FRAME);

  expect(screen.queryByText('Save')).toBeNull();
});

test('the footer returns when the keyboard closes in landscape', async () => {
  await renderScreenWithKeyboard(LANDSCAPE_FRAME);

  await emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByText('Save')).toBeOnTheScreen();
});
