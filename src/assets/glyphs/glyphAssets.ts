/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset from a static require. */

/** Latin-1, Latin Extended (œ) and punctuation (’, €), by the first code point of each range. */
export const glyphAssets: Partial<Record<number, number>> = {
  0: require('./0-255.pbf'),
  256: require('./256-511.pbf'),
  8192: require('./8192-8447.pbf'),
};
