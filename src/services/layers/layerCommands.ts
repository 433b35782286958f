import type { GeometryType } from '@/domain/geometry/types';
import { canHoldFeatures } from '@/domain/layers/canHoldFeatures';
import { pickLayerColor } from '@/domain/layers/layerColors';
import type { Layer } from '@/domain/layers/types';
import type { Symbology } from '@/domain/symbology/types';
import type { ServiceContext } from '@/services/ServiceContext';
import { getLayer, insertLayer, listLayers, updateLayer } from '@/storage/layers/layerRepository';
import { updateProject } from '@/storage/projects/projectRepository';

export interface NewCaptureLayer extends Pick<Layer, 'projectId' | 'name' | 'templateId'> {
  geometryType: GeometryType;
}

export type LayerEdit = Partial<
  Pick<Layer, 'name' | 'visible' | 'opacity' | 'color' | 'templateId' | 'accuracyClassSettings'>
> & {
  /** Merged into the stored symbology. */
  symbology?: Partial<Symbology>;
};

/** Also shows the layer, so that what the user records next is visible. */
export function activateLayer({ database }: ServiceContext, layerId: string): Promise<void> {
  return database.write(async (transaction) => {
    const { projectId } = await getLayer(transaction, layerId);
    await updateLayer(transaction, layerId, { visible: true });
    await updateProject(transaction, projectId, { activeLayerId: layerId });
  });
}

/** The new layer becomes the active one. */
export function addCaptureLayer(
  { database }: ServiceContext,
  newLayer: NewCaptureLayer,
): Promise<void> {
  return database.write(async (transaction) => {
    const layers = await listLayers(transaction, newLayer.projectId);
    const usedColors = layers.filter(canHoldFeatures).map((layer) => layer.color);
    const { id } = await insertLayer(transaction, {
      ...newLayer,
      kind: 'capture',
      color: pickLayerColor(usedColors),
    });
    await updateProject(transaction, newLayer.projectId, { activeLayerId: id });
  });
}

/** Any change but the visibility sets the project's `updatedAt`, which outdates its backup. */
export function editLayer(
  { database }: ServiceContext,
  layerId: string,
  edit: LayerEdit,
): Promise<void> {
  return database.write(async (transaction) => {
    const layer = await getLayer(transaction, layerId);
    const symbology = edit.symbology ? { ...layer.symbology, ...edit.symbology } : layer.symbology;
    await updateLayer(transaction, layerId, { ...edit, symbology });
    const isVisibilityChange = Object.keys(edit).every((key) => key === 'visible');
    if (!isVisibilityChange) {
      await updateProject(transaction, layer.projectId);
    }
  });
}

/** `layerIds` holds every layer of one kind, the top one first. */
export function reorderLayers({ database }: ServiceContext, layerIds: string[]): Promise<void> {
  return database.write(async (transaction) => {
    for (const [index, layerId] of layerIds.entries()) {
      await updateLayer(transaction, layerId, { order: layerIds.length - 1 - index });
    }
  });
}
