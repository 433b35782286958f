import type { ComponentType } from 'react';

import type { ImageSize } from '@/domain/media/types';
import type { Language } from '@/domain/settings/types';

/** The photo methods return URIs for `Images.convertImage`, and none when the user cancels. */
export interface PhotoCamera {
  /** Asks for the camera permission when the system still allows it. */
  requestAccess(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  pickFromGallery(): Promise<string[]>;
  /** Returns, once, the result of a camera or gallery during which Android killed the app. */
  getPendingPhotos(): Promise<string[]>;
}

export interface ImageConversion {
  format: 'jpeg' | 'png';
  /** A smaller image is not enlarged. */
  maxSidePx: number;
}

/** A mounted `Svg` element. */
export interface SvgView {
  toDataURL(callback: (base64?: string) => void): void;
}

export interface Images {
  /** Writes an upright copy to a `FileStore` path. The EXIF orientation is applied to the pixels. */
  convertImage(
    sourceUri: string,
    targetPath: string,
    conversion: ImageConversion,
  ): Promise<ImageSize>;
  /** Returns a URI for `convertImage`. */
  rasterizeSvg(svgView: SvgView): Promise<string>;
}

export interface DatePickerProps {
  date: Date;
  language: Language;
  onChange: (date: Date) => void;
  /** Only a dialog has buttons of its own to clear the date and to dismiss it. */
  clearLabel: string;
  onClear: () => void;
  onDismiss: () => void;
}

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called for each frame in which a code is visible. */
  onScan: (text: string) => void;
  onError: () => void;
}

/** The native views of the attribute form. */
export interface FormViews {
  /** A `dialog` opens while it is mounted. An `inline` calendar needs a sheet around it. */
  datePickerPresentation: 'dialog' | 'inline';
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent. Mount it only with the camera permission. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
}
