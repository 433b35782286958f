import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoCamera } from '@/platform/media';

interface FakeCameraState {
  isAccessGranted: boolean;
  /** What Android holds for an app that it killed while the camera was open. */
  pendingUris: string[];
}

export interface FakeCamera extends PhotoCamera {
  store: StoreApi<FakeCameraState>;
}

export function createFakeCamera(
  sources: Pick<PhotoCamera, 'takePhoto' | 'pickFromGallery'> = {
    takePhoto: async () => ['camera://photo'],
    pickFromGallery: async () => ['gallery://first', 'gallery://second'],
  },
): FakeCamera {
  const store = createStore<FakeCameraState>(() => ({ isAccessGranted: true, pendingUris: [] }));
  return {
    ...sources,
    store,
    requestAccess: async () => store.getState().isAccessGranted,
    async getPendingPhotos() {
      const { pendingUris } = store.getState();
      store.setState({ pendingUris: [] });
      return pendingUris;
    },
  };
}
