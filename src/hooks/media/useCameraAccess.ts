import { useState } from 'react';

import { useNotifications } from '@/hooks/useNotifications';
import { useServices } from '@/hooks/useServices';

export interface CameraAccess {
  /** True once the user has tried the camera without the permission. */
  isDenied: boolean;
  runWithAccess: (action: () => void) => void;
  openSettings: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { camera, system } = useServices().platform;
  const { showError } = useNotifications();
  const [isDenied, setIsDenied] = useState(false);

  return {
    isDenied,
    runWithAccess(action) {
      camera.requestAccess().then((isGranted) => {
        setIsDenied(!isGranted);
        if (isGranted) action();
      }, showError);
    },
    openSettings: () => void system.openAppSettings().then(() => setIsDenied(false), showError),
  };
}
