import { createStore, type StoreApi } from 'zustand/vanilla';

import { acceptsCorrections, type NtripAccount } from '@/domain/devices/ntrip';
import { DISCONNECTED_STATUS } from '@/domain/devices/types';
import type { Unsubscribe } from '@/platform/device';
import type { DeviceService } from '@/services/devices/deviceService';
import type { PositioningService } from '@/services/positioning/positioningService';
import type { ServiceContext } from '@/services/ServiceContext';

import { type CorrectionState, type RelayRoute, startCorrectionRelay } from './correctionRelay';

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

/** Each caster has its own key, so that it never receives the password of another. */
function getSecretKey({ host, port }: NtripAccount): string {
  return `ntrip.${host}.${port}`;
}

export function createNtripService(
  { platform, preferences }: ServiceContext,
  devices: DeviceService,
  positioning: PositioningService,
): NtripService {
  const store = createStore(() => IDLE_STATE);
  let activeRoute: RelayRoute | null = null;
  let stopRelay: Unsubscribe | null = null;

  function findSecretKey(): string | null {
    const { ntripAccount } = preferences.store.getState();
    return ntripAccount && getSecretKey(ntripAccount);
  }

  async function readPassword(): Promise<string> {
    const secretKey = findSecretKey();
    return (secretKey && (await platform.secrets.getSecret(secretKey))) ?? '';
  }

  async function replaceAccount(ntripAccount: NtripAccount | null): Promise<void> {
    const previousKey = findSecretKey();
    await preferences.updatePreferences({ ntripAccount });
    if (previousKey !== null && previousKey !== findSecretKey()) {
      await platform.secrets.deleteSecret(previousKey);
    }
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
      await platform.secrets.setSecret(getSecretKey(ntripAccount), password);
      await replaceAccount(ntripAccount);
    },
    deleteAccount: () => replaceAccount(null),
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopRelay?.();
    },
  };
}
