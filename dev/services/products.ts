import { Platform } from 'react-native';

import { createProductServices } from '@/services/products/device';
import type { ProductServices } from '@/services/products/types';

import { scannerStandIn } from './scannerStandIn';

export function createDevProductServices(): ProductServices {
  // In a browser, expo-camera downloads its barcode decoder from a CDN.
  return Platform.OS === 'web' ? { scanner: scannerStandIn } : createProductServices();
}
