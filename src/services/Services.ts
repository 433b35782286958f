import type { Platform } from '@/platform/Platform';
import { deleteInterruptedWork } from '@/services/cleanup/deleteInterruptedWork';

import { createServiceContext, type ServiceContext } from './ServiceContext';

/** The context, and the services that hold state for as long as the app runs. */
export interface Services extends ServiceContext {
  /** Stops every timer and connection, and closes the database. */
  dispose(): Promise<void>;
}

export async function createServices(platform: Platform): Promise<Services> {
  const context = await createServiceContext(platform);
  await deleteInterruptedWork(context);

  return {
    ...context,
    async dispose() {
      await context.database.close();
    },
  };
}
