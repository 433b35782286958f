import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AttributeValue } from '@/domain/features/types';
import type { InputValues } from '@/domain/forms/types';

import { features } from './features';
import { layers } from './layers';

/** A form with unsaved changes. Its media changes are in the `state` column of `media`. */
export const formDrafts = sqliteTable('form_drafts', {
  featureId: integer()
    .primaryKey()
    .references(() => features.id, { onDelete: 'cascade' }),
  /** Only the inputs that the user changed. */
  inputValues: text({ mode: 'json' }).$type<InputValues>().notNull().default({}),
  /** The field that opened the camera or the gallery last, because Android may then kill the app. */
  pendingPhotoFieldKey: text(),
});

/** The value that a field had in the latest new feature of a layer. */
export const lastFieldValues = sqliteTable(
  'last_field_values',
  {
    layerId: text()
      .notNull()
      .references(() => layers.id, { onDelete: 'cascade' }),
    fieldKey: text().notNull(),
    value: text({ mode: 'json' }).$type<AttributeValue>(),
  },
  (table) => [primaryKey({ columns: [table.layerId, table.fieldKey] })],
);
