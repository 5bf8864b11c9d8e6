import { createElement, useEffect } from 'react';
import { View } from 'react-native';

import type { Product, ScanRecord } from '@/api/generated';
import type {
  BarcodeReading,
  CameraPermission,
  ProductServices,
  Scanner,
  ScannerPreviewProps,
} from '@/services/products/types';

interface FakeScanner extends Scanner {
  permission: CameraPermission;
  /** Reports `reading` to the mounted preview, as the camera does. */
  emitBarcode(reading: BarcodeReading): void;
}

export function createFakeScanner(permission: CameraPermission = 'granted'): FakeScanner {
  const listeners = new Set<ScannerPreviewProps['onBarcode']>();
  const scanner: FakeScanner = {
    permission,
    getPermission: async () => scanner.permission,
    requestPermission: async () => (scanner.permission = 'granted'),
    emitBarcode: (reading) => listeners.forEach((listener) => listener(reading)),
    Preview: function FakePreview({ onBarcode }) {
      useEffect(() => {
        listeners.add(onBarcode);
        return () => void listeners.delete(onBarcode);
      }, [onBarcode]);
      return createElement(View, { testID: 'fake-camera' });
    },
  };
  return scanner;
}

export function createFakeProductServices(): ProductServices {
  return { scanner: createFakeScanner() };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    barcode: '2001000000012',
    name: 'Salted butter',
    brand: 'Madeup Meadows',
    foodId: 'butter',
    foodName: 'Butter',
    proxyName: null,
    illustration: 'butter',
    grade: 'D',
    co2Kg: 8,
    co2KgPerUnit: 2,
    massKg: 0.25,
    packageSize: { quantity: 250, unit: 'gram' },
    impacts: [
      { category: 'ingredients', share: 0.82, note: 'Methane from dairy cows' },
      { category: 'packaging', share: 0.05, note: 'Foil wrapper' },
      { category: 'sourcing', share: 0.04, note: 'Chilled transport' },
      { category: 'manufacturing', share: 0.09, note: 'Churning' },
    ],
    certifications: [],
    alternativeIds: [],
    alternatives: [],
    ...overrides,
  };
}

export function buildScan(overrides: Partial<ScanRecord> = {}): ScanRecord {
  const product = overrides.product ?? buildProduct();
  return {
    id: '00000000-0000-4000-8000-0000000000b1',
    productId: product.id,
    product,
    scannedAt: '2026-03-01T10:00:00Z',
    source: 'barcode',
    scanCount: 1,
    ...overrides,
  };
}
