import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Users' files are also in Windows-1252 and UTF-16. Expo's TextDecoder reads only UTF-8, and that
// of Node 20 reads Windows-1252 as ISO 8859-1, which loses œ, € and ’.
Object.defineProperty(globalThis, 'TextDecoder', {
  value: TextDecoder,
  configurable: true,
  writable: true,
});
