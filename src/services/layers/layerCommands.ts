import type { ServiceContext } from '@/services/ServiceContext';
import { getLayer, updateLayer } from '@/storage/layers/layerRepository';
import { updateProject } from '@/storage/projects/projectRepository';

/** Also shows the layer, so that what the user records next is visible. */
export function activateLayer({ database }: ServiceContext, layerId: string): Promise<void> {
  return database.write(async (transaction) => {
    const { projectId } = await getLayer(transaction, layerId);
    await updateLayer(transaction, layerId, { visible: true });
    await updateProject(transaction, projectId, { activeLayerId: layerId });
  });
}
