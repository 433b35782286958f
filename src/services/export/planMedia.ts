import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { getFeatureTitle } from '@/domain/features/featureTitle';
import type { Feature, FeatureId } from '@/domain/features/types';
import type { FieldDefinition } from '@/domain/forms/types';
import type { Media } from '@/domain/media/types';
import type { NoticeLog } from '@/formats/notices';
import { getExtension, toSafeBaseName } from '@/formats/shared/fileNames';
import { createNameAllocator } from '@/formats/shared/uniqueNames';
import { visitFeaturePages } from '@/services/features/visitFeaturePages';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportProgress, type TaskControl } from '@/services/tasks/taskControl';
import { type FeatureScope, listMediaFeatureIds } from '@/storage/features/featureStatistics';
import { listSavedMedia } from '@/storage/media/mediaRepository';
import { getLayerFilePath } from '@/storage/paths';

import type { ComputedColumn } from './surveyColumns';
import type { Attachment } from './types';

interface MediaPlan {
  attachments: Attachment[];
  /** One path a column (`photo`, `photo_2`), so that a GIS can open it and no DBF cell overflows. */
  columns: ComputedColumn<Feature>[];
}

interface MediaRequest {
  scope: FeatureScope;
  fields: FieldDefinition[];
  /** The directory of this layer's media in the archive. */
  entryDirectory: string;
  losses: NoticeLog;
}

/** Names each photo and sketch after its feature and field, as in `photos/Valves/V-102_photo.jpg`. */
export async function planMedia(
  context: ServiceContext,
  { scope, fields, entryDirectory, losses }: MediaRequest,
  control: TaskControl,
): Promise<MediaPlan> {
  const { database, platform } = context;
  const allocateFileName = createNameAllocator();
  const attachments: Attachment[] = [];
  const entryNamesByColumn = new Map<string, Map<FeatureId, string>>();

  async function addFeatureMedia(feature: Feature, featureMedia: Media[]): Promise<void> {
    const title = toSafeBaseName(getFeatureTitle(feature, fields).replace(/^#/, ''));
    const allocateColumnName = createNameAllocator();
    for (const { fieldKey, filePath } of featureMedia) {
      await reportProgress(control, 0);
      const entry = await platform.files.getEntry(getLayerFilePath(feature.layerId, filePath));
      if (!entry) {
        losses.addNotice('missingMedia', { text: title });
        continue;
      }
      const baseName = allocateFileName(`${title}_${toSafeBaseName(fieldKey)}`);
      const entryName = `${entryDirectory}/${baseName}.${getExtension(filePath)}`;
      const columnName = allocateColumnName(fieldKey);
      const entryNames = entryNamesByColumn.get(columnName) ?? new Map<FeatureId, string>();
      entryNamesByColumn.set(columnName, entryNames.set(feature.id, entryName));
      attachments.push({ entryName, path: entry.path, sizeBytes: entry.sizeBytes });
    }
  }

  const featureIds = uniq(await database.read((session) => listMediaFeatureIds(session, scope)));
  await visitFeaturePages(context, { ...scope, featureIds }, async (page) => {
    const pageIds = page.map((feature) => feature.id);
    const pageMedia = await database.read((session) => listSavedMedia(session, pageIds));
    const mediaByFeatureId = groupBy(pageMedia, (media) => media.featureId);
    for (const feature of page) {
      await addFeatureMedia(feature, mediaByFeatureId[feature.id] ?? []);
    }
  });

  const columns = [...entryNamesByColumn].map(([name, entryNames]) => ({
    name,
    type: 'text' as const,
    getValue: (feature: Feature) => entryNames.get(feature.id),
  }));
  return { attachments, columns };
}
