import { eq, sql } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import {
  DEFAULT_DEVICE_SETTINGS,
  type Device,
  type DeviceSettings,
  type NewDevice,
} from '@/domain/devices/types';
import { AppError } from '@/domain/errors/AppError';
import type { SqlSession, Transaction } from '@/storage/Database';
import { devices } from '@/storage/schema/devices';

export interface DeviceChanges extends Partial<
  Pick<Device, 'name' | 'isEnabled' | 'lastConnectedAt'>
> {
  settings?: Partial<DeviceSettings>;
}

function toDevice(row: typeof devices.$inferSelect | undefined): Device {
  if (!row) {
    throw new AppError('common.errors.notFound', 'The statement returned no device row');
  }
  return { ...row, settings: { ...DEFAULT_DEVICE_SETTINGS, ...row.settings } };
}

export async function listDevices(session: SqlSession): Promise<Device[]> {
  const rows = await session.orm
    .select()
    .from(devices)
    .orderBy(sql`rowid`);
  return rows.map(toDevice);
}

/** A device that is already known by its transport and address keeps its id, name and settings. */
export async function upsertDevice(
  transaction: Transaction,
  { kind, name, transport, address }: NewDevice,
  settings: Partial<DeviceSettings>,
): Promise<Device> {
  const rows = await transaction.orm
    .insert(devices)
    .values({ id: createUuid(), kind, name, transport, address, isEnabled: true, settings })
    .onConflictDoUpdate({
      target: [devices.transport, devices.address],
      set: { kind, isEnabled: true },
    })
    .returning();
  transaction.reportChange('devices');
  return toDevice(rows[0]);
}

export async function updateDeviceRow(
  transaction: Transaction,
  deviceId: string,
  changes: DeviceChanges,
): Promise<Device> {
  const hasId = eq(devices.id, deviceId);
  const stored = toDevice(await transaction.orm.select().from(devices).where(hasId).get());
  const values = { ...changes, settings: { ...stored.settings, ...changes.settings } };
  await transaction.orm.update(devices).set(values).where(hasId);
  transaction.reportChange('devices');
  return { ...stored, ...values };
}

export async function deleteDeviceRow(transaction: Transaction, deviceId: string): Promise<void> {
  await transaction.orm.delete(devices).where(eq(devices.id, deviceId));
  transaction.reportChange('devices');
}
