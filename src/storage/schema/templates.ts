import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FieldDefinition } from '@/domain/forms/types';
import { GEOMETRY_TYPES } from '@/domain/geometry/types';

export const templates = sqliteTable('templates', {
  id: text().primaryKey(),
  name: text().notNull(),
  geometryType: text({ enum: GEOMETRY_TYPES }),
  fields: text({ mode: 'json' }).$type<FieldDefinition[]>().notNull(),
});
