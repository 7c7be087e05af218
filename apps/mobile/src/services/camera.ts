import type { ComponentType, Ref } from 'react';
import type { BarcodeSymbology } from '@/domain/scanner/barcode';

/** The shorter side of an uploaded photo, in pixels. The classifier reads a square of 192. */
export const PHOTO_SHORT_SIDE = 512;

/** `undetermined` includes a refusal after which the system still shows its dialog. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface CameraHandle {
  /** Returns a downsized JPEG in Base64, and leaves no file on the phone. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called for each frame with a barcode. Without it, the camera does not look for one. */
  onBarcode?: (code: string, symbology: BarcodeSymbology) => void;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
