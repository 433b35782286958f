import { and, asc, eq, max } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import type { StakeTarget, TargetDefinition } from '@/domain/stakeOut/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { insertRows } from '@/storage/insertRows';
import { updateProject } from '@/storage/projects/projectRepository';
import { stakeTargets } from '@/storage/schema/stakeTargets';

export function listStakeTargets(session: SqlSession, projectId: string): Promise<StakeTarget[]> {
  return session.orm
    .select()
    .from(stakeTargets)
    .where(eq(stakeTargets.projectId, projectId))
    .orderBy(asc(stakeTargets.order));
}

export async function updateStakeTarget(
  transaction: Transaction,
  { id, ...columns }: StakeTarget,
): Promise<void> {
  await transaction.orm.update(stakeTargets).set(columns).where(eq(stakeTargets.id, id));
  transaction.reportChange('stakeTargets');
}

async function getNextOrder(session: SqlSession, projectId: string): Promise<number> {
  const [row] = await session.orm
    .select({ maxOrder: max(stakeTargets.order) })
    .from(stakeTargets)
    .where(eq(stakeTargets.projectId, projectId));
  return (row?.maxOrder ?? -1) + 1;
}

function createTarget(definition: TargetDefinition, projectId: string, order: number): StakeTarget {
  return {
    ...definition,
    id: createUuid(),
    projectId,
    order,
    staked: false,
    measuredX: null,
    measuredY: null,
    measuredZ: null,
    measuredHeightReference: null,
    measuredEllipsoidalHeightM: null,
    measurement: null,
    residualM: null,
    stakedAt: null,
  };
}

/** Appends one target to the list of the project. */
export async function insertStakeTarget(
  transaction: Transaction,
  projectId: string,
  definition: TargetDefinition,
): Promise<StakeTarget> {
  const target = createTarget(definition, projectId, await getNextOrder(transaction, projectId));
  await insertTargetRows(transaction, projectId, [target]);
  return target;
}

export async function insertStakeTargets(
  transaction: Transaction,
  projectId: string,
  definitions: TargetDefinition[],
): Promise<void> {
  const firstOrder = await getNextOrder(transaction, projectId);
  const targets = definitions.map((definition, index) =>
    createTarget(definition, projectId, firstOrder + index),
  );
  await insertTargetRows(transaction, projectId, targets);
}

async function insertTargetRows(
  transaction: Transaction,
  projectId: string,
  targets: StakeTarget[],
): Promise<void> {
  await insertRows(transaction, stakeTargets, targets);
  await updateProject(transaction, projectId);
  transaction.reportChange('stakeTargets');
}

/** A `targetId` of `null` deletes every target of the project. */
export async function deleteStakeTargets(
  transaction: Transaction,
  projectId: string,
  targetId: string | null,
): Promise<void> {
  const hasTargetId = targetId === null ? undefined : eq(stakeTargets.id, targetId);
  await transaction.orm
    .delete(stakeTargets)
    .where(and(eq(stakeTargets.projectId, projectId), hasTargetId));
  await updateProject(transaction, projectId);
  transaction.reportChange('stakeTargets');
}
