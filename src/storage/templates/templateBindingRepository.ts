import { and, asc, desc, eq, inArray } from 'drizzle-orm';

import type { Layer } from '@/domain/layers/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { layers } from '@/storage/schema/layers';
import { projects } from '@/storage/schema/projects';

export type BindableLayer = Pick<Layer, 'id' | 'name' | 'geometryType' | 'templateId'> & {
  projectName: string;
};

/** Returns the editable layers of every project, the latest project first. */
export function listBindableLayers(session: SqlSession): Promise<BindableLayer[]> {
  const { id, name, geometryType, templateId } = layers;
  return session.orm
    .select({ id, name, geometryType, templateId, projectName: projects.name })
    .from(layers)
    .innerJoin(projects, eq(projects.id, layers.projectId))
    .where(
      and(eq(layers.editable, true), eq(layers.isPublished, true), eq(projects.isPublished, true)),
    )
    .orderBy(desc(projects.updatedAt), asc(projects.id), desc(layers.order));
}

/** Binds the template to exactly these layers. */
export async function bindTemplate(
  transaction: Transaction,
  templateId: string,
  layerIds: string[],
): Promise<void> {
  await transaction.orm
    .update(layers)
    .set({ templateId: null })
    .where(eq(layers.templateId, templateId));
  await transaction.orm.update(layers).set({ templateId }).where(inArray(layers.id, layerIds));
  transaction.reportChange('layers', 'templates');
}
