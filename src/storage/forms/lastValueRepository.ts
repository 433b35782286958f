import { eq } from 'drizzle-orm';

import type { Attributes } from '@/domain/features/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { lastFieldValues } from '@/storage/schema/forms';

export async function getLastValues(session: SqlSession, layerId: string): Promise<Attributes> {
  const rows = await session.orm
    .select()
    .from(lastFieldValues)
    .where(eq(lastFieldValues.layerId, layerId));
  return Object.fromEntries(rows.map((row) => [row.fieldKey, row.value]));
}

export async function upsertLastValues(
  transaction: Transaction,
  layerId: string,
  values: Attributes,
): Promise<void> {
  for (const [fieldKey, value] of Object.entries(values)) {
    await transaction.orm
      .insert(lastFieldValues)
      .values({ layerId, fieldKey, value })
      .onConflictDoUpdate({
        target: [lastFieldValues.layerId, lastFieldValues.fieldKey],
        set: { value },
      });
  }
}
