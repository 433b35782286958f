/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an asset from a static require. */

/** The ranges that `npm run assets:glyphs` renders, by first code point. */
export const glyphAssets: Partial<Record<number, number>> = {
  0: require('./0-255.pbf'),
  256: require('./256-511.pbf'),
  768: require('./768-1023.pbf'),
  1024: require('./1024-1279.pbf'),
  8192: require('./8192-8447.pbf'),
};
