import uniqueId from 'lodash/uniqueId';
import { createRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

import type { Tiler, TilerPageListeners } from '@/platform/tiler';

interface OpenPage extends TilerPageListeners {
  key: string;
  webViewRef: RefObject<WebView | null>;
}

export function createNativeTiler(pageHtml: string): Tiler {
  // The base URL is never requested. It gives the page an origin, which its blob URLs inherit.
  const source = { html: pageHtml, baseUrl: 'https://tiler.invalid/' };
  const store = createStore<{ page: OpenPage | null }>(() => ({ page: null }));

  function HostView(): ReactElement | null {
    const page = useStore(store, (state) => state.page);
    if (!page) {
      return null;
    }
    const { key, webViewRef, onMessage, onTerminated } = page;
    return (
      <View aria-hidden style={styles.host}>
        <WebView
          key={key}
          ref={webViewRef}
          source={source}
          onMessage={(event) => onMessage(event.nativeEvent.data)}
          onError={onTerminated}
          onRenderProcessGone={onTerminated}
          onContentProcessDidTerminate={onTerminated}
        />
      </View>
    );
  }

  return {
    HostView,
    openPage(listeners) {
      const webViewRef = createRef<WebView>();
      store.setState({ page: { ...listeners, key: uniqueId(), webViewRef } });
      return {
        postMessage: (text) => webViewRef.current?.postMessage(text),
        close: () => store.setState({ page: null }),
      };
    },
  };
}

const styles = StyleSheet.create({
  // The screens cover it. Both systems throttle a web view that is hidden or has no size.
  host: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
