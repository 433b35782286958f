import type { Bounds } from '@/domain/geometry/types';
import type { Layer } from '@/domain/layers/types';
import { type ServiceMutation, useServiceMutation } from '@/hooks/useServiceMutation';
import { deleteLayer } from '@/services/layers/deleteLayer';
import {
  activateLayer,
  addCaptureLayer,
  editLayer,
  type LayerEdit,
  type NewCaptureLayer,
  reorderLayers,
} from '@/services/layers/layerCommands';
import { getLayerBounds } from '@/storage/features/featureQueries';

export function useActivateLayer(): ServiceMutation<string> {
  return useServiceMutation(activateLayer);
}

export function useAddCaptureLayer(): ServiceMutation<NewCaptureLayer> {
  return useServiceMutation(addCaptureLayer);
}

export function useEditLayer(layerId: string): ServiceMutation<LayerEdit> {
  return useServiceMutation((services, edit) => editLayer(services, layerId, edit));
}

export function useReorderLayers(): ServiceMutation<string[]> {
  return useServiceMutation(reorderLayers);
}

export function useDeleteLayer(): ServiceMutation<string> {
  return useServiceMutation(deleteLayer);
}

export function useFindLayerBounds(): ServiceMutation<Layer, Bounds | null> {
  return useServiceMutation(
    async ({ database }, layer: Layer) =>
      layer.rasterSummary?.bounds ?? database.read((session) => getLayerBounds(session, layer.id)),
  );
}
