import { eq, sql } from 'drizzle-orm';

import type { KeptReading } from '@/domain/detector/depths';
import type { SqlSession, Transaction } from '@/storage/Database';
import { keptReadings } from '@/storage/schema/keptReadings';

/** Returns the oldest reading first. */
export function listKeptReadings(session: SqlSession): Promise<KeptReading[]> {
  return session.orm
    .select()
    .from(keptReadings)
    .orderBy(sql`rowid`);
}

export async function insertKeptReading(
  transaction: Transaction,
  keptReading: KeptReading,
): Promise<void> {
  await transaction.orm.insert(keptReadings).values(keptReading);
  transaction.reportChange('readings');
}

export async function deleteKeptReading(transaction: Transaction, id: string): Promise<void> {
  await transaction.orm.delete(keptReadings).where(eq(keptReadings.id, id));
  transaction.reportChange('readings');
}
