import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Platform } from '@/platform/Platform';

import { App } from './App';

export function registerPhoneApp(platform: Platform): void {
  function PhoneApp(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App platform={platform} />
      </SafeAreaProvider>
    );
  }

  registerRootComponent(PhoneApp);
}
