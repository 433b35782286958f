import { useEffect, useEffectEvent } from 'react';

import { computeBounds } from '@/domain/geometry/coordinates';
import type { MapRequest } from '@/domain/map/types';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { findFeatureGeometry } from '@/services/map/mapQueries';

import { useMap } from './useMap';

/** Carries out each new `request` once. */
export function useMapRequest(request: MapRequest | undefined): void {
  const map = useMap();
  const geometrySearch = useServiceMutation(findFeatureGeometry);

  const handleRequest = useEffectEvent((newRequest: MapRequest): void => {
    switch (newRequest.type) {
      case 'showFeature':
        return geometrySearch.run(newRequest.featureId, (geometry) => {
          if (geometry) {
            map.selectFeature(newRequest.featureId);
            map.fitBounds(computeBounds(geometry));
          }
        });
      case 'showLocation':
        return map.showLocation(newRequest.coordinate, newRequest.featureId);
      case 'fitBounds':
        return map.fitBounds(newRequest.bounds);
      case 'highlightMatches':
        // A selected feature has the same halo, and would pass for a match.
        if (map.store.getState().activeToolId === 'feature') map.closeTool();
        map.store.setState({ matches: newRequest.matches });
        return newRequest.bounds ? map.fitBounds(newRequest.bounds) : undefined;
      case 'startTool':
        return map.startTool(newRequest.toolId);
    }
  });

  useEffect(() => {
    if (request) {
      handleRequest(request);
    }
  }, [request]);
}
