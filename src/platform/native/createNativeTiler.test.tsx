import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { createNativeTiler } from './createNativeTiler';

jest.mock('react-native-webview', () => {
  jest.requireActual('react-native').NativeModules.RNCWebViewModule = {};
  return jest.requireActual('react-native-webview');
});

function renderOpenPage() {
  const tiler = createNativeTiler('');
  const listeners = { onMessage: jest.fn(), onTerminated: jest.fn() };
  const page = tiler.openPage(listeners);
  render(<tiler.HostView />);
  return { page, listeners, nativeView: screen.UNSAFE_getByType('RNCWebView' as never) };
}

test('passes on the messages of the page', () => {
  const { listeners, nativeView } = renderOpenPage();

  fireEvent(nativeView, 'message', { nativeEvent: { data: 'text' } });

  expect(listeners.onMessage).toHaveBeenCalledWith('text');
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])('reports %s', (eventName) => {
  const { listeners, nativeView } = renderOpenPage();

  fireEvent(nativeView, eventName, { nativeEvent: {} });

  expect(listeners.onTerminated).toHaveBeenCalled();
});

test('unmounts the web view when the page closes', () => {
  const { page } = renderOpenPage();

  act(() => page.close());

  expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
});
