import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DetectorReading } from '@/domain/features/types';

/** A kept reading belongs to no project: it may arrive while none is open. */
export const keptReadings = sqliteTable('kept_readings', {
  id: text().primaryKey(),
  receivedAt: text().notNull(),
  reading: text({ mode: 'json' }).$type<DetectorReading>().notNull(),
});
