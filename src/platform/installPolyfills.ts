// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder reads only UTF-8. Users' files are also in Windows-1252 and UTF-16.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  configurable: true,
  writable: true,
});
