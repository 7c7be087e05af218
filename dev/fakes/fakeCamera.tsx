import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { PHOTO_SHORT_SIDE, type Camera, type CameraPermission, type CameraPreviewProps } from '@/services/camera';

let barcodeListener: CameraPreviewProps['onBarcode'];

export const useFakeCameraStore = create<{ permission: CameraPermission }>(() => ({ permission: 'undetermined' }));

export function setCameraPermission(permission: CameraPermission): void {
  useFakeCameraStore.setState({ permission });
}

/** Holds a barcode in front of the camera. Returns whether the scanner was looking for one. */
export function showBarcode(code: string): boolean {
  barcodeListener?.(code, 'unknown');
  return barcodeListener !== undefined;
}

function chooseImageFile(): Promise<File> {
  return new Promise((resolve, reject) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = () => input.files?.[0] && resolve(input.files[0]);
    input.oncancel = () => reject(new Error('no image file was chosen'));
    input.click();
  });
}

/** The shutter opens the browser's file chooser. */
async function takePhoto(): Promise<string> {
  const bitmap = await createImageBitmap(await chooseImageFile());
  const scale = PHOTO_SHORT_SIDE / Math.min(bitmap.width, bitmap.height);
  const size = { width: bitmap.width * scale, height: bitmap.height * scale };
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg').replace('data:image/jpeg;base64,', '');
}

function FakeCameraPreview({ ref, isTorchOn, onBarcode, onReady }: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto }));
  useEffect(() => onReady(), [onReady]);
  useEffect(() => {
    barcodeListener = onBarcode;
    return () => {
      barcodeListener = undefined;
    };
  }, [onBarcode]);
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#6B6559' : '#33363D' }]} />;
}

export const fakeCamera: Camera = {
  getPermission: async () => useFakeCameraStore.getState().permission,
  async requestPermission() {
    if (useFakeCameraStore.getState().permission === 'undetermined') setCameraPermission('granted');
    return useFakeCameraStore.getState().permission;
  },
  // Stands for the user turning the camera on in the system settings.
  openSystemSettings: async () => setCameraPermission('granted'),
  Preview: FakeCameraPreview,
};
