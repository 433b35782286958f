import { asc, eq } from 'drizzle-orm';

import type { StakeTarget } from '@/domain/stakeOut/types';
import type { SqlSession, Transaction } from '@/storage/Database';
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
