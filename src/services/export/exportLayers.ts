import { createNoticeLog } from '@/formats/notices';
import { toSafeBaseName } from '@/formats/shared/fileNames';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import type { ServiceContext } from '@/services/ServiceContext';
import type { TaskControl } from '@/services/tasks/taskControl';
import type { FeatureScope } from '@/storage/features/featureStatistics';
import { getLayer } from '@/storage/layers/layerRepository';
import { getProject } from '@/storage/projects/projectRepository';
import { listTemplateFields } from '@/storage/templates/templateRepository';

import { exportSources } from './exportSources';
import { createLayerSource, createVertexSource } from './layerExportSources';
import { planMedia } from './planMedia';
import type { Attachment, ExportResult, ExportSettings, ExportSource } from './types';

export interface LayerExport {
  projectId: string;
  scopes: FeatureScope[];
  settings: ExportSettings;
}

/** Exports the saved features of whole layers, or of selections in them. Empty ones are left out. */
export async function exportLayers(
  context: ServiceContext,
  { projectId, scopes, settings }: LayerExport,
  control: TaskControl = {},
): Promise<ExportResult> {
  const { database } = context;
  const { name, crsCode } = await database.read((session) => getProject(session, projectId));
  const losses = createNoticeLog();
  const allocateDirectoryName = createNameAllocator();
  const sources: ExportSource[] = [];
  const vertexSources: ExportSource[] = [];
  let attachments: Attachment[] = [];

  for (const scope of scopes) {
    const layer = await database.read((session) => getLayer(session, scope.layerId));
    const fields = await database.read((session) => listTemplateFields(session, layer.templateId));
    const entryDirectory = `photos/${allocateDirectoryName(toSafeBaseName(layer.name))}`;
    const media = settings.includesMedia
      ? await planMedia(context, { scope, fields, entryDirectory, losses }, control)
      : { attachments: [], columns: [] };
    const sourceRequest = { layer, scope, fields, mediaColumns: media.columns, settings, losses };
    const source = await createLayerSource(context, sourceRequest);
    if (source.featureCount === 0) continue;

    sources.push(source);
    attachments = attachments.concat(media.attachments);
    if (settings.includesVertexTable) {
      vertexSources.push(createVertexSource(context, sourceRequest, source));
    }
  }
  return exportSources(
    context,
    { name, projectCrsCode: crsCode, settings, sources, vertexSources, attachments, losses },
    control,
  );
}
