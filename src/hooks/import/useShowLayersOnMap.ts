import compact from 'lodash/compact';

import { mergeBounds } from '@/domain/geometry/coordinates';
import { useReturnToMap } from '@/hooks/map/useReturnToMap';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { getLayerBounds } from '@/storage/features/featureQueries';

/** Returns a function that goes back to the map and frames the features of `layerIds`. */
export function useShowLayersOnMap(projectId: string, layerIds: string[]): () => void {
  const returnToMap = useReturnToMap(projectId);
  const boundsSearch = useServiceMutation(({ database }) =>
    database.read(async (session) =>
      compact(await Promise.all(layerIds.map((layerId) => getLayerBounds(session, layerId)))),
    ),
  );

  return () =>
    boundsSearch.run(undefined, (layerBounds) =>
      returnToMap(
        layerBounds.length > 0
          ? { type: 'fitBounds', bounds: layerBounds.reduce(mergeBounds) }
          : undefined,
      ),
    );
}
