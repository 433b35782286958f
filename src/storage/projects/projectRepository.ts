import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  max,
  type SQL,
  sql,
  type SQLWrapper,
  sum,
} from 'drizzle-orm';
import omit from 'lodash/omit';
import { v4 as createUuid } from 'uuid';

import { AppError } from '@/domain/errors/AppError';
import type { Project, ProjectSettings, ProjectSummary } from '@/domain/projects/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { features } from '@/storage/schema/features';
import { layers } from '@/storage/schema/layers';
import { projects } from '@/storage/schema/projects';
import { layerRevisions } from '@/storage/schema/revisions';

const projectColumns = omit(getTableColumns(projects), 'isPublished');

export type ProjectChanges = Partial<Omit<Project, 'id' | 'createdAt'>>;

export async function insertProject(
  transaction: Transaction,
  settings: ProjectSettings,
): Promise<Project> {
  const id = createUuid();
  const now = new Date().toISOString();
  await transaction.orm
    .insert(projects)
    .values({ ...settings, id, createdAt: now, updatedAt: now });
  transaction.reportChange('projects');
  return getProject(transaction, id);
}

export async function getProject(session: SqlSession, projectId: string): Promise<Project> {
  const project = await session.orm
    .select(projectColumns)
    .from(projects)
    .where(eq(projects.id, projectId))
    .get();
  if (!project) {
    throw new AppError('common.errors.notFound', `No project has projectId=${projectId}`);
  }
  return project;
}

/** Returns the most recently edited project first. */
export function listProjectSummaries(session: SqlSession): Promise<ProjectSummary[]> {
  const isInProject = and(eq(layers.projectId, projects.id), eq(layers.isPublished, true));
  const featureCountQuery = session.orm
    .select({ featureCount: sum(layerRevisions.featureCount) })
    .from(layers)
    .innerJoin(layerRevisions, eq(layerRevisions.layerId, layers.id))
    .where(isInProject);
  const aggregateDrafts = (value: SQL): SQLWrapper =>
    session.orm
      .select({ value })
      .from(layers)
      .innerJoin(features, and(eq(features.layerId, layers.id), eq(features.status, 'draft')))
      .where(isInProject);

  return session.orm
    .select({
      ...projectColumns,
      featureCount: sql<number>`coalesce(${featureCountQuery}, 0)`,
      draftCount: sql<number>`${aggregateDrafts(count())}`,
      // A draft does not touch its project, yet a backup that lacks it is outdated.
      updatedAt: sql<string>`max(${projects.updatedAt}, coalesce(${aggregateDrafts(max(features.updatedAt))}, ''))`,
    })
    .from(projects)
    .where(eq(projects.isPublished, true))
    .orderBy(({ updatedAt }) => desc(updatedAt));
}

/** Applies `changes` and sets `updatedAt`, unless `changes` holds one. */
export async function updateProject(
  transaction: Transaction,
  projectId: string,
  changes: ProjectChanges = {},
): Promise<void> {
  await transaction.orm
    .update(projects)
    .set({ updatedAt: new Date().toISOString(), ...changes })
    .where(eq(projects.id, projectId));
  transaction.reportChange('projects');
}

/** Sets `updatedAt` of the project that holds the layer. */
export async function touchProjectOfLayer(
  transaction: Transaction,
  layerId: string,
): Promise<void> {
  const projectIdQuery = transaction.orm
    .select({ projectId: layers.projectId })
    .from(layers)
    .where(eq(layers.id, layerId));
  await transaction.orm
    .update(projects)
    .set({ updatedAt: new Date().toISOString() })
    .where(eq(projects.id, projectIdQuery));
  transaction.reportChange('projects');
}

/** Foreign keys delete every row that belongs to the project. */
export async function deleteProjectRow(transaction: Transaction, projectId: string): Promise<void> {
  await transaction.orm.delete(projects).where(eq(projects.id, projectId));
  transaction.reportChange('projects', 'layers', 'drafts', 'tracks');
}

export async function deleteUnpublishedProjectRows(transaction: Transaction): Promise<void> {
  await transaction.orm.delete(projects).where(eq(projects.isPublished, false));
}
