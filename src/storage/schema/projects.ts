import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { JobDetails } from '@/domain/projects/types';

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  crsCode: text().notNull(),
  geoidId: text(),
  precisionThresholdM: real().notNull(),
  requiresRtkFixed: integer({ mode: 'boolean' }).notNull(),
  avgMinSamples: integer().notNull(),
  avgMaxSeconds: integer().notNull(),
  activeLayerId: text(),
  stakeToleranceM: real().notNull().default(0.1),
  jobDetails: text({ mode: 'json' }).$type<JobDetails>(),
  lastBackupAt: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  /** False while a copy or a restore fills the project. Start-up deletes such projects. */
  isPublished: integer({ mode: 'boolean' }).notNull().default(true),
});
