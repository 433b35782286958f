import type { PolygonSymbol } from '@/domain/symbology/types';

/** Written by `dev/scripts/renderSymbolImages.ts`. A map registers each under its symbol's name. */
export const symbolAssets: Record<PolygonSymbol, number> = {
  square: require('./square.png'),
  triangle: require('./triangle.png'),
  diamond: require('./diamond.png'),
  cross: require('./cross.png'),
  star: require('./star.png'),
  valve: require('./valve.png'),
};
