import { useEffect, useState } from 'react';

import { isSameEndpoint } from '@/domain/devices/endpoints';
import { useServices } from '@/hooks/useServices';
import type { DiscoveredDevice } from '@/platform/transports';

const SCAN_DURATION_MS = 20_000;

interface DeviceScan {
  /** In the order of discovery, so that no row moves under the user's thumb. */
  discoveredDevices: DiscoveredDevice[];
  isScanning: boolean;
  error: unknown;
  setIsScanning: (isScanning: boolean) => void;
}

function appendIfNew(devices: DiscoveredDevice[], device: DiscoveredDevice): DiscoveredDevice[] {
  return devices.some((listed) => isSameEndpoint(listed, device)) ? devices : [...devices, device];
}

/** Starts a scan when its caller mounts. */
export function useDeviceScan(): DeviceScan {
  const { bluetooth } = useServices().platform;
  const [discoveredDevices, setDiscoveredDevices] = useState<DiscoveredDevice[]>([]);
  const [isScanning, setIsScanning] = useState(true);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (!isScanning) {
      return undefined;
    }
    function endScan(scanError: unknown): void {
      setError(scanError);
      setIsScanning(false);
    }
    const controller = new AbortController();
    const timer = setTimeout(() => endScan(null), SCAN_DURATION_MS);
    bluetooth
      .scanDevices(
        (device) => setDiscoveredDevices((devices) => appendIfNew(devices, device)),
        controller.signal,
      )
      .catch(endScan);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [bluetooth, isScanning]);

  return { discoveredDevices, isScanning, error: isScanning ? null : error, setIsScanning };
}
