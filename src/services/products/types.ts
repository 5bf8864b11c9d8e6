import type { ComponentType } from 'react';

import type { BarcodeSymbology } from '@/api/generated';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type CameraPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface BarcodeReading {
  barcode: string;
  /** Absent for a typed code. */
  symbology?: BarcodeSymbology;
}

export interface ScannerPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a barcode is in view. */
  onBarcode(reading: BarcodeReading): void;
  onError(): void;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent with the camera's picture. */
  Preview: ComponentType<ScannerPreviewProps>;
}

export interface ProductServices {
  scanner: Scanner;
}
