import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useStartup } from '@/hooks/useStartup';
import type { Platform } from '@/platform/Platform';
import { colors } from '@/theme/colors';
import { fontAssets } from '@/theme/fontAssets';

import { AppProviders } from './AppProviders';
import { Navigation } from './navigation/RootStack';
import { RecoveryScreen } from './screens/RecoveryScreen';

interface AppProps {
  platform: Platform;
}

/** The entry point renders it inside a safe area provider, since the insets belong to the device. */
export function App({ platform }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const startup = useStartup(platform);
  const isLoaded = (areFontsLoaded || fontError !== null) && startup.status !== 'starting';

  useEffect(() => {
    if (isLoaded) {
      platform.system.hideSplashScreen();
    }
  }, [isLoaded, platform]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <platform.tiler.HostView />
      {isLoaded && startup.status === 'failed' && (
        <RecoveryScreen platform={platform} error={startup.error} onRetry={startup.retry} />
      )}
      {isLoaded && startup.status === 'ready' && (
        <AppProviders services={startup.services}>
          <Navigation />
        </AppProviders>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.brand },
});
