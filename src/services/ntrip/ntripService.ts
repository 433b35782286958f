import { createStore, type StoreApi } from 'zustand/vanilla';

import { acceptsCorrections, type NtripAccount } from '@/domain/devices/ntrip';
import { DISCONNECTED_STATUS } from '@/domain/devices/types';
import type { Unsubscribe } from '@/platform/device';
import type { DeviceService } from '@/services/devices/deviceService';
import type { PositioningService } from '@/services/positioning/positioningService';
import type { ServiceContext } from '@/services/ServiceContext';

import { type CorrectionState, type RelayRoute, startCorrectionRelay } from './correctionRelay';

const PASSWORD_KEY = 'ntrip.password';

const IDLE_STATE: CorrectionState = {
  status: DISCONNECTED_STATUS,
  receivedByteCount: 0,
  lastReceivedAtMs: null,
  baseCoordinate: null,
};

/** Relays corrections while the account is enabled and the selected receiver is connected. */
export interface NtripService {
  store: StoreApi<CorrectionState>;
  readPassword(): Promise<string>;
  saveAccount(account: NtripAccount, password: string): Promise<void>;
  deleteAccount(): Promise<void>;
  dispose(): void;
}

export function createNtripService(
  { platform, preferences }: ServiceContext,
  devices: DeviceService,
  positioning: PositioningService,
): NtripService {
  const store = createStore(() => IDLE_STATE);
  let activeRoute: RelayRoute | null = null;
  let stopRelay: Unsubscribe | null = null;

  async function readPassword(): Promise<string> {
    return (await platform.secrets.getSecret(PASSWORD_KEY)) ?? '';
  }

  function findRoute(): RelayRoute | null {
    const { ntripAccount: account, positionSourceId } = preferences.store.getState();
    const receiver = devices.findDevice(positionSourceId);
    return account?.isEnabled &&
      receiver?.status.state === 'connected' &&
      acceptsCorrections(receiver)
      ? { account, receiverId: receiver.id }
      : null;
  }

  function synchronizeRelay(): void {
    const route = findRoute();
    // Each save stores a new account object, so saving also retries after a refused login.
    if (route?.account !== activeRoute?.account || route?.receiverId !== activeRoute?.receiverId) {
      activeRoute = route;
      stopRelay?.();
      store.setState(IDLE_STATE);
      stopRelay =
        route &&
        startCorrectionRelay({ platform, devices, positioning, store, readPassword }, route);
    }
  }

  const subscriptions = [
    preferences.store.subscribe(synchronizeRelay),
    devices.store.subscribe(synchronizeRelay),
  ];
  synchronizeRelay();

  return {
    store,
    readPassword,
    async saveAccount(ntripAccount, password) {
      const previousPassword = await readPassword();
      await platform.secrets.setSecret(PASSWORD_KEY, password);
      try {
        await preferences.updatePreferences({ ntripAccount });
      } catch (error) {
        // The previous caster must never receive the password of the new one.
        await platform.secrets.setSecret(PASSWORD_KEY, previousPassword);
        throw error;
      }
    },
    async deleteAccount() {
      await preferences.updatePreferences({ ntripAccount: null });
      await platform.secrets.deleteSecret(PASSWORD_KEY);
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopRelay?.();
    },
  };
}
