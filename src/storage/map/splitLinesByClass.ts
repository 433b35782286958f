import { listClassSections } from '@/domain/accuracyClass/classSections';
import type { AccuracyClassSettings } from '@/domain/accuracyClass/types';
import type { SqlSession } from '@/storage/Database';
import { listFeaturesById } from '@/storage/features/featureQueries';
import { attachVertices } from '@/storage/features/vertexRepository';
import { accuracyClassColors } from '@/theme/accuracyClassColors';

/**
 * Replaces each line of `featureList` (GeoJSON features separated by commas) with its class
 * sections. They keep the line's `id` property, so that the map hides and highlights them together.
 */
export async function splitLinesByClass(
  session: SqlSession,
  featureList: string,
  settings: AccuracyClassSettings,
): Promise<string> {
  const mapFeatures: { properties: { id: string } }[] = JSON.parse(`[${featureList}]`);
  const propertiesById = new Map(
    mapFeatures.map(({ properties }) => [Number(properties.id), properties]),
  );
  const lines = await listFeaturesById(session, [...propertiesById.keys()]);
  return (await attachVertices(session, lines))
    .flatMap((line) =>
      listClassSections(line, settings).map(({ accuracyClass, coordinates }) =>
        JSON.stringify({
          type: 'Feature',
          properties: { ...propertiesById.get(line.id), color: accuracyClassColors[accuracyClass] },
          geometry: { type: 'LineString', coordinates },
        }),
      ),
    )
    .join(',');
}
