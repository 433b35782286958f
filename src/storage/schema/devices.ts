import { integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import type { DeviceKind, DeviceSettings, TransportKind } from '@/domain/devices/types';

export const devices = sqliteTable(
  'devices',
  {
    id: text().primaryKey(),
    kind: text().$type<DeviceKind>().notNull(),
    name: text().notNull(),
    transport: text().$type<TransportKind>().notNull(),
    address: text().notNull(),
    isEnabled: integer({ mode: 'boolean' }).notNull(),
    lastConnectedAt: text(),
    /** A setting that is absent has its default value. */
    settings: text({ mode: 'json' }).$type<Partial<DeviceSettings>>().notNull(),
  },
  (table) => [unique().on(table.transport, table.address)],
);
