import { CameraView, Camera as ExpoCamera, type CameraCapturedPicture, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { BARCODE_SYMBOLOGIES } from '@/domain/scanner/barcode';
import { PHOTO_SHORT_SIDE, type Camera, type CameraPermission, type CameraPreviewProps } from './camera';

const JPEG_QUALITY = 0.8;
const BARCODE_SETTINGS = { barcodeTypes: [...BARCODE_SYMBOLOGIES] };

function toPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Both steps write to the cache directory. Their files are deleted, so that only the database holds photos. */
async function downsizePhoto({ uri, width, height }: CameraCapturedPicture): Promise<string> {
  try {
    const size = width < height ? { width: PHOTO_SHORT_SIDE } : { height: PHOTO_SHORT_SIDE };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
    return await file.base64().finally(() => file.delete());
  } finally {
    new File(uri).delete();
  }
}

function ExpoCameraPreview({ ref, isTorchOn, onBarcode, onReady, onError }: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto was called after the camera was unmounted');
      return downsizePhoto(await viewRef.current.takePictureAsync({ quality: JPEG_QUALITY }));
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={
        onBarcode &&
        (({ data, type }) => onBarcode(data, BARCODE_SYMBOLOGIES.find((name) => name === type) ?? 'unknown'))
      }
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => toPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  openSystemSettings: () => Linking.openSettings(),
  Preview: ExpoCameraPreview,
};
