import type { Platform } from '@/platform/Platform';
import { deleteInterruptedWork } from '@/services/cleanup/deleteInterruptedWork';
import { createDeviceService, type DeviceService } from '@/services/devices/deviceService';
import {
  createPositioningService,
  type PositioningService,
} from '@/services/positioning/positioningService';

import { createServiceContext, type ServiceContext } from './ServiceContext';

/** The context, and the services that hold state for as long as the app runs. */
export interface Services extends ServiceContext {
  devices: DeviceService;
  positioning: PositioningService;
  /** Stops every timer and connection, and closes the database. */
  dispose(): Promise<void>;
}

export async function createServices(platform: Platform): Promise<Services> {
  const context = await createServiceContext(platform);
  await deleteInterruptedWork(context);
  const devices = await createDeviceService(context);
  const positioning = createPositioningService(context, devices);

  return {
    ...context,
    devices,
    positioning,
    async dispose() {
      positioning.dispose();
      devices.dispose();
      await context.database.close();
    },
  };
}
