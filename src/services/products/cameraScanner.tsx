import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { zBarcodeSymbology } from '@/api/generated/zod.gen';

import type { CameraPermission, Scanner, ScannerPreviewProps } from './types';

const SCANNER_SETTINGS = { barcodeTypes: zBarcodeSymbology.options };

function convertPermission({ granted, status, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}

function CameraPreview({ isTorchOn, onBarcode, onError }: ScannerPreviewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data, type }) =>
        onBarcode({ barcode: data, symbology: zBarcodeSymbology.safeParse(type).data })
      }
      onMountError={onError}
    />
  );
}

export const cameraScanner: Scanner = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Preview: CameraPreview,
};
