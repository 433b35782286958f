import { listClassSections } from '@/domain/accuracyClass/classSections';
import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { Feature } from '@/domain/features/types';
import type { Geometry } from '@/domain/geometry/types';
import type { SymbologyFieldKeys } from '@/domain/symbology/types';
import { formatAttributeText } from '@/formats/shared/attributeValues';
import type { SqlSession } from '@/storage/Database';
import { attachVertices } from '@/storage/features/vertexRepository';
import { accuracyClassColors } from '@/theme/accuracyClassColors';

export interface LayerSourceKey extends SymbologyFieldKeys {
  layerId: string;
  /** Colours the lines by accuracy class. */
  classSettings?: AccuracyClassSettings | null;
}

/** Returns `undefined`, which JSON omits, for a missing value. */
function getSingleValue({ attributes }: Feature, fieldKey: string | null): unknown {
  const value = fieldKey === null ? null : attributes[fieldKey];
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? formatAttributeText(value) : (value ?? undefined);
}

/**
 * Returns GeoJSON features separated by commas. With `classSettings`, each line becomes its class
 * sections. They share the line's `id` property, so that the map hides and highlights them together.
 */
export async function formatMapFeatures(
  session: SqlSession,
  features: Feature[],
  { labelFieldKey, colorFieldKey, classSettings }: LayerSourceKey,
): Promise<string> {
  function formatFeature(feature: Feature, geometry: Geometry, color: string | null): string {
    const properties = {
      id: String(feature.id),
      color: color ?? undefined,
      label: getSingleValue(feature, labelFieldKey),
      option: getSingleValue(feature, colorFieldKey),
    };
    return JSON.stringify({ type: 'Feature', properties, geometry });
  }

  if (!classSettings) {
    return features
      .map((feature) => formatFeature(feature, feature.geometry, feature.color))
      .join();
  }
  return (await attachVertices(session, features))
    .flatMap((line) =>
      listClassSections(line, classSettings).map(({ accuracyClass, coordinates }) =>
        formatFeature(
          line,
          { type: 'LineString', coordinates },
          accuracyClassColors[accuracyClass],
        ),
      ),
    )
    .join();
}
