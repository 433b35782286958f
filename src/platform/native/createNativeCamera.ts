import * as ImagePicker from 'expo-image-picker';

import type { PhotoCamera } from '@/platform/media';

// Quality 1 skips a compression, since the photo is encoded again when it is resized.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function listUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export function createNativeCamera(): PhotoCamera {
  return {
    requestAccess: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
    takePhoto: async () => listUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),
    // The system photo picker needs no permission.
    async pickFromGallery() {
      const options = { ...PICKER_OPTIONS, allowsMultipleSelection: true };
      return listUris(await ImagePicker.launchImageLibraryAsync(options));
    },
    async getPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? listUris(result) : [];
    },
  };
}
