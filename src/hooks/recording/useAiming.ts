import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';

import type { Vertex } from '@/domain/features/types';
import type { Coordinate } from '@/domain/geometry/types';
import { computeMetresPerPoint } from '@/domain/map/camera';
import { useMap, useMapPress } from '@/hooks/map/useMap';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import { useServices } from '@/hooks/useServices';
import { resolveAimedVertex } from '@/services/recording/findSnapVertex';

import { useRecordingOptions } from './useRecording';
import { useToolRunner } from './useToolRunner';

type VertexHandler = (vertex: Vertex) => void;

const CROSSHAIR_INTERVAL_MS = 80;

/** Returns a function that hands `onPlace` the vertex at a coordinate, snapped if one is near. */
export function usePlaceVertex(
  projectId: string,
  onPlace: VertexHandler,
): (coordinate: Coordinate) => void {
  const services = useServices();
  const { store } = useMap();
  const runOperation = useToolRunner();
  return (coordinate) => {
    const metresPerPoint = computeMetresPerPoint(store.getState().camera);
    runOperation(
      resolveAimedVertex(services, projectId, { coordinate, metresPerPoint }).then(onPlace),
    );
  };
}

export function usePlaceAtCrosshair(projectId: string, onPlace: VertexHandler): () => void {
  const { store } = useMap();
  const placeVertex = usePlaceVertex(projectId, onPlace);
  return () => placeVertex(store.getState().camera.center);
}

/** The map follows a user who records, and stays still under a finger or the crosshair. */
export function useInitialFollowMode(isFollowing: boolean): void {
  const { store } = useMap();
  useEffect(() => store.setState({ isFollowing }), [store, isFollowing]);
}

export function usePlaceOnPress(projectId: string, onPlace: VertexHandler): void {
  const placeVertex = usePlaceVertex(projectId, onPlace);
  useMapPress((press) => placeVertex(press.coordinate));
}

/** Returns the vertex that `usePlaceAtCrosshair` would place. */
export function useCrosshairVertex(projectId: string): Vertex | null {
  const { store } = useMap();
  const [{ snapsToVertices }] = useRecordingOptions();
  const [camera, setCamera] = useState(() => store.getState().camera);
  useEffect(() => {
    const updateCamera = throttle(() => setCamera(store.getState().camera), CROSSHAIR_INTERVAL_MS);
    const unsubscribe = store.subscribe(updateCamera);
    return () => {
      unsubscribe();
      updateCamera.cancel();
    };
  }, [store]);

  const query = useServiceQuery({
    queryKey: ['crosshairVertex', projectId, camera, snapsToVertices],
    topics: ['features', 'layers'],
    keepsPreviousData: true,
    loadData: (services) =>
      resolveAimedVertex(services, projectId, {
        coordinate: camera.center,
        metresPerPoint: computeMetresPerPoint(camera),
      }),
  });
  return query.data ?? null;
}
