// Expo installs its own globals when it loads, so it comes before the polyfills that replace them.
import 'expo';
import '@/platform/installPolyfills';

import { registerPhoneApp } from '@/app/registerPhoneApp';
import { createNativePlatform } from '@/platform/native/createNativePlatform';

registerPhoneApp(createNativePlatform());
