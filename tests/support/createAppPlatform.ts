import { createNodePlatform, type NodePlatform } from '@dev/fakes/createNodePlatform';
import { Platform } from 'react-native';

import type { Language } from '@/domain/settings/types';
import { nativeMapViews } from '@/platform/native/map/nativeMapViews';

import { createTemporaryDirectory } from './cleanup';

/** The Node platform, with the views that need React Native. */
export function createAppPlatform(language: Language = 'en'): NodePlatform {
  return {
    ...createNodePlatform(createTemporaryDirectory(), {
      operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
      languageTags: [language],
    }),
    mapViews: nativeMapViews,
  };
}
