import type { FakeSystemOptions } from '@dev/fakes/createFakeSystem';
import { createNodePlatform, type NodePlatform } from '@dev/fakes/createNodePlatform';
import once from 'lodash/once';

import { createServices, type Services } from '@/services/Services';

import { createTemporaryDirectory, registerCleanup } from './cleanup';

export interface TestContext extends Services {
  platform: NodePlatform;
  /** The absolute path of the `FileStore` root. */
  rootDirectory: string;
  /** Starts new services on the same storage. As after a kill, the old ones save nothing more. */
  reopen(): Promise<TestContext>;
}

export async function openTestContext(
  platform: NodePlatform,
  rootDirectory: string,
): Promise<TestContext> {
  const services = await createServices(platform);
  const dispose = once(() => services.dispose());
  registerCleanup(dispose);
  return {
    ...services,
    platform,
    rootDirectory,
    dispose,
    async reopen() {
      platform.writeFaults.failWrites();
      await dispose();
      platform.writeFaults.restoreWrites();
      return openTestContext(platform, rootDirectory);
    },
  };
}

/** Returns the real services of a new install. They are disposed of after the current test. */
export function createTestContext(systemOptions?: FakeSystemOptions): Promise<TestContext> {
  const rootDirectory = createTemporaryDirectory();
  return openTestContext(createNodePlatform(rootDirectory, systemOptions), rootDirectory);
}
