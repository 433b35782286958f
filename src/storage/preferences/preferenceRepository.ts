import type { Preferences } from '@/domain/settings/types';
import type { SqlSession, Transaction } from '@/storage/Database';
import { preferences } from '@/storage/schema/preferences';

export async function readStoredPreferences(session: SqlSession): Promise<Partial<Preferences>> {
  const rows = await session.orm.select().from(preferences);
  return Object.fromEntries(rows.map((row) => [row.key, row.value]));
}

export async function writePreferences(
  transaction: Transaction,
  changes: Partial<Preferences>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await transaction.orm
      .insert(preferences)
      .values({ key, value })
      .onConflictDoUpdate({ target: preferences.key, set: { value } });
  }
}
