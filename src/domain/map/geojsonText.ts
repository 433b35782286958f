import type { OverlayFeature } from './types';

export const COLLECTION_PREFIX = '{"type":"FeatureCollection","features":[';
export const COLLECTION_SUFFIX = ']}';

/** `featureList` holds GeoJSON features separated by commas. */
export function wrapFeatureList(featureList: string): string {
  return COLLECTION_PREFIX + featureList + COLLECTION_SUFFIX;
}

export function formatOverlayFeatures(features: OverlayFeature[]): string {
  const featureTexts = features.map(({ geometry, properties = {} }) =>
    JSON.stringify({ type: 'Feature', geometry, properties }),
  );
  return wrapFeatureList(featureTexts.join(','));
}
