// Expo installs its own globals when it loads, so it comes before the polyfills that replace them.
import 'expo';
import '@/platform/installPolyfills';

import { createSampleInstruments } from '@dev/scenarios/createSampleInstruments';

import { registerPhoneApp } from '@/app/registerPhoneApp';
import { createNativePlatform } from '@/platform/native/createNativePlatform';

import { registerSimulatorMenu } from './registerSimulatorMenu';

const instruments = createSampleInstruments();
registerSimulatorMenu(instruments);
registerPhoneApp({ ...createNativePlatform(), ...instruments });
