import { Platform } from 'react-native';

import type { FormViews } from '@/platform/media';

import { NativeBarcodeCamera } from './NativeBarcodeCamera';
import { NativeDatePicker } from './NativeDatePicker';

export function createNativeFormViews(): FormViews {
  return {
    datePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
    DatePicker: NativeDatePicker,
    BarcodeCamera: NativeBarcodeCamera,
  };
}
